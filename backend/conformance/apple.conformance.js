import { X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import { verifyAppleCertificateChain } from "../adapters/stores/appleCertificateChain.js";
import { verifyAppleSignature } from "../adapters/stores/appleSignature.js";
import { createAppleStore } from "../adapters/stores/appleStore.js";
import { createStores } from "../adapters/stores/createStores.js";
import { createAppleSigner } from "../tests/billing/appleSigner.js";
import { getDataPath } from "./dataDirectory.js";

const VALID_TIME = new Date(1761962975000);
const EXPIRED_TIME = new Date(2280946846000);
const SIGNED_FILE_NAMES = ["transactionInfo", "renewalInfo", "testNotification"];

const getVectorPath = (fileName) => getDataPath("vectors", "apple", fileName);
const readCertificate = (name) => new X509Certificate(readFileSync(getVectorPath(`${name}.der`)));
const readJws = (name) => readFileSync(getVectorPath(`${name}.jws`), "utf8").trim();
const readPayload = (name) => JSON.parse(readFileSync(getVectorPath(`${name}.json`), "utf8"));

function createTestStore(rootCertificate = readCertificate("testCA")) {
  return createAppleStore({ rootCertificate, bundleId: "com.example", appAppleId: 1234 });
}

function verifyChain(names, time) {
  const [leaf, intermediate, root] = names.map(readCertificate);
  verifyAppleCertificateChain({ leaf, intermediate, root }, time);
}

describe("certificate chains", () => {
  test.each([
    ["chain-leaf", "chain-intermediate", "testCA"],
    ["real-leaf", "real-intermediate", "AppleRootCA-G3"],
  ])("accepts %s, %s, %s", (...names) => {
    expect(() => verifyChain(names, VALID_TIME)).not.toThrow();
  });

  test.each([
    [["chain-leaf", "chain-intermediate", "testCA"], EXPIRED_TIME, "not valid at"],
    [
      ["chain-leaf-wrong-oid", "chain-intermediate", "testCA"],
      VALID_TIME,
      "leaf certificate lacks",
    ],
    [
      ["chain-leaf-of-wrong-oid-intermediate", "chain-intermediate-wrong-oid", "testCA"],
      VALID_TIME,
      "intermediate certificate lacks",
    ],
    [["chain-leaf", "chain-intermediate", "AppleRootCA-G3"], VALID_TIME, "configured root"],
  ])("rejects %j at %j: %s", (names, time, expectedMessage) => {
    expect(() => verifyChain(names, time)).toThrow(expectedMessage);
  });

  test("accepts Apple Root CA - G3 as the configured root", () => {
    const rootCertificatePath = getVectorPath("AppleRootCA-G3.der");
    const apple = { bundleId: "com.example", appAppleId: 1234, rootCertificatePath };

    expect(createStores({ apple })).toHaveProperty("apple");
  });
});

describe("signed payloads", () => {
  test.each(SIGNED_FILE_NAMES)("accepts %s under the test root", async (name) => {
    const payload = await verifyAppleSignature(readJws(name), readCertificate("testCA"));

    expect((payload.data ?? payload).environment).toBe("Sandbox");
  });

  test.each(SIGNED_FILE_NAMES)("rejects %s under the production root", async (name) => {
    const result = verifyAppleSignature(readJws(name), readCertificate("AppleRootCA-G3"));

    await expect(result).rejects.toThrow("configured root");
  });

  test("reports no purchase for the TEST notification", async () => {
    await expect(
      createTestStore().verifyNotification(readJws("testNotification")),
    ).resolves.toBeNull();
  });

  test.each([
    ["wrongBundleId", "bundleId must be com.example"],
    ["missingX5CHeaderClaim", "x5c must hold 3 certificates"],
  ])("rejects %s", async (name, expectedMessage) => {
    await expect(createTestStore().verifyNotification(readJws(name))).rejects.toThrow(
      expectedMessage,
    );
  });
});

describe("field names", () => {
  test("reads Apple's sample transaction and renewal info", async () => {
    const signer = await createAppleSigner();
    const signedPayload = await signer.signNotification({
      transaction: { ...readPayload("signedTransaction"), environment: "Sandbox" },
      renewalInfo: readPayload("signedRenewalInfo"),
      data: { bundleId: "com.example" },
    });
    const store = createTestStore(signer.storeSettings.rootCertificate);

    expect(await store.verifyNotification(signedPayload)).toMatchObject({
      purchaseId: "Sandbox:23456",
      subscriptionId: "Sandbox:12345",
      productId: "com.example.product",
      billingAccountId: "7e3fb20b-4cdb-47cc-936d-99d65f608138",
      state: "inactive",
      expiresAt: new Date(1698149000000),
      renewal: { isAutoRenewing: true, graceExpiresAt: new Date(1698148900000) },
    });
  });
});
