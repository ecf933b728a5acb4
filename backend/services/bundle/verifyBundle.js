import { hash } from "node:crypto";
import { createLedger } from "../../adapters/ledger/createLedger.js";
import { ledgerDefaults } from "../../adapters/ledger/ledgerDefaults.js";
import { verifyRecord } from "../verification/verifyRecord.js";
import {
  InvalidBundleError,
  RECORD_FILE,
  getPhotoFile,
  parseCheckpointFile,
  parseRecordFile,
} from "./bundleFormat.js";

/**
 * Checks a bundle with no database and no call to the API. It contacts only the header source.
 * @param {{readFile: (name: string) => Promise<Buffer | null>}} bundle
 * @param {string} [headerSourceUrl] an Esplora API; required for a bundle from a test ledger
 * @returns the result of `verifyRecord`
 */
export async function verifyBundle(bundle, headerSourceUrl) {
  const record = parseRecordFile(await readRequiredFile(bundle, RECORD_FILE));
  // One test anchor makes the whole result a test result, which is labelled as such.
  const isTestLedger = record.anchors.some((anchor) => anchor.isTestLedger);
  if (isTestLedger && !headerSourceUrl) {
    throw new InvalidBundleError("the bundle is from a test ledger, which needs --header-source");
  }
  const ledger = createLedger({
    calendarUrls: [],
    headerSourceUrl: headerSourceUrl ?? ledgerDefaults.headerSourceUrl,
    isTestLedger,
  });

  const anchors = [];
  for (const anchor of record.anchors) anchors.push(await verifyAnchor(bundle, ledger, anchor));
  return verifyRecord({ ...record, anchors }, await findDamagedEntryIds(bundle, record.entries));
}

async function verifyAnchor(bundle, ledger, { checkpointFile, eventCount, inclusionPath }) {
  const checkpointBytes = await readRequiredFile(bundle, checkpointFile);
  const checkpoint = parseCheckpointFile(checkpointFile, checkpointBytes);
  const proof = await readRequiredFile(bundle, `${checkpointFile}.ots`);
  const block = await ledger.findAttestingBlock(proof, hash("sha256", checkpointBytes, "buffer"));
  if (!block) throw new InvalidBundleError(`no block attests ${checkpointFile}`);

  const { isTestLedger } = ledger;
  return {
    checkpoint,
    eventCount,
    inclusionPath,
    blockHeight: block.height,
    blockTime: block.time,
    isTestLedger,
  };
}

async function findDamagedEntryIds(bundle, entries) {
  const damagedEntryIds = new Set();
  for (const [id, parts] of Object.entries(entries)) {
    for (const digest of parts.photos?.fields?.digests ?? []) {
      const photo = await bundle.readFile(getPhotoFile(digest));
      if (!photo || hash("sha256", photo) !== digest) damagedEntryIds.add(id);
    }
  }
  return damagedEntryIds;
}

async function readRequiredFile(bundle, name) {
  const bytes = await bundle.readFile(name);
  if (!bytes) throw new InvalidBundleError(`${name} is not in the bundle`);
  return bytes;
}
