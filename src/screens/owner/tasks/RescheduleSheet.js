import { addDays, addMonths } from "@homestamp/domain/dates";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { BottomSheet, DateField, ListCard, ListRow } from "../../../components/common";
import { selectToday } from "../../../store/device/deviceSlice";
import { formatWeekdayDate } from "../../../utils/format";

const ICONS_BY_OPTION = { day: "calendar-today", week: "calendar-week", month: "calendar-month" };

export function RescheduleSheet({ task, onSelect, onClose }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const { control } = useForm({ defaultValues: { dueOn: null } });
  const startDate = task.dueOn > today ? task.dueOn : today;
  const datesByOption = {
    day: addDays(startDate, 1),
    week: addDays(startDate, 7),
    month: addMonths(startDate, 1),
  };

  return (
    <BottomSheet visible title={t("tasks.detail.reschedule")} onClose={onClose}>
      <ListCard>
        {Object.entries(datesByOption).map(([option, date]) => (
          <ListRow
            key={option}
            icon={ICONS_BY_OPTION[option]}
            title={t(`tasks.detail.postpone.${option}`)}
            subtitle={formatWeekdayDate(date)}
            right={null}
            onPress={() => onSelect(date)}
          />
        ))}
      </ListCard>
      <DateField
        control={control}
        name="dueOn"
        label={t("tasks.detail.otherDate")}
        minimumDate={today}
        rules={{ onChange: ({ target }) => onSelect(target.value) }}
      />
    </BottomSheet>
  );
}
