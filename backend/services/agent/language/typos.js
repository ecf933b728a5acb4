const MIN_LENGTH_FOR_TRANSPOSITION = 4;
const MIN_LENGTH_FOR_SOUND = 6;
const MIN_LENGTH_FOR_OMISSION = 7;

function transposeAt(word, index) {
  return word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2);
}

/** Each form of `word` with two adjacent letters swapped, other than its first letter. */
export function listTranspositions(word) {
  const length = Math.max(0, word.length - 2);
  return Array.from({ length }, (_, index) => transposeAt(word, index + 1));
}

/** Each form of `word` with one letter typed twice. */
export function listDoublings(word) {
  return [...word].map((letter, index) => word.slice(0, index) + letter + word.slice(index));
}

/** Each form without one inner letter. The first two stay, since "siding" is not "sliding". */
function listOmissions(word) {
  const length = word.length - 3;
  return Array.from({ length }, (_, index) => word.slice(0, index + 2) + word.slice(index + 3));
}

/** Equal for spellings that differ in a doubled letter or in "i" for "y": "instalation", "drywal". */
function getSoundKey(word) {
  return word.replaceAll("y", "i").replace(/([^aeiou])\1/g, "$1");
}

/** Any other wrong letter does not count, because it often gives another word: "painting", "pointing". */
export function isTypoOf(typedWord, word) {
  if (word.length >= MIN_LENGTH_FOR_SOUND && getSoundKey(typedWord) === getSoundKey(word)) {
    return true;
  }
  if (word.length >= MIN_LENGTH_FOR_TRANSPOSITION && typedWord.length === word.length) {
    return listTranspositions(word).includes(typedWord);
  }
  return word.length >= MIN_LENGTH_FOR_OMISSION && listOmissions(word).includes(typedWord);
}
