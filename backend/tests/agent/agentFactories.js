import { randomUUID } from "node:crypto";
import { SAMPLE_RECORD } from "../../evaluation/agent/sampleRecord.js";
import { answerQuestion } from "../../services/agent/interpreter/answerQuestion.js";
import { setPlan } from "../billing/billingFactories.js";
import { getBody } from "../support/apiClient.js";
import { createOwner } from "../support/factories.js";

export const TOTAL_QUESTION = "How much have I spent in total?";

export async function createPlusOwner(server) {
  const owner = await createOwner(server);
  await setPlan(owner, { plan: "plus" });
  return owner;
}

export function postMessage(owner, text, fields) {
  return owner.post("/agent/messages", {
    id: randomUUID(),
    homeId: owner.home.id,
    text,
    ...fields,
  });
}

export function createMessage(owner, text, fields) {
  return getBody(postMessage(owner, text, fields));
}

export async function listMessages(client, homeId = client.home.id) {
  return (await getBody(client.get(`/agent/messages?homeId=${homeId}`))).items;
}

/** The sample record with other entries, which are listed newest first. */
export function buildRecord(entries, fields) {
  const defaults = {
    type: "repair",
    date: "2026-06-01",
    costCents: null,
    vendor: null,
    systemId: null,
  };
  const rows = entries.map((entry, index) => ({ id: `entry-${index}`, ...defaults, ...entry }));
  return { ...SAMPLE_RECORD, entries: rows, ...fields };
}

/** The built-in interpreter's answer to the last of `questions`. */
export function askInOrder(questions, record = SAMPLE_RECORD) {
  let answer;
  for (const question of questions) answer = answerQuestion(record, question, answer?.toolCall);
  return answer;
}

export function askQuestion(question, record) {
  return askInOrder([question], record);
}
