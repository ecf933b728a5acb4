import { hash } from "node:crypto";
import { setImmediate } from "node:timers/promises";

// The Merkle tree of RFC 6962. A level is one Buffer of concatenated hashes; level 0 has the leaves.

export const HASH_BYTES = 32;
const LEAF_PREFIX = Buffer.of(0);
const PARENT_PREFIX = Buffer.of(1);
// About 2 ms of hashing, so that the process keeps serving requests while it builds a large tree.
const HASHES_PER_TURN = 1024;

export function hashLeaf(data) {
  return hash("sha256", Buffer.concat([LEAF_PREFIX, data]), "buffer");
}

function hashParent(left, right) {
  return hash("sha256", Buffer.concat([PARENT_PREFIX, left, right]), "buffer");
}

export function getNode(level, index) {
  return level.subarray(index * HASH_BYTES, (index + 1) * HASH_BYTES);
}

async function buildLevel(nodeCount, calculateNode) {
  const level = Buffer.alloc(nodeCount * HASH_BYTES);
  for (let index = 0; index < nodeCount; index += 1) {
    level.set(calculateNode(index), index * HASH_BYTES);
    if ((index + 1) % HASHES_PER_TURN === 0) await setImmediate();
  }
  return level;
}

function buildParentLevel(level) {
  const nodeCount = level.length / HASH_BYTES;
  return buildLevel(Math.ceil(nodeCount / 2), (index) => {
    const left = getNode(level, index * 2);
    const isUnpaired = index * 2 + 1 === nodeCount;
    return isUnpaired ? left : hashParent(left, getNode(level, index * 2 + 1));
  });
}

/**
 * @param {number} size number of leaves
 * @param {(leafIndex: number) => Buffer} getLeafData
 * @returns {Promise<{size: number, root: Buffer, levels: Buffer[]}>}
 */
export async function buildMerkleTree(size, getLeafData) {
  const levels = [await buildLevel(size, (leafIndex) => hashLeaf(getLeafData(leafIndex)))];
  while (levels.at(-1).length > HASH_BYTES) levels.push(await buildParentLevel(levels.at(-1)));
  const root = size === 0 ? hash("sha256", "", "buffer") : levels.at(-1);
  return { size, root, levels };
}

/** Lists the position of each node in the inclusion path of `leafIndex`, from the leaf upward. */
export function listSiblingPositions(leafIndex, treeSize) {
  const positions = [];
  let index = leafIndex;
  for (let level = 0, nodeCount = treeSize; nodeCount > 1; level += 1) {
    const siblingIndex = index % 2 === 0 ? index + 1 : index - 1;
    if (siblingIndex < nodeCount) positions.push({ level, index: siblingIndex });
    index = Math.floor(index / 2);
    nodeCount = Math.ceil(nodeCount / 2);
  }
  return positions;
}

/** @returns {Buffer[]} */
export function getInclusionPath(tree, leafIndex) {
  return listSiblingPositions(leafIndex, tree.size).map(({ level, index }) =>
    getNode(tree.levels[level], index),
  );
}

/** Checks that `leafHash` is the leaf at `leafIndex` of the tree with `treeSize` and `root`. */
export function verifyInclusion({ leafHash, leafIndex, treeSize, path, root }) {
  if (!Number.isInteger(leafIndex) || leafIndex < 0 || leafIndex >= treeSize) return false;
  const positions = listSiblingPositions(leafIndex, treeSize);
  if (path.length !== positions.length) return false;
  if ([leafHash, ...path].some((node) => node.length !== HASH_BYTES)) return false;

  let node = leafHash;
  positions.forEach(({ index }, pathIndex) => {
    const isLeftSibling = index % 2 === 0;
    node = isLeftSibling ? hashParent(path[pathIndex], node) : hashParent(node, path[pathIndex]);
  });
  return node.equals(root);
}
