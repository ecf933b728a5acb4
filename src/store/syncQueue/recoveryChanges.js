// After a server is restored from a backup, the device's confirmed copy can be ahead of it.

import { EDITABLE_FIELD_NAMES } from "@homestamp/domain/editableFields";
import { LIMITS } from "@homestamp/domain/limits";

import { getFieldChanges, pickFields } from "../record/fieldChanges";
import { getRow, listRows } from "../record/homeRecord";

// POST /homes takes at most this many systems; the queue sends any others.
const MAX_SYSTEMS_IN_NEW_HOME = 50;

function pickEditableFields(resource, row) {
  return pickFields(row, EDITABLE_FIELD_NAMES[resource]);
}

function getUpdates(resource, row, serverRow) {
  const changes = getFieldChanges(serverRow, pickEditableFields(resource, row));
  const hasChanges = Object.keys(changes.values).length > 0;
  return hasChanges ? [{ resource, operation: "update", row, ...changes }] : [];
}

function getRowChanges(resource, row, serverRecord) {
  const serverRow = getRow(serverRecord, resource, row.id);
  if (!serverRow) {
    return [{ resource, operation: "create", row, values: pickEditableFields(resource, row) }];
  }
  return row.changeSequence > serverRow.changeSequence ? getUpdates(resource, row, serverRow) : [];
}

function getEntryChanges(row, serverRecord) {
  const resource = "entry";
  const serverRow = getRow(serverRecord, resource, row.id);
  const deletions = row.deletedAt ? [{ resource, operation: "delete", row }] : [];
  if (!serverRow) {
    const values = {
      ...pickEditableFields(resource, row),
      parentEntryId: row.parentEntryId,
      // An entry that won no day, such as an imported one, must not win the day of the recovery.
      capturedOn: row.winDate ?? LIMITS.earliestEntryDate,
    };
    return [{ resource, operation: "create", row, values }, ...deletions];
  }
  if (row.updatedAt <= serverRow.updatedAt) {
    // Another phone may have sent back an older copy. With its own values as the base, the update
    // is a conflict, which the owner resolves.
    const updates = row.deletedAt ? [] : getUpdates(resource, row, serverRow);
    return updates.map((update) => ({ ...update, baseValues: update.values }));
  }
  const restorations = serverRow.deletedAt ? [{ resource, operation: "restore", row }] : [];
  return [...restorations, ...getUpdates(resource, row, serverRow), ...deletions];
}

/** The writes that bring `serverRecord` up to `deviceRecord`, as arguments of `createItem`. */
export function getRecoveryChanges(deviceRecord, serverRecord) {
  const { details, chunks } = deviceRecord;
  const ownerEntries = listRows(chunks.entry).filter((entry) => entry.source === "owner");
  return [
    ...getUpdates("home", details.home, serverRecord.details.home),
    ...listRows(chunks.system).flatMap((system) => getRowChanges("system", system, serverRecord)),
    ...listRows(chunks.task).flatMap((task) => getRowChanges("task", task, serverRecord)),
    ...ownerEntries.flatMap((entry) => getEntryChanges(entry, serverRecord)),
  ];
}

/** Only the server can create a pro's entry, so one that it lost stays on the device alone. */
export function findLostProEntries(deviceRecord, serverRecord) {
  return listRows(deviceRecord.chunks.entry).filter(
    (entry) => entry.source === "pro" && !getRow(serverRecord, "entry", entry.id),
  );
}

/** The body of POST /homes that recreates a home under its own id. */
export function toNewHome({ details, chunks }) {
  return {
    ...pickFields(details.home, ["id", "address", ...EDITABLE_FIELD_NAMES.home]),
    systems: listRows(chunks.system)
      .slice(0, MAX_SYSTEMS_IN_NEW_HOME)
      .map((system) => ({ id: system.id, ...pickEditableFields("system", system) })),
  };
}
