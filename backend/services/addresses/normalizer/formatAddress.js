import { formatFractions } from "./cleanAddressText.js";
import { findDirectionCode } from "./directions.js";
import { findStreetType } from "./streetTypes.js";

/** "US", "CR", "US-1" and "A1A". */
const ROUTE_CODE = /^(?:US|CR|SR|FM)$|^[A-Z]+-?\d/;
/** The letters that are capitals in "Winston-Salem", "McKinley" and "O'Brien". */
const INITIAL_LETTER = /(?<=^|-|^mc|^[od]')\p{L}/gu;

const ORDINAL_SUFFIXES = { one: "st", two: "nd", few: "rd", other: "th" };
const ordinalRules = new Intl.PluralRules("en-US", { type: "ordinal" });

function capitalizeWord(word) {
  if (findDirectionCode(word) === word || ROUTE_CODE.test(word)) return word;
  return word.toLowerCase().replace(INITIAL_LETTER, (letter) => letter.toUpperCase());
}

/** "FOND", "DU", "LAC" gives "Fond Du Lac". */
export function formatWords(words) {
  return words.map(capitalizeWord).join(" ");
}

function formatStreetName({ nameWords, streetType }) {
  const [name] = nameWords;
  const isBareNumber = nameWords.length === 1 && /^\d+$/.test(name);
  if (!isBareNumber || !streetType) return formatFractions(formatWords(nameWords));
  return name + ORDINAL_SUFFIXES[ordinalRules.select(Number(name))];
}

/**
 * @param {import("./parseAddress.js").ParsedAddress} address
 * @returns {string} Such as "1794 Lanier Place NW, Unit 411".
 */
export function formatStreet(address) {
  const street = [
    formatFractions(address.houseNumber),
    capitalizeWord(address.predirectionWord),
    formatStreetName(address),
    findStreetType(address.streetType)?.name,
    address.postdirection,
  ]
    .filter(Boolean)
    .join(" ");
  return address.unit ? `${street}, Unit ${formatFractions(address.unit)}` : street;
}

/** @returns {string} Such as "Portland, OR 97214"; `zip` is optional. */
export function formatLocality({ cityName, state, zip }) {
  return zip ? `${cityName}, ${state} ${zip}` : `${cityName}, ${state}`;
}

/** Joins the results of `formatStreet` and `formatLocality`. */
export function formatAddress(street, locality) {
  return `${street}, ${locality}`;
}
