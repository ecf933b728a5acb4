import { openSync } from "fontkit";
import { memoize } from "../../../memoize.js";
import { fontFiles, resolveFont } from "../theme.js";

export const UNPRINTABLE_MARKER = "[unprintable text]";

const CARRIAGE_RETURN_PATTERN = /\r\n?/g;
// A tab or a narrow space, but not a line feed or a no-break space.
const OTHER_WHITESPACE_PATTERN = /[^\S\n\u00A0]/g;
// The joiner and the tags are excepted, because they combine emoji.
const INVISIBLE_CHARACTER_PATTERN =
  /(?![\u200D\u{E0020}-\u{E007F}])\p{Default_Ignorable_Code_Point}/gu;
const WORD_PATTERN = /[^ \n]+/g;
// NUL stands for one unprintable grapheme, and the spaces between two belong to the passage.
const UNPRINTABLE_PASSAGE_PATTERN = /\0(?: *\0)*/g;

function resolveNotoFamily(packageName, familyName) {
  const bold = resolveFont(packageName, familyName, "700Bold");
  return { medium: resolveFont(packageName, familyName, "500Medium"), bold, extraBold: bold };
}

/** Font files by weight, in order of preference. */
const ALPHABETIC_FAMILIES = [fontFiles, resolveNotoFamily("noto-sans", "NotoSans")];
const FONT_FAMILIES = [
  ...ALPHABETIC_FAMILIES,
  resolveNotoFamily("noto-emoji", "NotoEmoji"),
  resolveNotoFamily("noto-sans-sc", "NotoSansSC"),
  resolveNotoFamily("noto-sans-kr", "NotoSansKR"),
];

const graphemeSegmenter = new Intl.Segmenter("en-US", { granularity: "grapheme" });

// Lazy, because the Chinese and Korean files take 17 MB. The weights of a family have equal coverage.
const loadCodePoints = memoize((family) => new Set(openSync(family.medium).characterSet));

function hasGlyphs(family, text) {
  const codePoints = loadCodePoints(family);
  return [...text].every((character) => codePoints.has(character.codePointAt(0)));
}

function findFamily(text) {
  return FONT_FAMILIES.find((family) => hasGlyphs(family, text));
}

export function splitGraphemes(text) {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

function cleanText(text) {
  return text
    .normalize()
    .replace(CARRIAGE_RETURN_PATTERN, "\n")
    .replace(OTHER_WHITESPACE_PATTERN, " ")
    .replace(INVISIBLE_CHARACTER_PATTERN, "");
}

function markUnprintableGraphemes(word) {
  if (hasGlyphs(fontFiles, word)) return word;
  return splitGraphemes(word)
    .map((grapheme) => (findFamily(grapheme) ? grapheme : "\0"))
    .join("");
}

/** Returns `text` as the fonts can draw it: UNPRINTABLE_MARKER replaces each passage that they lack. */
export function toPrintableText(text) {
  return cleanText(text)
    .replace(WORD_PATTERN, markUnprintableGraphemes)
    .replace(UNPRINTABLE_PASSAGE_PATTERN, UNPRINTABLE_MARKER);
}

/**
 * Assigns fonts to a word of `toPrintableText`. An alphabetic word takes one font, so that its letters match.
 * @returns {{text: string, fontFile: string}[]}
 */
export function splitByFont(word, weight) {
  const isAlphabetic = ALPHABETIC_FAMILIES.some((family) => hasGlyphs(family, word));
  const parts = isAlphabetic ? [word] : splitGraphemes(word);
  return parts.map((text) => ({ text, fontFile: findFamily(text)[weight] }));
}
