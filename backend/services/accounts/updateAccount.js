import { isUniqueViolation } from "../../database/postgresErrors.js";
import { lockUser, updateEmail, updatePasswordHash } from "../../database/queries/userQueries.js";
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

export async function verifyEmail(dependencies, { user, token }, { code }) {
  await confirmIdentity(dependencies, user, { code });
  return changeAccount(dependencies, { user, token }, (transaction) =>
    updateEmail(transaction, user.id, { email: user.email, isEmailVerified: true }),
  );
}

export async function changeEmail(dependencies, { user, token }, { email, password, code }) {
  if (email === user.email) return user;
  if (user.isEmailVerified) await confirmIdentity(dependencies, user, { password, code });
  await consumeCodeLimits(dependencies, email);

  try {
    return await changeAccount(dependencies, { user, token }, async (transaction) => {
      const userRow = await updateEmail(transaction, user.id, { email, isEmailVerified: false });
      await dependencies.jobQueue.enqueue(sendCodeJob, { email }, { transaction });
      return userRow;
    });
  } catch (error) {
    if (!isUniqueViolation(error, "users_email_key")) throw error;
    throw createFieldError(accountErrors.emailTaken, "email");
  }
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
