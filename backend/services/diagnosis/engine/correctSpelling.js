import { SIGNS } from "@homestamp/domain/hazards/signs";
import { SUBJECTS } from "@homestamp/domain/hazards/subjects";
import { createSpellingCorrector } from "@homestamp/domain/text/createSpellingCorrector";
import { tokenize } from "@homestamp/domain/text/tokenize";
import { ISSUE_CUES } from "./cues/issueCues.js";
import { isSingleWordFeature } from "./extractFeatures.js";
import { TEXT_MODEL } from "./textModel.js";
import { BUILDING, CIRCUMSTANCES } from "./vocabulary/building.js";
import { EQUIPMENT } from "./vocabulary/equipment.js";
import { SYMPTOMS } from "./vocabulary/symptoms.js";
import { UNRELATED_SUBJECTS } from "./vocabulary/unrelated.js";

// The dictionary holds most common words, so a short unknown one is usually a misspelling.
const MIN_WORD_LENGTH = 5;

const TRAINED_WORDS = Object.keys(TEXT_MODEL.weights)
  .filter(isSingleWordFeature)
  .map((feature) => feature.split(":")[1]);

const VOCABULARY_WORDS = [
  ...[UNRELATED_SUBJECTS, SIGNS, SUBJECTS].flatMap(Object.values),
  ...Object.values(ISSUE_CUES).map((cues) => cues.signs),
  ...[CIRCUMSTANCES, SYMPTOMS, BUILDING, EQUIPMENT].flatMap(Object.values),
].flatMap(tokenize);

// The vocabulary comes last, so that its words win where two corrections fit.
export const correctSpelling = createSpellingCorrector(
  [...TRAINED_WORDS, ...VOCABULARY_WORDS],
  MIN_WORD_LENGTH,
);
