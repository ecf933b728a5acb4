import { deleteUserTokens } from "../../database/queries/tokenQueries.js";
import {
  findUserByEmail,
  insertUser,
  updateEmail,
  updatePasswordHash,
} from "../../database/queries/userQueries.js";
import { accountErrors } from "../../errors/accountErrors.js";
import { ApiError } from "../../errors/ApiError.js";
import { createFieldError } from "../../errors/fieldError.js";
import { sendCodeJob } from "../../jobs/sendCodeJob.js";
import { consumeEmailCode } from "./emailCodes.js";
import { checkPassword, hashPassword } from "./passwords.js";
import { createSession } from "./tokens.js";

async function assertEmailCode(dependencies, { email, code }) {
  const isCorrect = await consumeEmailCode(dependencies, { email, code });
  if (!isCorrect) throw createFieldError(accountErrors.wrongCode, "code");
}

/** Marks the address verified, sets or removes the password, and revokes every token. */
async function replaceCredentials(transaction, { id, email }, passwordHash) {
  await deleteUserTokens(transaction, id);
  await updateEmail(transaction, id, { email, isEmailVerified: true });
  return updatePasswordHash(transaction, id, passwordHash);
}

export async function signUp({ database, clock, jobQueue }, { email, password, role = "owner" }) {
  const now = clock.now();
  const passwordHash = await hashPassword(password);
  return database.withTransaction(async (transaction) => {
    const account = { email, passwordHash, role, isEmailVerified: false, createdAt: now };
    const user = await insertUser(transaction, account);
    if (!user) throw createFieldError(accountErrors.emailTaken, "email");
    await jobQueue.enqueue(sendCodeJob, { email }, { transaction });
    return createSession(transaction, user, now);
  });
}

export async function signInWithPassword(dependencies, { email, password }) {
  const { database, clock } = dependencies;
  const isCorrect = await checkPassword(dependencies, { email, password });
  if (!isCorrect) throw new ApiError(accountErrors.wrongCredentials);
  return createSession(database, await findUserByEmail(database, email), clock.now());
}

export async function signInWithCode(dependencies, { email, code, role = "owner" }) {
  await assertEmailCode(dependencies, { email, code });
  const now = dependencies.clock.now();
  return dependencies.database.withTransaction(async (transaction) => {
    const account = { email, passwordHash: null, role, isEmailVerified: true, createdAt: now };
    const user =
      (await insertUser(transaction, account)) ?? (await findUserByEmail(transaction, email));
    if (user.isEmailVerified) return createSession(transaction, user, now);

    // Whoever set the password never proved that the address is theirs.
    const verifiedUser = await replaceCredentials(transaction, user, null);
    const session = await createSession(transaction, verifiedUser, now);
    return { ...session, wasPasswordRevoked: user.hasPassword };
  });
}

export async function resetPassword(dependencies, { email, code, password }) {
  await assertEmailCode(dependencies, { email, code });
  const passwordHash = await hashPassword(password);
  return dependencies.database.withTransaction(async (transaction) => {
    const user = await findUserByEmail(transaction, email);
    if (!user) throw createFieldError(accountErrors.accountNotFound, "email");
    const updatedUser = await replaceCredentials(transaction, user, passwordHash);
    return createSession(transaction, updatedUser, dependencies.clock.now());
  });
}
