const ACCENT_PATTERN = /\p{M}/gu;
const CAMEL_CASE_BOUNDARY_PATTERN = /(?<=\p{Ll})(?=\p{Lu})/gu;
const SEPARATORS_PATTERN = /[^\p{L}\d]+/gu;

/** Reduces a header or a name to lower-case words without accents: "Water_Heater" gives "water heater". */
export function normalizeName(text) {
  return text
    .normalize("NFKD")
    .replace(ACCENT_PATTERN, "")
    .replace(CAMEL_CASE_BOUNDARY_PATTERN, " ")
    .toLowerCase()
    .replace(SEPARATORS_PATTERN, " ")
    .trim();
}
