import { isUniqueViolation } from "../../database/postgresErrors.js";
import {
  findUserByEmail,
  lockUser,
  updateEmail,
  updatePasswordHash,
  updatePendingEmail,
} from "../../database/queries/userQueries.js";
import { accountErrors } from "../../errors/accountErrors.js";
import { ApiError } from "../../errors/ApiError.js";
import { commonErrors } from "../../errors/commonErrors.js";
import { createFieldError } from "../../errors/fieldError.js";
import { sendCodeJob } from "../../jobs/sendCodeJob.js";
import { confirmIdentity } from "./confirmIdentity.js";
import { hashPassword } from "./passwords.js";
import { consumeCodeLimits } from "./requestEmailCode.js";
import { findTokenUser, revokeOtherTokens } from "./tokens.js";
import { presentUser } from "./users.js";

/**
 * Runs `updateRow(transaction)` on the locked account and resolves to the API's User. Throws 401
 * when `token` was revoked after the request started, so that a revocation cannot be undone.
 */
function changeAccount({ database, clock }, { user, token }, updateRow) {
  return database.withTransaction(async (transaction) => {
    await lockUser(transaction, user.id);
    const tokenUser = await findTokenUser({ database: transaction, clock }, token);
    if (!tokenUser) throw new ApiError(commonErrors.unauthorized);
    return presentUser(await updateRow(transaction), clock.now());
  });
}

function rethrowAsEmailTaken(error) {
  if (!isUniqueViolation(error, "users_email_key")) throw error;
  throw createFieldError(accountErrors.emailTaken, "email");
}

/** Verifies the pending address, which then replaces the current one, or else the current one. */
export async function verifyEmail(dependencies, { user, token }, { code }) {
  const email = user.pendingEmail ?? user.email;
  await confirmIdentity(dependencies, { email }, { code });
  return changeAccount(dependencies, { user, token }, (transaction) =>
    updateEmail(transaction, user.id, { email, isEmailVerified: true }),
  ).catch(rethrowAsEmailTaken);
}

/**
 * A verified address stays until the new one is verified. Otherwise the holder of a mistyped
 * address could take the account with a code sign-in.
 */
export async function changeEmail(dependencies, { user, token }, { email, password, code }) {
  if (email === user.email) return user;
  if (user.isEmailVerified) await confirmIdentity(dependencies, user, { password, code });
  if (await findUserByEmail(dependencies.database, email)) {
    throw createFieldError(accountErrors.emailTaken, "email");
  }
  await consumeCodeLimits(dependencies, email);

  return changeAccount(dependencies, { user, token }, async (transaction) => {
    await dependencies.jobQueue.enqueue(sendCodeJob, { email }, { transaction });
    return user.isEmailVerified
      ? updatePendingEmail(transaction, user.id, email)
      : updateEmail(transaction, user.id, { email, isEmailVerified: false });
  }).catch(rethrowAsEmailTaken);
}

/** The caller's `token` is the only one that stays valid. */
export async function changePassword(dependencies, { user, token }, input) {
  const { newPassword, password, code } = input;
  if (user.hasPassword) await confirmIdentity(dependencies, user, { password, code });
  const passwordHash = await hashPassword(newPassword);
  return changeAccount(dependencies, { user, token }, async (transaction) => {
    await revokeOtherTokens(transaction, user.id, token);
    return updatePasswordHash(transaction, user.id, passwordHash);
  });
}
