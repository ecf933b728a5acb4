import { formatCount, formatLongDate } from "./format.js";

const APPEARANCE_BY_REASON = {
  no_anchor: { tone: "neutral", icon: "waiting" },
  newer_entries: { tone: "neutral", icon: "waiting" },
  newer_changes: { tone: "warning", icon: "altered" },
  mismatch: { tone: "error", icon: "altered" },
};

/** Words a PassportVerdict for the web page, the PDF and the bundle check. */
export function describeVerdict(verdict) {
  const { removed } = verdict.counts;
  const removals =
    removed && `${formatCount(removed, "entry was", "entries were")} removed after anchoring.`;
  if (verdict.status === "authentic") {
    return {
      tone: "success",
      icon: "authentic",
      title: "Authentic",
      message: `Matches anchor of ${formatLongDate(verdict.anchorDate)}`,
      note: removals || null,
    };
  }
  return {
    ...APPEARANCE_BY_REASON[verdict.reason],
    title: "Altered or not yet anchored",
    message: describeDifferences(verdict),
    note: removals || null,
  };
}

function describeDifferences({ reason, anchorDate, counts }) {
  if (reason === "no_anchor") {
    return "This record is waiting for its first anchor, which usually takes about a day.";
  }
  const { authentic, newer, edited, mismatched } = counts;
  const sentences = [
    anchorDate &&
      `${formatCount(authentic, "entry matches", "entries match")} the anchor of ${formatLongDate(anchorDate)}.`,
    newer && `${formatCount(newer, "newer entry isn't", "newer entries aren't")} anchored yet.`,
    edited && `${formatCount(edited, "entry was", "entries were")} edited since.`,
    mismatched &&
      `${formatCount(mismatched, "entry doesn't", "entries don't")} match what was recorded.`,
    reason === "mismatch" && !mismatched && "The home's details don't match what was recorded.",
    reason === "newer_changes" && !edited && "The latest changes aren't anchored yet.",
  ];
  return sentences.filter(Boolean).join(" ");
}
