import { hashContent, hashPart } from "../chain/hashes.js";
import { createEmptyHistory, replayEvents } from "./replayEvents.js";
import { summarizeVerdict } from "./summarizeVerdict.js";
import { verifyChain } from "./verifyChain.js";

/**
 * A home's record as a share link discloses it. It is also `record.json` in a proof bundle.
 * @typedef {object} DisclosedRecord
 * @property {object[]} events the whole chain, from sequence 0
 * @property {{checkpoint: object, eventCount: number, inclusionPath: string[]}[]} anchors
 *   confirmed anchors, oldest first, each with `blockHeight`, `blockTime` and `isTestLedger`
 * @property {Record<string, Parts>} homes the one home, by id
 * @property {Record<string, Parts>} systems by id
 * @property {Record<string, Parts>} entries by id; deleted entries are absent
 *
 * @typedef {Record<string, {salt: string, fields: object} | {hash: string}>} Parts by part name
 */

/**
 * Recomputes every hash of `record` and compares it with the anchors. The server and the bundle
 * check both call this, after checking the anchors' block headers and the photos' bytes.
 * @param {DisclosedRecord} record
 * @param {Set<string>} damagedEntryIds entries with a photo that differs from its digest
 */
export function verifyRecord(record, damagedEntryIds) {
  const isChainValid = verifyChain(record.events, record.anchors);
  // No date is proven when the chain differs from its anchors.
  const histories = replayEvents(record.events, isChainValid ? record.anchors : []);

  function checkSubjects(partsById, historyById) {
    const ids = new Set([...historyById.keys(), ...Object.keys(partsById)]);
    return [...ids].flatMap((id) => {
      const history = historyById.get(id) ?? createEmptyHistory();
      const parts = partsById[id];
      const wasDeletedBeforeAnchoring = !parts && !history.loggedHash && !history.firstAnchor;
      if (wasDeletedBeforeAnchoring) return [];

      const outcome = getOutcome(parts, history, isChainValid && !damagedEntryIds.has(id));
      return [{ id, parts, outcome, ...history }];
    });
  }

  const results = {
    homes: checkSubjects(record.homes, histories.home),
    systems: checkSubjects(record.systems, histories.system),
    entries: checkSubjects(record.entries, histories.entry),
  };
  const verdict = summarizeVerdict(results, record.anchors.at(-1), isChainValid);
  return { verdict, isChainValid, ...results };
}

/** @returns {"authentic" | "newer" | "edited" | "mismatch" | "missing" | "removed"} */
function getOutcome(parts, { loggedHash, anchoredHash, firstAnchor }, isProvable) {
  if (!parts) return loggedHash ? "missing" : "removed";
  if (!isProvable || calculateContentHash(parts) !== loggedHash) return "mismatch";
  if (loggedHash === anchoredHash) return "authentic";
  return firstAnchor ? "edited" : "newer";
}

function calculateContentHash(parts) {
  const partHashes = {};
  for (const [name, { salt, fields, hash }] of Object.entries(parts)) {
    partHashes[name] = fields ? hashPart({ name, salt, fields }) : hash;
  }
  return hashContent(partHashes);
}
