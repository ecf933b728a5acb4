import { deleteUserTokens } from "../../database/queries/tokenQueries.js";
import {
  findUserByEmail,
  insertUser,
  lockUserByPassword,
  updateEmail,
  updatePasswordHash,
} from "../../database/queries/userQueries.js";
import { accountErrors } from "../../errors/accountErrors.js";
import { ApiError } from "../../errors/ApiError.js";
import { createFieldError } from "../../errors/fieldError.js";
import { sendCodeJob } from "../../jobs/sendCodeJob.js";
import { consumeEmailCode } from "./emailCodes.js";
import { findMatchingHash, hashPassword } from "./passwords.js";
import { createSession } from "./tokens.js";

// Each sign-up mails a new code with 5 more attempts, and a deletion frees the address again.
const SIGN_UP_LIMIT = { name: "sign-ups-per-address", count: 20, windowSeconds: 24 * 60 * 60 };

async function assertEmailCode(dependencies, { email, code }) {
  const isCorrect = await consumeEmailCode(dependencies, { email, code });
  if (!isCorrect) throw createFieldError(accountErrors.wrongCode, "code");
}

/** Marks the address verified, sets or removes the password, and revokes every token. */
async function replaceCredentials(transaction, { id, email }, passwordHash) {
  // The update locks the row first, so the deletion also sees the token of a concurrent sign-in.
  await updateEmail(transaction, id, { email, isEmailVerified: true });
  await deleteUserTokens(transaction, id);
  return updatePasswordHash(transaction, id, passwordHash);
}

export async function signUp(dependencies, { email, password, role = "owner" }) {
  const { database, clock, jobQueue, rateLimiter } = dependencies;
  await rateLimiter.consume(SIGN_UP_LIMIT, email);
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
  const passwordHash = await findMatchingHash(dependencies, { email, password });
  if (!passwordHash) throw new ApiError(accountErrors.wrongCredentials);
  return database.withTransaction(async (transaction) => {
    // The password can be revoked while its hash is being verified.
    const user = await lockUserByPassword(transaction, { email, passwordHash });
    if (!user) throw new ApiError(accountErrors.wrongCredentials);
    return createSession(transaction, user, clock.now());
  });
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
