import { closeQuotes } from "../../database/queries/quoteQueries.js";
import {
  markRecipientDeclined,
  updateRequestStatus,
} from "../../database/queries/requestWriteQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { commonErrors } from "../../errors/commonErrors.js";
import { requestErrors } from "../../errors/requestErrors.js";
import { assertProRole } from "../pros/proProfile.js";
import { notifyRequest } from "./notifyRequest.js";
import { assertTakingQuotes, changeRequest, findRecipient, isHiredPro } from "./requestAccess.js";

function listCancellationNotices({ job, ownerId, recipients }, reason) {
  if (reason === "pro") {
    return [{ userId: ownerId, kind: "job_cancelled_by_pro", businessName: job.businessName }];
  }
  if (job) return [{ userId: job.proId, kind: "job_cancelled_by_owner" }];
  return recipients
    .filter((pro) => !pro.hasDeclined)
    .map((pro) => ({ userId: pro.id, kind: "request_cancelled" }));
}

/**
 * Cancels a live request of a locked home and tells the other side.
 * @param {"owner" | "pro" | "replaced" | "transferred" | "home_erased"} reason
 */
export async function markRequestCancelled(dependencies, transaction, request, reason) {
  await updateRequestStatus(transaction, request.id, "cancelled", reason);
  await closeQuotes(transaction, request.id);
  for (const notice of listCancellationNotices(request, reason)) {
    await notifyRequest(dependencies, transaction, request, notice);
  }
}

/** Takes a pro and any quote off a locked request that is taking quotes, and tells the owner. */
export async function markRequestDeclined(dependencies, transaction, request, proId) {
  const { businessName, hasDeclined } = findRecipient(request, proId);
  if (hasDeclined) return;
  await markRecipientDeclined(transaction, request.id, proId);
  const hasOtherQuotes = request.quotes.some((quote) => quote.proId !== proId);
  await updateRequestStatus(transaction, request.id, hasOtherQuotes ? "quoted" : "open");
  const notice = { userId: request.ownerId, kind: "request_declined", businessName };
  await notifyRequest(dependencies, transaction, request, notice);
}

/** The owner can cancel until completion, and so can the pro whose quote was accepted. */
export function cancelRequest(dependencies, user, requestId) {
  return changeRequest(dependencies, user, requestId, async (transaction, request) => {
    const isOwner = request.ownerId === user.id;
    if (!isOwner && !isHiredPro(request, user.id)) throw new ApiError(commonErrors.notFound);
    if (request.status === "completed") throw new ApiError(requestErrors.completed);
    if (request.status === "cancelled") return;
    await markRequestCancelled(dependencies, transaction, request, isOwner ? "owner" : "pro");
  });
}

export function declineRequest(dependencies, user, requestId) {
  assertProRole(user);
  return changeRequest(dependencies, user, requestId, async (transaction, request) => {
    assertTakingQuotes(request);
    await markRequestDeclined(dependencies, transaction, request, user.id);
  });
}
