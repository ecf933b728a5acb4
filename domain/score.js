import { addDays, addMonths } from "./dates.js";
import { getSystemHealth } from "./health.js";
import { calculateStreak } from "./streak.js";
import { createMajorSystems } from "./systemTypes.js";

export const SERVICE_ENTRY_TYPES = ["repair", "inspection", "appliance", "pro_job"];

const PROFILE_HOME_FIELDS = ["yearBuilt", "sqft", "beds", "baths"];
const PROFILE_SYSTEM_KINDS = ["roof", "hvac"];
const PROFILE_FACT_COUNT = PROFILE_HOME_FIELDS.length + PROFILE_SYSTEM_KINDS.length;
const TARGET_ENTRY_COUNT = 12;
const TARGET_STREAK_DAYS = 30;
const PUBLIC_RECORD_MINIMUM_SCORE = 15;

/** The first date that counts as "in the last 12 months". */
export function getScoreWindowStart(today) {
  return addDays(addMonths(today, -12), 1);
}

function getDistinctValues(values) {
  return [...new Set(values.filter(Boolean))];
}

/** Reduces a home's entries to what the score needs. The server builds the same summary in SQL. */
export function summarizeEntries(entries, today) {
  const windowStart = getScoreWindowStart(today);
  const liveEntries = entries.filter((entry) => !entry.deletedAt);
  const recentEntries = liveEntries.filter((entry) => entry.date >= windowStart);
  const serviceEntries = recentEntries.filter((entry) => SERVICE_ENTRY_TYPES.includes(entry.type));
  return {
    recentEntryCount: recentEntries.length,
    servicedSystemIds: getDistinctValues(serviceEntries.map((entry) => entry.systemId)),
    winDates: getDistinctValues(liveEntries.map((entry) => entry.winDate)),
    hasPublicRecord: liveEntries.some((entry) => entry.type === "public_record"),
  };
}

/** The profile facts that are still empty: names of home fields, and kinds of undated systems. */
export function getMissingProfileFacts(home, systems) {
  const datedSystems = systems.filter((system) => !system.isArchived && system.installYear);
  return {
    homeFields: PROFILE_HOME_FIELDS.filter((field) => !Number.isFinite(home[field])),
    systemKinds: PROFILE_SYSTEM_KINDS.filter(
      (kind) => !datedSystems.some((system) => system.kind === kind),
    ),
  };
}

/** True when `system` earns its share of the systems part. */
export function isSystemCaredFor(system, entrySummary, today) {
  const health = getSystemHealth(system, today);
  if (health === "good" || health === "watch") return true;
  return entrySummary.servicedSystemIds.includes(system.id);
}

function createPart(maxPoints, count, targetCount) {
  const share = targetCount === 0 ? 0 : Math.min(1, count / targetCount);
  return { points: maxPoints * share, maxPoints, count, targetCount };
}

/**
 * @returns {{score: number, parts: object}} `score` is an integer from 0 to 100. `parts` has the
 *   keys profile, entries, systems and streak, each {points, maxPoints, count, targetCount}
 *   with unrounded points.
 */
export function calculateHomeScore({ home, systems, entrySummary, today }) {
  const { homeFields, systemKinds } = getMissingProfileFacts(home, systems);
  const knownFactCount = PROFILE_FACT_COUNT - homeFields.length - systemKinds.length;
  const activeSystems = systems.filter((system) => !system.isArchived);
  const caredForSystems = activeSystems.filter((system) =>
    isSystemCaredFor(system, entrySummary, today),
  );
  const { streakDays } = calculateStreak(entrySummary.winDates, today);

  const parts = {
    profile: createPart(20, knownFactCount, PROFILE_FACT_COUNT),
    entries: createPart(30, entrySummary.recentEntryCount, TARGET_ENTRY_COUNT),
    systems: createPart(30, caredForSystems.length, activeSystems.length),
    streak: createPart(20, streakDays, TARGET_STREAK_DAYS),
  };
  const totalPoints = Object.values(parts).reduce((sum, part) => sum + part.points, 0);
  // Thirds of a point can sum to 22.499999999999996, which must round as 22.5 does.
  const roundedPoints = Math.round(Number(totalPoints.toFixed(6)));
  const minimumScore = entrySummary.hasPublicRecord ? PUBLIC_RECORD_MINIMUM_SCORE : 0;
  return { score: Math.max(minimumScore, roundedPoints), parts };
}

/**
 * Scores an onboarding draft as the home that it becomes.
 * @param {object} draft {yearBuilt, sqft, beds, baths, heating, roofYear, hvacYear}, each a value
 *   or null, and `hasPublicRecord`, which is true when the lookup found the address.
 */
export function calculateDraftScore(draft, today) {
  const entries = draft.hasPublicRecord ? [{ type: "public_record", date: today }] : [];
  return calculateHomeScore({
    home: draft,
    systems: createMajorSystems(draft),
    entrySummary: summarizeEntries(entries, today),
    today,
  });
}
