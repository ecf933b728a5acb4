const DIGIT_BY_LOOKALIKE = { O: 0, o: 0, Q: 0, D: 0, I: 1, l: 1, i: 1, Z: 2, S: 5, G: 6, B: 8 };
// Groups of digits and their lookalikes, joined as in an amount or a date.
const NUMBER_LIKE_PATTERN = /(?<![A-Za-z])[\dOoQDIliZSGB]+(?:[.,/-][\dOoQDIliZSGB]+)+(?![A-Za-z])/g;
// A leading S is a dollar sign more often than a 5.
const MISREAD_DOLLAR_SIGN_PATTERN = /^S(?=\d)/;
const LETTER_PATTERN = /[A-Za-z]/g;
// A wide gap, which OCR can read as tildes, or a table's border.
const CELL_BOUNDARY_PATTERN = / {2,}| ~+ |\s*[|[\]]\s*/;
const MAX_LINE_LENGTH = 300;

export function splitLines(text) {
  return text
    .split("\n")
    .map((line) => line.trim().slice(0, MAX_LINE_LENGTH))
    .filter(Boolean);
}

export function splitTableCells(line) {
  return line.split(CELL_BOUNDARY_PATTERN).filter((cell) => /\w/.test(cell));
}

/** Corrects letters that OCR reads for digits inside amounts and dates: "1O.5O" gives "10.50". */
export function repairDigits(line) {
  return line.replace(NUMBER_LIKE_PATTERN, (token) => {
    const digitCount = token.replace(/\D/g, "").length;
    const letterCount = token.match(LETTER_PATTERN)?.length ?? 0;
    if (letterCount > digitCount) return token;
    return token
      .replace(MISREAD_DOLLAR_SIGN_PATTERN, "$")
      .replace(LETTER_PATTERN, (letter) => DIGIT_BY_LOOKALIKE[letter]);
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
