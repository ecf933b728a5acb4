import { isTakingQuotes } from "@homestamp/domain/proRequests";
import {
  listLiveHomeRequests,
  listLiveProRequestIds,
} from "../../database/queries/requestQueries.js";
import {
  clearHomeSnapshots,
  detachHomeRequests,
} from "../../database/queries/requestWriteQueries.js";
import { markRequestCancelled, markRequestDeclined } from "./cancelRequest.js";
import { notifyRequest } from "./notifyRequest.js";
import { EMPTY_PRIVATE_FIELDS } from "./presentRequest.js";
import { isHiredPro, lockRequest } from "./requestAccess.js";

function listTransferNotices({ job, ownerId }, newOwnerId) {
  if (!job) return [{ userId: ownerId, kind: "request_ended_by_transfer" }];
  const { businessName, proId } = job;
  return [
    { userId: ownerId, kind: "job_handed_over", businessName },
    { userId: newOwnerId, kind: "job_inherited", businessName },
    { userId: proId, kind: "job_changed_hands" },
  ];
}

/** At a transfer of a locked home: scheduled jobs move to the new owner, other requests end. */
export async function transferHomeRequests(dependencies, transaction, homeId, newOwnerId) {
  for (const request of await listLiveHomeRequests(transaction, homeId)) {
    if (isTakingQuotes(request)) {
      await markRequestCancelled(dependencies, transaction, request, "transferred");
    }
    for (const notice of listTransferNotices(request, newOwnerId)) {
      await notifyRequest(dependencies, transaction, request, notice);
    }
  }
  await detachHomeRequests(transaction, homeId, newOwnerId);
}

/** Before a locked home is erased: cancels its requests and erases what the owner shared. */
export async function eraseHomeRequests(dependencies, transaction, homeId) {
  for (const request of await listLiveHomeRequests(transaction, homeId)) {
    await markRequestCancelled(dependencies, transaction, request, "home_erased");
  }
  await detachHomeRequests(transaction, homeId, null);
  await clearHomeSnapshots(transaction, homeId, EMPTY_PRIVATE_FIELDS);
}

/** Before a locked user is suspended or deleted: declines open requests and cancels jobs. */
export async function withdrawProRequests(dependencies, transaction, proId) {
  for (const { id } of await listLiveProRequestIds(transaction, proId)) {
    const request = await lockRequest(transaction, id);
    if (isTakingQuotes(request)) {
      await markRequestDeclined(dependencies, transaction, request, proId);
    } else if (request.status === "accepted" && isHiredPro(request, proId)) {
      await markRequestCancelled(dependencies, transaction, request, "pro");
    }
  }
}
