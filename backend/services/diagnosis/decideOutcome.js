import { getLocalDate } from "@homestamp/domain/dates";
import { detectHazards } from "@homestamp/domain/hazards";
import { listSystems } from "../../database/queries/systemQueries.js";
import { presentSystem } from "../systems/presentSystem.js";
import { findEngine } from "./engines.js";

const EMPTY_OUTCOME = {
  failureReason: null,
  question: null,
  likelyIssueCodes: [],
  issueCode: null,
  confidence: null,
  basedOn: [],
};

export async function listActiveSystems(database, home, now) {
  const today = getLocalDate(now, home.timeZone);
  const systems = await listSystems(database, home.id);
  return systems
    .filter((system) => !system.isArchived)
    .map((system) => presentSystem(system, today));
}

/** Runs the diagnosis's engine on its evidence and answers. Returns the columns that follow from it. */
export function decideOutcome({ engineName, text, evidence, answers }, systems) {
  const decision = findEngine(engineName).decideIssue({ text, evidence, systems, answers });
  const { hazards, question, issueCodes, confidence, basedOn } = decision;
  const outcome = { ...EMPTY_OUTCOME, hazards };
  if (decision.status === "question") return { ...outcome, status: "pending", question };
  if (decision.status === "undecided") {
    return { ...outcome, status: "failed", failureReason: "undecided" };
  }
  return {
    ...outcome,
    status: "done",
    likelyIssueCodes: issueCodes,
    issueCode: issueCodes[0],
    confidence,
    basedOn,
  };
}

/** The outcome after an engine error or timeout. The hazard rules need no engine. */
export function getErrorOutcome({ text }) {
  return {
    ...EMPTY_OUTCOME,
    status: "failed",
    failureReason: "engine_error",
    hazards: detectHazards(text),
  };
}
