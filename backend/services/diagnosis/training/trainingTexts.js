import { ISSUES } from "@homestamp/domain/catalog/issues";
import { ISSUE_DESCRIPTIONS } from "./descriptions/issueDescriptions.js";
import { UNRELATED_DESCRIPTIONS } from "./descriptions/unrelated.js";
import { SYMPTOM_PHRASES } from "./phrases/symptomPhrases.js";
import { UNRELATED_PHRASES } from "./phrases/unrelated.js";

/** @type {Map<string, string[]>} By label: an issue code or an unrelated topic. */
export const TRAINING_TEXTS = new Map([
  ...ISSUES.map(({ code, name, summary }) => [
    code,
    [name, summary, ...SYMPTOM_PHRASES[code], ...ISSUE_DESCRIPTIONS[code]],
  ]),
  ...Object.entries(UNRELATED_PHRASES),
  ...Object.entries(UNRELATED_DESCRIPTIONS),
]);
