import { ISSUES } from "@homestamp/domain/catalog/issues";
import { tokenize } from "@homestamp/domain/text/tokenize";
import { createCentroidClassifier } from "./createCentroidClassifier.js";
import { createSpellingCorrector } from "./createSpellingCorrector.js";
import { extractFeatures } from "./extractFeatures.js";
import { SYMPTOM_PHRASES } from "./phrases/symptomPhrases.js";
import { UNRELATED_PHRASES } from "./phrases/unrelated.js";
import { BUILDING, CIRCUMSTANCES } from "./vocabulary/building.js";
import { EQUIPMENT } from "./vocabulary/equipment.js";
import { SYMPTOMS } from "./vocabulary/symptoms.js";

// Below this cosine similarity, a text shares no more with an issue than any sentence does.
const MIN_SIMILARITY = 0.08;

const PHRASES_BY_LABEL = [
  ...ISSUES.map((issue) => [
    issue.code,
    [issue.name, issue.summary, ...SYMPTOM_PHRASES[issue.code]],
  ]),
  ...Object.entries(UNRELATED_PHRASES),
];

const correctSpelling = createSpellingCorrector(
  [
    ...PHRASES_BY_LABEL.flatMap(([, phrases]) => phrases),
    ...[EQUIPMENT, BUILDING, CIRCUMSTANCES, SYMPTOMS].flatMap(Object.values),
  ].flatMap(tokenize),
);

const classifyFeatures = createCentroidClassifier(
  new Map(
    PHRASES_BY_LABEL.map(([label, phrases]) => [
      label,
      phrases.map((phrase) => extractFeatures(tokenize(phrase))),
    ]),
  ),
);

/**
 * @returns {{similarities: Map<string, number>, isAboutHome: boolean}} `similarities` holds the
 *   cosine similarity of `text` to each issue code.
 */
export function scoreText(text) {
  const similarities = classifyFeatures(extractFeatures(tokenize(text).map(correctSpelling)));
  const issueSimilarity = Math.max(...ISSUES.map((issue) => similarities.get(issue.code)));
  const unrelatedSimilarity = Math.max(
    ...Object.keys(UNRELATED_PHRASES).map((topic) => similarities.get(topic)),
  );
  return {
    similarities,
    isAboutHome: issueSimilarity > Math.max(unrelatedSimilarity, MIN_SIMILARITY),
  };
}
