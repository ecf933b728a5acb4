import { getYear } from "./dates.js";

function getPaidEntries(entries) {
  return entries.filter((entry) => !entry.deletedAt && entry.costCents > 0);
}

function sumByKey(entries, getKey) {
  const totalsByKey = new Map();
  for (const entry of entries) {
    const key = getKey(entry);
    const { costCents, entryCount } = totalsByKey.get(key) ?? { costCents: 0, entryCount: 0 };
    totalsByKey.set(key, { costCents: costCents + entry.costCents, entryCount: entryCount + 1 });
  }
  return totalsByKey;
}

/**
 * @returns {{year, costCents, entryCount}[]} Every year from the first cost to the current year,
 *   oldest first, with zeros for years without one. Empty when no entry has a cost.
 */
export function getSpendingByYear(entries, today) {
  const totalsByYear = sumByKey(getPaidEntries(entries), (entry) => getYear(entry.date));
  if (totalsByYear.size === 0) return [];

  const firstYear = Math.min(getYear(today), ...totalsByYear.keys());
  const lastYear = Math.max(getYear(today), ...totalsByYear.keys());
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) => {
    const year = firstYear + index;
    return { year, costCents: 0, entryCount: 0, ...totalsByYear.get(year) };
  });
}

/**
 * @param {number | null} year Null includes every year.
 * @returns {{systemId, costCents, entryCount}[]} Largest first. `systemId` is null for the entries
 *   without a system.
 */
export function getSpendingBySystem(entries, year) {
  const yearEntries = getPaidEntries(entries).filter(
    (entry) => year === null || getYear(entry.date) === year,
  );
  return [...sumByKey(yearEntries, (entry) => entry.systemId ?? null)]
    .map(([systemId, totals]) => ({ systemId, ...totals }))
    .sort((first, second) => second.costCents - first.costCents);
}

/** The sum of `costCents` over rows from this module. */
export function sumSpending(rows) {
  return rows.reduce((sum, row) => sum + row.costCents, 0);
}
