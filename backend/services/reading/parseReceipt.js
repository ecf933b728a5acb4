import { findAmounts } from "./findAmounts.js";
import { findPurchaseDate } from "./findPurchaseDate.js";
import { findVendor } from "./findVendor.js";
import { splitLines } from "./ocrText.js";
import { rankTotals } from "./rankTotals.js";

const MAX_OTHER_AMOUNT_COUNT = 5;

/**
 * Extracts the fields of a store receipt or a contractor's invoice from OCR text.
 *
 * @param {string} text
 * @param {string} today The latest acceptable calendar date.
 * @returns {{totalCents: number | null, otherAmountsCents: number[], date: string | null, vendor: string | null}}
 */
export function parseReceipt(text, today) {
  const lines = splitLines(text);
  const [totalCents = null, ...otherAmountsCents] = rankTotals(findAmounts(lines));
  const date = findPurchaseDate(lines, today);
  // Without an amount or a date the photo is not a receipt, and its first line is not a vendor.
  const isReceipt = totalCents !== null || date !== null;
  return {
    totalCents,
    otherAmountsCents: otherAmountsCents.slice(0, MAX_OTHER_AMOUNT_COUNT),
    date,
    vendor: isReceipt ? findVendor(lines) : null,
  };
}
