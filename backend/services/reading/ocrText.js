const DIGIT_BY_LOOKALIKE = { O: 0, o: 0, Q: 0, D: 0, I: 1, l: 1, i: 1, Z: 2, S: 5, G: 6, B: 8 };
const NUMBER_LIKE_PATTERN = /(?<![A-Za-z])[\dOoQDIliZSGB]+(?:[.,/-][\dOoQDIliZSGB]+)+(?![A-Za-z])/g;
const MAX_LINE_LENGTH = 300;

export function splitLines(text) {
  return text
    .split("\n")
    .map((line) => line.trim().slice(0, MAX_LINE_LENGTH))
    .filter(Boolean);
}

/** Corrects letters that OCR reads for digits inside amounts and dates: "1O.5O" gives "10.50". */
export function repairDigits(line) {
  return line.replace(NUMBER_LIKE_PATTERN, (token) => {
    const digitCount = token.replace(/\D/g, "").length;
    const letterCount = token.replace(/[^A-Za-z]/g, "").length;
    if (letterCount > digitCount) return token;
    // A leading S is a dollar sign more often than a 5.
    return token
      .replace(/^S(?=\d)/, "$")
      .replace(/[A-Za-z]/g, (letter) => DIGIT_BY_LOOKALIKE[letter]);
  });
}

/** Returns the `name` whose `pattern` matches the earliest line, or null. */
export function findKnownName(lines, knownNames) {
  for (const line of lines) {
    const knownName = knownNames.find(({ pattern }) => pattern.test(line));
    if (knownName) return knownName.name;
  }
  return null;
}
