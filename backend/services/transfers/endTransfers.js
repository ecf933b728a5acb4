import { findLiveTransfer, listAcceptedTransfers } from "../../database/queries/transferQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { transferErrors } from "../../errors/transferErrors.js";
import { changeTransfer } from "./transferAccess.js";
import { markTransferCancelled } from "./updateTransfer.js";

/** Before a locked home is erased: withdraws an offer, and throws 409 for an accepted one. */
export async function withdrawHomeTransfer(dependencies, transaction, homeId) {
  const transfer = await findLiveTransfer(transaction, homeId);
  if (!transfer) return;
  if (transfer.status === "accepted") throw new ApiError(transferErrors.accepted);
  await markTransferCancelled(dependencies, transaction, transfer, "buyer");
}

/** Before a buyer's account is deleted: cancels the transfers that it accepted. */
export async function cancelAcceptedTransfers(dependencies, transaction, buyerId) {
  const now = dependencies.clock.now();
  for (const { id } of await listAcceptedTransfers(transaction, buyerId)) {
    await changeTransfer(transaction, { transferId: id, now }, async (change, transfer) => {
      if (transfer.status !== "accepted") return;
      await markTransferCancelled(dependencies, transaction, transfer, "seller");
    });
  }
}
