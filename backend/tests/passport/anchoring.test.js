import { createLedger } from "../../adapters/ledger/createLedger.js";
import { anchorJob } from "../../jobs/anchorJob.js";
import { anchorUpgradeJob } from "../../jobs/anchorUpgradeJob.js";
import { calculateCheckpointDigest } from "../../services/anchoring/checkpoint.js";
import { confirmPendingAnchors } from "../../services/anchoring/publishAnchors.js";
import { getBody } from "../support/apiClient.js";
import { createEntry, createOwner } from "../support/factories.js";
import { DAY_MS, TODAY } from "../support/fakeClock.js";
import { useTestServer } from "../support/testServer.js";
import {
  anchorNextDay,
  anchorToday,
  createAnchoredRecord,
  createShareLink,
  getPassport,
} from "./passportFactories.js";

const server = useTestServer(() => ({ logger: { info() {}, warn() {}, error: console.error } }));

const runAnchorJob = () => anchorJob.run(server.dependencies);
const runUpgradeJob = () => anchorUpgradeJob.run(server.dependencies);
const listAnchors = async () => (await getBody(server.guest.get("/anchors"))).items;

function listHomeAnchors({ home }) {
  return server.database.query(
    "SELECT anchor_date FROM confirmed_home_anchors WHERE home_id = $1",
    [home.id],
  );
}

beforeEach(async () => {
  server.calendar.mode = "confirming";
  await server.database.query("TRUNCATE anchors, anchor_levels, anchored_heads");
});

describe("the anchor job", () => {
  test("stores a pending anchor with its proof", async () => {
    await runAnchorJob();

    expect(await listAnchors()).toMatchObject([
      { date: TODAY, status: "pending", ledgerProof: expect.any(String) },
    ]);
  });

  test("stores one anchor when several processes run it at once", async () => {
    await Promise.all([runAnchorJob(), runAnchorJob(), runAnchorJob()]);

    expect(await listAnchors()).toHaveLength(1);
  });

  test("starts a new date at midnight UTC", async () => {
    server.clock.set("2027-01-10T23:59:59Z");
    await runAnchorJob();
    server.clock.set("2027-01-11T00:00:00Z");

    await runAnchorJob();

    expect(await listAnchors()).toMatchObject([{ date: "2027-01-10" }, { date: "2027-01-11" }]);
  });

  test("links each checkpoint to the previous one", async () => {
    await runAnchorJob();
    server.clock.advance(DAY_MS);
    await runAnchorJob();

    const [first, second] = await listAnchors();

    expect(second.previousCheckpointHash).toBe(calculateCheckpointDigest(first).toString("hex"));
  });

  test.each(["down", "garbage"])(
    "fails and leaves the anchor pending when the calendar is %s",
    async (mode) => {
      server.calendar.mode = mode;

      await expect(runAnchorJob()).rejects.toThrow("0 of 1 calendars");

      expect(await listAnchors()).toMatchObject([{ status: "pending", ledgerProof: null }]);
    },
  );

  test("stamps the same anchor on a retry", async () => {
    server.calendar.mode = "down";
    await expect(runAnchorJob()).rejects.toThrow();
    server.calendar.mode = "confirming";

    await runAnchorJob();

    expect(await listAnchors()).toMatchObject([{ ledgerProof: expect.any(String) }]);
  });
});

describe("the upgrade job", () => {
  test("confirms an anchor with the time of its block", async () => {
    await runAnchorJob();
    server.clock.set("2027-01-10T23:00:00Z");

    await runUpgradeJob();

    expect(await listAnchors()).toMatchObject([
      { status: "confirmed", blockTime: "2027-01-10T23:00:00.000Z" },
    ]);
  });

  test.each(["pending", "down", "garbage"])(
    "keeps the pending proof when the calendar is %s",
    async (mode) => {
      await runAnchorJob();
      const pendingAnchors = await listAnchors();
      server.calendar.mode = mode;

      await runUpgradeJob();

      expect(await listAnchors()).toEqual(pendingAnchors);
    },
  );

  test("leaves the anchor pending when the header source lacks the block", async () => {
    await runAnchorJob();
    const { ledgerSettings, url } = server.calendar;
    const ledger = createLedger({ ...ledgerSettings, headerSourceUrl: `${url}/empty` });

    await confirmPendingAnchors({ ...server.dependencies, ledger });

    expect(await listAnchors()).toMatchObject([{ status: "pending" }]);
  });

  test("catches up after downtime with one anchor for today", async () => {
    await runAnchorJob();
    server.clock.advance(3 * DAY_MS);

    await runUpgradeJob();

    expect(await listAnchors()).toMatchObject([{ date: TODAY }, { date: "2027-01-13" }]);
  });
});

describe("a home's anchors", () => {
  test("do not include a pending anchor", async () => {
    const link = await createShareLink(await createOwner(server));

    await runAnchorJob();

    expect((await getPassport(server, link)).reason).toBe("no_anchor");
  });

  test("keep the confirmed anchor while a later one is pending", async () => {
    const { link } = await createAnchoredRecord(server);
    server.clock.advance(DAY_MS);

    await runAnchorJob();

    expect(await getPassport(server, link)).toMatchObject({
      status: "authentic",
      anchorDate: TODAY,
    });
  });

  test("start at a later anchor when an earlier one never confirms", async () => {
    const owner = await createOwner(server);
    await runAnchorJob();
    await server.database.query("UPDATE anchors SET ledger_proof = 'corrupt'");

    await anchorNextDay(server);

    expect(await listHomeAnchors(owner)).toEqual([{ anchorDate: "2027-01-11" }]);
  });

  test("list an unchanged head once when two anchors were pending together", async () => {
    const owner = await createOwner(server);
    await runAnchorJob();

    await anchorNextDay(server);

    expect(await listHomeAnchors(owner)).toEqual([{ anchorDate: TODAY }]);
  });
});

test("only the latest confirmed anchor keeps its tree", async () => {
  await createAnchoredRecord(server);

  const { id } = await anchorNextDay(server);

  expect(await server.database.query("SELECT DISTINCT anchor_id FROM anchor_levels")).toEqual([
    { anchorId: id },
  ]);
});

test("each concurrent POST /dev/anchor covers what was written before it", async () => {
  async function writeAndAnchor() {
    const owner = await createOwner(server);
    await createEntry(owner);
    const link = await createShareLink(owner);
    await anchorToday(server);
    return (await getPassport(server, link)).status;
  }

  const statuses = await Promise.all(Array.from({ length: 12 }, writeAndAnchor));

  expect(statuses).toEqual(Array(12).fill("authentic"));
});
