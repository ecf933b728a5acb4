import { findHomeByAddressKey } from "../../database/queries/homeQueries.js";
import { findUser } from "../../database/queries/userQueries.js";
import { sendMailJob } from "../../jobs/sendMailJob.js";
import { renderClaimMail } from "../../views/accountMail.js";
import { assertEmailVerified } from "../accounts/users.js";
import { resolveAddress } from "../addresses/resolveAddress.js";
import { requireRow } from "./homeAccess.js";

const CLAIM_LIMIT = { name: "address-claims", count: 3, windowSeconds: 24 * 60 * 60 };

/** Asks the holder of `address` by mail to transfer its record to `user`. */
export async function claimAddress({ database, rateLimiter, jobQueue }, user, address) {
  assertEmailVerified(user);
  const { addressKey } = await resolveAddress(database, address);
  const home = await findHomeByAddressKey(database, addressKey);
  requireRow(home?.ownerId === user.id ? null : home);

  await rateLimiter.consume(CLAIM_LIMIT, user.id);
  const holder = await findUser(database, home.ownerId);
  const mail = renderClaimMail({ address: home.address, claimantEmail: user.email });
  await jobQueue.enqueue(sendMailJob, { to: holder.email, ...mail });
}
