import { EDITABLE_FIELD_NAMES } from "@homestamp/domain/editableFields";
import {
  findEntry,
  findLastMutationId,
  updateEntryRow,
} from "../../database/queries/entryQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { recordErrors } from "../../errors/recordErrors.js";
import { changeOwnedRow } from "../chain/changeOwnedRow.js";
import { hasChanges, pickGivenFields } from "../fields.js";
import { assertHomeSystem } from "../systems/assertHomeSystem.js";
import { appendEntryRevision, assertBelowEntryLimit } from "./addEntries.js";
import { assertAnnotationType } from "./createEntry.js";
import { assertNotFutureDate } from "./dateRules.js";

function changeOwnEntry(dependencies, user, id, applyChange) {
  return changeOwnedRow(dependencies, { user, findRow: findEntry, id }, (change, entry) => {
    if (entry.source !== "owner") throw new ApiError(recordErrors.entryReadOnly);
    return applyChange(change, entry);
  });
}

function assertEditable(entry, version) {
  if (entry.deletedAt) throw new ApiError(recordErrors.entryDeleted, { details: { entry } });
  if (version !== entry.version) {
    const message = `version must be ${entry.version}; received ${version}`;
    throw new ApiError(recordErrors.versionConflict, { message, details: { entry } });
  }
}

function saveDeletionState(change, entry, { kind, contentHash, deletedAt }) {
  return updateEntryRow(change.transaction, {
    ...entry,
    deletedAt,
    updatedAt: change.now,
    eventSequence: change.appendEvent({ kind, subjectId: entry.id, contentHash }),
    changeSequence: change.takeChangeSequence(),
  });
}

export function updateEntry(dependencies, user, entryId, input) {
  const { version, mutationId, capturedOn } = input;
  return changeOwnEntry(dependencies, user, entryId, async (change, entry) => {
    const isRetry =
      mutationId && mutationId === (await findLastMutationId(change.transaction, entryId));
    if (isRetry) return entry;
    assertEditable(entry, version);

    const fields = pickGivenFields(input, EDITABLE_FIELD_NAMES.entry);
    if (!hasChanges(entry, fields)) return entry;

    const edited = { ...entry, ...fields };
    if (edited.date !== entry.date) assertNotFutureDate(change, { date: edited.date, capturedOn });
    await assertHomeSystem(change, fields.systemId);
    assertAnnotationType(edited);

    const revision = await appendEntryRevision(change, "entry_updated", edited);
    return updateEntryRow(change.transaction, { ...revision, updatedAt: change.now, mutationId });
  });
}

export function deleteEntry(dependencies, user, entryId) {
  return changeOwnEntry(dependencies, user, entryId, (change, entry) => {
    if (entry.deletedAt) return entry;
    const deletion = { kind: "entry_deleted", contentHash: null, deletedAt: change.now };
    return saveDeletionState(change, entry, deletion);
  });
}

export function restoreEntry(dependencies, user, entryId) {
  return changeOwnEntry(dependencies, user, entryId, (change, entry) => {
    if (!entry.deletedAt) return entry;
    assertBelowEntryLimit(change.home, 1);
    const restoration = { kind: "entry_restored", contentHash: entry.hash, deletedAt: null };
    return saveDeletionState(change, entry, restoration);
  });
}
