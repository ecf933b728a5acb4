import { randomUUID } from "node:crypto";
import { markProJobCompleted, updateInvoicePhoto } from "../../database/queries/proJobQueries.js";
import { updateRequestStatus } from "../../database/queries/requestWriteQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { commonErrors } from "../../errors/commonErrors.js";
import { createFieldError } from "../../errors/fieldError.js";
import { photoErrors } from "../../errors/photoErrors.js";
import { requestErrors } from "../../errors/requestErrors.js";
import { changeRecord } from "../chain/changeRecord.js";
import { addEntries, assertBelowEntryLimit } from "../entries/addEntries.js";
import { storePhoto } from "../photos/storePhoto.js";
import { notifyRequest } from "./notifyRequest.js";
import { changeRequest, getVisibleRequest, isHiredPro } from "./requestAccess.js";

function assertOwnJob(request, user) {
  if (!isHiredPro(request, user.id)) throw new ApiError(commonErrors.notFound);
  if (request.status === "cancelled") throw new ApiError(requestErrors.cancelled);
}

/** The server picks the id, so that a pro can never name another photo of the home. */
export async function storeInvoicePhoto(dependencies, user, requestId, upload) {
  function assertScheduled(request) {
    assertOwnJob(request, user);
    if (request.status === "completed") throw new ApiError(requestErrors.completed);
  }

  const request = await getVisibleRequest(dependencies.database, user, requestId);
  assertScheduled(request);
  const id = randomUUID();
  await storePhoto(dependencies, { id, homeId: request.homeId, upload });
  await changeRequest(dependencies, user, requestId, (transaction, lockedRequest) => {
    assertScheduled(lockedRequest);
    return updateInvoicePhoto(transaction, requestId, id);
  });
  return id;
}

function parseCompletion(job, { finalCostCents, workDone, costReason, invoicePhotoId = null }) {
  const isAboveQuote = finalCostCents > job.quotedCents;
  if (isAboveQuote && !costReason?.trim()) {
    throw createFieldError(requestErrors.costReasonRequired, "costReason");
  }
  if (invoicePhotoId && invoicePhotoId !== job.invoicePhotoId) {
    const message = `invoicePhotoId must be the latest invoice upload; received ${invoicePhotoId}`;
    throw createFieldError(photoErrors.notFound, "invoicePhotoId", message);
  }
  return {
    finalCostCents,
    workDone: workDone.trim(),
    costReason: isAboveQuote ? costReason.trim() : null,
    invoicePhotoId,
  };
}

function buildJobEntry({ job, systemId }, completion, date) {
  const { finalCostCents, workDone, costReason, invoicePhotoId } = completion;
  return {
    id: randomUUID(),
    type: "pro_job",
    source: "pro",
    date,
    systemId,
    vendor: job.businessName,
    description: costReason ? `${workDone}\n\nAbove the quote because: ${costReason}` : workDone,
    costCents: finalCostCents,
    quotedCents: job.quotedCents,
    photoIds: invoicePhotoId ? [invoicePhotoId] : [],
  };
}

/** Writes the job onto the record. A repeat changes nothing. */
export function completeJob(dependencies, user, requestId, input) {
  return changeRequest(dependencies, user, requestId, async (transaction, request) => {
    assertOwnJob(request, user);
    if (request.status === "completed") return;
    const completion = parseCompletion(request.job, input);

    const target = { homeId: request.homeId, now: dependencies.clock.now() };
    const [entry] = await changeRecord(transaction, target, (change) => {
      assertBelowEntryLimit(change.home, 1);
      return addEntries(change, [buildJobEntry(request, completion, change.today)]);
    });
    const result = { ...completion, entryId: entry.id, completedOn: entry.date };
    await markProJobCompleted(transaction, requestId, result);
    await updateRequestStatus(transaction, requestId, "completed");
    await notifyRequest(dependencies, transaction, request, {
      userId: request.ownerId,
      kind: "job_completed",
      businessName: request.job.businessName,
      amountCents: completion.finalCostCents,
    });
  });
}
