// A shorter unknown word is too often a correct word that is one edit from a known one.
const DEFAULT_MIN_WORD_LENGTH = 6;
const MAX_WORD_LENGTH = 20;

/** The word itself and each form with one letter deleted. The first letter is rarely mistyped. */
function listVariants(word) {
  const deletions = Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index + 1) + word.slice(index + 2),
  );
  return [word, ...deletions];
}

/**
 * Symmetric-delete correction: two words one edit apart share a variant.
 * @param {string[] | Set<string>} words The dictionary. Where two words fit, the later one wins.
 * @param {number} [minWordLength] A shorter word is left as it is.
 * @returns {(word: string) => string} Gives a known word one edit away, or else its argument.
 */
export function createSpellingCorrector(words, minWordLength = DEFAULT_MIN_WORD_LENGTH) {
  const dictionary = new Set(words);
  const wordsByVariant = new Map(
    [...words].flatMap((word) => listVariants(word).map((variant) => [variant, word])),
  );

  return function correctSpelling(word) {
    if (dictionary.has(word) || word.length < minWordLength || word.length > MAX_WORD_LENGTH) {
      return word;
    }
    const sharedVariant = listVariants(word).find((variant) => wordsByVariant.has(variant));
    return wordsByVariant.get(sharedVariant) ?? word;
  };
}
