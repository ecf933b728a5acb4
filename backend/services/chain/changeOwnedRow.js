import { requireRow } from "../homes/homeAccess.js";
import { changeOwnedRecord } from "./changeRecord.js";

/**
 * Changes one row of a record that `user` owns. The first read finds the home to lock; the second,
 * under the lock, gives the row's current state.
 * @param {{findRow: (database: object, id: string) => Promise<object | null>}} target
 * @param {(change: object, row: object) => Promise<object>} applyChange
 */
export async function changeOwnedRow(dependencies, { user, findRow, id }, applyChange) {
  const { homeId } = requireRow(await findRow(dependencies.database, id));
  return changeOwnedRecord(dependencies, { user, homeId }, async (change) =>
    applyChange(change, requireRow(await findRow(change.transaction, id))),
  );
}
