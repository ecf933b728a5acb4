import { X509Certificate } from "node:crypto";
import { compactVerify, decodeJwt, decodeProtectedHeader } from "jose";
import { verifyAppleCertificateChain } from "./appleCertificateChain.js";
import { InvalidReceiptError } from "./storeErrors.js";

/**
 * Verifies a transaction, renewal info or notification offline, and resolves to its payload.
 *
 * @param {string} jws compact serialization
 * @param {X509Certificate} rootCertificate the trust anchor; the root inside `jws` is ignored
 */
export async function verifyAppleSignature(jws, rootCertificate) {
  try {
    const [leaf, intermediate] = readCertificates(jws);
    await compactVerify(jws, leaf.publicKey, { algorithms: ["ES256"] });
    const payload = decodeJwt(jws);
    const signedAt = new Date(payload.signedDate ?? Date.now());
    verifyAppleCertificateChain({ leaf, intermediate, root: rootCertificate }, signedAt);
    return payload;
  } catch (cause) {
    // Nothing above does I/O, so every failure is caused by the input.
    throw new InvalidReceiptError(`The JWS is not signed by Apple: ${cause.message}`, { cause });
  }
}

function readCertificates(jws) {
  const { x5c } = decodeProtectedHeader(jws);
  if (!Array.isArray(x5c) || x5c.length !== 3) {
    throw new InvalidReceiptError("x5c must hold 3 certificates");
  }
  return x5c.slice(0, 2).map((base64) => new X509Certificate(Buffer.from(base64, "base64")));
}
