import { choosePaymentSource } from "@homestamp/domain/plan";
import { upsertDiagnosis } from "../../database/queries/diagnosisQueries.js";
import { lockHome } from "../../database/queries/homeQueries.js";
import {
  addDiagnosisCredits,
  incrementFreeDiagnosesUsed,
} from "../../database/queries/planQueries.js";
import { lockUser } from "../../database/queries/userQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { diagnosisErrors } from "../../errors/diagnosisErrors.js";
import { presentUser } from "../accounts/users.js";
import { assertHomeAccess, requireRow } from "../homes/homeAccess.js";

/** The refusal carries the hazards, because safety advice is never behind payment. */
export function createPaymentError(hazards) {
  return new ApiError(diagnosisErrors.paymentRequired, { details: { hazards } });
}

/**
 * Runs `run(transaction, payer)` with the user's quota and the home's owner locked, so that
 * concurrent diagnoses are charged one after another.
 */
export function withLockedQuota({ database, clock }, { user, homeId }, run) {
  return database.withTransaction(async (transaction) => {
    const payer = presentUser(requireRow(await lockUser(transaction, user.id)), clock.now());
    assertHomeAccess(await lockHome(transaction, homeId), user);
    return run(transaction, payer);
  });
}

async function chargeDiagnosis(transaction, payer, { hazards }) {
  const paymentSource = choosePaymentSource(payer);
  if (!paymentSource) throw createPaymentError(hazards);
  if (paymentSource === "free") await incrementFreeDiagnosesUsed(transaction, payer.id);
  if (paymentSource === "credit") await addDiagnosisCredits(transaction, payer.id, -1);
  return paymentSource;
}

/** Stores a diagnosis, and charges for it when its status is done. Call inside `withLockedQuota`. */
export async function saveDiagnosis(transaction, payer, diagnosis) {
  const paidBy =
    diagnosis.status === "done" ? await chargeDiagnosis(transaction, payer, diagnosis) : null;
  return requireRow(await upsertDiagnosis(transaction, { ...diagnosis, paidBy }));
}
