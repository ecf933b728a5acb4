import { ISSUES } from "@homestamp/domain/catalog/issues";
import { detectHazards } from "@homestamp/domain/hazards";
import { ISSUE_CUES } from "../../services/diagnosis/engine/cues/issueCues.js";
import {
  DIAGNOSTIC_QUESTIONS,
  isHazardCode,
  LOCATION_QUESTION,
} from "../../services/diagnosis/engine/questions.js";
import { BUILDING } from "../../services/diagnosis/engine/vocabulary/building.js";
import { EQUIPMENT } from "../../services/diagnosis/engine/vocabulary/equipment.js";
import { ISSUE_DESCRIPTIONS } from "../../services/diagnosis/training/descriptions/issueDescriptions.js";
import { UNRELATED_DESCRIPTIONS } from "../../services/diagnosis/training/descriptions/unrelated.js";
import { SYMPTOM_PHRASES } from "../../services/diagnosis/training/phrases/symptomPhrases.js";
import { UNRELATED_PHRASES } from "../../services/diagnosis/training/phrases/unrelated.js";
import { TRAINING_TEXTS } from "../../services/diagnosis/training/trainingTexts.js";

const ISSUE_CODES = new Set(ISSUES.map((issue) => issue.code));

test.each([
  ["symptom phrases", Object.keys(SYMPTOM_PHRASES)],
  ["descriptions", Object.keys(ISSUE_DESCRIPTIONS)],
  ["cues", Object.keys(ISSUE_CUES)],
  ["a location", LOCATION_QUESTION.options.flatMap((option) => option.issueCodes)],
])("has %s for exactly the catalog's issues", (_description, codes) => {
  expect(new Set(codes)).toEqual(ISSUE_CODES);
});

test("has at least 15 phrases for each issue", () => {
  expect([...ISSUE_CODES].filter((code) => SYMPTOM_PHRASES[code].length < 15)).toEqual([]);
});

test("gives no phrase to two issues", () => {
  const phrases = Object.values(SYMPTOM_PHRASES).flat();

  expect(new Set(phrases).size).toBe(phrases.length);
});

test("gives each unrelated topic a label of its own", () => {
  const topics = [...Object.keys(UNRELATED_PHRASES), ...Object.keys(UNRELATED_DESCRIPTIONS)];

  expect(TRAINING_TEXTS.size).toBe(ISSUES.length + topics.length);
});

test("names only vocabulary concepts as the subject of a cue", () => {
  const subjects = Object.values(ISSUE_CUES).flatMap((cues) => cues.subjects);

  expect(subjects.filter((subject) => !(subject in EQUIPMENT || subject in BUILDING))).toEqual([]);
});

test("gives each question an id of its own", () => {
  const questionIds = DIAGNOSTIC_QUESTIONS.map((question) => question.id);

  expect(new Set(questionIds).size).toBe(questionIds.length);
});

describe("the hazard rules", () => {
  function calculateAlertRate(issueCodes) {
    const phrases = issueCodes.flatMap((code) => SYMPTOM_PHRASES[code]);
    return phrases.filter((phrase) => detectHazards(phrase).length > 0).length / phrases.length;
  }

  test("alert on at least 95% of the hazards' phrases", () => {
    expect(calculateAlertRate([...ISSUE_CODES].filter(isHazardCode))).toBeGreaterThanOrEqual(0.95);
  });

  // A new term can share its stem with a common word: "fainted" also matches "faint".
  test("alert on at most 1% of the other issues' phrases", () => {
    const harmlessCodes = [...ISSUE_CODES].filter((code) => !isHazardCode(code));

    expect(calculateAlertRate(harmlessCodes)).toBeLessThanOrEqual(0.01);
  });
});
