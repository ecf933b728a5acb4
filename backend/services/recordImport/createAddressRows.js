import { createRecordKey } from "../addresses/chooseRecordKey.js";
import { splitWords } from "../addresses/normalizer/cleanAddressText.js";
import { formatStreet, formatWords } from "../addresses/normalizer/formatAddress.js";
import { getBaseNumber, listRangeNumbers } from "../addresses/normalizer/houseNumbers.js";
import { parseAddress, parseStreetLine } from "../addresses/normalizer/parseAddress.js";
import { findStreetType } from "../addresses/normalizer/streetTypes.js";
import { normalizeCity } from "../addresses/normalizer/streetWords.js";
import { isUnitDesignator, normalizeUnit } from "../addresses/normalizer/units.js";
import { findCityZips, findZip } from "../addresses/zipTable.js";

/** Some publishers put the locality in the address column. */
function parsePublishedAddress(text, state) {
  const address = parseAddress(text);
  return address?.city && address.state === state ? address : parseStreetLine(text);
}

/** Restores the leading zeros that spreadsheets drop, and ignores the "+4". */
function readZip(text, state) {
  const [digits] = text.split(/\D/);
  const zip = digits.padStart(digits.length > 5 ? 9 : 5, "0").slice(0, 5);
  return findZip(zip)?.state === state ? zip : null;
}

/** The street type that a local abbreviation in `text` stands for, if it has one. */
function findLocalStreetType(text, address, streetTypes = {}) {
  const word = splitWords(text).findLast(findStreetType);
  return address.streetType && findStreetType(streetTypes[word])?.code;
}

/** Unit "24/1" of "22-24 Alberta Ter" is unit 1 behind door 24. */
function listDoorAliases(address, houseNumbers) {
  const unitParts = address.unit.split("-");
  const doorNumbers = unitParts.filter((part) => houseNumbers.includes(part));
  if (unitParts.length !== 2 || doorNumbers.length !== 1) return [];
  const [houseNumber] = doorNumbers;
  return [{ ...address, houseNumber, unit: unitParts.find((part) => part !== houseNumber) }];
}

function listRangeAliases(address) {
  const houseNumbers = listRangeNumbers(address.houseNumber);
  return [
    ...houseNumbers.map((houseNumber) => ({ ...address, houseNumber })),
    ...listDoorAliases(address, houseNumbers),
  ];
}

/**
 * Lists the ways to address one published address, itself first.
 * @param {{address: string, unit?: string, city?: string, zip?: string}} cells
 * @param {object} mapping Its `city`, `state`, `hasNumberRanges` and `streetTypes` are read.
 * @returns {{rows: object[], skipReason?: string}} `rows` is empty when there is a reason.
 */
export function createAddressRows(cells, mapping) {
  const createSkipResult = (skipReason) => ({ rows: [], skipReason });
  const { state } = mapping;
  if (!cells.address) return createSkipResult("the address is empty or its join has no match");
  const parsed = parsePublishedAddress(cells.address, state);
  if (!parsed?.streetName) {
    return createSkipResult(`"${cells.address}" lacks a house number or a street`);
  }

  const unitWords = splitWords(cells.unit ?? "").filter((word) => !isUnitDesignator(word));
  const unit = normalizeUnit(unitWords) || parsed.unit;
  if (!unit && splitWords(cells.address).some(isUnitDesignator)) {
    return createSkipResult(`the unit of "${cells.address}" is unreadable`);
  }

  const cityWords = splitWords(cells.city || mapping.city);
  const city = normalizeCity(cityWords);
  const zip = readZip(cells.zip || parsed.zip, state);
  if (!zip && findCityZips(city, state).length === 0) {
    return createSkipResult(`"${cells.address}" has neither a ZIP nor a postal city of ${state}`);
  }

  const written = { ...parsed, unit, city, state, zip, cityName: formatWords(cityWords) };
  const localType = findLocalStreetType(cells.address, parsed, mapping.streetTypes);
  const spellings = localType ? [{ ...written, streetType: localType }, written] : [written];
  const aliases = mapping.hasNumberRanges ? spellings.flatMap(listRangeAliases) : [];
  const street = formatStreet(spellings[0]);
  const rows = [...spellings, ...aliases].map((address, index) => ({
    ...address,
    street,
    baseNumber: getBaseNumber(address.houseNumber),
    addressKey: createRecordKey(address),
    isAlias: index > 0,
  }));
  return { rows };
}
