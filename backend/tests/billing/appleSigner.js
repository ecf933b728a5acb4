import { randomUUID, webcrypto, X509Certificate } from "node:crypto";
import { PRODUCT_IDS } from "@homestamp/domain/plan";
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from "@peculiar/x509";
import { CompactSign } from "jose";

const BUNDLE_ID = "com.example.homestamp";
const APP_APPLE_ID = 1234;

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const DER_NULL = new Uint8Array([5, 0]);

async function issueCertificate({ name, issuer, isCa, oid }) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, false, ["sign", "verify"]);
  const markers = oid ? [new Extension(oid, false, DER_NULL)] : [];
  const certificate = await X509CertificateGenerator.create(
    {
      subject: name,
      issuer: issuer?.name ?? name,
      notBefore: new Date("2020-01-01T00:00:00Z"),
      notAfter: new Date("2200-01-01T00:00:00Z"),
      signingAlgorithm: ALGORITHM,
      publicKey: keys.publicKey,
      signingKey: issuer?.privateKey ?? keys.privateKey,
      extensions: [new BasicConstraintsExtension(isCa), ...markers],
    },
    webcrypto,
  );
  return { name, certificate, privateKey: keys.privateKey };
}

/** Signs payloads as the App Store does, under a newly generated root certificate. */
export async function createAppleSigner({
  leafOid = "1.2.840.113635.100.6.11.1",
  intermediateOid = "1.2.840.113635.100.6.2.1",
  isIntermediateCa = true,
} = {}) {
  const root = await issueCertificate({ name: "CN=Test Root", isCa: true });
  const intermediate = await issueCertificate({
    name: "CN=Test Intermediate",
    issuer: root,
    isCa: isIntermediateCa,
    oid: intermediateOid,
  });
  const leaf = await issueCertificate({
    name: "CN=Test Leaf",
    issuer: intermediate,
    isCa: false,
    oid: leafOid,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString("base64"));

  function signPayload(payload, header = {}) {
    return new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: "ES256", x5c, ...header })
      .sign(leaf.privateKey);
  }

  async function signNotification({ transaction, renewalInfo, data }) {
    const { signedDate } = transaction;
    return signPayload({
      notificationUUID: randomUUID(),
      signedDate,
      data: {
        bundleId: BUNDLE_ID,
        appAppleId: APP_APPLE_ID,
        environment: transaction.environment,
        signedTransactionInfo: await signPayload(transaction),
        signedRenewalInfo: renewalInfo && (await signPayload({ signedDate, ...renewalInfo })),
        ...data,
      },
    });
  }

  const rootCertificate = new X509Certificate(root.certificate.toString("pem"));
  return {
    x5c,
    storeSettings: { rootCertificate, bundleId: BUNDLE_ID, appAppleId: APP_APPLE_ID },
    signPayload,
    signNotification,
  };
}

export function buildAppleTransaction(overrides) {
  const transactionId = randomUUID();
  return {
    transactionId,
    originalTransactionId: transactionId,
    bundleId: BUNDLE_ID,
    environment: "Production",
    productId: PRODUCT_IDS.diagnosis,
    quantity: 1,
    signedDate: Date.parse("2026-01-01T00:00:00Z"),
    ...overrides,
  };
}
