const US_NUMBER = /^1?([2-9]\d{2})(\d{3})(\d{4})$/;
// Includes the dashes and invisible direction marks of a number pasted from a contacts app.
const SEPARATORS = /[\s().+\-\u200e-\u2015\u202a-\u202e]/g;

/** @returns {string | null} "(503) 555-0142", or null when `text` is not a US number. */
export function normalizePhoneNumber(text) {
  const match = US_NUMBER.exec(text.replace(SEPARATORS, ""));
  return match && `(${match[1]}) ${match[2]}-${match[3]}`;
}
