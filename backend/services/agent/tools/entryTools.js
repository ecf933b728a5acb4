import { formatCount } from "../../../views/passport/format.js";
import { getVendorKey } from "../language/vendors.js";
import { createEntryLinks } from "./links.js";
import { describeNoEntries, FILTER_PARAMETERS, selectEntries } from "./selectEntries.js";
import { groupEntries } from "./spendingGroups.js";
import { formatEntryCount, describeEntry, formatList, joinWords } from "./wording.js";

function sortByCost(entries, direction) {
  return entries
    .filter((entry) => entry.costCents > 0)
    .sort((first, second) => direction * (first.costCents - second.costCents));
}

const ORDERS = {
  newest: { adjective: "most recent", sort: (entries) => entries },
  oldest: { adjective: "earliest", sort: (entries) => entries.toReversed() },
  most_expensive: { adjective: "most expensive", sort: (entries) => sortByCost(entries, -1) },
  least_expensive: { adjective: "least expensive", sort: (entries) => sortByCost(entries, 1) },
};

export function describeOneEntry(heading, entry) {
  const costNote = entry.costCents === null && "It has no cost recorded.";
  return {
    text: joinWords(`${heading} is ${describeEntry(entry)}.`, costNote),
    links: createEntryLinks([entry]),
  };
}

export const searchEntriesTool = {
  name: "search_entries",
  description: "Lists entries with date, vendor and cost.",
  parameters: {
    ...FILTER_PARAMETERS,
    order: { type: "string", enum: Object.keys(ORDERS) },
    limit: { type: "integer", minimum: 1 },
  },
  run(record, input) {
    const selection = selectEntries(record, input);
    if (selection.entries.length === 0) return describeNoEntries(record, selection);
    const { adjective, sort } = ORDERS[input.order ?? "newest"];
    const entries = sort(selection.entries).slice(0, input.limit);
    const scope = selection.describe("for");
    if (entries.length === 0) return { text: joinWords("No entry", scope, "has a cost recorded.") };
    if (input.limit === 1) {
      return describeOneEntry(joinWords(`Your ${adjective} entry`, scope), entries[0]);
    }

    const heading =
      entries.length < selection.entries.length
        ? joinWords(
            `Your ${formatCount(entries.length, `${adjective} entry`, `${adjective} entries`)}`,
            scope,
          )
        : joinWords(`I found ${formatEntryCount(entries.length)}`, scope);
    return {
      text: formatList(`${heading}:`, entries, describeEntry),
      links: createEntryLinks(entries),
    };
  },
};

export const countEntriesTool = {
  name: "count_entries",
  description: "Counts entries.",
  parameters: FILTER_PARAMETERS,
  run(record, input) {
    const selection = selectEntries(record, input);
    const { entries } = selection;
    if (entries.length === 0) return describeNoEntries(record, selection);
    const scope = selection.describe("for");
    const hasPublicRecord = record.entries.some(({ type }) => type === "public_record");
    const suffix = scope || (hasPublicRecord ? "besides the public record" : "in all");
    return {
      text: `You have ${formatEntryCount(entries.length)} ${suffix}.`,
      links: createEntryLinks(entries),
    };
  },
};

export const listVendorsTool = {
  name: "list_vendors",
  description: "Who did the work or sold the item.",
  parameters: { ...FILTER_PARAMETERS, order: { type: "string", enum: ["newest", "most_used"] } },
  run(record, input) {
    const selection = selectEntries(record, input);
    if (selection.entries.length === 0) return describeNoEntries(record, selection);
    const scope = selection.describe("for");
    const entries = selection.entries.filter((entry) => entry.vendor);
    if (entries.length === 0) {
      const heading = joinWords("No company is recorded", scope || "in your entries");
      const text = formatList(`${heading}. The entries say:`, selection.entries, describeEntry);
      return { text, links: createEntryLinks(selection.entries) };
    }

    const groups = [...groupEntries(entries, ({ vendor }) => getVendorKey(vendor)).values()];
    const isByUse = input.order === "most_used";
    if (isByUse) groups.sort((first, second) => second.length - first.length);
    const heading = joinWords(
      `Your record names ${formatCount(groups.length, "company", "companies")}`,
      scope,
    );
    const text = formatList(`${heading}:`, groups, (group) => {
      const [latest] = group;
      const name = joinWords(latest.vendor, isByUse && `(${formatEntryCount(group.length)})`);
      return `${name}, most recently ${describeEntry({ ...latest, vendor: null })}`;
    });
    return { text, links: createEntryLinks(entries) };
  },
};
