import { hashLeaf, verifyInclusion } from "../anchoring/merkleTree.js";
import { hashEvent } from "../chain/hashes.js";

/** Returns true when `events` form one home's hash chain and every anchor includes its head. */
export function verifyChain(events, anchors) {
  const eventHashes = events.map(hashEvent);
  const isLinked = events.every(
    (event, index) =>
      event.sequence === index &&
      event.previousHash === (eventHashes[index - 1] ?? null) &&
      event.homeId === events[0].homeId &&
      event.leafIndex === events[0].leafIndex,
  );
  if (events.length === 0 || !isLinked) return false;

  return anchors.every(({ checkpoint, eventCount, inclusionPath }, index) => {
    const headHash = eventHashes[eventCount - 1];
    const isInOrder = index === 0 || eventCount >= anchors[index - 1].eventCount;
    if (!headHash || !isInOrder) return false;
    return verifyInclusion({
      leafHash: hashLeaf(Buffer.from(headHash, "hex")),
      leafIndex: events[0].leafIndex,
      treeSize: checkpoint.treeSize,
      path: inclusionPath.map((node) => Buffer.from(node, "hex")),
      root: Buffer.from(checkpoint.merkleRoot, "hex"),
    });
  });
}
