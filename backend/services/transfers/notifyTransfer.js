import { insertActivity } from "../../database/queries/activityQueries.js";
import { findUserByEmail } from "../../database/queries/userQueries.js";
import { sendMailJob } from "../../jobs/sendMailJob.js";
import { transferMail } from "../../views/transferMail.js";
import { getTransferSide } from "./transferAccess.js";

/**
 * Tells one side about a transfer, if the transaction commits: by mail, and in the activity list
 * when that side has an account with access to the transfer.
 * @param {{event: keyof typeof transferMail, side: "seller" | "buyer"}} notice
 */
export async function notifyTransfer({ clock, jobQueue }, transaction, transfer, { event, side }) {
  const to = side === "seller" ? transfer.sellerEmail : transfer.buyerEmail;
  const mail = transferMail[event][side](transfer);
  await jobQueue.enqueue(sendMailJob, { to, ...mail }, { transaction });

  const user = await findUserByEmail(transaction, to);
  if (user?.role !== "owner" || getTransferSide(transfer, user) !== side) return;
  await insertActivity(transaction, {
    userId: user.id,
    kind: `transfer_${event}_${side}`,
    transferId: transfer.id,
    details: {
      homeId: transfer.homeId,
      address: transfer.address,
      closingDate: transfer.closingDate,
    },
    createdAt: clock.now(),
  });
}
