import { LIMITS } from "@homestamp/domain/limits";
import { diagnoseSymptoms } from "./engine/diagnoseSymptoms.js";

const OCR_TIMEOUT_MS = 10_000;

/** Words in a photo are only a hint, so the diagnosis continues without those it cannot read. */
async function readPhotoText({ ocr, logger }, jpeg) {
  try {
    return await ocr.readText(jpeg, { timeoutMs: OCR_TIMEOUT_MS });
  } catch (error) {
    logger.warn({ err: error }, "OCR of a diagnosis photo failed");
    return "";
  }
}

async function collectEvidence(dependencies, { jpegs }) {
  const texts = await Promise.all(jpegs.map((jpeg) => readPhotoText(dependencies, jpeg)));
  return { photoText: texts.join("\n").trim().slice(0, LIMITS.textLength) };
}

function decideIssue({ text, evidence, systems, answers }) {
  return diagnoseSymptoms({ text, photoText: evidence.photoText, systems, answers });
}

/** @type {import("./engines.js").DiagnosisEngine} */
export const builtInEngine = { name: "built_in", collectEvidence, decideIssue };
