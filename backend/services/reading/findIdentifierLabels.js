// "No.", "Number", "Code" or "#" after a label.
const NUMBER_SUFFIX = String.raw`(?:\W{0,2}(?:number|code(?![a-z])|num(?![a-z])|n[o°º](?![a-z])|n0\b|#))?`;
// Bilingual plates repeat the label after a slash, as in "MODEL/MODÈLE".
const TRANSLATIONS = String.raw`(?:\.? ?/ ?(?:n[o°º]\W{0,2}(?:de )?)?(?:mod[eèé]l[eo]|s[eé]rie)\b)*`;
// OCR can lose the space after a label, which then runs into its value or into "No.".
const LABEL_END = String.raw`(?=\b|[a-z-]{0,8}\d|no\b|number|code)`;

// The brackets hold the characters that OCR confuses. "MOD" and "SER" must not start another word.
const SPELLINGS_BY_FIELD = {
  model: ["model[oe]\\b", "m[o0]de[l1i]", "m[o0]d(?!e|ul)", "m ?/ ?n", "e-nr"],
  serialNumber: ["ser[il1]a[l1i]", "ser(?![iv])", "s ?/ ?n", "sn\\b"],
};

const LABEL_PATTERNS = Object.entries(SPELLINGS_BY_FIELD).map(([field, spellings]) => {
  const word = String.raw`(?<![a-z\d-])(?:${spellings.join("|")})${LABEL_END}`;
  return { field, pattern: new RegExp(word + NUMBER_SUFFIX + TRANSLATIONS, "gi") };
});

/**
 * Finds the labels of model and serial numbers in a line, left to right.
 *
 * @returns {{field: "model" | "serialNumber", start: number, end: number}[]}
 */
export function findIdentifierLabels(line) {
  return LABEL_PATTERNS.flatMap(({ field, pattern }) =>
    [...line.matchAll(pattern)].map((match) => ({
      field,
      start: match.index,
      end: match.index + match[0].length,
    })),
  ).sort((first, second) => first.start - second.start);
}
