import { LIMITS } from "@homestamp/domain/limits";
import { OperatorError } from "../../errors/OperatorError.js";

/** "1840", "1,840", "-71.1" and "4.2E+01". A decimal comma is refused, not guessed. */
const NUMBER = /^[+-]?(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?(e[+-]?\d+)?$/i;
const PUNCTUATION = /[^A-Z0-9]/g;

function findHeatingType(text, heatingTypes = {}) {
  const normalizeCode = (code) => code.toUpperCase().replace(PUNCTUATION, "");
  const name = Object.keys(heatingTypes).find((key) => normalizeCode(key) === normalizeCode(text));
  return heatingTypes[name];
}

/**
 * Converts one row's cells to facts. Assessors write 0 for an unknown value.
 * @param {Record<string, string>} cells By field name; "" or undefined when missing.
 * @param {object} context `position`, `heatingTypes`, `currentYear` and `onWarning(message)`.
 * @throws {OperatorError} When a numeric cell holds no number.
 */
export function readFacts(cells, { position, heatingTypes, currentYear, onWarning }) {
  function readNumber(field, minimum, maximum) {
    const text = cells[field];
    if (!text) return null;
    if (!NUMBER.test(text)) {
      throw new OperatorError(
        `${position}: ${field} must be a number such as 1840 or 2.5; received "${text}"`,
      );
    }
    const number = Number(text.replaceAll(",", ""));
    if (number === 0 || (number >= minimum && number <= maximum)) return number;
    onWarning(`${field} must be from ${minimum} to ${maximum}; received ${text}`);
    return null;
  }

  function readInteger(field, minimum, maximum) {
    const number = readNumber(field, minimum, maximum);
    return number === null ? null : Math.round(number);
  }

  function readHeating() {
    if (!cells.heating) return null;
    const heating = findHeatingType(cells.heating, heatingTypes);
    if (heating === undefined) onWarning(`heating "${cells.heating}" is not in heatingTypes`);
    return heating ?? null;
  }

  const fullBathCount = readNumber("baths", 0, LIMITS.maxRoomCount);
  const halfBathCount = readNumber("halfBaths", 0, LIMITS.maxRoomCount) ?? 0;
  const baths = fullBathCount && Math.min(fullBathCount + halfBathCount / 2, LIMITS.maxRoomCount);
  const beds = readInteger("beds", 0, LIMITS.maxRoomCount);
  const [lat, lng] = [readNumber("lat", -90, 90), readNumber("lng", -180, 180)];
  return {
    yearBuilt: readInteger("yearBuilt", LIMITS.earliestYear, currentYear) || null,
    sqft: readInteger("sqft", 1, LIMITS.maxSqft) || null,
    // Beside a known bath count, 0 bedrooms is a studio.
    beds: baths ? beds : beds || null,
    baths: baths || null,
    heating: readHeating(),
    roofYear: readInteger("roofYear", LIMITS.earliestYear, currentYear) || null,
    lat: lat && lng ? lat : null,
    lng: lat && lng ? lng : null,
  };
}
