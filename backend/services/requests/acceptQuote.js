import { insertProJob } from "../../database/queries/proJobQueries.js";
import { closeQuotes, findQuote } from "../../database/queries/quoteQueries.js";
import { updateRequestStatus } from "../../database/queries/requestWriteQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { requestErrors } from "../../errors/requestErrors.js";
import { requireRow } from "../homes/homeAccess.js";
import { notifyRequest } from "./notifyRequest.js";
import { assertTakingQuotes, changeRequest, findRecipient } from "./requestAccess.js";

function assertVersion(quote, version) {
  if (version === quote.version) return;
  const message = `version must be ${quote.version}; received ${version}`;
  throw new ApiError(requestErrors.quoteRevised, { message });
}

/** Schedules the job on the terms of `version`, and declines the other quotes. */
export async function acceptQuote(dependencies, user, quoteId, version) {
  const { requestId } = requireRow(await findQuote(dependencies.database, quoteId));
  return changeRequest(dependencies, user, requestId, async (transaction, request) => {
    const isOwner = request.ownerId === user.id;
    const quote = requireRow(isOwner && request.quotes.find(({ id }) => id === quoteId));
    assertTakingQuotes(request);
    assertVersion(quote, version);

    await insertProJob(transaction, quote, findRecipient(request, quote.proId).businessName);
    await closeQuotes(transaction, requestId, quoteId);
    await updateRequestStatus(transaction, requestId, "accepted");
    for (const { id, proId, amountCents } of request.quotes) {
      const kind = id === quoteId ? "quote_accepted" : "quote_declined";
      await notifyRequest(dependencies, transaction, request, { userId: proId, kind, amountCents });
    }
  });
}
