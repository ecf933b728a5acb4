import { sumSpending } from "@homestamp/domain/spending";
import { getTermReader } from "../language/termReader.js";
import { describePeriod } from "../language/periods.js";
import { getUnitSpan } from "../language/spans.js";
import { toTerm } from "../language/terms.js";
import { getVendorKey, listVendors } from "../language/vendors.js";
import { TOPICS } from "../language/vocabulary.js";
import { capitalize } from "./wording.js";

const TOP_LEVEL_TOPICS = Object.keys(TOPICS).filter((key) => !TOPICS[key].parent);

/** Groups by kind of system, so that an entry with no system joins the kind that it describes. */
function createKindReader({ systems }) {
  const readTerms = getTermReader(systems);
  const kindsBySystemId = new Map(systems.map(({ id, kind }) => [id, kind]));
  function findDescribedKind(entry) {
    const { hasTerm } = readTerms(entry);
    return TOP_LEVEL_TOPICS.find((key) => hasTerm(toTerm(key)));
  }
  return (entry) => {
    const kind = kindsBySystemId.get(entry.systemId) ?? findDescribedKind(entry);
    return kind ? capitalize(TOPICS[kind].label.replace(/^the /, "")) : "Everything else";
  };
}

function createVendorReader({ entries }) {
  const vendors = listVendors(entries);
  return ({ vendor }) => vendors.get(getVendorKey(vendor ?? "")) ?? "No company recorded";
}

function describeUnit(date, unit) {
  return describePeriod(getUnitSpan(date, unit)).replace(/^in /, "");
}

/** Each takes the record and returns a function from an entry to the label of its group. */
export const GROUP_READERS = {
  year: () => (entry) => describeUnit(entry.date, "year"),
  month: () => (entry) => describeUnit(entry.date, "month"),
  system: createKindReader,
  vendor: createVendorReader,
};

/** @returns {Map<string, object[]>} In order of first occurrence. */
export function groupEntries(entries, getKey) {
  const entriesByKey = new Map();
  for (const entry of entries) {
    const key = getKey(entry);
    if (!entriesByKey.has(key)) entriesByKey.set(key, []);
    entriesByKey.get(key).push(entry);
  }
  return entriesByKey;
}

/** @returns {{label: string, entries: object[], costCents: number}[]} Highest cost first. */
export function groupSpending(record, paidEntries, groupBy) {
  return [...groupEntries(paidEntries, GROUP_READERS[groupBy](record))]
    .map(([label, entries]) => ({ label, entries, costCents: sumSpending(entries) }))
    .sort((first, second) => second.costCents - first.costCents);
}
