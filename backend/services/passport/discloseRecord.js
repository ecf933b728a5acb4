import { getEntryParts, getHomeParts, getSystemParts } from "@homestamp/domain/hashedFields";
import { derivePartSalt, hashPart } from "../chain/hashes.js";

/**
 * Builds the record that a verifier receives from the live rows. A withheld part is only a hash.
 * @param {{includesDescriptions: boolean, includesCosts: boolean, includesPhotos: boolean}} disclosure
 * @returns {import("../verification/verifyRecord.js").DisclosedRecord}
 */
export function discloseRecord({ home, systems, entries, events, anchors }, disclosure) {
  const isDisclosed = {
    summary: true,
    description: disclosure.includesDescriptions,
    cost: disclosure.includesCosts,
    photos: disclosure.includesPhotos,
  };

  function discloseParts(secret, fieldsByName) {
    const parts = {};
    for (const [name, fields] of Object.entries(fieldsByName)) {
      const salt = derivePartSalt(secret, name);
      parts[name] = isDisclosed[name]
        ? { salt, fields }
        : { hash: hashPart({ name, salt, fields }) };
    }
    return parts;
  }

  function discloseRows(rows, getParts) {
    return Object.fromEntries(
      rows.map((row) => [row.id, discloseParts(row.secret, getParts(row))]),
    );
  }

  return {
    events: events.map((event) => ({
      homeId: home.id,
      leafIndex: home.leafIndex,
      ...event,
      recordedAt: event.recordedAt.toISOString(),
    })),
    anchors,
    homes: discloseRows([home], getHomeParts),
    systems: discloseRows(systems, getSystemParts),
    entries: discloseRows(entries, (entry) =>
      getEntryParts(
        entry,
        entry.photos.map(({ sha256 }) => sha256),
      ),
    ),
  };
}
