export const SHARE_CODE_LENGTH = 8;

/** Leaves out the look-alike characters 0, O, 1, I and L. */
export const SHARE_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

/** Reads a typed code or a pasted link, ignoring case, spaces and punctuation. */
export function normalizeShareCode(text) {
  const codeInLink = text.match(/\/(?:passport|verify)\/(\w+)/i)?.[1];
  return (codeInLink ?? text).toUpperCase().replace(/[^A-Z0-9]/g, "");
}

/** "K7QM4XPD" gives "K7QM 4XPD". */
export function formatShareCode(code) {
  const groupLength = SHARE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`;
}
