import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectIsOnline } from "../../store/device/deviceSlice";
import { selectSyncError } from "../../store/syncQueue/syncQueueSlice";
import { selectAttentionCount, selectUnsyncedCount } from "../../store/syncQueue/syncSelectors";
import { Banner } from "../common";

/** Says why the record is not in sync, or nothing. It replaces `Screen`'s offline banner. */
export function SyncBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const hasSyncError = useSelector((state) => selectSyncError(state) !== null);
  const count = useSelector(selectUnsyncedCount);
  const attentionCount = useSelector(selectAttentionCount);
  const openSyncStatus = () => navigation.navigate("SyncStatus");

  if (attentionCount > 0) {
    return (
      <Banner
        tone="error"
        message={t("sync.attention", { count: attentionCount })}
        actionLabel={t("sync.review")}
        onAction={openSyncStatus}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={count > 0 ? t("sync.offline", { count }) : t("common.offlineBanner")}
        actionLabel={t("sync.details")}
        onAction={count > 0 ? openSyncStatus : undefined}
      />
    );
  }
  if (!hasSyncError) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-alert-outline"
      message={count > 0 ? t("sync.delayed", { count }) : t("sync.stale")}
      actionLabel={t("sync.details")}
      onAction={openSyncStatus}
    />
  );
}
