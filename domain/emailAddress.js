// Excludes the characters with which a mail header could name a second recipient.
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

/** Returns the address trimmed and in lower case, or null when `text` is not an address. */
export function normalizeEmail(text) {
  const email = text.trim().toLowerCase();
  return EMAIL_PATTERN.test(email) ? email : null;
}
