import { builtInEngine } from "./builtInEngine.js";
import { visionEngine } from "./visionEngine.js";

/**
 * An engine only chooses among the catalog's issues. Its slow part runs once; its decision runs
 * again after each answer.
 *
 * @typedef {object} DiagnosisEngine
 * @property {string} name Stored with each diagnosis.
 * @property {(dependencies: object, input: {text: string, jpegs: Buffer[], signal: AbortSignal})
 *   => Promise<object>} collectEvidence Resolves to a JSON value.
 * @property {(input: {text: string, evidence: object, systems: object[], answers: object[]})
 *   => Decision} decideIssue A pure function.
 *
 * @typedef {object} Decision
 * @property {"done" | "question" | "undecided"} status
 * @property {import("@homestamp/domain/hazards/advice").Hazard[]} hazards
 * @property {{id: string, text: string, options: object[]}} [question]
 * @property {string[]} [issueCodes] Most likely first.
 * @property {"high" | "medium" | "low"} [confidence]
 * @property {string[]} [basedOn]
 */

/** @returns {DiagnosisEngine} */
export function chooseEngine({ modelServer }) {
  return modelServer ? visionEngine : builtInEngine;
}

/** @returns {DiagnosisEngine} */
export function findEngine(engineName) {
  return [builtInEngine, visionEngine].find(({ name }) => name === engineName);
}
