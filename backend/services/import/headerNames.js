import { normalizeName } from "./normalizeName.js";

const MAX_HEADER_LENGTH = 60;

// For each field, the better name comes first.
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
    "when",
    "day",
    "fecha",
  ],
  description: [
    "description",
    "work done",
    "work performed",
    "work",
    "job",
    "task",
    "project",
    "repair",
    "what",
    "title",
    "item",
    "service",
    "summary",
    "details",
    "descripcion",
  ],
  cost: [
    "cost",
    "total cost",
    "actual cost",
    "final cost",
    "total",
    "amount",
    "amount paid",
    "total paid",
    "total amount",
    "total price",
    "price",
    "cost cents",
    "amount cents",
    "spent",
    "paid",
    "expense",
    "usd",
    "costo",
  ],
  vendor: [
    "vendor",
    "contractor",
    "company",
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
  ],
  type: ["type", "entry type", "kind", "work type", "type of work"],
  system: ["system", "equipment", "appliance", "category", "area"],
  notes: ["notes", "note", "comments", "comment", "memo", "remarks", "details"],
};

export const FIELDS = Object.keys(NAMES_BY_FIELD);

/**
 * Says how well `header` names `field`. A unit in brackets, as in "Cost ($)", is ignored.
 *
 * @returns {number} 0 for the best name, Infinity for no match.
 */
export function rankHeader(header, field) {
  if (header.length > MAX_HEADER_LENGTH) return Infinity;
  const name = normalizeName(header.replace(/[([].*[)\]]/, "")).replace(
    / (in )?(usd|dollars)$/,
    "",
  );
  const rank = NAMES_BY_FIELD[field].findIndex(
    (known) => known.replaceAll(" ", "") === name.replaceAll(" ", ""),
  );
  return rank < 0 ? Infinity : rank;
}

export function countNamedFields(cells) {
  return FIELDS.filter((field) => cells.some((cell) => rankHeader(cell, field) < Infinity)).length;
}
