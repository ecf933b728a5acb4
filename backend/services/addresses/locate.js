import { findCityZips, findTimeZone, findZip } from "./zipTable.js";

const ZIP_PLUS_FOUR = /^(\d{5})(?:[ -]?\d{4})?$/;

/**
 * @typedef {object} Location
 * @property {string | null} zip Null when only the city is known.
 * @property {string} city Normalized.
 * @property {string} cityName For display.
 * @property {string} state
 * @property {number} lat
 * @property {number} lng
 * @property {string} timeZone IANA name.
 */

function calculateMedian(numbers) {
  return numbers.toSorted((first, second) => first - second)[Math.floor(numbers.length / 2)];
}

/**
 * Locates a bare ZIP such as "97214" or "97214-1234" at its center.
 * @returns {Location | null} Null when `text` is anything but a known ZIP.
 */
export function locateZip(text) {
  const zip = ZIP_PLUS_FOUR.exec(text.trim())?.[1];
  const entry = findZip(zip);
  return entry ? { ...entry, timeZone: findTimeZone(zip) } : null;
}

/** @returns {Location | null} The median of the centers of the city's ZIPs. */
function locateCity(city, state) {
  const entries = findCityZips(city, state);
  if (entries.length === 0) return null;
  return {
    ...locateZip(entries[0].zip),
    zip: null,
    lat: calculateMedian(entries.map((entry) => entry.lat)),
    lng: calculateMedian(entries.map((entry) => entry.lng)),
  };
}

/**
 * Locates an address by its ZIP, or else by its normalized city and state.
 * @returns {Location | null} Null too when `zip` is in another state than `state`.
 */
export function locateAddress({ zip, city, state }) {
  const location = locateZip(zip ?? "");
  if (location) return !state || state === location.state ? location : null;
  // The table lacks the newest ZIPs, so an unknown one is kept as typed.
  const cityLocation = locateCity(city, state);
  return cityLocation && { ...cityLocation, zip: zip || null };
}
