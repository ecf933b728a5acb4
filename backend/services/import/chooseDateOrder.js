import { DATE_ORDERS } from "./dateCells.js";

/**
 * Finds the order of day, month and year that reads the most dates of a column.
 *
 * @param {Record<string, string | null>[]} readings The result of `readDateCell` for each row.
 * @returns {{order: string} | {ambiguousIndex: number, orders: string[]}} The second form when
 *   several orders read equally many dates and disagree about the one at `ambiguousIndex`.
 */
export function chooseDateOrder(readings) {
  const validCounts = DATE_ORDERS.map((order) => readings.filter((dates) => dates[order]).length);
  const orders = DATE_ORDERS.filter(
    (_order, index) => validCounts[index] === Math.max(...validCounts),
  );
  const countDistinctDates = (dates) =>
    new Set(orders.map((order) => dates[order]).filter(Boolean)).size;
  const distinctCounts = readings.map(countDistinctDates);
  const maxDistinctCount = Math.max(...distinctCounts);
  if (maxDistinctCount <= 1) return { order: orders[0] };
  return { ambiguousIndex: distinctCounts.indexOf(maxDistinctCount), orders };
}
