import { APPLIANCE_BRANDS } from "./applianceBrands.js";
import { findIdentifiers } from "./findIdentifiers.js";
import { findManufactureDate } from "./findManufactureDate.js";
import { findKnownName, splitLines } from "./ocrText.js";

/**
 * Extracts the fields of an appliance's rating plate from OCR text. A field that is not found is null.
 *
 * @param {string} text
 * @param {string} today The latest acceptable calendar date.
 */
export function parseLabel(text, today) {
  const lines = splitLines(text);
  return {
    brand: findKnownName(lines, APPLIANCE_BRANDS),
    ...findIdentifiers(lines),
    ...findManufactureDate(lines, today),
  };
}
