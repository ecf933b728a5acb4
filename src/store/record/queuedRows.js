import { qualifiesForStreak } from "@homestamp/domain/streak";

const ENTRY_DEFAULTS = {
  costCents: null,
  quotedCents: null,
  systemId: null,
  vendor: null,
  parentEntryId: null,
  source: "owner",
  eventSequence: null,
  deletedAt: null,
};

function createRow({ resource, subjectId, homeId, values, queuedAt }) {
  const row = { ...values, id: subjectId, homeId, createdAt: queuedAt, updatedAt: queuedAt };
  if (resource !== "entry") return { isArchived: false, ...row };
  const winDate = qualifiesForStreak(values) ? (values.capturedOn ?? null) : null;
  return { ...ENTRY_DEFAULTS, ...row, winDate };
}

/** Returns `row` as it will be once the server accepts `item`. `row` is undefined if unknown. */
export function applyItem(row, item) {
  if (item.operation === "create") return row ?? createRow(item);
  if (!row) return undefined;
  if (item.operation === "update") return { ...row, ...item.values };
  if (item.resource !== "entry") return { ...row, isArchived: true };
  return { ...row, deletedAt: item.operation === "delete" ? item.queuedAt : null };
}

/** Returns the confirmed `rows` of one home and resource with their queued `items` applied. */
export function applyItems(rows, items) {
  const queuedIds = new Set(items.map((item) => item.subjectId));
  const queuedRows = new Map();
  const unchangedRows = [];
  for (const row of rows) {
    if (queuedIds.has(row.id)) queuedRows.set(row.id, row);
    else unchangedRows.push(row);
  }
  for (const item of items) {
    const row = applyItem(queuedRows.get(item.subjectId), item);
    if (row) queuedRows.set(row.id, row);
  }
  return [...queuedRows.values(), ...unchangedRows];
}
