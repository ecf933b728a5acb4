import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState, Screen } from "../../../components/common";

export function MissingEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t("entries.detail.title")}>
      <EmptyState
        icon="file-remove-outline"
        title={t("entries.detail.missingTitle")}
        message={t("entries.detail.missingMessage")}
        actionLabel={t("entries.detail.openTimeline")}
        onAction={() => navigation.popTo("Tabs", { screen: "Timeline" })}
      />
    </Screen>
  );
}
