import { i18n } from "../../locales/i18n";
import { formatLongDate } from "../../utils/format";

const APPEARANCE_BY_REASON = {
  no_anchor: { tone: "primary", icon: "clock-outline" },
  newer_entries: { tone: "primary", icon: "clock-outline" },
  newer_changes: { tone: "warning", icon: "alert-circle-outline" },
  mismatch: { tone: "error", icon: "alert-circle-outline" },
};

export function getVerdictAppearance({ reason }) {
  return APPEARANCE_BY_REASON[reason] ?? { tone: "success", icon: "check-decagram" };
}

function describeCount(name, count, values) {
  return count > 0 ? i18n.t(`passport.verdict.${name}`, { count, ...values }) : null;
}

/** Says how a PassportVerdict that is not authentic differs from its anchor. */
export function describeDifferences({ reason, anchorDate, counts }) {
  if (reason === "no_anchor") return i18n.t("passport.verdict.noAnchor");
  const sentences = [
    anchorDate && describeCount("matching", counts.authentic, { date: formatLongDate(anchorDate) }),
    describeCount("newer", counts.newer),
    describeCount("edited", counts.edited),
    describeCount("mismatched", counts.mismatched),
    reason === "mismatch" && counts.mismatched === 0 && i18n.t("passport.verdict.detailsMismatch"),
    reason === "newer_changes" && counts.edited === 0 && i18n.t("passport.verdict.newerChanges"),
  ];
  return sentences.filter(Boolean).join(" ");
}

export function describeRemovals({ counts }) {
  return describeCount("removed", counts.removed);
}

/** A block's date in UTC, like an anchor's date, so that the two agree in every time zone. */
export function getBlockDate(blockTime) {
  return blockTime.slice(0, "YYYY-MM-DD".length);
}
