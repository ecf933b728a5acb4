import { getLocalDate } from "@homestamp/domain/dates";
import { findQuote, insertQuote, updateQuoteTerms } from "../../database/queries/quoteQueries.js";
import { updateRequestStatus } from "../../database/queries/requestWriteQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { createFieldError } from "../../errors/fieldError.js";
import { requestErrors } from "../../errors/requestErrors.js";
import { hasChanges, pickGivenFields } from "../fields.js";
import { requireRow } from "../homes/homeAccess.js";
import { assertProRole } from "../pros/proProfile.js";
import { notifyRequest } from "./notifyRequest.js";
import { assertTakingQuotes, changeRequest, findProQuote, findRecipient } from "./requestAccess.js";

const TERM_NAMES = ["amountCents", "earliestDate", "message"];

function assertCanQuote({ clock }, request, { proId, earliestDate }) {
  assertTakingQuotes(request);
  if (findRecipient(request, proId).hasDeclined) throw new ApiError(requestErrors.declined);
  if (earliestDate < getLocalDate(clock.now(), request.timeZone)) {
    throw createFieldError(requestErrors.quoteDatePast, "earliestDate");
  }
}

function buildNotice(request, { proId, amountCents }, kind) {
  const { businessName } = findRecipient(request, proId);
  return { userId: request.ownerId, kind, businessName, amountCents };
}

export async function createQuote(dependencies, user, input) {
  assertProRole(user);
  const quote = { message: "", ...input, proId: user.id };

  async function addQuote(transaction, request) {
    const storedQuote = findProQuote(request, user.id);
    if (storedQuote?.id === quote.id) return;
    assertCanQuote(dependencies, request, quote);
    if (storedQuote) throw new ApiError(requestErrors.quoteExists);

    requireRow(await insertQuote(transaction, quote));
    await updateRequestStatus(transaction, request.id, "quoted");
    const notice = buildNotice(request, quote, "quote_received");
    await notifyRequest(dependencies, transaction, request, notice);
  }

  return findProQuote(await changeRequest(dependencies, user, input.requestId, addQuote), user.id);
}

export async function reviseQuote(dependencies, user, quoteId, input) {
  const { requestId } = requireRow(await findQuote(dependencies.database, quoteId));
  const terms = pickGivenFields(input, TERM_NAMES);

  async function saveTerms(transaction, request) {
    const quote = requireRow(
      request.quotes.find(({ id, proId }) => id === quoteId && proId === user.id),
    );
    const revisedQuote = { ...quote, ...terms };
    assertCanQuote(dependencies, request, revisedQuote);
    if (!hasChanges(quote, terms)) return;

    await updateQuoteTerms(transaction, revisedQuote);
    const notice = buildNotice(request, revisedQuote, "quote_revised");
    await notifyRequest(dependencies, transaction, request, notice);
  }

  return findProQuote(await changeRequest(dependencies, user, requestId, saveTerms), user.id);
}
