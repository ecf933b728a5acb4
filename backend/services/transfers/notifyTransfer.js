import { sendMailJob } from "../../jobs/sendMailJob.js";
import { transferMail } from "../../views/transferMail.js";

/**
 * Tells one side about a transfer, if the transaction commits.
 * @param {{event: keyof typeof transferMail, side: "seller" | "buyer"}} notice
 */
export function notifyTransfer({ jobQueue }, transaction, transfer, { event, side }) {
  const to = side === "seller" ? transfer.sellerEmail : transfer.buyerEmail;
  const mail = transferMail[event][side](transfer);
  return jobQueue.enqueue(sendMailJob, { to, ...mail }, { transaction });
}
