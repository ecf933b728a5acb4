import { ISSUES } from "@homestamp/domain/catalog/issues";
import { createPhraseMatcher } from "@homestamp/domain/text/createPhraseMatcher";
import { tokenize } from "@homestamp/domain/text/tokenize";
import { createCentroidClassifier } from "./createCentroidClassifier.js";
import { createSpellingCorrector } from "./createSpellingCorrector.js";
import { ISSUE_CUES } from "./cues/issueCues.js";
import { extractFeatures } from "./extractFeatures.js";
import { parseText } from "./parseText.js";
import { SYMPTOM_PHRASES } from "./phrases/symptomPhrases.js";
import { UNRELATED_PHRASES } from "./phrases/unrelated.js";
import { scoreCues } from "./scoreCues.js";
import { BUILDING, CIRCUMSTANCES } from "./vocabulary/building.js";
import { EQUIPMENT } from "./vocabulary/equipment.js";
import { SYMPTOMS } from "./vocabulary/symptoms.js";
import { UNRELATED_SUBJECTS } from "./vocabulary/unrelated.js";

const CUE_WEIGHT = 0.08;

// Below this score, a text shares no more with an issue than any sentence does.
const MIN_SCORE = 0.12;

// Added to the score that an issue has to beat when the text names, say, a car or a phone.
const UNRELATED_SUBJECT_MARGIN = 0.15;

// The same, for a text that may be about something else: see mayBeOffTopic.
const OFF_TOPIC_MARGIN = 0.08;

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

const matchUnrelatedSubjects = createPhraseMatcher(UNRELATED_SUBJECTS);

/** True for advice sought with no symptom, and for an unknown word where the subject should be. */
function mayBeOffTopic({ words, subjects, symptoms, circumstances }) {
  const seeksAdvice = circumstances.includes("advice") && symptoms.length === 0;
  const hasUnknownSubject = subjects.length === 0 && words.some((word) => !KNOWN_WORDS.has(word));
  return seeksAdvice || hasUnknownSubject;
}

function isAboutHomeFault({ tokens, parsedText, similarities, scores }) {
  const hasUnrelatedSubject = matchUnrelatedSubjects(tokens).length > 0;
  if (hasUnrelatedSubject && parsedText.subjects.length === 0) {
    return false;
  }
  const unrelatedScore = Math.max(
    MIN_SCORE,
    ...Object.keys(UNRELATED_PHRASES).map((topic) => similarities.get(topic)),
  );
  const margin =
    (hasUnrelatedSubject ? UNRELATED_SUBJECT_MARGIN : 0) +
    (mayBeOffTopic(parsedText) ? OFF_TOPIC_MARGIN : 0);
  return Math.max(...scores.values()) > unrelatedScore + margin;
}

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
  return { scores, isAboutHome: isAboutHomeFault({ tokens, parsedText, similarities, scores }) };
}
