import { hash, randomBytes } from "node:crypto";
import {
  deleteToken,
  deleteUserTokens,
  insertToken,
  updateTokenExpiry,
} from "../../database/queries/tokenQueries.js";
import { findUserByTokenHash } from "../../database/queries/userQueries.js";
import { presentUser } from "./users.js";

const TOKEN_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000;

const hashToken = (token) => hash("sha256", token);
const getExpiry = (now) => new Date(now.getTime() + TOKEN_LIFETIME_MS);

/** Issues a token for a row of `users`, and returns the API's Session. */
export async function createSession(database, userRow, now) {
  const token = randomBytes(32).toString("base64url");
  await insertToken(database, {
    tokenHash: hashToken(token),
    userId: userRow.id,
    expiresAt: getExpiry(now),
  });
  return { token, user: presentUser(userRow, now) };
}

export async function findTokenUser({ database, clock }, token) {
  const now = clock.now();
  const userRow = await findUserByTokenHash(database, hashToken(token), now);
  return userRow && presentUser(userRow, now);
}

export function extendToken({ database, clock }, token) {
  return updateTokenExpiry(database, hashToken(token), getExpiry(clock.now()));
}

export function revokeToken({ database }, token) {
  return deleteToken(database, hashToken(token));
}

export function revokeOtherTokens(transaction, userId, token) {
  return deleteUserTokens(transaction, userId, { exceptTokenHash: hashToken(token) });
}
