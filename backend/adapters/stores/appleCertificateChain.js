import { X509Certificate as ParsedCertificate } from "@peculiar/x509";
import { InvalidReceiptError } from "./storeErrors.js";

// Apple's root also issues certificates to developers. Only these extensions mark App Store signers.
const RECEIPT_SIGNER_OID = "1.2.840.113635.100.6.11.1";
const APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";
const CLOCK_TOLERANCE_MS = 60_000;

/**
 * Throws InvalidReceiptError unless `leaf` was an App Store signer under `root` at `signedAt`.
 *
 * @param {Record<"leaf" | "intermediate" | "root", import("node:crypto").X509Certificate>} chain
 * @param {Date} signedAt
 */
export function verifyAppleCertificateChain({ leaf, intermediate, root }, signedAt) {
  if (!isIssuedBy(intermediate, root) || !intermediate.ca) {
    throw new InvalidReceiptError(
      "The intermediate certificate is not a CA of the configured root",
    );
  }
  if (!isIssuedBy(leaf, intermediate)) {
    throw new InvalidReceiptError("The leaf certificate is not issued by the intermediate");
  }
  if (!hasExtension(leaf, RECEIPT_SIGNER_OID)) {
    throw new InvalidReceiptError(`The leaf certificate lacks extension ${RECEIPT_SIGNER_OID}`);
  }
  if (!hasExtension(intermediate, APPLE_INTERMEDIATE_OID)) {
    throw new InvalidReceiptError(
      `The intermediate certificate lacks extension ${APPLE_INTERMEDIATE_OID}`,
    );
  }
  if (![leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedAt))) {
    throw new InvalidReceiptError(`A certificate is not valid at ${signedAt.toJSON()}`);
  }
}

function isIssuedBy(certificate, issuer) {
  return certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);
}

// node:crypto has no accessor for arbitrary extensions.
function hasExtension(certificate, oid) {
  return new ParsedCertificate(certificate.toString()).getExtension(oid) !== null;
}

function isValidAt(certificate, date) {
  const startMs = Date.parse(certificate.validFrom) - CLOCK_TOLERANCE_MS;
  const endMs = Date.parse(certificate.validTo) + CLOCK_TOLERANCE_MS;
  return date.getTime() >= startMs && date.getTime() <= endMs;
}
