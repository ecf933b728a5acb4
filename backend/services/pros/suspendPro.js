import { normalizeEmail } from "@homestamp/domain/emailAddress";
import { findPro, updateSuspension } from "../../database/queries/proQueries.js";
import { findUserByEmail, lockUser } from "../../database/queries/userQueries.js";
import { OperatorError } from "../../errors/OperatorError.js";
import { sendMailJob } from "../../jobs/sendMailJob.js";
import { renderSuspensionMail } from "../../views/requestMail.js";
import { withdrawProRequests } from "../requests/endRequests.js";

/** Suspends or reinstates the pro of `email`, and resolves to the profile as it was before. */
export async function setProSuspension(dependencies, email, isSuspended) {
  const { database, jobQueue } = dependencies;
  const user = await findUserByEmail(database, normalizeEmail(email));
  const pro = user && (await findPro(database, user.id));
  if (!pro) throw new OperatorError(`No pro profile belongs to ${email}`);
  if (pro.isSuspended === isSuspended) return pro;

  await database.withTransaction(async (transaction) => {
    await lockUser(transaction, user.id);
    if (isSuspended) await withdrawProRequests(dependencies, transaction, pro.id);
    await updateSuspension(transaction, pro.id, isSuspended);
    const mail = { to: user.email, ...renderSuspensionMail(isSuspended) };
    await jobQueue.enqueue(sendMailJob, mail, { transaction });
  });
  return pro;
}
