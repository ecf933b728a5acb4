import { encodeAttestation, readAttestation } from "./attestationCodec.js";
import { ByteReader, ProofFormatError, encodeVarbytes } from "./byteEncoding.js";
import { applyOperation, createTimestamp } from "./timestampTree.js";

const MAGIC = Buffer.from("004f70656e54696d657374616d7073000050726f6f6600bf89e2e884e89294", "hex");
const VERSION = 1;
const DIGEST_BYTES = 32;
const ATTESTATION_TAG = 0x00;
const MORE_ITEMS_TAG = 0xff;
const OPERATION_TAGS = { sha1: 0x02, ripemd160: 0x03, sha256: 0x08, append: 0xf0, prepend: 0xf1 };
const MAX_MESSAGE_BYTES = 4096;
const MAX_DEPTH = 256;

/**
 * Parses an `.ots` file. The message of the returned node is the stamped SHA-256 digest.
 * @throws {ProofFormatError}
 */
export function parseProof(bytes) {
  const reader = new ByteReader(bytes);
  if (!reader.readBytes(MAGIC.length).equals(MAGIC)) {
    throw new ProofFormatError("input does not start with the OpenTimestamps magic bytes");
  }
  const version = reader.readByte();
  if (version !== VERSION) {
    throw new ProofFormatError(`version must be ${VERSION}; received ${version}`);
  }
  const digestTag = reader.readByte();
  if (digestTag !== OPERATION_TAGS.sha256) {
    throw new ProofFormatError(`digest tag must be SHA-256; received 0x${digestTag.toString(16)}`);
  }
  const timestamp = readTimestamp(reader, reader.readBytes(DIGEST_BYTES), 0);
  reader.assertEnd();
  return timestamp;
}

/** Parses a calendar's response, which is the node for `message` with no file header. */
export function parseTimestamp(bytes, message) {
  const reader = new ByteReader(bytes);
  const timestamp = readTimestamp(reader, message, 0);
  reader.assertEnd();
  return timestamp;
}

function readTimestamp(reader, message, depth) {
  if (depth > MAX_DEPTH) throw new ProofFormatError(`proof is deeper than ${MAX_DEPTH} operations`);
  if (message.length > MAX_MESSAGE_BYTES) {
    throw new ProofFormatError(`message is longer than ${MAX_MESSAGE_BYTES} bytes`);
  }
  const timestamp = createTimestamp(message);
  let hasMoreItems = true;
  while (hasMoreItems) {
    const firstByte = reader.readByte();
    hasMoreItems = firstByte === MORE_ITEMS_TAG;
    const tag = hasMoreItems ? reader.readByte() : firstByte;
    if (tag === ATTESTATION_TAG) {
      timestamp.attestations.push(readAttestation(reader));
    } else {
      const operation = readOperation(reader, tag);
      const child = readTimestamp(reader, applyOperation(operation, message), depth + 1);
      timestamp.branches.push({ operation, timestamp: child });
    }
  }
  return timestamp;
}

function readOperation(reader, tag) {
  const name = Object.keys(OPERATION_TAGS).find((key) => OPERATION_TAGS[key] === tag);
  if (!name) throw new ProofFormatError(`unsupported operation tag 0x${tag.toString(16)}`);
  if (name !== "append" && name !== "prepend") return { name };

  const argument = reader.readVarbytes(MAX_MESSAGE_BYTES);
  if (argument.length === 0) throw new ProofFormatError(`argument of ${name} is empty`);
  return { name, argument };
}

export function serializeProof(timestamp) {
  const header = Buffer.from([...MAGIC, VERSION, OPERATION_TAGS.sha256]);
  return Buffer.concat([header, timestamp.message, serializeTimestamp(timestamp)]);
}

export function serializeTimestamp({ attestations, branches }) {
  const items = [...attestations.map(encodeAttestationItem), ...branches.map(encodeBranchItem)];
  const leadingItems = items.slice(0, -1).flatMap((item) => [Buffer.of(MORE_ITEMS_TAG), item]);
  return Buffer.concat([...leadingItems, items.at(-1)]);
}

function encodeAttestationItem(attestation) {
  return Buffer.concat([Buffer.of(ATTESTATION_TAG), encodeAttestation(attestation)]);
}

function encodeBranchItem({ operation, timestamp }) {
  const tag = Buffer.of(OPERATION_TAGS[operation.name]);
  const argument = operation.argument ? encodeVarbytes(operation.argument) : Buffer.alloc(0);
  return Buffer.concat([tag, argument, serializeTimestamp(timestamp)]);
}
