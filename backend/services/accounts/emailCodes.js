import { randomInt } from "node:crypto";
import { LIMITS } from "@homestamp/domain/limits";
import { hash, verify } from "@node-rs/argon2";
import {
  countCodeAttempt,
  deleteEmailCode,
  upsertEmailCode,
} from "../../database/queries/emailCodeQueries.js";

const MAX_ATTEMPT_COUNT = 5;

/** Stores the hash of a new 6-digit code for `email`, and returns the code. */
export async function issueEmailCode({ database, clock }, email) {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const expiresAt = new Date(clock.now().getTime() + LIMITS.emailCodeLifetimeSeconds * 1000);
  await upsertEmailCode(database, { email, codeHash: await hash(code), expiresAt });
  return code;
}

/** Resolves to whether `code` is the current code of `email`. A right code works once. */
export async function consumeEmailCode({ database, clock }, { email, code }) {
  const codeHash = await countCodeAttempt(database, {
    email,
    now: clock.now(),
    maxAttemptCount: MAX_ATTEMPT_COUNT,
  });
  const isCorrect = codeHash !== null && (await verify(codeHash, code.replace(/[\s-]/g, "")));
  return isCorrect && deleteEmailCode(database, { email, codeHash });
}
