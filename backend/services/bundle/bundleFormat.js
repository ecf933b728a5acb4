export const BUNDLE_SCHEMA = "bundle/1";
export const RECORD_FILE = "record.json";

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const HASH_PATTERN = /^[0-9a-f]{64}$/;
const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const EVENT_KIND_PATTERN = /^(home|system|entry)_[a-z]+$/;

/** Thrown when a bundle is malformed, or when one of its checkpoints is not on the ledger. */
export class InvalidBundleError extends Error {
  name = "InvalidBundleError";
}

export function getPhotoFile(sha256) {
  return `photos/${sha256}.jpg`;
}

const isObject = (value) => typeof value === "object" && value !== null;
const isMatch = (value, pattern) => typeof value === "string" && pattern.test(value);
const isArrayOf = (value, isItem) => Array.isArray(value) && value.every(isItem);
const isMapOf = (value, isItem) => isObject(value) && Object.values(value).every(isItem);

function isEvent(event) {
  return isMatch(event?.kind, EVENT_KIND_PATTERN) && isMatch(event.subjectId, UUID_PATTERN);
}

function isAnchor(anchor) {
  return (
    typeof anchor?.checkpointFile === "string" &&
    Number.isInteger(anchor.eventCount) &&
    typeof anchor.isTestLedger === "boolean" &&
    isArrayOf(anchor.inclusionPath, (node) => isMatch(node, HASH_PATTERN))
  );
}

/** A part has either fields or a hash, and a summary cannot be withheld. */
function isParts(parts) {
  const isPart = (part) => isObject(part) && isObject(part.fields) !== Object.hasOwn(part, "hash");
  const digests = parts?.photos?.fields?.digests ?? [];
  return isMapOf(parts, isPart) && isObject(parts.summary?.fields) && Array.isArray(digests);
}

/** Parses record.json, which is untrusted. Its values are checked later, by their hashes. */
export function parseRecordFile(bytes) {
  return parseJsonFile(RECORD_FILE, bytes, {
    schema: (schema) => schema === BUNDLE_SCHEMA,
    events: (events) => isArrayOf(events, isEvent),
    anchors: (anchors) => isArrayOf(anchors, isAnchor),
    homes: (homes) => isMapOf(homes, isParts),
    systems: (systems) => isMapOf(systems, isParts),
    entries: (entries) => isMapOf(entries, isParts),
  });
}

export function parseCheckpointFile(fileName, bytes) {
  return parseJsonFile(fileName, bytes, {
    schema: (schema) => schema === "checkpoint/1",
    date: (date) => isMatch(date, DATE_PATTERN),
    treeSize: Number.isSafeInteger,
    merkleRoot: (root) => isMatch(root, HASH_PATTERN),
  });
}

function parseJsonFile(fileName, bytes, validatorsByField) {
  let document;
  try {
    document = JSON.parse(bytes.toString());
  } catch (cause) {
    throw new InvalidBundleError(`${fileName} is not JSON`, { cause });
  }
  for (const [field, isValid] of Object.entries(validatorsByField)) {
    if (!isValid(document?.[field])) {
      throw new InvalidBundleError(`${fileName} has an invalid ${field} field`);
    }
  }
  return document;
}
