import { findIssue } from "@homestamp/domain/catalog/issues";
import { detectHazards } from "@homestamp/domain/hazards";
import { addIssueHazard } from "@homestamp/domain/issueHazards";
import { ModelServerError } from "../../adapters/modelServer.js";
import { findConfirmedHazardCodes, findSafetyQuestion } from "./engine/questions.js";
import {
  buildVisionMessages,
  CONFIDENCE_LEVELS,
  REPLY_SCHEMA,
  UNKNOWN_ISSUE_CODE,
} from "./visionPrompt.js";

const MAX_ISSUE_COUNT = 3;

function takeLikelyIssues(issueCodes) {
  return [...new Set(issueCodes)].slice(0, MAX_ISSUE_COUNT);
}

function readIssueCodes(reply) {
  if (reply?.issueCode === UNKNOWN_ISSUE_CODE) return [];
  if (!findIssue(reply?.issueCode)) {
    throw new ModelServerError(
      `issueCode must be a catalog code; received ${JSON.stringify(reply?.issueCode)}`,
    );
  }
  const otherCodes = Array.isArray(reply.otherIssueCodes) ? reply.otherIssueCodes : [];
  return takeLikelyIssues([reply.issueCode, ...otherCodes.filter((code) => findIssue(code))]);
}

async function collectEvidence({ modelServer }, { text, jpegs, signal }) {
  const reply = await modelServer.requestJson({
    messages: await buildVisionMessages({ text, jpegs }),
    schemaName: "diagnosis",
    schema: REPLY_SCHEMA,
    signal,
  });
  return {
    issueCodes: readIssueCodes(reply),
    confidence: CONFIDENCE_LEVELS.includes(reply.confidence) ? reply.confidence : "low",
    photoCount: jpegs.length,
  };
}

function decideIssue({ text, evidence, answers }) {
  const issueCodes = takeLikelyIssues([
    ...findConfirmedHazardCodes(answers),
    ...evidence.issueCodes,
  ]);
  const hazards = addIssueHazard(detectHazards(text), findIssue(issueCodes[0]));
  if (issueCodes.length === 0) return { status: "undecided", hazards };

  // A hazard among the runners-up is ruled in or out by the owner, unless a banner already shows.
  const question = hazards.length === 0 && answers.length === 0 && findSafetyQuestion(issueCodes);
  if (question) return { status: "question", question, hazards };

  const basedOn = [
    evidence.photoCount > 0 && "photos",
    text !== "" && "text",
    answers.length > 0 && "answers",
  ];
  const isChosenByModel = issueCodes[0] === evidence.issueCodes[0];
  return {
    status: "done",
    issueCodes,
    confidence: isChosenByModel ? evidence.confidence : "medium",
    basedOn: basedOn.filter(Boolean),
    hazards,
  };
}

/** @type {import("./engines.js").DiagnosisEngine} */
export const visionEngine = { name: "vision", collectEvidence, decideIssue };
