import { hash } from "node:crypto";

export const HEADER_BYTES = 80;
export const MERKLE_ROOT_OFFSET = 36;
export const TIME_OFFSET = 68;

// Every Bitcoin block hash since 2014 starts with 64 zero bits, which a test ledger cannot produce.
const PROOF_OF_WORK_PREFIX = "0".repeat(16);

/** Returns the block hash as explorers show it: the double SHA-256 of `header`, byte-reversed. */
export function calculateBlockHash(header) {
  return hash("sha256", hash("sha256", header, "buffer"), "buffer")
    .reverse()
    .toString("hex");
}

/** Parses a raw block header after checking that it hashes to `blockHash`. */
export function parseBlockHeader(header, blockHash) {
  if (header.length !== HEADER_BYTES || calculateBlockHash(header) !== blockHash) {
    throw new Error(`header does not hash to blockHash ${blockHash}`);
  }
  return {
    merkleRoot: header.subarray(MERKLE_ROOT_OFFSET, TIME_OFFSET),
    time: new Date(header.readUInt32LE(TIME_OFFSET) * 1000),
    hasProofOfWork: blockHash.startsWith(PROOF_OF_WORK_PREFIX),
  };
}
