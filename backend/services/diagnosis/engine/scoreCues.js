import { tokenize } from "@homestamp/domain/text/tokenize";
import { ISSUE_CUES } from "./cues/issueCues.js";
import { listContentWords, NEGATION } from "./parseText.js";

const MAX_SIGN_WORD_COUNT = 3;

// A sign counts in full beside its subject ("dryer" and "squeal"), and partly without it.
const SUBJECT_SCORE = 0.3;
const MISSING_SUBJECT_FACTOR = 0.4;

// A sign that many issues share, such as "leak", says less about each of them.
const SHARED_SIGN_EXPONENT = 0.25;

function indexSigns() {
  const codesBySign = new Map();
  for (const [code, { signs }] of Object.entries(ISSUE_CUES)) {
    for (const phrase of signs.split(",")) {
      const sign = listContentWords(tokenize(phrase)).join(" ");
      codesBySign.set(sign, new Set(codesBySign.get(sign)).add(code));
    }
  }
  return codesBySign;
}

const CODES_BY_SIGN = indexSigns();

function listAffirmedNgrams(words) {
  return words.flatMap((_, startIndex) =>
    words[startIndex - 1] === NEGATION
      ? []
      : Array.from({ length: MAX_SIGN_WORD_COUNT }, (__, offset) =>
          words.slice(startIndex, startIndex + offset + 1).join(" "),
        ),
  );
}

function sumSignWeights(words) {
  const weightsByCode = new Map();
  for (const ngram of new Set(listAffirmedNgrams(words))) {
    const codes = CODES_BY_SIGN.get(ngram) ?? new Set();
    for (const code of codes) {
      weightsByCode.set(code, (weightsByCode.get(code) ?? 0) + codes.size ** -SHARED_SIGN_EXPONENT);
    }
  }
  return weightsByCode;
}

/**
 * Covers the combinations of a subject and a sign that no symptom phrase spells out.
 * @param {import("./parseText.js").ParsedText} parsedText
 * @returns {Map<string, number>} A score by issue code; about 1 for the subject and one sign.
 */
export function scoreCues({ words, subjects }) {
  const signWeights = sumSignWeights(words);
  return new Map(
    Object.entries(ISSUE_CUES).map(([code, cues]) => {
      const signScore = Math.log2(1 + (signWeights.get(code) ?? 0));
      const hasSubject = cues.subjects.some((subject) => subjects.includes(subject));
      return [code, hasSubject ? SUBJECT_SCORE + signScore : MISSING_SUBJECT_FACTOR * signScore];
    }),
  );
}
