import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "../common";

const RESOURCES = {
  entry: { icon: "file-remove-outline", listRoute: ["Tabs", { screen: "Timeline" }] },
  system: { icon: "home-remove-outline", listRoute: ["Tabs", { screen: "Systems" }] },
  task: { icon: "calendar-remove-outline", listRoute: ["Tasks"] },
};

/** Replaces the screen of an entry, system or task that is not in the current home's record. */
export function MissingRowScreen({ resource }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, listRoute } = RESOURCES[resource];
  return (
    <Screen title={t(`missing.${resource}.name`)}>
      <EmptyState
        icon={icon}
        title={t(`missing.${resource}.title`)}
        message={t(`missing.${resource}.message`)}
        actionLabel={t(`missing.${resource}.action`)}
        onAction={() => navigation.popTo(...listRoute)}
      />
    </Screen>
  );
}
