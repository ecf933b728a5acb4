import { getYear } from "./dates.js";

const WATCH_LIFE_SHARE = 0.7;
const REPLACE_SOON_LIFE_SHARE = 0.9;

/** Age in calendar years; null without an install year. */
export function getSystemAge({ installYear }, today) {
  return installYear ? Math.max(0, getYear(today) - installYear) : null;
}

/** @returns {"good" | "watch" | "replace_soon" | null} Null without an install year. */
export function getSystemHealth(system, today) {
  const ageYears = getSystemAge(system, today);
  if (ageYears === null) return null;

  const lifeShare = ageYears / system.expectedLifeYears;
  if (lifeShare < WATCH_LIFE_SHARE) return "good";
  if (lifeShare < REPLACE_SOON_LIFE_SHARE) return "watch";
  return "replace_soon";
}
