import { listDueTransfers, updateTransfer } from "../../database/queries/transferQueries.js";
import { transferHome } from "./transferHome.js";
import { notifyTransfer } from "./notifyTransfer.js";
import { changeTransfer } from "./transferAccess.js";

/** Completes an accepted transfer whose closing date has arrived. Resolves to whether it did. */
export async function completeTransferIfDue(dependencies, change, transfer) {
  if (transfer.status !== "accepted" || transfer.closingDate > change.today) return false;
  await updateTransfer(change.transaction, { ...transfer, status: "completed" });
  await transferHome(dependencies, change, transfer.buyerId);
  for (const side of ["seller", "buyer"]) {
    await notifyTransfer(dependencies, change.transaction, transfer, { event: "completed", side });
  }
  return true;
}

export async function completeDueTransfers(dependencies) {
  const { database, clock } = dependencies;
  const now = clock.now();
  for (const { id } of await listDueTransfers(database, now)) {
    await database.withTransaction((transaction) =>
      changeTransfer(transaction, { transferId: id, now }, (change, transfer) =>
        completeTransferIfDue(dependencies, change, transfer),
      ),
    );
  }
}
