import { formatCents } from "@homestamp/domain/money";
import { formatDate, joinDetails } from "./format.js";

const TYPE_NAMES = {
  repair: "Repair",
  receipt: "Receipt",
  appliance: "Appliance",
  inspection: "Inspection",
  note: "Note",
  pro_job: "Pro job",
  public_record: "Public record",
};
const SOURCE_NAMES = { owner: "By the owner", pro: "By a pro", public: "From public records" };
const HEALTH_BADGES = {
  good: { tone: "success", label: "Good" },
  watch: { tone: "warning", label: "Watch" },
  replace_soon: { tone: "error", label: "Replace soon" },
};

/** Words the API's CheckResult. The date shown is the block's, which the ledger proves. */
export function describeCheck({ status, reason, firstBlockTime, isEdited }) {
  const since = firstBlockTime && `On record since ${formatDate(firstBlockTime)}`;
  if (status === "authentic") {
    const detail = joinDetails([since, isEdited && "Edited since then"]);
    return { tone: "success", icon: "authentic", label: "Authentic", detail };
  }
  if (status === "removed") {
    const detail = `Was on record from ${formatDate(firstBlockTime)}`;
    return { tone: "warning", icon: "removed", label: "Removed after anchoring", detail };
  }
  const differences = {
    newer: { tone: "neutral", icon: "waiting", detail: "Added after the last anchor" },
    edited: {
      tone: "warning",
      icon: "altered",
      detail: joinDetails([since, "Edited after the last anchor"]),
    },
    mismatch: { tone: "error", icon: "altered", detail: "Doesn't match what was recorded" },
    missing: { tone: "error", icon: "altered", detail: "Was recorded, but is no longer there" },
  };
  return { ...differences[reason], label: "Altered or not yet anchored" };
}

export function describeSystem(system) {
  const check = describeCheck(system);
  if (system.reason === "missing") return { title: "Missing system", detail: "", check };
  const installation = system.installYear
    ? `Installed ${system.installYear}`
    : "Install year unknown";
  const health = system.isArchived
    ? { tone: "neutral", label: "No longer in use" }
    : HEALTH_BADGES[system.health];
  return {
    title: system.label,
    detail: joinDetails([installation, `Lasts about ${system.expectedLifeYears} years`]),
    health,
    check,
  };
}

/** @param {Map<string, string>} systemLabels by system id */
export function describeEntry(entry, systemLabels) {
  const check = describeCheck(entry);
  if (!entry.type) {
    const title = entry.status === "removed" ? "Removed entry" : "Missing entry";
    return {
      group: "No longer in the record",
      title,
      icon: "removed",
      tone: "neutral",
      photos: [],
      check,
    };
  }
  const isKnownType = Object.hasOwn(TYPE_NAMES, entry.type);
  return {
    group: entry.date.slice(0, 4),
    title: joinDetails([
      isKnownType ? TYPE_NAMES[entry.type] : "Entry",
      systemLabels.get(entry.systemId),
    ]),
    icon: isKnownType ? entry.type : "note",
    tone: entry.source === "pro" ? "accent" : "neutral",
    detail: joinDetails([formatDate(entry.date), SOURCE_NAMES[entry.source], entry.vendor]),
    description: entry.description,
    cost: Number.isInteger(entry.costCents) && formatCents(entry.costCents),
    quote: Number.isInteger(entry.quotedCents) && `Quoted ${formatCents(entry.quotedCents)}`,
    photos: entry.photos ?? [],
    check,
  };
}
