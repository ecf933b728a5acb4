import { isAllowedCalendar } from "../../adapters/ledger/calendarClient.js";
import { createLedger } from "../../adapters/ledger/createLedger.js";
import { parseProof, serializeProof } from "../../adapters/ledger/proofCodec.js";
import { findAttestations } from "../../adapters/ledger/timestampTree.js";
import { startFakeCalendar } from "../../dev/ledger/fakeCalendarServer.js";

const digest = Buffer.alloc(32, 7);
const blockTime = new Date("2026-03-01T06:00:00Z");
let calendars;
let calendar;
let ledger;

beforeEach(async () => {
  const clock = { now: () => blockTime };
  calendars = await Promise.all([1, 2, 3].map(() => startFakeCalendar({ clock })));
  [calendar] = calendars;
  ledger = createLedger(calendar.ledgerSettings);
});

afterEach(() => Promise.all(calendars.map(({ close }) => close())));

function createLedgerWithAllCalendars() {
  return createLedger({
    ...calendar.ledgerSettings,
    calendarUrls: calendars.map(({ url }) => url),
  });
}

async function createUpgradedProof() {
  const { proof } = await ledger.upgradeProof(await ledger.stampDigest(digest));
  return proof;
}

describe("stampDigest", () => {
  test("sends the calendar a 32-byte hash that is not the digest", async () => {
    await ledger.stampDigest(digest);

    expect(calendar.receivedDigests).toHaveLength(1);
    expect(calendar.receivedDigests[0]).toHaveLength(32);
    expect(calendar.receivedDigests[0]).not.toEqual(digest);
  });

  test("keeps the attestations of two calendars when the third is down", async () => {
    calendars[2].mode = "down";

    const proof = await createLedgerWithAllCalendars().stampDigest(digest);

    const urls = findAttestations(parseProof(proof), "pending").map(
      ({ calendarUrl }) => calendarUrl,
    );
    expect(urls.sort()).toEqual([calendars[0].url, calendars[1].url].sort());
  });

  test("rejects when only one of three calendars accepts", async () => {
    calendars[1].mode = "garbage";
    calendars[2].mode = "down";

    await expect(createLedgerWithAllCalendars().stampDigest(digest)).rejects.toThrow("1 of 3");
  });
});

describe("upgradeProof", () => {
  test("returns the same proof while the commitment is in no block", async () => {
    calendar.mode = "pending";
    const proof = await ledger.stampDigest(digest);

    expect(await ledger.upgradeProof(proof)).toEqual({ proof, errors: [] });
  });

  test("does not upgrade from a calendar outside the allow list", async () => {
    const proof = await createLedger(calendars[1].ledgerSettings).stampDigest(digest);

    const upgrade = await ledger.upgradeProof(proof);

    expect(upgrade.proof).toEqual(proof);
    expect(upgrade.errors[0].message).toMatch("is not in upgradeUrls");
  });
});

describe("findAttestingBlock", () => {
  test("returns the block of an upgraded proof", async () => {
    const block = await ledger.findAttestingBlock(await createUpgradedProof(), digest);

    expect(block).toEqual({ height: 0, time: blockTime });
  });

  test("returns null for another digest", async () => {
    expect(
      await ledger.findAttestingBlock(await createUpgradedProof(), Buffer.alloc(32)),
    ).toBeNull();
  });

  test("returns null when the block has another Merkle root", async () => {
    const forgedTree = { ...parseProof(await createUpgradedProof()), message: Buffer.alloc(32) };

    const block = await ledger.findAttestingBlock(serializeProof(forgedTree), forgedTree.message);

    expect(block).toBeNull();
  });
});

describe("a production ledger", () => {
  test("refuses the development calendar", () => {
    const settings = { calendarUrls: [calendar.url], headerSourceUrl: calendar.url };

    expect(() => createLedger(settings)).toThrow("must use HTTPS");
  });

  test("refuses a block with no proof of work", async () => {
    const productionLedger = createLedger({ calendarUrls: [], headerSourceUrl: calendar.url });

    expect(
      await productionLedger.findAttestingBlock(await createUpgradedProof(), digest),
    ).toBeNull();
  });
});

test.each([
  ["https://alice.btc.calendar.example", true],
  ["https://alice.btc.calendar.example/", true],
  ["http://alice.btc.calendar.example", false],
  ["https://alice.btc.calendar.example:8443", false],
  ["https://alice.btc.calendar.example/admin", false],
  ["https://othercalendar.example", false],
  ["https://alice.calendar.example.test", false],
  ["not-a-url", false],
])("isAllowedCalendar(%s) is %s", (calendarUrl, expectedResult) => {
  expect(isAllowedCalendar(calendarUrl, ["https://*.calendar.example"])).toBe(expectedResult);
});
