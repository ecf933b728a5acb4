import { findDiagnosis, updateDiagnosisIssue } from "../../database/queries/diagnosisQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { diagnosisErrors } from "../../errors/diagnosisErrors.js";
import { decideOutcome, listActiveSystems } from "./decideOutcome.js";
import { getOwnedDiagnosis } from "./diagnosisAccess.js";
import { presentDiagnosis } from "./presentDiagnosis.js";
import { saveDiagnosis, withLockedQuota } from "./saveDiagnosis.js";

function hasAnswer({ answers }, { questionId, optionId }) {
  return answers.some((answer) => answer.questionId === questionId && answer.optionId === optionId);
}

function assertOpenOption({ question }, { questionId, optionId }) {
  if (question?.id !== questionId) throw new ApiError(diagnosisErrors.questionNotOpen);
  if (!question.options.some((option) => option.id === optionId)) {
    throw new ApiError(diagnosisErrors.optionNotOffered);
  }
}

export async function answerQuestion(dependencies, user, diagnosisId, { questionId, optionId }) {
  const { database, clock } = dependencies;
  const answer = { questionId, optionId };
  const { home } = await getOwnedDiagnosis(database, user, diagnosisId);
  const systems = await listActiveSystems(database, home, clock.now());

  async function saveAnswer(transaction, payer) {
    const stored = await findDiagnosis(transaction, diagnosisId);
    if (hasAnswer(stored, answer)) return stored;
    assertOpenOption(stored, answer);
    const answered = { ...stored, answers: [...stored.answers, answer] };
    return saveDiagnosis(transaction, payer, { ...answered, ...decideOutcome(answered, systems) });
  }

  const diagnosis = await withLockedQuota(dependencies, { user, homeId: home.id }, saveAnswer);
  return presentDiagnosis(diagnosis, home);
}

/** Keeps the stored hazards: choosing a milder issue does not remove a warning. */
export async function switchIssue({ database }, user, diagnosisId, issueCode) {
  const { diagnosis, home } = await getOwnedDiagnosis(database, user, diagnosisId);
  if (!diagnosis.likelyIssueCodes.includes(issueCode)) {
    throw new ApiError(diagnosisErrors.issueNotOffered);
  }
  return presentDiagnosis(await updateDiagnosisIssue(database, diagnosisId, issueCode), home);
}
