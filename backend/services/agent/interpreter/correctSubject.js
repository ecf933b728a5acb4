import { foldText, splitWords } from "../language/normalizeText.js";
import { listRequiredTerms, listStems, toWordTerm } from "../language/terms.js";
import { isTypoOf } from "../language/typos.js";
import { hasEntryAbout } from "../tools/selectEntries.js";

// Each word is searched for in every entry, and a longer subject matches nothing anyway.
const MAX_WORD_COUNT = 8;

function listEntryWords({ entries }) {
  const text = entries.map(({ description, vendor }) => `${description} ${vendor ?? ""}`).join(" ");
  return new Set(splitWords(foldText(text)));
}

/** Corrects the words that no entry has to the record's spelling: "insulaton", "drive way". */
export function correctSubject(record, words) {
  const unlistedStems = listRequiredTerms(listStems(words.join(" ")));
  const isUnknown = (word) =>
    unlistedStems.includes(toWordTerm(listStems(word)[0] ?? "")) && !hasEntryAbout(record, word);
  if (words.length > MAX_WORD_COUNT || !words.some(isUnknown)) return words;

  const recordWords = listEntryWords(record);
  const formsCompound = (index) => recordWords.has(`${words[index]}${words[index + 1]}`);
  return words.flatMap((word, index) => {
    if (formsCompound(index - 1)) return [];
    if (formsCompound(index)) return word + words[index + 1];
    if (!isUnknown(word)) return word;
    const candidates = [...recordWords].filter((recordWord) => isTypoOf(word, recordWord));
    return candidates.length === 1 ? candidates[0] : word;
  });
}
