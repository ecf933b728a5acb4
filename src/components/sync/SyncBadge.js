import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import { selectSyncStatus } from "../../store/syncQueue/syncSelectors";
import { Badge } from "../common";

const BADGE_PROPS = {
  pending: { tone: "warning", icon: "clock-outline" },
  needsAttention: { tone: "error", icon: "alert-circle-outline" },
};

/** The state of a home, system, task or entry with queued writes; otherwise shows `children`. */
export function SyncBadge({ rowId, children = null }) {
  const { t } = useTranslation();
  const status = useSelector((state) => selectSyncStatus(state, rowId));
  return status ? <Badge label={t(`sync.${status}`)} {...BADGE_PROPS[status]} /> : children;
}
