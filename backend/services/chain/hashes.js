import { createHmac, hash, randomBytes } from "node:crypto";
import {
  createContentDocument,
  createEventDocument,
  createPartDocument,
} from "@homestamp/domain/hashedFields";
import canonicalize from "canonicalize";

/** SHA-256 (hex) of the RFC 8785 form of `value`. */
export function hashJson(value) {
  return hash("sha256", canonicalize(value));
}

/** @param {string} secret The revision's secret (hex). It is never disclosed; a salt may be. */
export function derivePartSalt(secret, partName) {
  return createHmac("sha256", Buffer.from(secret, "hex")).update(partName).digest("hex");
}

/** @param {{name: string, salt: string, fields: object}} part */
export function hashPart(part) {
  return hashJson(createPartDocument(part));
}

/** @param {Record<string, string>} partHashes Each part's hash by part name. */
export function hashContent(partHashes) {
  return hashJson(createContentDocument(partHashes));
}

/** @param {{recordedAt: string}} event `recordedAt` is an ISO 8601 string with milliseconds. */
export function hashEvent(event) {
  return hashJson(createEventDocument(event));
}

/**
 * Draws a new secret and hashes `parts` with it.
 * @param {Record<string, object>} parts Each part's fields by part name.
 */
export function createRevision(parts) {
  const secret = randomBytes(32).toString("hex");
  const partHashes = {};
  for (const [name, fields] of Object.entries(parts)) {
    partHashes[name] = hashPart({ name, salt: derivePartSalt(secret, name), fields });
  }
  return { secret, contentHash: hashContent(partHashes) };
}
