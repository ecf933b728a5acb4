import { hash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

/**
 * A node of an OpenTimestamps proof. An attestation claims that `message` existed at some time;
 * a branch applies an operation to `message` and continues with the result.
 * @typedef {object} Timestamp
 * @property {Buffer} message
 * @property {Attestation[]} attestations
 * @property {{operation: Operation, timestamp: Timestamp}[]} branches
 *
 * @typedef {{name: "append" | "prepend", argument: Buffer}
 *   | {name: "sha256" | "ripemd160" | "sha1"}} Operation
 *
 * @typedef {{type: "pending", calendarUrl: string}
 *   | {type: "bitcoin", height: number}
 *   | {type: "unknown", tag: Buffer, payload: Buffer}} Attestation
 */

/** @returns {Timestamp} */
export function createTimestamp(message) {
  return { message, attestations: [], branches: [] };
}

export function applyOperation({ name, argument }, message) {
  if (name === "append") return Buffer.concat([message, argument]);
  if (name === "prepend") return Buffer.concat([argument, message]);
  return hash(name, message, "buffer");
}

/** Adds `operations` below `timestamp`, each below the one before, and returns the last node. */
export function addOperations(timestamp, operations) {
  let node = timestamp;
  for (const operation of operations) {
    const child = createTimestamp(applyOperation(operation, node.message));
    node.branches.push({ operation, timestamp: child });
    node = child;
  }
  return node;
}

/** Lists each attestation of `type` at or below `timestamp`, with the node that it attests. */
export function findAttestations(timestamp, type) {
  const matches = timestamp.attestations
    .filter((attestation) => attestation.type === type)
    .map((attestation) => ({ ...attestation, timestamp }));
  return matches.concat(
    timestamp.branches.flatMap((branch) => findAttestations(branch.timestamp, type)),
  );
}

/**
 * Adds the contents of `source` to `target`, a node with the same message. Equal operations are
 * combined, because the reference parser rejects a node that repeats one.
 */
export function mergeTimestamps(target, source) {
  for (const attestation of source.attestations) {
    const isPresent = target.attestations.some((other) => isDeepStrictEqual(other, attestation));
    if (!isPresent) target.attestations.push(attestation);
  }
  for (const branch of source.branches) {
    const equalBranch = target.branches.find((other) =>
      isDeepStrictEqual(other.operation, branch.operation),
    );
    if (equalBranch) mergeTimestamps(equalBranch.timestamp, branch.timestamp);
    else target.branches.push(branch);
  }
}
