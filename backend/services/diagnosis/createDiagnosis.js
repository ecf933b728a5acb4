import { once } from "node:events";
import { detectHazards } from "@homestamp/domain/hazards";
import { choosePaymentSource } from "@homestamp/domain/plan";
import { findDiagnosis } from "../../database/queries/diagnosisQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { diagnosisErrors } from "../../errors/diagnosisErrors.js";
import { getOwnedHome, requireHomeRow } from "../homes/homeAccess.js";
import { attachPhotos } from "../photos/attachPhotos.js";
import { readPhoto } from "../photos/readPhoto.js";
import { decideOutcome, getErrorOutcome, listActiveSystems } from "./decideOutcome.js";
import { chooseEngine } from "./engines.js";
import { presentDiagnosis } from "./presentDiagnosis.js";
import { createPaymentError, saveDiagnosis, withLockedQuota } from "./saveDiagnosis.js";

/** The diagnosis that a repeated id returns, or null when it is new or failed and so runs again. */
async function findRepeatedDiagnosis(database, home, diagnosisId) {
  const stored = await findDiagnosis(database, diagnosisId);
  return stored && requireHomeRow(stored, home).status !== "failed" ? stored : null;
}

async function rejectOnAbort(signal) {
  if (!signal.aborted) await once(signal, "abort");
  throw signal.reason;
}

/** Resolves to null when the engine fails or `signal` aborts. Holds no database connection. */
async function collectEvidence(dependencies, engine, { text, photos, signal }) {
  const evidence = Promise.all(photos.map((photo) => readPhoto(dependencies, photo, "full"))).then(
    (jpegs) => engine.collectEvidence(dependencies, { text, jpegs, signal }),
  );
  try {
    return await Promise.race([evidence, rejectOnAbort(signal)]);
  } catch (error) {
    dependencies.logger.warn({ err: error, engineName: engine.name }, "diagnosis failed");
    return null;
  }
}

async function runDiagnosis(dependencies, { user, home, signal }, { id, photoIds, text }) {
  const { database, clock } = dependencies;
  if (!choosePaymentSource(user)) throw createPaymentError(detectHazards(text));

  const engine = chooseEngine(dependencies);
  const photos = await attachPhotos(database, home.id, photoIds);
  const systems = await listActiveSystems(database, home, clock.now());
  const evidence = await collectEvidence(dependencies, engine, { text, photos, signal });
  const input = {
    id,
    homeId: home.id,
    photoIds,
    text,
    engineName: engine.name,
    evidence,
    answers: [],
  };
  const outcome = evidence ? decideOutcome(input, systems) : getErrorOutcome(input);

  return withLockedQuota(dependencies, { user, homeId: home.id }, async (transaction, payer) => {
    const repeated = await findRepeatedDiagnosis(transaction, home, id);
    if (repeated) return repeated;
    // The app has stopped waiting for a late result, so it must not be charged.
    const finalOutcome = signal.aborted ? getErrorOutcome(input) : outcome;
    return saveDiagnosis(transaction, payer, { ...input, ...finalOutcome, createdAt: clock.now() });
  });
}

export async function createDiagnosis(
  dependencies,
  user,
  { id, homeId, photoIds = [], text = "" },
) {
  const { database, config } = dependencies;
  const signal = AbortSignal.timeout(config.diagnosisTimeoutMs);
  const fields = { id, photoIds, text: text.trim() };
  if (photoIds.length === 0 && fields.text === "") throw new ApiError(diagnosisErrors.empty);

  const home = await getOwnedHome(database, user, homeId);
  const diagnosis =
    (await findRepeatedDiagnosis(database, home, id)) ??
    (await runDiagnosis(dependencies, { user, home, signal }, fields));
  return presentDiagnosis(diagnosis, home);
}
