// Each function returns the changes of one write, for `enqueueChanges`: none if it changes nothing.

import { getLocalDate } from "@homestamp/domain/dates";

import { getFieldChanges } from "./fieldChanges";
import {
  selectCurrentHome,
  selectCurrentHomeId,
  selectEntryById,
  selectSystemById,
  selectTaskById,
} from "./recordSelectors";

const ROW_SELECTORS = {
  home: selectCurrentHome,
  system: selectSystemById,
  task: selectTaskById,
  entry: selectEntryById,
};

/** A repeated `id`, as from a double tap, creates no second row. */
export function buildCreate(state, resource, { id, homeId, photos, ...values }) {
  if (ROW_SELECTORS[resource](state, id)) return [];
  const row = { ...values, id, homeId: homeId ?? selectCurrentHomeId(state) };
  return [{ resource, operation: "create", row, values, photos }];
}

/** @param {object} values The fields of POST /entries, with `photos` in place of `photoIds`. */
export function buildEntryCreate(state, { photos = [], ...values }) {
  const photoIds = photos.map((photo) => photo.id);
  const capturedOn = getLocalDate(new Date());
  return buildCreate(state, "entry", { ...values, photos, photoIds, capturedOn });
}

/** @param {object} row The row as the user saw it, which is the base for conflict detection. */
export function buildUpdate(resource, row, { photos, ...values }) {
  const changes = getFieldChanges(row, values);
  if (Object.keys(changes.values).length === 0) return [];
  return [{ resource, operation: "update", row, ...changes, photos }];
}

export function buildUpdateById(state, resource, id, values) {
  return buildUpdate(resource, ROW_SELECTORS[resource](state, id), values);
}

/** Deleting a system or a task archives it. */
export function buildDelete(state, resource, id) {
  return [{ resource, operation: "delete", row: ROW_SELECTORS[resource](state, id) }];
}
