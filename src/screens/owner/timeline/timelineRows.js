import { getYear } from "@homestamp/domain/dates";
import { formatDecimalDollars } from "@homestamp/domain/money";
import { format } from "date-fns";

import { i18n } from "../../../locales/i18n";

/** The `systemId` filter that selects entries with no system. */
export const NO_SYSTEM = "none";

const MONTH_NAMES = Array.from({ length: 12 }, (_, index) => format(new Date(2000, index), "MMMM"));

/** Ignores case, accents, curly apostrophes, and the "$" and commas of a typed amount. */
function normalizeText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’$,]/g, "")
    .toLowerCase();
}

/** Drops a plural "s", so that "gutters" also finds "gutter". */
const toSingular = (word) => word.replace(/([a-z]{3})s$/, "$1");

function createTextFilter(query, systems) {
  const words = normalizeText(query).split(/\s+/).filter(Boolean).map(toSingular);
  if (words.length === 0) return () => true;

  const systemLabels = new Map(systems.map((system) => [system.id, system.label]));
  const typeLabels = i18n.t("entries.types", { returnObjects: true });

  return ({ type, description, vendor, systemId, costCents, date }) => {
    const cost = costCents === null ? "" : formatDecimalDollars(costCents);
    const labels = [typeLabels[type], systemLabels.get(systemId)];
    const monthName = MONTH_NAMES[Number(date.split("-")[1]) - 1];
    const fields = [description, vendor, ...labels, cost, monthName, getYear(date)];
    const text = normalizeText(fields.join(" "));
    return words.every((word) => text.includes(word));
  };
}

/** @param {{type?: string, systemId?: string, year?: number, query?: string}} filters */
export function filterEntries(entries, { type, systemId, year, query = "" }, systems) {
  const matchesQuery = createTextFilter(query, systems);
  return entries.filter(
    (entry) =>
      (!type || entry.type === type) &&
      (!systemId || (entry.systemId ?? NO_SYSTEM) === systemId) &&
      (!year || getYear(entry.date) === Number(year)) &&
      matchesQuery(entry),
  );
}

/** Flattens entries, sorted by date, into list rows: each month's heading, then its entries. */
export function groupByMonth(entries) {
  const rows = [];
  let heading;
  for (const entry of entries) {
    const isFirst = !heading || !entry.date.startsWith(heading.month);
    if (isFirst) {
      const month = entry.date.slice(0, "YYYY-MM".length);
      heading = { kind: "month", key: month, month, totalCents: 0 };
      rows.push(heading);
    } else {
      rows.at(-1).isLast = false;
    }
    heading.totalCents += entry.costCents ?? 0;
    rows.push({ kind: "entry", key: entry.id, entry, isFirst, isLast: true });
  }
  return rows;
}

/** Drops a filter by a system of another home, which remains after switching homes. */
export function resolveSystemFilter(systemId, systems) {
  const isKnown = systemId === NO_SYSTEM || systems.some((system) => system.id === systemId);
  return isKnown ? systemId : undefined;
}
