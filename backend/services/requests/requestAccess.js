import { isTakingQuotes } from "@homestamp/domain/proRequests";
import { lockHome } from "../../database/queries/homeQueries.js";
import { findRequest } from "../../database/queries/requestQueries.js";
import { lockUser } from "../../database/queries/userQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { requestErrors } from "../../errors/requestErrors.js";
import { requireRow } from "../homes/homeAccess.js";
import { assertWorkingPro } from "../pros/proProfile.js";

export function findRecipient(request, proId) {
  return request.recipients.find(({ id }) => id === proId);
}

export function findProQuote(request, proId) {
  return request.quotes.find((quote) => quote.proId === proId);
}

export function isHiredPro(request, proId) {
  return request.job?.proId === proId;
}

/** The one access rule for a request: its owner and its recipients. Anyone else gets 404. */
async function assertRequestAccess(database, request, user) {
  if (request.ownerId === user.id) return;
  requireRow(findRecipient(request, user.id));
  await assertWorkingPro(database, user);
}

export async function getVisibleRequest(database, user, requestId) {
  const request = requireRow(await findRequest(database, requestId));
  await assertRequestAccess(database, request, user);
  return request;
}

export function assertTakingQuotes(request) {
  if (isTakingQuotes(request)) return;
  const isCancelled = request.status === "cancelled";
  throw new ApiError(isCancelled ? requestErrors.cancelled : requestErrors.alreadyAccepted);
}

/** Locks the request's home, which orders all changes to its requests, and reads the request. */
export async function lockRequest(transaction, requestId) {
  const { homeId } = requireRow(await findRequest(transaction, requestId));
  await lockHome(transaction, homeId);
  return findRequest(transaction, requestId);
}

/**
 * Runs `applyChange(transaction, request)` for a user with access to the locked request, and
 * resolves to the request's state afterwards.
 */
export function changeRequest({ database }, user, requestId, applyChange) {
  return database.withTransaction(async (transaction) => {
    // Always the user first and the home second, so that no two transactions deadlock.
    await lockUser(transaction, user.id);
    const request = await lockRequest(transaction, requestId);
    await assertRequestAccess(transaction, request, user);
    await applyChange(transaction, request);
    return findRequest(transaction, requestId);
  });
}
