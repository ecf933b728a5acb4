// These definitions are part of the proof format (docs/passport.md). A change to them invalidates
// every stored hash, so it needs a new schema version.

function pickFields(source, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, source[name] ?? null]));
}

/**
 * Splits an entry into parts that a share link can disclose separately.
 * @param {object} entry
 * @param {string[]} photoDigests SHA-256 (hex) of each stored JPEG, in the order of `photoIds`.
 */
export function getEntryParts(entry, photoDigests) {
  return {
    summary: pickFields(entry, ["id", "type", "date", "systemId", "source", "parentEntryId"]),
    description: pickFields(entry, ["description", "vendor"]),
    cost: pickFields(entry, ["costCents", "quotedCents"]),
    photos: { digests: photoDigests },
  };
}

export function getHomeParts(home) {
  return {
    summary: pickFields(home, ["id", "address", "yearBuilt", "sqft", "beds", "baths", "heating"]),
  };
}

export function getSystemParts(system) {
  const fieldNames = ["id", "kind", "label", "installYear", "expectedLifeYears", "isArchived"];
  return { summary: pickFields(system, fieldNames) };
}

/** The object whose canonical JSON is hashed to give a part hash. */
export function createPartDocument({ name, salt, fields }) {
  return { schema: "part/1", name, salt, fields };
}

/** The object whose canonical JSON is hashed to give a content hash. */
export function createContentDocument(partHashes) {
  return { schema: "content/1", partHashes };
}

/** The object whose canonical JSON is hashed to give an event hash. */
export function createEventDocument(event) {
  const fieldNames = [
    "homeId",
    "leafIndex",
    "sequence",
    "previousHash",
    "kind",
    "subjectId",
    "contentHash",
    "recordedAt",
  ];
  return { schema: "event/1", ...pickFields(event, fieldNames) };
}
