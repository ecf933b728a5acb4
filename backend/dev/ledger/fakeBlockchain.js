import { appendFileSync, existsSync, mkdirSync, readFileSync } from "node:fs";
import path from "node:path";
import {
  HEADER_BYTES,
  MERKLE_ROOT_OFFSET,
  TIME_OFFSET,
  calculateBlockHash,
} from "../../adapters/ledger/blockHeader.js";

/**
 * A list of block headers with no proof of work, indexed by height.
 * @param {{now: () => Date}} clock
 * @param {string} [blockFile] keeps the headers across restarts, one per line
 */
export function createFakeBlockchain(clock, blockFile) {
  const headers = blockFile && existsSync(blockFile) ? readHeaders(blockFile) : [];

  /** Appends a block that commits to `merkleRoot` and returns its height. */
  function addBlock(merkleRoot) {
    const header = Buffer.alloc(HEADER_BYTES);
    header.set(merkleRoot, MERKLE_ROOT_OFFSET);
    header.writeUInt32LE(Math.floor(clock.now().getTime() / 1000), TIME_OFFSET);
    if (blockFile) {
      mkdirSync(path.dirname(blockFile), { recursive: true });
      appendFileSync(blockFile, `${header.toString("hex")}\n`);
    }
    return headers.push(header) - 1;
  }

  return {
    addBlock,
    getBlockHash: (height) => headers[height] && calculateBlockHash(headers[height]),
    findHeader: (blockHash) => headers.find((header) => calculateBlockHash(header) === blockHash),
  };
}

function readHeaders(blockFile) {
  const lines = readFileSync(blockFile, "utf8").split("\n").filter(Boolean);
  return lines.map((line) => Buffer.from(line, "hex"));
}
