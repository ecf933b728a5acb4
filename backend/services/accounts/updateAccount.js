import { isUniqueViolation } from "../../database/postgresErrors.js";
import { updateEmail, updatePasswordHash } from "../../database/queries/userQueries.js";
import { accountErrors } from "../../errors/accountErrors.js";
import { createFieldError } from "../../errors/fieldError.js";
import { sendCodeJob } from "../../jobs/sendCodeJob.js";
import { confirmIdentity } from "./confirmIdentity.js";
import { hashPassword } from "./passwords.js";
import { consumeCodeAllowance } from "./requestEmailCode.js";
import { revokeOtherTokens } from "./tokens.js";
import { presentUser } from "./users.js";

export async function verifyEmail(dependencies, user, { code }) {
  await confirmIdentity(dependencies, user, { code });
  const verifiedAddress = { email: user.email, isEmailVerified: true };
  const userRow = await updateEmail(dependencies.database, user.id, verifiedAddress);
  return presentUser(userRow, dependencies.clock.now());
}

export async function changeEmail(dependencies, user, { email, password, code }) {
  const { database, clock, jobQueue } = dependencies;
  if (email === user.email) return user;
  if (user.isEmailVerified) await confirmIdentity(dependencies, user, { password, code });
  await consumeCodeAllowance(dependencies, email);

  try {
    return await database.withTransaction(async (transaction) => {
      const userRow = await updateEmail(transaction, user.id, { email, isEmailVerified: false });
      await jobQueue.enqueue(sendCodeJob, { email }, { transaction });
      return presentUser(userRow, clock.now());
    });
  } catch (error) {
    if (!isUniqueViolation(error, "users_email_key")) throw error;
    throw createFieldError(accountErrors.emailTaken, "email");
  }
}

/** @param {{token: string}} input `token` is the caller's, and the only one that stays valid. */
export async function changePassword(dependencies, user, { newPassword, password, code, token }) {
  if (user.hasPassword) await confirmIdentity(dependencies, user, { password, code });
  const passwordHash = await hashPassword(newPassword);
  return dependencies.database.withTransaction(async (transaction) => {
    await revokeOtherTokens(transaction, user.id, token);
    const userRow = await updatePasswordHash(transaction, user.id, passwordHash);
    return presentUser(userRow, dependencies.clock.now());
  });
}
