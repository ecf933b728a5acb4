import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button, EmptyState } from "../../../components/common";

export function ImportResult({ result: { newCount }, onImportAnother }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The count is 0 when an earlier attempt was stored but its reply was lost.
  const title =
    newCount > 0 ? t("import.result.title", { count: newCount }) : t("import.result.alreadyAdded");
  return (
    <EmptyState
      title={title}
      message={t("import.result.message")}
      actionLabel={t("import.result.openTimeline")}
      onAction={() => navigation.popTo("Tabs", { screen: "Timeline" })}
    >
      <Button variant="text" label={t("import.result.importAnother")} onPress={onImportAnother} />
    </EmptyState>
  );
}
