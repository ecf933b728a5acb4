import { randomBytes } from "node:crypto";
import { OperatorError } from "../../errors/OperatorError.js";
import { fetchTimestamp, isAllowedCalendar, submitDigest } from "./calendarClient.js";
import { fetchBlockHeader } from "./headerSource.js";
import { parseProof, serializeProof } from "./proofCodec.js";
import {
  addOperations,
  createTimestamp,
  findAttestations,
  mergeTimestamps,
} from "./timestampTree.js";

const REQUIRED_CALENDAR_COUNT = 2;
const NONCE_BYTES = 16;

/**
 * Creates the OpenTimestamps client. A proof is the bytes of an `.ots` file.
 * @param {object} settings
 * @param {string[]} settings.calendarUrls calendars that receive digests
 * @param {string[]} [settings.upgradeUrls] other calendars that a pending attestation may name
 * @param {string} settings.headerSourceUrl base URL of an Esplora API
 * @param {boolean} [settings.isTestLedger] accepts HTTP calendars and blocks with no proof of work
 * @param {number} [settings.timeoutMs] limit for each request
 */
export function createLedger({
  upgradeUrls = [],
  isTestLedger = false,
  timeoutMs = 10_000,
  ...urls
}) {
  const calendarUrls = urls.calendarUrls.map(removeTrailingSlash);
  const headerSourceUrl = removeTrailingSlash(urls.headerSourceUrl);
  const allowedUrls = [...calendarUrls, ...upgradeUrls];
  const insecureUrl = allowedUrls.find((url) => new URL(url).protocol !== "https:");
  if (insecureUrl && !isTestLedger) {
    throw new OperatorError(`calendar URLs must use HTTPS; received ${insecureUrl}`);
  }

  /** Returns a pending proof for `digest`. The calendars receive only a salted hash of it. */
  async function stampDigest(digest) {
    const root = createTimestamp(digest);
    const submission = addOperations(root, [
      { name: "append", argument: randomBytes(NONCE_BYTES) },
      { name: "sha256" },
    ]);
    const errors = await collectErrors(calendarUrls, async (calendarUrl) => {
      mergeTimestamps(submission, await submitDigest(calendarUrl, submission.message, timeoutMs));
    });
    const acceptedCount = calendarUrls.length - errors.length;
    if (acceptedCount === 0 || (errors.length > 0 && acceptedCount < REQUIRED_CALENDAR_COUNT)) {
      const message = `${acceptedCount} of ${calendarUrls.length} calendars accepted the digest`;
      throw new AggregateError(errors, message);
    }
    return serializeProof(root);
  }

  /** Returns `proof` with every block attestation that its calendars now have, and their errors. */
  async function upgradeProof(proof) {
    const root = parseProof(proof);
    const pendingAttestations = findAttestations(root, "pending");
    const errors = await collectErrors(pendingAttestations, async ({ calendarUrl, timestamp }) => {
      if (!isAllowedCalendar(calendarUrl, allowedUrls)) {
        throw new Error(`calendarUrl ${calendarUrl} is not in upgradeUrls`);
      }
      const baseUrl = removeTrailingSlash(calendarUrl);
      const upgrade = await fetchTimestamp(baseUrl, timestamp.message, timeoutMs);
      if (upgrade) mergeTimestamps(timestamp, upgrade);
    });
    return { proof: serializeProof(root), errors };
  }

  /**
   * Returns the earliest block whose header commits to `digest` through `proof`.
   * @returns {Promise<{height: number, time: Date} | null>}
   */
  async function findAttestingBlock(proof, digest) {
    const root = parseProof(proof);
    if (!root.message.equals(digest)) return null;

    const attestations = findAttestations(root, "bitcoin").sort((a, b) => a.height - b.height);
    for (const { height, timestamp } of attestations) {
      const header = await fetchBlockHeader(headerSourceUrl, height, timeoutMs);
      if (header?.merkleRoot.equals(timestamp.message) && (header.hasProofOfWork || isTestLedger)) {
        return { height, time: header.time };
      }
    }
    return null;
  }

  return { isTestLedger, stampDigest, upgradeProof, findAttestingBlock };
}

/** Runs `action` on all `items` concurrently and returns the errors of those that failed. */
async function collectErrors(items, action) {
  const results = await Promise.allSettled(items.map(action));
  return results.filter(({ status }) => status === "rejected").map(({ reason }) => reason);
}

function removeTrailingSlash(url) {
  return url.replace(/\/$/, "");
}
