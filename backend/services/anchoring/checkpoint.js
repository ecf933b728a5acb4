import { hashJson } from "../chain/hashes.js";

/** Returns the document that is stamped on the ledger for `anchor`. */
export function createCheckpoint({ date, treeSize, merkleRoot, previousCheckpointHash }) {
  return { schema: "checkpoint/1", date, treeSize, merkleRoot, previousCheckpointHash };
}

export function calculateCheckpointDigest(anchor) {
  return Buffer.from(hashJson(createCheckpoint(anchor)), "hex");
}
