import { listAddressCandidates } from "../../database/queries/publicRecordQueries.js";
import { getBaseNumber } from "./normalizer/houseNumbers.js";
import { findCityZips, findZip } from "./zipTable.js";

function isCityZip(zipEntry, { city, state }) {
  return zipEntry?.city === city && zipEntry.state === state;
}

/** A city's edge can lie in a suburb's ZIP, which shares its first three digits. */
function isNearCity(zip, { city, state }) {
  return findCityZips(city, state).some((entry) => entry.zip.startsWith(zip.slice(0, 3)));
}

/** A city that the ZIP table lacks is a neighborhood or a typing error. */
function isSameLocality(row, typed) {
  const zipEntry = findZip(typed.zip);
  const isSameCity = typed.city === row.city;
  if (typed.state && typed.state !== row.state) return false;
  if (!typed.zip) return !typed.city || isSameCity;
  if (!row.zip) {
    return typed.city ? isSameCity && isNearCity(typed.zip, row) : isCityZip(zipEntry, row);
  }
  const isOtherCity =
    !isSameCity && typed.city !== zipEntry?.city && findCityZips(typed.city, row.state).length > 0;
  return typed.zip === row.zip && !isOtherCity;
}

/** The street type may be omitted. A direction may not: it names another street. */
function isSameStreet(row, typed) {
  return (
    row.predirection === typed.predirection &&
    row.postdirection === typed.postdirection &&
    (!typed.streetType || row.streetType === typed.streetType)
  );
}

/** Keeps the rows that pass `test`, or all rows when none does. */
function preferRows(rows, test) {
  return rows.some(test) ? rows.filter(test) : rows;
}

export function isSameRecord(row, otherRow) {
  return row.sourceId === otherRow.sourceId && row.recordId === otherRow.recordId;
}

/**
 * Finds the row of the one public record that `typed` names.
 * @param {import("./normalizer/parseAddress.js").ParsedAddress} typed
 * @returns {Promise<object | null>} Null when no record or several records match.
 */
export async function findRecordAddress(database, typed) {
  const candidates = await listAddressCandidates(database, {
    ...typed,
    baseNumber: getBaseNumber(typed.houseNumber),
  });
  const matches = candidates.filter(
    (row) => isSameStreet(row, typed) && isSameLocality(row, typed),
  );
  const realMatches = preferRows(matches, (row) => !row.isSample);
  if (new Set(realMatches.map((row) => row.addressKey)).size !== 1) return null;

  // "9 Grant St" with a record of its own is not the record "7-13 Grant St".
  const rows = preferRows(realMatches, (row) => !row.isAlias);
  return rows.every((row) => isSameRecord(row, rows[0])) ? rows[0] : null;
}
