// A home record is the server's confirmed copy of one home:
//   {details: {home, anchors, dailyScores}, chunks: {system, task, entry}, cursor}
// A chunk maps ids to rows. Anchors and daily scores are keyed by date.

export function createHomeRecord() {
  return {
    details: { home: null, anchors: {}, dailyScores: {} },
    chunks: { system: {}, task: {}, entry: {} },
    cursor: null,
  };
}

/** Random UUIDs spread evenly over 256 chunks, so one change copies and stores about 0.4%. */
function getChunkKey(rowId) {
  return rowId.slice(0, 2);
}

/** @param {object} resourceChunks One value of a home record's `chunks`. */
export function listRows(resourceChunks) {
  return Object.values(resourceChunks).flatMap((chunk) => Object.values(chunk));
}

/** @param {"home" | "system" | "task" | "entry"} resource */
export function getRow(homeRecord, resource, id) {
  if (resource === "home") return homeRecord?.details.home;
  return homeRecord?.chunks[resource][getChunkKey(id)]?.[id];
}

/** Mutates `homeRecord`, which is an Immer draft or a record under construction. */
export function setRow({ details, chunks }, resource, row) {
  if (resource === "home") {
    details.home = row;
    return;
  }
  const chunkKey = getChunkKey(row.id);
  chunks[resource][chunkKey] ??= {};
  chunks[resource][chunkKey][row.id] = row;
}

/** Mutates `homeRecord` with one page of the change feed. */
export function applyChanges(homeRecord, changes) {
  const { anchors, dailyScores } = homeRecord.details;
  if (changes.home) setRow(homeRecord, "home", changes.home);
  for (const system of changes.systems) setRow(homeRecord, "system", system);
  for (const task of changes.tasks) setRow(homeRecord, "task", task);
  for (const entry of changes.entries) setRow(homeRecord, "entry", entry);
  for (const anchor of changes.anchors) anchors[anchor.date] = anchor;
  for (const dailyScore of changes.dailyScores) dailyScores[dailyScore.date] = dailyScore;
  homeRecord.cursor = changes.cursor;
}
