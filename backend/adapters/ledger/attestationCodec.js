import { ByteReader, ProofFormatError, encodeVarbytes, encodeVaruint } from "./byteEncoding.js";

const PENDING_TAG = Buffer.from("83dfe30d2ef90c8e", "hex");
const BITCOIN_TAG = Buffer.from("0588960d73d71901", "hex");
const MAX_PAYLOAD_BYTES = 8192;
const MAX_URL_BYTES = 1000;
const URL_CHARACTERS = /^[A-Za-z0-9._/:-]*$/;

/** @returns {import("./timestampTree.js").Attestation} */
export function readAttestation(reader) {
  const tag = reader.readBytes(PENDING_TAG.length);
  const payload = reader.readVarbytes(MAX_PAYLOAD_BYTES);
  const isPending = tag.equals(PENDING_TAG);
  if (!isPending && !tag.equals(BITCOIN_TAG)) return { type: "unknown", tag, payload };

  const payloadReader = new ByteReader(payload);
  const attestation = isPending
    ? { type: "pending", calendarUrl: readCalendarUrl(payloadReader) }
    : { type: "bitcoin", height: payloadReader.readVaruint() };
  payloadReader.assertEnd();
  return attestation;
}

function readCalendarUrl(reader) {
  const calendarUrl = reader.readVarbytes(MAX_URL_BYTES).toString();
  if (!URL_CHARACTERS.test(calendarUrl)) {
    throw new ProofFormatError(`calendarUrl must match ${URL_CHARACTERS}`);
  }
  return calendarUrl;
}

export function encodeAttestation(attestation) {
  if (attestation.type === "pending") {
    return encodeTaggedPayload(PENDING_TAG, encodeVarbytes(Buffer.from(attestation.calendarUrl)));
  }
  if (attestation.type === "bitcoin") {
    return encodeTaggedPayload(BITCOIN_TAG, encodeVaruint(attestation.height));
  }
  return encodeTaggedPayload(attestation.tag, attestation.payload);
}

function encodeTaggedPayload(tag, payload) {
  return Buffer.concat([tag, encodeVarbytes(payload)]);
}
