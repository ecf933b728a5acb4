/**
 * Reduces address text to uppercase words separated by single spaces. Commas
 * and "#" become words of their own, and a half is written ".5".
 */
export function cleanAddressText(text) {
  return (
    text
      .replaceAll("½", " 1/2")
      .normalize("NFKC")
      .toUpperCase()
      .replace(/\p{Cf}/gu, "")
      .replace(/[‘’ʼ`]/g, "'")
      .replace(/\p{Pd}/gu, "-")
      .replace(/[\n\r;]/g, ",")
      // "N.W." and "D.C." are one word. Any other period outside a number ends a word.
      .replace(/\b(?:[A-Z]\.)+[A-Z]\b/g, (word) => word.replaceAll(".", ""))
      .replace(/(?<!\d)\.|\.(?!\d)/g, " ")
      .replace(/[^\p{L}\p{N}'./,#-]+/gu, " ")
      .replace(/(\d)[ -]+1\/2\b/g, "$1.5")
      .replace(/[,#]/g, " $& ")
      .split(" ")
      .filter((word) => /[\p{L}\p{N},#-]/u.test(word))
      .join(" ")
      // "168 - 170" is one number; any other lone hyphen separates like a comma.
      .replace(/^(\d+) ?- ?(\d+) /, "$1-$2 ")
      .replace(/(^| )-+(?= |$)/g, "$1,")
  );
}

/** @returns {string[]} The words of `text`, cleaned, without commas. */
export function splitWords(text) {
  return cleanAddressText(text)
    .split(" ")
    .filter((word) => word !== "" && word !== ",");
}
