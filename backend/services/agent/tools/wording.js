import { estimateLocalPrice } from "@homestamp/domain/localPrice";
import { formatCents, formatWholeDollars } from "@homestamp/domain/money";
import { formatCount, formatDate } from "../../../views/passport/format.js";
import { getEntryTitle } from "./links.js";

const MAX_LINE_COUNT = 10;

export function joinWords(...parts) {
  return parts.filter(Boolean).join(" ");
}

export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatEntryCount(count) {
  return formatCount(count, "entry", "entries");
}

export function formatPriceRange(lowCents, highCents) {
  return `${formatWholeDollars(lowCents)} to ${formatWholeDollars(highCents)}`;
}

/** A heading over one line for each of the first items. */
export function formatList(heading, items, describeItem) {
  const lines = items.slice(0, MAX_LINE_COUNT).map((item) => `• ${describeItem(item)}`);
  if (items.length > lines.length) lines.push(`…and ${items.length - lines.length} more`);
  return [heading, ...lines].join("\n");
}

/** “New igniter” on Mar 3, 2026, by Comfort Heating, for $214.00 */
export function describeEntry(entry) {
  const { date, vendor, costCents, type } = entry;
  return [
    `“${getEntryTitle(entry)}” on ${formatDate(date)}`,
    vendor && `${type === "receipt" ? "from" : "by"} ${vendor}`,
    costCents !== null && `for ${formatCents(costCents)}`,
  ]
    .filter(Boolean)
    .join(", ");
}

export function describeProPrice(issue, home) {
  const { priceLowCents, priceHighCents } = estimateLocalPrice(issue, home.state);
  return `A pro would charge an estimated ${formatPriceRange(priceLowCents, priceHighCents)}.`;
}
