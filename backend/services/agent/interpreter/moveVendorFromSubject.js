import { foldText, splitWords } from "../language/normalizeText.js";
import { isVocabularyTerm, listRequiredTerms, listStems } from "../language/terms.js";
import { listVendors } from "../language/vendors.js";
import { omitUndefined } from "../omitUndefined.js";
import { readsEntries } from "../tools/index.js";

/** False for a word such as "radon" in "Radon Pros", which also describes work. */
function isOnlyName({ entries }, word) {
  if (listRequiredTerms(listStems(word)).some(isVocabularyTerm)) return false;
  return !entries.some(({ description }) => foldText(description).includes(word));
}

/** Turns the start of one company's name in the subject, such as "garcia", into the vendor filter. */
export function moveVendorFromSubject(record, call) {
  const { subject, vendor, otherSubject } = call.input;
  if (!readsEntries(call) || !subject || vendor || otherSubject) return call;
  if (/\b(and|or|plus|vs|versus|than)\b/.test(subject)) return call;
  const words = splitWords(subject);
  const vendors = [...listVendors(record.entries)].map(([key, name]) => [key.split(" "), name]);
  const [nameWords, name] = vendors.find(([[firstWord]]) => words.includes(firstWord)) ?? [];
  if (!name || !isOnlyName(record, nameWords[0])) return call;
  if (vendors.filter(([otherWords]) => otherWords.includes(nameWords[0])).length > 1) return call;

  const startIndex = words.indexOf(nameWords[0]);
  const isInName = (word, index) => word === nameWords[index - startIndex];
  const rest = words.filter((word, index) => !isInName(word, index)).join(" ");
  return {
    ...call,
    input: omitUndefined({ ...call.input, subject: rest || undefined, vendor: name }),
  };
}
