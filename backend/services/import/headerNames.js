import { normalizeName } from "./normalizeName.js";

const MAX_HEADER_LENGTH = 60;

const BRACKETED_UNIT_PATTERN = /[([].*[)\]]/;
const DOLLAR_SUFFIX_PATTERN = / (in )?(usd|dollars)$/;

// For each field, the better name comes first. The names of an inner list are equally good, so a
// file that has two of them needs the user's choice.
const NAMES_BY_FIELD = {
  date: [
    "date",
    "date completed",
    "completed date",
    "completion date",
    "completed",
    "completed on",
    "date done",
    "done on",
    "service date",
    "date of service",
    "work date",
    "repair date",
    "purchase date",
    "date purchased",
    "invoice date",
    "transaction date",
    "date paid",
    "end date",
    "when",
    "day",
    "fecha",
  ],
  description: [
    "description",
    "work done",
    "work performed",
    "maintenance performed",
    "what was done",
    "memo description",
    "work",
    "job",
    "task",
    "task name",
    "project",
    "project name",
    "repair",
    "what",
    "title",
    "item",
    "item name",
    "service",
    "summary",
    "details",
    "descripcion",
    "name",
  ],
  cost: [
    "total cost",
    "actual cost",
    "final cost",
    // "Total" beside "Cost" is either the cost times a quantity or a running sum.
    ["cost", "total"],
    "amount",
    "amount paid",
    "total paid",
    "total amount",
    "total price",
    "price paid",
    "purchase price",
    "price",
    "cost cents",
    "amount cents",
    "spent",
    "paid",
    "expense",
    "outflow",
    "how much",
    "usd",
    "costo",
    "importe",
  ],
  vendor: [
    "vendor",
    "vendor name",
    "contractor",
    "contractor name",
    "company",
    "company name",
    "business",
    "store",
    "merchant",
    "payee",
    "paid to",
    "supplier",
    "provider",
    "service provider",
    "done by",
    "performed by",
    "who",
    "pro",
    "proveedor",
  ],
  type: ["type", "entry type", "kind", "work type", "type of work"],
  system: ["system", "equipment", "appliance", "category", "area"],
  notes: ["notes", "note", "comments", "comment", "memo", "remarks", "details"],
};

// Columns whose values look like the field's, but are a plan or a sum and not the work itself.
const MISLEADING_HEADER_PATTERNS = {
  date: /\b(due|next|scheduled|warranty|expir\w+)\b/,
  cost: /\b(estimated?|budget|quoted?|balance|tax|value)\b/,
};

export const FIELDS = Object.keys(NAMES_BY_FIELD);

const removeSpaces = (name) => name.replaceAll(" ", "");

function createRankMap(rankedNames) {
  return new Map(
    rankedNames.flatMap((names, rank) => [names].flat().map((name) => [removeSpaces(name), rank])),
  );
}

const RANK_MAPS_BY_FIELD = Object.fromEntries(
  FIELDS.map((field) => [field, createRankMap(NAMES_BY_FIELD[field])]),
);

/** A unit, as in "Cost ($)" or "Cost in USD", is ignored. */
function createHeaderKey(header) {
  if (header.length > MAX_HEADER_LENGTH) return "";
  const name = normalizeName(header.replace(BRACKETED_UNIT_PATTERN, ""));
  return removeSpaces(name.replace(DOLLAR_SUFFIX_PATTERN, ""));
}

/**
 * Says how well `header` names `field`.
 *
 * @returns {number} 0 for the best name, Infinity for no match.
 */
export function rankHeader(header, field) {
  return RANK_MAPS_BY_FIELD[field].get(createHeaderKey(header)) ?? Infinity;
}

export function isMisleadingHeader(header, field) {
  return MISLEADING_HEADER_PATTERNS[field]?.test(normalizeName(header)) ?? false;
}

export function countNamedFields(cells) {
  const keys = cells.map(createHeaderKey);
  return FIELDS.filter((field) => keys.some((key) => RANK_MAPS_BY_FIELD[field].has(key))).length;
}
