import { hash, verify } from "@node-rs/argon2";
import { findPasswordHash } from "../../database/queries/userQueries.js";

const PASSWORD_FAILURE_LIMIT = { name: "password-failures", count: 10, windowSeconds: 15 * 60 };

// Keyboards encode an accented letter in different ways.
const normalizePassword = (password) => password.normalize("NFKC");

/** Argon2id, the library's default algorithm. */
export function hashPassword(password) {
  return hash(normalizePassword(password));
}

/**
 * Resolves to the stored hash when `password` belongs to the account of `email`, and otherwise to
 * null. Failures are rate limited.
 */
export async function findMatchingHash({ database, rateLimiter }, { email, password }) {
  await rateLimiter.consume(PASSWORD_FAILURE_LIMIT, email);
  const passwordHash = await findPasswordHash(database, email);
  if (!passwordHash || !(await verify(passwordHash, normalizePassword(password)))) return null;
  await rateLimiter.refund(PASSWORD_FAILURE_LIMIT, email);
  return passwordHash;
}
