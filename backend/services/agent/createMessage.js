import { randomUUID } from "node:crypto";
import { detectHazards } from "@homestamp/domain/hazards";
import { ModelServerError } from "../../adapters/modelServer.js";
import { findExchange, upsertExchange } from "../../database/queries/agentQueries.js";
import { agentErrors } from "../../errors/agentErrors.js";
import { ApiError } from "../../errors/ApiError.js";
import { getOwnedHome, requireHomeRow, requireRow } from "../homes/homeAccess.js";
import { composeReply } from "./composeReply.js";
import { presentAnswer } from "./presentMessages.js";

async function findAnsweredExchange(database, home, exchangeId) {
  const stored = await findExchange(database, exchangeId);
  return stored && requireHomeRow(stored, home).answer ? stored : null;
}

/** Resolves to null after a model fault. */
async function composeReplyOrNull(dependencies, request) {
  try {
    return await composeReply(dependencies, request);
  } catch (error) {
    if (!(error instanceof ModelServerError)) throw error;
    dependencies.logger.warn({ err: error }, "agent reply failed");
    return null;
  }
}

/** Stores the user's message with its answer, and resolves to the assistant's AgentMessage. */
export async function createMessage(dependencies, user, { id, homeId, text, unsyncedChangeCount }) {
  const { database, clock } = dependencies;
  const home = await getOwnedHome(database, user, homeId);
  const repeated = await findAnsweredExchange(database, home, id);
  if (repeated) return presentAnswer(repeated);

  const question = text.trim();
  const hazards = detectHazards(question);
  const hasPlus = user.plan === "plus";
  if (!hasPlus && hazards.length === 0) throw new ApiError(agentErrors.paymentRequired);

  const request = { home, question, hazards, hasPlus, unsyncedChangeCount };
  const reply = await composeReplyOrNull(dependencies, request);
  const exchange = {
    id,
    homeId,
    userId: user.id,
    question,
    answer: reply && { id: randomUUID(), hazards, ...reply.content },
    toolCall: reply?.toolCall ?? null,
    createdAt: clock.now(),
  };
  if (!(await upsertExchange(database, exchange))) {
    // A concurrent repeat stored its answer first, or the home changed owner.
    return presentAnswer(requireRow(await findAnsweredExchange(database, home, id)));
  }
  if (!reply) throw new ApiError(agentErrors.modelUnavailable);
  return presentAnswer(exchange);
}
