import { normalizeEmail } from "@homestamp/domain/emailAddress";
import { findHomeByAddressKey } from "../../database/queries/homeQueries.js";
import { findLiveTransfer } from "../../database/queries/transferQueries.js";
import { findUser, findUserByEmail } from "../../database/queries/userQueries.js";
import { OperatorError } from "../../errors/OperatorError.js";
import { sendMailJob } from "../../jobs/sendMailJob.js";
import { renderDisputeMail, transferMail } from "../../views/transferMail.js";
import { findAddress } from "../addresses/resolveAddress.js";
import { changeRecord } from "../chain/changeRecord.js";
import { eraseHome } from "../homes/eraseHome.js";
import { transferHome } from "./transferHome.js";
import { markTransferCancelled } from "./updateTransfer.js";

/** Resolves to the home at `addressText` and the account that holds it. */
export async function findDisputedHome(database, addressText) {
  const address = await findAddress(database, addressText);
  const home = address && (await findHomeByAddressKey(database, address.addressKey));
  if (!home) throw new OperatorError(`No account holds a record for "${addressText}"`);
  return { home, holder: await findUser(database, home.ownerId) };
}

function settleDispute(dependencies, { home, holder }, { isErased }, applyOutcome) {
  const { database, clock, jobQueue } = dependencies;
  return database.withTransaction((transaction) =>
    changeRecord(transaction, { homeId: home.id, now: clock.now() }, async (change) => {
      const transfer = await findLiveTransfer(transaction, home.id);
      if (transfer) await markTransferCancelled(dependencies, transaction, transfer, "buyer");
      await applyOutcome(change);
      const mail = renderDisputeMail({ address: home.address, isErased });
      await jobQueue.enqueue(sendMailJob, { to: holder.email, ...mail }, { transaction });
    }),
  );
}

/** Gives the record to the account of `email`. */
export async function reassignDisputedHome(dependencies, dispute, email) {
  const claimant = await findUserByEmail(dependencies.database, normalizeEmail(email));
  if (
    !claimant?.isEmailVerified ||
    claimant.role !== "owner" ||
    claimant.id === dispute.holder.id
  ) {
    throw new OperatorError(`${email} must be another owner account with a verified address`);
  }
  await settleDispute(dependencies, dispute, { isErased: false }, async (change) => {
    await transferHome(dependencies, change, claimant.id);
    const mail = { to: claimant.email, ...transferMail.completed.buyer(dispute.home) };
    await dependencies.jobQueue.enqueue(sendMailJob, mail, { transaction: change.transaction });
  });
}

/** Erases a record that is not the home's true one, which frees the address. */
export function eraseDisputedHome(dependencies, dispute) {
  return settleDispute(dependencies, dispute, { isErased: true }, ({ transaction, home }) =>
    eraseHome(dependencies, transaction, { user: dispute.holder, homeId: home.id }),
  );
}
