/**
 * One write that the server has not acknowledged.
 * @typedef {object} QueueItem
 * @property {string} id Also the `mutationId` of an entry update.
 * @property {number} sequence Position in the queue; set by the reducer.
 * @property {"home" | "system" | "task" | "entry"} resource
 * @property {"create" | "update" | "delete" | "restore"} operation
 * @property {string} subjectId The id of the row that the item changes.
 * @property {string} homeId
 * @property {string} title Names the row after its home has left this device.
 * @property {object} values The fields to send.
 * @property {object} baseValues What those fields held when the user changed them.
 * @property {{id: string, path: string, isUploaded: boolean}[]} photos Files to upload first.
 * @property {string} queuedAt
 * @property {object | null} error Set when the item needs the user's attention.
 */

// Codes of errors that the app raises itself; the other codes in `QueueItem.error` are the server's.
export const EDIT_CONFLICT = "edit_conflict";
export const DELETED_ELSEWHERE = "deleted_elsewhere";
export const HOME_UNAVAILABLE = "home_unavailable";
export const PHOTO_FILE_MISSING = "photo_file_missing";

export const REFERENCE_FIELDS = ["systemId", "parentEntryId"];

/** @returns {QueueItem} */
export function createItem(id, change) {
  const { resource, operation, row, values = {}, baseValues = {}, photos = [] } = change;
  return {
    id,
    resource,
    operation,
    subjectId: row.id,
    homeId: resource === "home" ? row.id : row.homeId,
    title: row.description ?? row.label ?? row.title ?? row.address ?? "",
    values,
    baseValues,
    photos,
    queuedAt: new Date().toISOString(),
    error: null,
  };
}

function refersToAny(item, rowIds) {
  return REFERENCE_FIELDS.some((field) => rowIds.has(item.values[field]));
}

/** The first item that has no error, no earlier item for its row, and no uncreated reference. */
export function findNextItem(items) {
  const creates = items.filter((item) => item.operation === "create");
  const uncreatedIds = new Set(creates.map((item) => item.subjectId));
  const blockedIds = new Set();
  for (const item of items) {
    const isBlocked =
      item.error || blockedIds.has(item.subjectId) || refersToAny(item, uncreatedIds);
    if (!isBlocked) return item;
    blockedIds.add(item.subjectId);
  }
  return undefined;
}

/** The items that failed, and those that cannot be sent before a failed one. */
export function findStoppedItems(items) {
  const stoppedIds = new Set();
  const uncreatedIds = new Set();
  const stoppedItems = [];
  for (const item of items) {
    if (item.error || stoppedIds.has(item.subjectId) || refersToAny(item, uncreatedIds)) {
      stoppedItems.push(item);
      stoppedIds.add(item.subjectId);
      if (item.operation === "create") uncreatedIds.add(item.subjectId);
    }
  }
  return stoppedItems;
}

/** Combines a create or update with a later update of the same row. */
function mergeUpdate(item, update) {
  const values = { ...item.values, ...update.values };
  const photos = [...item.photos, ...update.photos];
  return {
    ...item,
    id: update.id,
    values,
    baseValues: { ...update.baseValues, ...item.baseValues },
    photos: photos.filter((photo) => values.photoIds.includes(photo.id)),
    error: null,
  };
}

/**
 * Returns the queue with `newItem` added. An update of a stopped row corrects the stopped write,
 * since an item queued behind that write would never be sent.
 */
export function addItem(items, newItem) {
  const stoppedWrites = findStoppedItems(items).filter(
    ({ subjectId, operation }) =>
      subjectId === newItem.subjectId && (operation === "create" || operation === "update"),
  );
  if (newItem.operation !== "update" || stoppedWrites.length === 0) {
    return [...items, { ...newItem, sequence: (items.at(-1)?.sequence ?? 0) + 1 }];
  }
  const [firstWrite, ...laterWrites] = stoppedWrites;
  const correctedWrite = [...laterWrites, newItem].reduce(mergeUpdate, firstWrite);
  return items
    .filter((item) => !laterWrites.includes(item))
    .map((item) => (item === firstWrite ? correctedWrite : item));
}

/** Returns the queue with `newItems` ahead of `items`. */
export function prependItems(items, newItems) {
  const firstSequence = (items[0]?.sequence ?? 0) - newItems.length;
  return [
    ...newItems.map((item, index) => ({ ...item, sequence: firstSequence + index })),
    ...items,
  ];
}
