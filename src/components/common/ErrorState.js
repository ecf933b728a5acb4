import { useTranslation } from "react-i18next";
import { getErrorMessage } from "../../utils/errors";
import { EmptyState } from "./EmptyState";

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const isOffline = error?.isNetworkError;
  return (
    <EmptyState
      icon={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
      tone={isOffline ? "warning" : "error"}
      title={t(isOffline ? "common.offlineTitle" : "common.errorTitle")}
      message={getErrorMessage(error)}
      actionLabel={t("common.retry")}
      actionIcon="refresh"
      onAction={onRetry}
    />
  );
}
