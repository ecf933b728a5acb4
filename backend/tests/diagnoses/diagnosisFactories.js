import { randomUUID } from "node:crypto";
import { getBody } from "../support/apiClient.js";

/** The built-in engine decides these without a question. */
export const TOILET_TEXT = "My toilet keeps running until I jiggle the handle";
export const GAS_TEXT = "I smell gas";
export const UNRELATED_TEXT = "What is the capital of France";

/** A body for POST /diagnoses. */
export function buildDiagnosis(owner, fields) {
  return { id: randomUUID(), homeId: owner.home.id, photoIds: [], text: TOILET_TEXT, ...fields };
}

/** Resolves to the response, whatever its status. */
export function postDiagnosis(owner, fields) {
  return owner.post("/diagnoses", buildDiagnosis(owner, fields));
}

export function createDiagnosis(owner, fields) {
  return getBody(postDiagnosis(owner, fields));
}

export function postAnswer(owner, { id, question }, optionId = question.options[0].id) {
  return owner.post(`/diagnoses/${id}/answers`, { questionId: question.id, optionId });
}

/** Chooses the first option of each question. Resolves to the last response. */
export async function answerAllQuestions(owner, diagnosis) {
  const response = await postAnswer(owner, diagnosis);
  return response.body.status === "pending" ? answerAllQuestions(owner, response.body) : response;
}

export async function listDiagnoses(owner) {
  return (await getBody(owner.get(`/diagnoses?homeId=${owner.home.id}`))).items;
}
