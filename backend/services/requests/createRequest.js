import { markProsOffered } from "../../database/queries/proQueries.js";
import { findLiveDiagnosisRequest, findRequest } from "../../database/queries/requestQueries.js";
import { insertRecipients, insertRequest } from "../../database/queries/requestWriteQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { requestErrors } from "../../errors/requestErrors.js";
import { changeOwnedRecord } from "../chain/changeRecord.js";
import { requireHomeRow, requireRow } from "../homes/homeAccess.js";
import { matchPros } from "../pros/matchPros.js";
import { parsePhoneNumber } from "../pros/proProfile.js";
import { markRequestCancelled } from "./cancelRequest.js";
import { describeJob } from "./describeJob.js";
import { notifyRequest } from "./notifyRequest.js";
import { assertTakingQuotes } from "./requestAccess.js";

function requireOwnRequest(request, home) {
  return requireHomeRow(request?.ownerId === home.ownerId ? request : null, home);
}

/** Resolves to undefined when `requestId` is absent. */
export async function getReplacedRequest(database, home, requestId) {
  return requestId && requireOwnRequest(await findRequest(database, requestId), home);
}

async function cancelReplacedRequest(dependencies, transaction, request) {
  if (!request || request.status === "cancelled") return;
  assertTakingQuotes(request);
  await markRequestCancelled(dependencies, transaction, request, "replaced");
}

async function assertOnlyRequest(transaction, diagnosisId) {
  const liveRequest = diagnosisId && (await findLiveDiagnosisRequest(transaction, diagnosisId));
  if (liveRequest) {
    throw new ApiError(requestErrors.exists, { details: { requestId: liveRequest.id } });
  }
}

/** With `proIds`, the request goes to exactly the pros that the preview showed, or to nobody. */
async function chooseRecipients({ transaction, home }, search) {
  const pros = await matchPros(transaction, home, search);
  if (search.proIds && pros.length < search.proIds.length) {
    throw new ApiError(requestErrors.prosChanged);
  }
  if (pros.length === 0) throw new ApiError(requestErrors.noProsInRange);
  return pros;
}

export function createRequest(dependencies, user, input) {
  const { id, homeId, diagnosisId, systemId, position, proIds, contactPhone } = input;
  return changeOwnedRecord(dependencies, { user, homeId }, async (change) => {
    const { transaction, home, now } = change;
    const storedRequest = await findRequest(transaction, id);
    if (storedRequest) return requireOwnRequest(storedRequest, home);

    const job = await describeJob(change, input);
    const replacedRequest = await getReplacedRequest(transaction, home, input.replacesRequestId);
    await cancelReplacedRequest(dependencies, transaction, replacedRequest);
    await assertOnlyRequest(transaction, diagnosisId);
    const search = { trade: job.trade, position, proIds, replacedRequest };
    const pros = await chooseRecipients(change, search);

    const request = {
      ...job,
      id,
      homeId,
      diagnosisId,
      systemId,
      ownerId: user.id,
      window: input.window ?? "",
      notes: input.notes ?? "",
      contactPhone: contactPhone ? parsePhoneNumber(contactPhone, "contactPhone") : null,
      createdAt: now,
    };
    requireRow(await insertRequest(transaction, request));
    await insertRecipients(transaction, id, pros);
    const recipientIds = pros.map((pro) => pro.id);
    await markProsOffered(transaction, recipientIds, now);
    for (const userId of recipientIds) {
      await notifyRequest(dependencies, transaction, request, { userId, kind: "request_received" });
    }
    return findRequest(transaction, id);
  });
}
