import { updateTransfer } from "../../database/queries/transferQueries.js";
import { lockUser } from "../../database/queries/userQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { transferErrors } from "../../errors/transferErrors.js";
import { assertEmailVerified, assertOwnerRole } from "../accounts/users.js";
import { requireRow } from "../homes/homeAccess.js";
import { assertBelowHomeLimit } from "../homes/homeLimit.js";
import { completeTransferIfDue } from "./completeTransfer.js";
import { assertClosingDate } from "./createTransfer.js";
import { notifyTransfer } from "./notifyTransfer.js";
import { changeTransfer, getTransferSide, isLiveTransfer } from "./transferAccess.js";

/** Runs `applyChange(change, transfer, side)` for a user who is on one side of the transfer. */
function changeOwnTransfer({ database, clock }, user, transferId, applyChange) {
  return database.withTransaction(async (transaction) => {
    // Always the user first and the home second, so that no two transactions deadlock.
    await lockUser(transaction, user.id);
    return changeTransfer(transaction, { transferId, now: clock.now() }, (change, transfer) =>
      applyChange(change, transfer, requireRow(getTransferSide(transfer, user))),
    );
  });
}

async function saveTransfer(dependencies, change, transfer, notice) {
  await updateTransfer(change.transaction, transfer);
  const isCompleted = await completeTransferIfDue(dependencies, change, transfer);
  if (!isCompleted) await notifyTransfer(dependencies, change.transaction, transfer, notice);
}

export function acceptTransfer(dependencies, user, transferId) {
  assertEmailVerified(user);
  return changeOwnTransfer(dependencies, user, transferId, async (change, transfer, side) => {
    if (side !== "buyer") throw new ApiError(transferErrors.buyerRequired);
    if (transfer.status === "cancelled") throw new ApiError(transferErrors.closed);
    if (transfer.status !== "pending") return;
    assertOwnerRole(user);
    await assertBelowHomeLimit(change.transaction, user);

    const accepted = { ...transfer, status: "accepted", buyerId: user.id };
    await saveTransfer(dependencies, change, accepted, { event: "accepted", side: "seller" });
  });
}

/** Only the seller can: a buyer could otherwise take the record before the sale. */
export function changeClosingDate(dependencies, user, transferId, closingDate) {
  return changeOwnTransfer(dependencies, user, transferId, async (change, transfer, side) => {
    if (side !== "seller") throw new ApiError(transferErrors.sellerRequired);
    if (closingDate === transfer.closingDate) return;
    if (!isLiveTransfer(transfer)) throw new ApiError(transferErrors.closed);
    assertClosingDate(closingDate, change.today);

    const notice = { event: "rescheduled", side: "buyer" };
    await saveTransfer(dependencies, change, { ...transfer, closingDate }, notice);
  });
}

/** Cancels a live transfer of a locked home and tells `notifiedSide`. */
export async function markTransferCancelled(dependencies, transaction, transfer, notifiedSide) {
  await updateTransfer(transaction, { ...transfer, status: "cancelled" });
  await notifyTransfer(dependencies, transaction, transfer, {
    event: "cancelled",
    side: notifiedSide,
  });
}

export function cancelTransfer(dependencies, user, transferId) {
  return changeOwnTransfer(dependencies, user, transferId, async (change, transfer, side) => {
    if (transfer.status === "completed") throw new ApiError(transferErrors.closed);
    if (transfer.status === "cancelled") return;
    const otherSide = side === "seller" ? "buyer" : "seller";
    await markTransferCancelled(dependencies, change.transaction, transfer, otherSide);
  });
}
