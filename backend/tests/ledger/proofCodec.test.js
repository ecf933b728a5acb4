import fc from "fast-check";
import { ProofFormatError } from "../../adapters/ledger/byteEncoding.js";
import { parseProof, serializeProof } from "../../adapters/ledger/proofCodec.js";
import {
  addOperations,
  createTimestamp,
  findAttestations,
  mergeTimestamps,
} from "../../adapters/ledger/timestampTree.js";

const propertyOptions = { seed: 358391, numRuns: 300 };
const digest = Buffer.alloc(32, 7);
const sha256 = { name: "sha256" };
const bitcoinAttestation = { type: "bitcoin", height: 358391 };
const pendingAttestation = { type: "pending", calendarUrl: "https://calendar.example" };

/** Builds a tree in which each path is a list of operations that ends in an attestation. */
function createTree(...paths) {
  const root = createTimestamp(digest);
  for (const { operations, attestation } of paths) {
    addOperations(root, operations).attestations.push(attestation);
  }
  return root;
}

const bytesArbitrary = (constraints) =>
  fc.uint8Array(constraints).map((bytes) => Buffer.from(bytes));
const operationArbitrary = fc.oneof(
  fc.record({ name: fc.constantFrom("sha256", "sha1", "ripemd160") }),
  fc.record({
    name: fc.constantFrom("append", "prepend"),
    argument: bytesArbitrary({ minLength: 1, maxLength: 200 }),
  }),
);
const attestationArbitrary = fc.oneof(
  fc.constant(pendingAttestation),
  fc.nat(2 ** 32 - 1).map((height) => ({ type: "bitcoin", height })),
  bytesArbitrary().map((payload) => ({ type: "unknown", tag: Buffer.alloc(8, 1), payload })),
);
const pathArbitrary = fc.record({
  operations: fc.array(operationArbitrary, { maxLength: 6 }),
  attestation: attestationArbitrary,
});
const treeArbitrary = fc
  .array(pathArbitrary, { minLength: 1, maxLength: 4 })
  .map((paths) => createTree(...paths));

function getParseError(bytes) {
  try {
    parseProof(bytes);
    return null;
  } catch (error) {
    return error;
  }
}

describe("parseProof", () => {
  test("returns the tree that was serialized", () => {
    const property = fc.property(treeArbitrary, (tree) => {
      expect(parseProof(serializeProof(tree))).toEqual(tree);
    });
    fc.assert(property, propertyOptions);
  });

  test("rejects every truncated proof", () => {
    const property = fc.property(treeArbitrary, fc.nat(), (tree, position) => {
      const proof = serializeProof(tree);
      expect(() => parseProof(proof.subarray(0, position % proof.length))).toThrow(
        ProofFormatError,
      );
    });
    fc.assert(property, propertyOptions);
  });

  test("throws only ProofFormatError when a proof continues with random bytes", () => {
    const property = fc.property(
      treeArbitrary,
      fc.nat(),
      bytesArbitrary(),
      (tree, position, tail) => {
        const proof = serializeProof(tree);
        const error = getParseError(
          Buffer.concat([proof.subarray(0, position % proof.length), tail]),
        );
        return error === null || error instanceof ProofFormatError;
      },
    );
    fc.assert(property, propertyOptions);
  });

  test("rejects trailing bytes", () => {
    const proof = serializeProof(createTree({ operations: [], attestation: bitcoinAttestation }));

    expect(() => parseProof(Buffer.concat([proof, Buffer.of(0)]))).toThrow(/trailing data/);
  });

  test("rejects a proof deeper than 256 operations", () => {
    const tree = createTree({
      operations: Array(257).fill(sha256),
      attestation: bitcoinAttestation,
    });

    expect(() => parseProof(serializeProof(tree))).toThrow(/deeper than 256/);
  });

  test("rejects a message longer than 4096 bytes", () => {
    const operations = [{ name: "append", argument: Buffer.alloc(4096) }];
    const tree = createTree({ operations, attestation: bitcoinAttestation });

    expect(() => parseProof(serializeProof(tree))).toThrow(/longer than 4096/);
  });
});

describe("mergeTimestamps", () => {
  test("combines equal operations into one branch", () => {
    const target = createTree({ operations: [sha256], attestation: pendingAttestation });

    mergeTimestamps(target, createTree({ operations: [sha256], attestation: bitcoinAttestation }));

    expect(target.branches).toHaveLength(1);
    expect(target.branches[0].timestamp.attestations).toEqual([
      pendingAttestation,
      bitcoinAttestation,
    ]);
  });

  test("does not repeat an attestation", () => {
    const path = { operations: [sha256], attestation: bitcoinAttestation };
    const target = createTree(path);

    mergeTimestamps(target, createTree(path));

    expect(findAttestations(target, "bitcoin")).toHaveLength(1);
  });
});
