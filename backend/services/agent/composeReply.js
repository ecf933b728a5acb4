import { findIssue } from "@homestamp/domain/catalog/issues";
import { listExchanges } from "../../database/queries/agentQueries.js";
import { formatCount } from "../../views/passport/format.js";
import { answerQuestion } from "./interpreter/answerQuestion.js";
import { loadRecord } from "./loadRecord.js";
import { askModel } from "./model/askModel.js";
import { combineResults } from "./tools/combineResults.js";
import { createGuideLink } from "./tools/links.js";

const HISTORY_EXCHANGE_COUNT = 3;

function describeHazards(hazards) {
  const advice = hazards.map(({ title, advice }) => `${title}: ${advice}`).join(" ");
  const issues = hazards.map(({ issueCode }) => findIssue(issueCode)).filter(Boolean);
  const results = [{ text: `Safety first. ${advice}` }];
  if (issues.length > 0) {
    results.push({ text: "Here is how to make it safe.", links: issues.map(createGuideLink) });
  }
  return results;
}

function describeUnsyncedChanges(count) {
  const changes = formatCount(count, "change", "changes");
  return { text: `This leaves out ${changes} on your phone that hadn't synced yet.` };
}

async function answerFromRecord(dependencies, { home, question, hazards }) {
  const [record, history] = await Promise.all([
    loadRecord(dependencies, home),
    listExchanges(dependencies.database, home, { limit: HISTORY_EXCHANGE_COUNT }),
  ]);
  const answerBuiltIn = () => answerQuestion(record, question, history[0]?.toolCall);

  // Safety advice never waits for a model, and needs no second guide or apology after it.
  if (hazards.length > 0) {
    const answer = answerBuiltIn();
    const hasContent = answer.links.length > 0 || answer.draft;
    return hasContent && answer.toolCall?.name !== "find_guide" ? answer : null;
  }
  if (!dependencies.modelServer) return answerBuiltIn();
  return (await askModel(dependencies, { record, question, history })) ?? answerBuiltIn();
}

/**
 * @returns {Promise<{content: {text, links, draft}, toolCall?: {name, input}}>}
 * @throws {import("../../adapters/modelServer.js").ModelServerError}
 */
export async function composeReply(dependencies, request) {
  const { hazards, hasPlus, unsyncedChangeCount } = request;
  const answer = hasPlus ? await answerFromRecord(dependencies, request) : null;

  const results = hazards.length > 0 ? describeHazards(hazards) : [];
  if (answer) results.push(answer);
  if (answer?.toolCall && !answer.draft && unsyncedChangeCount > 0) {
    results.push(describeUnsyncedChanges(unsyncedChangeCount));
  }
  return { content: combineResults(results), toolCall: answer?.toolCall };
}
