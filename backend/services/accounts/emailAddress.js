import { normalizeEmail } from "@homestamp/domain/emailAddress";
import { accountErrors } from "../../errors/accountErrors.js";
import { createFieldError } from "../../errors/fieldError.js";

/** Returns the normalized address, or throws 400 for `fieldName`. */
export function parseEmail(text, fieldName = "email") {
  const email = normalizeEmail(text);
  if (email) return email;
  const message = `${fieldName} is not an e-mail address`;
  throw createFieldError(accountErrors.invalidEmail, fieldName, message);
}
