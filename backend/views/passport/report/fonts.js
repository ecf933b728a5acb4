import { openSync } from "fontkit";
import { memoize } from "../../../memoize.js";
import { fontFiles, resolveFont } from "../theme.js";

export const UNPRINTABLE_MARKER = "[unprintable text]";

function resolveNotoFamily(packageName, familyName) {
  const bold = resolveFont(packageName, familyName, "700Bold");
  return { medium: resolveFont(packageName, familyName, "500Medium"), bold, extraBold: bold };
}

/** Font files by weight, in order of preference. */
const FONT_FAMILIES = [
  fontFiles,
  resolveNotoFamily("noto-sans", "NotoSans"),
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
  return (
    text
      .normalize()
      .replace(/\r\n?/g, "\n")
      // Any other whitespace, such as a tab or a narrow space.
      .replace(/[^\S\n\u00A0]/g, " ")
      // Invisible characters, except the joiner and the tags that combine emoji.
      .replace(/(?![\u200D\u{E0020}-\u{E007F}])\p{Default_Ignorable_Code_Point}/gu, "")
  );
}

function markUnprintableGraphemes(word) {
  if (hasGlyphs(fontFiles, word)) return word;
  return splitGraphemes(word)
    .map((grapheme) => (findFamily(grapheme) ? grapheme : "\0"))
    .join("");
}

/** Returns `text` as the fonts can draw it: UNPRINTABLE_MARKER replaces each passage that they lack. */
export function toPrintableText(text) {
  // NUL stands for one unprintable grapheme, and the spaces between two belong to the passage.
  return cleanText(text)
    .replace(/[^ \n]+/g, markUnprintableGraphemes)
    .replace(/\0(?: *\0)*/g, UNPRINTABLE_MARKER);
}

/**
 * Assigns fonts to a word of `toPrintableText`. It takes one font where it can, so that its letters match.
 * @returns {{text: string, fontFile: string}[]}
 */
export function splitByFont(word, weight) {
  const parts = findFamily(word) ? [word] : splitGraphemes(word);
  return parts.map((text) => ({ text, fontFile: findFamily(text)[weight] }));
}
