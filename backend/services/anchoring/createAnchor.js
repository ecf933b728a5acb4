import { getLocalDate } from "@homestamp/domain/dates";
import {
  findLatestAnchor,
  insertAnchor,
  lockAnchors,
} from "../../database/queries/anchorQueries.js";
import {
  countLeaves,
  insertAnchoredHeads,
  insertTreeLevel,
  listNewHeads,
  readChainHeads,
} from "../../database/queries/anchorTreeQueries.js";
import { calculateCheckpointDigest } from "./checkpoint.js";
import { HASH_BYTES, buildMerkleTree, getInclusionPath, getNode } from "./merkleTree.js";

const LEAVES_PER_BATCH = 2000;

/** Stores a pending anchor over every home's current chain head. */
export function createAnchor(dependencies) {
  return withAnchorLock(dependencies, (transaction, latestAnchor) =>
    appendAnchor(dependencies, transaction, latestAnchor),
  );
}

/** Stores today's anchor (UTC), unless any process already has. */
export function createDailyAnchor(dependencies) {
  return withAnchorLock(dependencies, (transaction, latestAnchor) => {
    const isAnchoredToday = latestAnchor && latestAnchor.date >= getUtcDate(dependencies.clock);
    return isAnchoredToday ? latestAnchor : appendAnchor(dependencies, transaction, latestAnchor);
  });
}

function withAnchorLock({ database }, action) {
  async function lockAndRun(transaction) {
    // The snapshot starts at the first SELECT, so it includes the anchor of the previous lock holder.
    await lockAnchors(transaction);
    return action(transaction, await findLatestAnchor(transaction));
  }
  return database.withTransaction(lockAndRun, { isSnapshot: true });
}

async function appendAnchor({ clock, ledger }, transaction, previousAnchor) {
  const tree = await buildChainHeadTree(transaction);
  const anchor = await insertAnchor(transaction, {
    date: getUtcDate(clock),
    treeSize: tree.size,
    merkleRoot: tree.root.toString("hex"),
    previousCheckpointHash:
      previousAnchor && calculateCheckpointDigest(previousAnchor).toString("hex"),
    isTestLedger: ledger.isTestLedger,
  });
  for (const [level, hashes] of tree.levels.entries()) {
    await insertTreeLevel(transaction, anchor.id, level, hashes);
  }
  await saveInclusionPaths(transaction, anchor.id, tree);
  return anchor;
}

async function buildChainHeadTree(transaction) {
  const leafCount = await countLeaves(transaction);
  const heads = Buffer.alloc(leafCount * HASH_BYTES);
  for (const range of listLeafRanges(leafCount)) {
    heads.set(await readChainHeads(transaction, range), range.start * HASH_BYTES);
  }
  return buildMerkleTree(leafCount, (leafIndex) => getNode(heads, leafIndex));
}

async function saveInclusionPaths(transaction, anchorId, tree) {
  for (const range of listLeafRanges(tree.size)) {
    const newHeads = await listNewHeads(transaction, range);
    const headsWithPaths = newHeads.map((head) => ({
      ...head,
      inclusionPath: Buffer.concat(getInclusionPath(tree, head.leafIndex)),
    }));
    await insertAnchoredHeads(transaction, anchorId, headsWithPaths);
  }
}

function* listLeafRanges(leafCount) {
  for (let start = 0; start < leafCount; start += LEAVES_PER_BATCH) {
    yield { start, end: Math.min(start + LEAVES_PER_BATCH, leafCount) };
  }
}

function getUtcDate(clock) {
  return getLocalDate(clock.now(), "UTC");
}
