// A home record is the server's confirmed copy of one home:
//   {details: {home, systems, tasks, anchors, dailyScores}, entryChunks, cursor}
// Systems, tasks and each entry chunk map ids to rows. Anchors and daily scores are keyed by date.

export function createHomeRecord() {
  return {
    details: { home: null, systems: {}, tasks: {}, anchors: {}, dailyScores: {} },
    entryChunks: {},
    cursor: null,
  };
}

/** Random UUIDs spread evenly over 256 chunks, so one change copies and stores about 0.4%. */
function getChunkKey(entryId) {
  return entryId.slice(0, 2);
}

export function listEntries(entryChunks) {
  return Object.values(entryChunks).flatMap((chunk) => Object.values(chunk));
}

/** @param {"home" | "system" | "task" | "entry"} resource */
export function getRow(homeRecord, resource, id) {
  if (!homeRecord) return undefined;
  const { details, entryChunks } = homeRecord;
  if (resource === "home") return details.home;
  if (resource === "system") return details.systems[id];
  if (resource === "task") return details.tasks[id];
  return entryChunks[getChunkKey(id)]?.[id];
}

/** Mutates `homeRecord`, which is an Immer draft or a record under construction. */
export function setRow({ details, entryChunks }, resource, row) {
  if (resource === "home") {
    details.home = row;
  } else if (resource === "system") {
    details.systems[row.id] = row;
  } else if (resource === "task") {
    details.tasks[row.id] = row;
  } else {
    const chunkKey = getChunkKey(row.id);
    entryChunks[chunkKey] ??= {};
    entryChunks[chunkKey][row.id] = row;
  }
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
