import { addressErrors } from "../../errors/addressErrors.js";
import { createFieldError } from "../../errors/fieldError.js";
import { chooseRecordKey } from "./chooseRecordKey.js";
import { chooseZipKey } from "./chooseZipKey.js";
import { findRecordAddress } from "./findRecordAddress.js";
import { locateAddress } from "./locate.js";
import { createAddressKey } from "./normalizer/createAddressKey.js";
import {
  formatAddress,
  formatLocality,
  formatStreet,
  formatWords,
} from "./normalizer/formatAddress.js";
import { listReadings } from "./normalizer/parseAddress.js";

/**
 * @typedef {object} ResolvedAddress
 * @property {string} addressKey Equal for every spelling of one address and unit.
 * @property {string} address For display; it resolves to the same result.
 * @property {string | null} zip
 * @property {string} state
 * @property {number} lat
 * @property {number} lng
 * @property {string} timeZone
 * @property {object | null} record The public facts and their `source`.
 */

async function describeRecord(database, row, typed) {
  const zip = row.zip ?? (typed.zip || null);
  const location = locateAddress({ ...row, zip });
  const { yearBuilt, sqft, beds, baths, heating, roofYear } = row;
  return {
    addressKey: await chooseRecordKey(database, row),
    address: formatAddress(row.street, formatLocality({ ...row, zip })),
    zip,
    state: row.state,
    lat: row.lat ?? location.lat,
    lng: row.lng ?? location.lng,
    timeZone: location.timeZone,
    record: {
      yearBuilt,
      sqft,
      beds,
      baths,
      heating,
      roofYear,
      source: { name: row.sourceName, isSample: row.isSample },
    },
  };
}

function describeUnrecordedAddress(typed) {
  const location = typed.streetName && locateAddress(typed);
  if (!location) return null;
  const { zip, city, state, lat, lng, timeZone } = location;
  // A ZIP can serve several towns, so the typed one stays in the display form.
  const isOtherCity = typed.city && typed.city !== city;
  const cityName = isOtherCity ? formatWords(typed.cityWords) : location.cityName;
  return {
    addressKey: createAddressKey({ ...typed, city, state }),
    address: formatAddress(formatStreet(typed), formatLocality({ cityName, state, zip })),
    zip,
    state,
    lat,
    lng,
    timeZone,
    record: null,
  };
}

/** Like `findAddress`, but its `addressKey` is equal in every ZIP of the city. */
export async function describeAddress(database, addressText) {
  const readings = listReadings(addressText);
  if (readings.length === 0) return null;
  for (const reading of readings) {
    const row = await findRecordAddress(database, reading);
    if (row) return describeRecord(database, row, reading);
  }
  return describeUnrecordedAddress(readings[0]);
}

/** @returns {Promise<ResolvedAddress | null>} Null when it cannot be located. */
export async function findAddress(database, addressText) {
  const address = await describeAddress(database, addressText);
  return address && { ...address, addressKey: await chooseZipKey(database, address) };
}

/**
 * Resolves typed text to a home's identity, location and public record.
 * @returns {Promise<ResolvedAddress>}
 * @throws {ApiError} `address_incomplete` when it cannot be located.
 */
export async function resolveAddress(database, addressText) {
  const resolvedAddress = await findAddress(database, addressText);
  if (resolvedAddress) return resolvedAddress;
  throw createFieldError(addressErrors.addressIncomplete, "address");
}
