import {
  listClaimedKeys,
  listRecordAddresses,
} from "../../database/queries/publicRecordQueries.js";
import { findRecordAddress, isSameRecord } from "./findRecordAddress.js";
import { createAddressKey } from "./normalizer/createAddressKey.js";
import { findZip } from "./zipTable.js";

/** Uses the ZIP's postal city, as the key of an address entered by hand does. */
export function createRecordKey(row) {
  return createAddressKey({ ...row, city: findZip(row.zip)?.city ?? row.city });
}

/** Each row's address as published, and as typed without its street type. */
function listSpellings(rows) {
  return rows.flatMap((row) => [row, { ...row, streetType: "" }]);
}

/**
 * Chooses the one addressKey of a record that has several addresses. A home
 * entered by hand before the import keeps its key, so its record stays unique.
 * @param {object} matchedRow A row from `findRecordAddress`.
 */
export async function chooseRecordKey(database, matchedRow) {
  const rows = await listRecordAddresses(database, matchedRow);
  const spellingsByKey = new Map(
    listSpellings(rows).map((spelling) => [createRecordKey(spelling), spelling]),
  );
  for (const key of await listClaimedKeys(database, [...spellingsByKey.keys()])) {
    // The claimed spelling can belong to a neighbor, as "9" inside "7-13" does.
    const row = await findRecordAddress(database, spellingsByKey.get(key));
    if (row && isSameRecord(row, matchedRow)) return key;
  }
  return (rows[0] ?? matchedRow).addressKey;
}
