import { ISSUES } from "@homestamp/domain/catalog/issues";
import { createSpellingCorrector } from "@homestamp/domain/text/createSpellingCorrector";
import { tokenize } from "@homestamp/domain/text/tokenize";
import { createCentroidClassifier } from "./createCentroidClassifier.js";
import { ISSUE_CUES } from "./cues/issueCues.js";
import { extractFeatures } from "./extractFeatures.js";
import { getScopeThreshold } from "./getScopeThreshold.js";
import { parseText } from "./parseText.js";
import { SYMPTOM_PHRASES } from "./phrases/symptomPhrases.js";
import { UNRELATED_PHRASES } from "./phrases/unrelated.js";
import { scoreCues } from "./scoreCues.js";
import { BUILDING, CIRCUMSTANCES } from "./vocabulary/building.js";
import { EQUIPMENT } from "./vocabulary/equipment.js";
import { SYMPTOMS } from "./vocabulary/symptoms.js";
import { UNRELATED_SUBJECTS } from "./vocabulary/unrelated.js";

const CUE_WEIGHT = 0.08;

const PHRASES_BY_LABEL = [
  ...ISSUES.map((issue) => [
    issue.code,
    [issue.name, issue.summary, ...SYMPTOM_PHRASES[issue.code]],
  ]),
  ...Object.entries(UNRELATED_PHRASES),
];

const KNOWN_WORDS = new Set(
  [
    ...[UNRELATED_SUBJECTS, EQUIPMENT, BUILDING, CIRCUMSTANCES, SYMPTOMS].flatMap(Object.values),
    ...Object.values(ISSUE_CUES).map((cues) => cues.signs),
    ...PHRASES_BY_LABEL.flatMap(([, phrases]) => phrases),
  ].flatMap(tokenize),
);

const correctSpelling = createSpellingCorrector(KNOWN_WORDS);

const classifyFeatures = createCentroidClassifier(
  new Map(
    PHRASES_BY_LABEL.map(([label, phrases]) => [
      label,
      phrases.map((phrase) => extractFeatures(parseText(tokenize(phrase)))),
    ]),
  ),
);

/**
 * @returns {{scores: Map<string, number>, isAboutHome: boolean}} `scores` holds, by issue code, the
 *   cosine similarity of `text` to the symptom phrases plus a share of its cue score.
 */
export function scoreText(text) {
  const tokens = tokenize(text).map(correctSpelling);
  const parsedText = parseText(tokens);
  const similarities = classifyFeatures(extractFeatures(parsedText));
  const cueScores = scoreCues(parsedText);
  const scores = new Map(
    ISSUES.map(({ code }) => [code, similarities.get(code) + CUE_WEIGHT * cueScores.get(code)]),
  );
  const scopeThreshold = getScopeThreshold({
    tokens,
    parsedText,
    similarities,
    hasUnknownWord: parsedText.words.some((word) => !KNOWN_WORDS.has(word)),
  });
  return { scores, isAboutHome: Math.max(...scores.values()) > scopeThreshold };
}
