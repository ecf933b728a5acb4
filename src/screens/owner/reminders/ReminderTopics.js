import { useTranslation } from "react-i18next";

import { ListCard, ListRow, SectionHeader } from "../../../components/common";

const ICONS_BY_TOPIC = {
  streak: "fire",
  tasks: "calendar-check-outline",
  warranties: "shield-check-outline",
};

export function ReminderTopics() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("reminders.topics.title")} />
      <ListCard>
        {Object.entries(ICONS_BY_TOPIC).map(([topic, icon]) => (
          <ListRow
            key={topic}
            icon={icon}
            title={t(`reminders.topics.${topic}.title`)}
            subtitle={t(`reminders.topics.${topic}.detail`)}
          />
        ))}
      </ListCard>
    </>
  );
}
