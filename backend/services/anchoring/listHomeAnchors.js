import {
  findLatestConfirmedAnchor,
  listConfirmedHeads,
} from "../../database/queries/anchorQueries.js";
import { readTreeNodes } from "../../database/queries/anchorTreeQueries.js";
import { createCheckpoint } from "./checkpoint.js";
import { listSiblingPositions } from "./merkleTree.js";

const HEX_HASH_PATTERN = /.{64}/g;

/**
 * Lists the confirmed anchors that date a home's events, oldest first. The last is always the
 * latest confirmed anchor, which proves that the chain had no further events by then.
 */
export async function listHomeAnchors(transaction, leafIndex) {
  const heads = await listConfirmedHeads(transaction, leafIndex);
  if (heads.length === 0) return [];

  const latestAnchor = await findLatestConfirmedAnchor(transaction);
  if (latestAnchor.id !== heads.at(-1).id) {
    const positions = listSiblingPositions(leafIndex, latestAnchor.treeSize);
    const inclusionPath = await readTreeNodes(transaction, latestAnchor.id, positions);
    heads.push({ ...latestAnchor, eventCount: heads.at(-1).eventCount, inclusionPath });
  }
  return heads.map((head) => ({
    id: head.id,
    checkpoint: createCheckpoint(head),
    eventCount: head.eventCount,
    inclusionPath: head.inclusionPath.toString("hex").match(HEX_HASH_PATTERN) ?? [],
    blockHeight: head.blockHeight,
    blockTime: head.blockTime,
    isTestLedger: head.isTestLedger,
  }));
}
