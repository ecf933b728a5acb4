import fc from "fast-check";
import { createAppleStore } from "../../adapters/stores/appleStore.js";
import { InvalidReceiptError } from "../../adapters/stores/storeErrors.js";
import { buildAppleTransaction, createAppleSigner } from "./appleSigner.js";

let signer;
let store;

beforeAll(async () => {
  signer = await createAppleSigner();
  store = createAppleStore(signer.storeSettings);
});

async function verifyTransaction(overrides) {
  const signedTransaction = await signer.signPayload(buildAppleTransaction(overrides));
  return store.verifyReceipt({ signedTransaction });
}

describe("verifyReceipt", () => {
  test("returns the purchase of a signed transaction", async () => {
    const purchase = await verifyTransaction({ transactionId: "7", appAccountToken: "account" });

    expect(purchase).toMatchObject({
      purchaseId: "Production:7",
      state: "purchased",
      billingAccountId: "account",
      isTest: false,
    });
  });

  test("marks a Sandbox purchase as a test", async () => {
    expect(await verifyTransaction({ environment: "Sandbox" })).toMatchObject({ isTest: true });
  });

  test("reports a refunded transaction as inactive", async () => {
    expect(await verifyTransaction({ revocationDate: 1 })).toMatchObject({ state: "inactive" });
  });

  test.each([
    ["another bundle id", { bundleId: "com.example.other" }],
    ["the Xcode environment", { environment: "Xcode" }],
    ["no transaction id", { transactionId: undefined }],
    ["a signedDate before the certificates were valid", { signedDate: Date.parse("2019-01-01") }],
    ["a signedDate after the certificates expired", { signedDate: Date.parse("2201-01-01") }],
  ])("rejects a transaction with %s", async (_description, overrides) => {
    await expect(verifyTransaction(overrides)).rejects.toThrow(InvalidReceiptError);
  });

  test("rejects a payload that was changed after signing", async () => {
    const [header, , signature] = (await signer.signPayload(buildAppleTransaction())).split(".");
    const [, payload] = (await signer.signPayload(buildAppleTransaction({ quantity: 9 }))).split(
      ".",
    );

    const result = store.verifyReceipt({ signedTransaction: `${header}.${payload}.${signature}` });

    await expect(result).rejects.toThrow("signature verification failed");
  });

  test("rejects a complete chain under another root", async () => {
    const otherSigner = await createAppleSigner();
    const signedTransaction = await otherSigner.signPayload(buildAppleTransaction());

    await expect(store.verifyReceipt({ signedTransaction })).rejects.toThrow("configured root");
  });

  test("rejects a foreign leaf attached to the trusted intermediate", async () => {
    const otherSigner = await createAppleSigner();
    const x5c = [otherSigner.x5c[0], ...signer.x5c.slice(1)];
    const signedTransaction = await otherSigner.signPayload(buildAppleTransaction(), { x5c });

    await expect(store.verifyReceipt({ signedTransaction })).rejects.toThrow("not issued by");
  });

  test.each([
    [{ leafOid: "1.2.3.4" }, "leaf certificate lacks extension"],
    [{ intermediateOid: "1.2.3.4" }, "intermediate certificate lacks extension"],
    [{ isIntermediateCa: false }, "not a CA"],
  ])("rejects a chain issued with %j", async (chainOptions, expectedMessage) => {
    const { signPayload, storeSettings } = await createAppleSigner(chainOptions);
    const signedTransaction = await signPayload(buildAppleTransaction());

    const result = createAppleStore(storeSettings).verifyReceipt({ signedTransaction });

    await expect(result).rejects.toThrow(expectedMessage);
  });

  test("rejects arbitrary three-part strings as invalid receipts", async () => {
    const part = fc.json().map((json) => Buffer.from(json).toString("base64url"));
    const property = fc.asyncProperty(fc.tuple(part, part, part), async (parts) => {
      const result = store.verifyReceipt({ signedTransaction: parts.join(".") });
      await expect(result).rejects.toThrow(InvalidReceiptError);
    });

    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe("verifyNotification", () => {
  test("adds the renewal info to the purchase", async () => {
    const signedPayload = await signer.signNotification({
      transaction: buildAppleTransaction(),
      renewalInfo: { autoRenewStatus: 0, gracePeriodExpiresDate: 5000 },
    });

    const { renewal } = await store.verifyNotification(signedPayload);

    expect(renewal).toMatchObject({ isAutoRenewing: false, graceExpiresAt: new Date(5000) });
  });

  test("returns null for a notification without a transaction", async () => {
    const signedPayload = await signer.signNotification({
      transaction: buildAppleTransaction(),
      data: { signedTransactionInfo: undefined },
    });

    await expect(store.verifyNotification(signedPayload)).resolves.toBeNull();
  });

  test("rejects a Production notification for another appAppleId", async () => {
    const signedPayload = await signer.signNotification({
      transaction: buildAppleTransaction(),
      data: { appAppleId: 9 },
    });

    await expect(store.verifyNotification(signedPayload)).rejects.toThrow("appAppleId");
  });

  test("rejects a notification whose nested transaction has another signer", async () => {
    const otherSigner = await createAppleSigner();
    const transaction = buildAppleTransaction();
    const signedPayload = await signer.signNotification({
      transaction,
      data: { signedTransactionInfo: await otherSigner.signPayload(transaction) },
    });

    await expect(store.verifyNotification(signedPayload)).rejects.toThrow(InvalidReceiptError);
  });
});
