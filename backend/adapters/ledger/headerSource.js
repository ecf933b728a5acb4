import { parseBlockHeader } from "./blockHeader.js";
import { requestBytes } from "./requestBytes.js";

const BLOCK_HASH_PATTERN = /^[0-9a-f]{64}$/;

/** Returns the header at `height` from an Esplora API, or null when it has no such block. */
export async function fetchBlockHeader(headerSourceUrl, height, timeoutMs) {
  const blockHash = await requestText(`${headerSourceUrl}/block-height/${height}`, timeoutMs);
  if (blockHash === undefined) return null;
  if (!BLOCK_HASH_PATTERN.test(blockHash)) {
    throw new Error(`${headerSourceUrl} responded with no block hash for height ${height}`);
  }
  const headerHex = await requestText(`${headerSourceUrl}/block/${blockHash}/header`, timeoutMs);
  return headerHex === undefined
    ? null
    : parseBlockHeader(Buffer.from(headerHex, "hex"), blockHash);
}

async function requestText(url, timeoutMs) {
  const body = await requestBytes(url, { timeoutMs });
  return body?.toString().trim();
}
