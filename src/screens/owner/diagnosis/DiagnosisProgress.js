import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { EmptyState } from "../../../components/common";
import { spacing } from "../../../styles/tokens";

export function DiagnosisProgress() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="home-search-outline"
      title={t("diagnosis.progress.title")}
      message={t("diagnosis.progress.message")}
    >
      <ActivityIndicator aria-label={t("common.loading")} style={styles.spinner} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { marginTop: spacing.md },
});
