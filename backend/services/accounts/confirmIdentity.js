import { accountErrors } from "../../errors/accountErrors.js";
import { createFieldError } from "../../errors/fieldError.js";
import { consumeEmailCode } from "./emailCodes.js";
import { findMatchingHash } from "./passwords.js";

/** Throws 403 unless a signed-in `user` gives a mailed `code` or else the `password`. */
export async function confirmIdentity(dependencies, { email }, { password = "", code }) {
  if (code !== undefined) {
    const isCodeCorrect = await consumeEmailCode(dependencies, { email, code });
    if (!isCodeCorrect) throw createFieldError(accountErrors.wrongConfirmationCode, "code");
    return;
  }
  const passwordHash = await findMatchingHash(dependencies, { email, password });
  if (!passwordHash) throw createFieldError(accountErrors.wrongPassword, "password");
}
