import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { Banner } from "../../../components/common";
import { selectEntryAnchor, selectSyncStatus } from "../../../store/syncQueue/syncSelectors";
import { formatLongDate, joinDetails } from "../../../utils/format";

/** How far an entry has come: on this phone, on the server, or covered by an anchor. */
export function EntryStatus({ entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const syncStatus = useSelector((state) => selectSyncStatus(state, entry.id));
  const anchor = useSelector((state) => selectEntryAnchor(state, entry));

  if (syncStatus === "needsAttention") {
    return (
      <Banner
        tone="error"
        message={t("entries.detail.needsAttention")}
        actionLabel={t("sync.review")}
        onAction={() => navigation.navigate("SyncStatus")}
      />
    );
  }
  if (syncStatus === "pending") {
    return <Banner tone="warning" icon="clock-outline" message={t("entries.detail.pending")} />;
  }
  if (!anchor) {
    return <Banner icon="cloud-check-outline" message={t("entries.detail.notVerified")} />;
  }
  const message = joinDetails([
    t("entries.detail.verifiedOn", { date: formatLongDate(anchor.date) }),
    anchor.isTestLedger && t("entries.testLedger"),
  ]);
  return <Banner tone="success" message={message} />;
}
