export function presentAnswer({ homeId, answer, createdAt }) {
  return { ...answer, homeId, role: "assistant", status: "sent", createdAt };
}

/** Turns a row of `agent_exchanges` into the API's AgentMessages, newest first. */
export function presentExchange(exchange) {
  const { id, homeId, question, answer, createdAt } = exchange;
  const userMessage = {
    id,
    homeId,
    role: "user",
    text: question,
    status: answer ? "sent" : "failed",
    links: [],
    draft: null,
    hazards: [],
    createdAt,
  };
  return answer ? [presentAnswer(exchange), userMessage] : [userMessage];
}
