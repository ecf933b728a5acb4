import { findTransfer } from "../../database/queries/transferQueries.js";
import { changeRecord } from "../chain/changeRecord.js";
import { requireRow } from "../homes/homeAccess.js";

export function isLiveTransfer({ status }) {
  return status === "pending" || status === "accepted";
}

/** An unverified address proves nothing, so it gives no access to an offer. */
export function getVerifiedEmail(user) {
  return user.isEmailVerified ? user.email : null;
}

/** @returns {"seller" | "buyer" | null} */
export function getTransferSide(transfer, user) {
  if (transfer.sellerId === user.id) return "seller";
  const isBuyer = transfer.buyerId
    ? transfer.buyerId === user.id
    : transfer.status !== "completed" && transfer.buyerEmail === getVerifiedEmail(user);
  return isBuyer ? "buyer" : null;
}

/** Turns a row of `transfers` into the API's Transfer, or throws 404 when `user` is on no side. */
export function presentTransfer(transfer, user) {
  const { sellerId, buyerId, ...fields } = transfer;
  const side = requireRow(getTransferSide(transfer, user));
  return { ...fields, side, entryCount: isLiveTransfer(transfer) ? transfer.entryCount : null };
}

/**
 * Runs `applyChange(change, transfer)` under the lock of the transfer's home, which orders all
 * changes to a transfer, and resolves to the transfer's state afterwards.
 */
export async function changeTransfer(transaction, { transferId, now }, applyChange) {
  const { homeId } = requireRow(await findTransfer(transaction, transferId));
  await changeRecord(transaction, { homeId, now }, async (change) =>
    applyChange(change, await findTransfer(transaction, transferId)),
  );
  return findTransfer(transaction, transferId);
}
