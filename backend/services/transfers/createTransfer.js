import { addMonths } from "@homestamp/domain/dates";
import {
  findLiveTransfer,
  findTransfer,
  insertTransfer,
} from "../../database/queries/transferQueries.js";
import { ApiError } from "../../errors/ApiError.js";
import { createFieldError } from "../../errors/fieldError.js";
import { transferErrors } from "../../errors/transferErrors.js";
import { parseEmail } from "../accounts/emailAddress.js";
import { changeOwnedRecord } from "../chain/changeRecord.js";
import { notifyTransfer } from "./notifyTransfer.js";

const MAX_MONTHS_TO_CLOSING = 24;

/** A past date is valid: a seller may hand the record over after the sale. */
export function assertClosingDate(closingDate, today) {
  if (closingDate > addMonths(today, MAX_MONTHS_TO_CLOSING)) {
    throw createFieldError(transferErrors.closingDateTooLate, "closingDate");
  }
}

export function createTransfer(dependencies, user, input) {
  const { id, homeId, closingDate } = input;
  return changeOwnedRecord(dependencies, { user, homeId }, async ({ transaction, now, today }) => {
    const storedTransfer = await findTransfer(transaction, id);
    if (storedTransfer) return storedTransfer;

    const buyerEmail = parseEmail(input.buyerEmail, "buyerEmail");
    if (buyerEmail === user.email) throw createFieldError(transferErrors.toSelf, "buyerEmail");
    assertClosingDate(closingDate, today);
    if (await findLiveTransfer(transaction, homeId)) throw new ApiError(transferErrors.exists);

    await insertTransfer(transaction, {
      id,
      homeId,
      sellerId: user.id,
      buyerEmail,
      closingDate,
      createdAt: now,
    });
    const transfer = await findTransfer(transaction, id);
    await notifyTransfer(dependencies, transaction, transfer, { event: "offered", side: "buyer" });
    return transfer;
  });
}
