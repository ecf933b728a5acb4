import { execFileSync } from "node:child_process";
import { hash } from "node:crypto";
import { readFileSync } from "node:fs";
import express from "express";
import { createLedger } from "../adapters/ledger/createLedger.js";
import { parseProof, serializeProof } from "../adapters/ledger/proofCodec.js";
import { findAttestations } from "../adapters/ledger/timestampTree.js";
import { startFakeCalendar } from "../dev/ledger/fakeCalendarServer.js";
import { listenOnLoopback } from "../tests/support/listenOnLoopback.js";
import { getDataPath } from "./dataDirectory.js";

const readVector = (fileName) => readFileSync(getDataPath("vectors", "ots", fileName));
const hashVector = (fileName) => hash("sha256", readVector(fileName), "buffer");
const listAttestations = (fileName, type) =>
  findAttestations(parseProof(readVector(fileName)), type);

describe("the proof codec", () => {
  test.each([
    "hello-world.txt.ots",
    "bad-stamp.txt.ots",
    "incomplete.txt.ots",
    "two-calendars.txt.ots",
    "unknown-notary.txt.ots",
    "known-and-unknown-notary.txt.ots",
    "osdsp.txt.ots",
    "gdp2q25-2nd.pdf.ots",
  ])("serializes %s to the same bytes", (fileName) => {
    expect(serializeProof(parseProof(readVector(fileName)))).toEqual(readVector(fileName));
  });

  test.each([
    ["bad-major-version.ots", "version must be 1"],
    ["invalid-file-digest-type.ots", "digest tag must be SHA-256"],
  ])("rejects %s", (fileName, expectedMessage) => {
    expect(() => parseProof(readVector(fileName))).toThrow(expectedMessage);
  });

  test.each([
    [
      "hello-world.txt.ots",
      358391,
      "8a1b66ecb7cbd07d8139a7e7d7f2c41aab1f5009b8364aaf61d03ad245e47e00",
    ],
    [
      "bad-stamp.txt.ots",
      358391,
      "1bb49db87782170860c2e467994762f7f00c815d80d712e7eb9a7c14b9811f92",
    ],
    ["osdsp.txt.ots", 523364, "3c4fe7e01d8a73acbef3cbf6269d53f21eeffba8afab0fea5e78e7a053077839"],
    [
      "gdp2q25-2nd.pdf.ots",
      912095,
      "936131994129988e1932d8c1c6a9780fd42ae4c87204cfb0ac852be1250039ae",
    ],
  ])("computes the Merkle root that %s claims for block %i", (fileName, height, expectedRoot) => {
    const { timestamp } = listAttestations(fileName, "bitcoin").find(
      (item) => item.height === height,
    );

    expect(Buffer.from(timestamp.message).reverse().toString("hex")).toBe(expectedRoot);
  });

  test("computes the commitment of a pending proof", () => {
    const [{ calendarUrl, timestamp }] = listAttestations("incomplete.txt.ots", "pending");

    expect(calendarUrl).toBe("https://alice.btc.calendar.opentimestamps.org");
    expect(timestamp.message.toString("hex")).toBe(
      "57cfa5c46716df9bd9e83595bce439c58108d8fcc1678f30d4c6731c3f1fa6c79ed712c66fb1ac8d4e4eb0e7",
    );
  });

  test.each([
    ["two-calendars.txt.ots", 2, 0],
    ["unknown-notary.txt.ots", 0, 1],
    ["known-and-unknown-notary.txt.ots", 1, 1],
    ["osdsp.txt.ots", 4, 0],
  ])(
    "finds in %s %i pending and %i unknown attestations",
    (fileName, pendingCount, unknownCount) => {
      expect(listAttestations(fileName, "pending")).toHaveLength(pendingCount);
      expect(listAttestations(fileName, "unknown")).toHaveLength(unknownCount);
    },
  );
});

describe("a production ledger with the recorded header of block 358391", () => {
  let headerSource;
  let ledger;

  beforeAll(async () => {
    const block = JSON.parse(readVector("block-358391.json"));
    headerSource = await listenOnLoopback(
      express()
        .get(`/block-height/${block.height}`, (request, response) => response.send(block.id))
        .get(`/block/${block.id}/header`, (request, response) => response.send(block.header_hex)),
    );
    ledger = createLedger({ calendarUrls: [], headerSourceUrl: headerSource.url });
  });

  afterAll(() => headerSource.close());

  test("confirms hello-world.txt", async () => {
    const block = await ledger.findAttestingBlock(
      readVector("hello-world.txt.ots"),
      hashVector("hello-world.txt"),
    );

    expect(block).toEqual({ height: 358391, time: new Date("2015-05-28T15:41:18Z") });
  });

  test.each([
    ["hello-world.txt.ots", "incomplete.txt"],
    ["bad-stamp.txt.ots", "bad-stamp.txt"],
    ["incomplete.txt.ots", "incomplete.txt"],
    ["unknown-notary.txt.ots", "unknown-notary.txt"],
  ])("does not confirm %s for %s", async (proofName, fileName) => {
    expect(await ledger.findAttestingBlock(readVector(proofName), hashVector(fileName))).toBeNull();
  });
});

test("python3-opentimestamps reads our upgraded proof from two calendars", async () => {
  const calendars = await Promise.all([startFakeCalendar(), startFakeCalendar()]);
  const ledger = createLedger({
    ...calendars[0].ledgerSettings,
    calendarUrls: calendars.map(({ url }) => url),
  });
  const digest = hash("sha256", "checkpoint", "buffer");
  const { proof } = await ledger.upgradeProof(await ledger.stampDigest(digest));
  await Promise.all(calendars.map(({ close }) => close()));

  // Debian installs the library for the system's interpreter only.
  const output = execFileSync("/usr/bin/python3", [`${import.meta.dirname}/readProof.py`], {
    input: proof,
  });

  const listMessages = (type) =>
    findAttestations(parseProof(proof), type)
      .map(({ timestamp }) => timestamp.message.toString("hex"))
      .sort();
  expect(listMessages("bitcoin")).toHaveLength(2);
  expect(JSON.parse(output)).toEqual({
    digest: digest.toString("hex"),
    PendingAttestation: listMessages("pending"),
    BitcoinBlockHeaderAttestation: listMessages("bitcoin"),
  });
});
