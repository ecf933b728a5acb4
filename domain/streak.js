import { addDays } from "./dates.js";

const SERVER_CREATED_ENTRY_TYPES = ["pro_job", "public_record"];

/**
 * True when creating `entry` wins the day: it tags an appliance, or has a photo or a cost.
 * Callers apply it once, at creation, so that edits never count.
 */
export function qualifiesForStreak({ type, costCents, photoIds = [] }) {
  if (SERVER_CREATED_ENTRY_TYPES.includes(type)) return false;
  return type === "appliance" || photoIds.length > 0 || costCents > 0;
}

/**
 * Counts the consecutive days that end at the last win. The streak holds through the next day.
 * @param {string[]} winDates In any order, with duplicates allowed.
 * @param {string} today
 * @returns {{streakDays: number, lastWinDate: string | null}}
 */
export function calculateStreak(winDates, today) {
  // A phone in a time zone east of the home can be one day ahead. A later date is a wrong clock.
  const tomorrow = addDays(today, 1);
  const validDates = new Set(winDates.filter((date) => date <= tomorrow));
  const lastWinDate = [...validDates].sort().pop() ?? null;
  if (lastWinDate === null || lastWinDate < addDays(today, -1)) {
    return { streakDays: 0, lastWinDate };
  }

  let streakDays = 1;
  while (validDates.has(addDays(lastWinDate, -streakDays))) streakDays += 1;
  return { streakDays, lastWinDate };
}
