import { insertActivity } from "../../database/queries/activityQueries.js";
import { findUser } from "../../database/queries/userQueries.js";
import { sendMailJob } from "../../jobs/sendMailJob.js";
import { requestMail } from "../../views/requestMail.js";

/**
 * Tells one user about a request, by mail and in the activity list, if the transaction commits.
 * @param {keyof typeof requestMail} notice.kind
 * @param {string} [notice.businessName]
 * @param {number} [notice.amountCents]
 */
export async function notifyRequest({ clock, jobQueue }, transaction, request, notice) {
  const { userId, kind, ...values } = notice;
  const details = { title: request.title, ...values };
  const createdAt = clock.now();
  await insertActivity(transaction, { userId, kind, requestId: request.id, details, createdAt });

  const { email } = await findUser(transaction, userId);
  const mail = requestMail[kind]({ ...details, locality: request.snapshot.locality });
  await jobQueue.enqueue(sendMailJob, { to: email, ...mail }, { transaction });
}
