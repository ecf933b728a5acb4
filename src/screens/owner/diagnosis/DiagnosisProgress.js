import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";

import { EmptyState } from "../../../components/common";

export function DiagnosisProgress() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="home-search-outline"
      title={t("diagnosis.progress.title")}
      message={t("diagnosis.progress.message")}
    >
      <ActivityIndicator size="large" aria-label={t("common.loading")} />
    </EmptyState>
  );
}
