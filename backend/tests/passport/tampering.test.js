import { randomUUID } from "node:crypto";
import { auditPhotosJob } from "../../jobs/auditPhotosJob.js";
import { createEntry, createPhoto } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";
import { forgeChain, forgeEvent, forgeRevision, replacePhotoFile } from "./forgeries.js";
import {
  anchorNextDay,
  createAnchoredRecord,
  downloadBundleFiles,
  getPassport,
  verifyBundleFiles,
} from "./passportFactories.js";

// Each test changes the database or the photo storage directly, as a dishonest operator could.

const server = useTestServer();
const runSql = (sql, ...values) => server.database.query(sql, values);

async function getServerVerdict(link) {
  return getPassport(server, link);
}

async function getBundleVerdict(link) {
  const { verdict } = await verifyBundleFiles(server, await downloadBundleFiles(server, link));
  return verdict;
}

describe.each([
  ["the server", getServerVerdict],
  ["the bundle check", getBundleVerdict],
])("%s", (_verifierName, getVerdict) => {
  const buildMismatch = (counts = {}) => ({ status: "altered", reason: "mismatch", counts });

  test("accepts a record that nobody tampered with", async () => {
    const { link } = await createAnchoredRecord(server);

    expect(await getVerdict(link)).toMatchObject({ status: "authentic", counts: { authentic: 2 } });
  });

  test.each([
    ["cost", "cost_cents = 1"],
    ["quoted cost", "quoted_cents = 1"],
    ["date", "date = '2020-01-01'"],
    ["description", "description = 'New roof'"],
    ["vendor", "vendor = 'Another Roofer'"],
    ["source", "source = 'pro'"],
  ])("detects a changed %s", async (_fieldName, assignment) => {
    const { link, entry } = await createAnchoredRecord(server);

    await runSql(`UPDATE entries SET ${assignment} WHERE id = $1`, entry.id);

    expect(await getVerdict(link)).toMatchObject(buildMismatch({ authentic: 1, mismatched: 1 }));
  });

  test("detects a changed cost that the link withholds", async () => {
    const { link, entry } = await createAnchoredRecord(server, {});

    await runSql("UPDATE entries SET cost_cents = 1 WHERE id = $1", entry.id);

    expect(await getVerdict(link)).toMatchObject(buildMismatch({ authentic: 1, mismatched: 1 }));
  });

  test("detects a changed cost with a recomputed hash", async () => {
    const { link, otherEntry } = await createAnchoredRecord(server);

    await forgeRevision(server, otherEntry);

    expect(await getVerdict(link)).toMatchObject(buildMismatch({ authentic: 1, mismatched: 1 }));
  });

  test("detects a changed cost with a recomputed chain", async () => {
    const { link, otherEntry } = await createAnchoredRecord(server);

    await forgeChain(server, otherEntry);

    expect(await getVerdict(link)).toMatchObject(buildMismatch({ authentic: 0 }));
  });

  test("detects a changed cost with a rewritten event between two anchored heads", async () => {
    const { link, owner } = await createAnchoredRecord(server);
    const entry = await createEntry(owner);
    await createEntry(owner);
    await anchorNextDay(server);

    await forgeEvent(server, entry);

    expect(await getVerdict(link)).toMatchObject(buildMismatch({ authentic: 0 }));
  });

  test("detects a recomputed chain after it is anchored again", async () => {
    const { link, otherEntry } = await createAnchoredRecord(server);

    await forgeChain(server, otherEntry);
    await anchorNextDay(server);

    expect(await getVerdict(link)).toMatchObject(buildMismatch({ authentic: 0 }));
  });

  test("detects a deleted row", async () => {
    const { link, entry } = await createAnchoredRecord(server);

    await runSql("DELETE FROM entries WHERE id = $1", entry.id);

    expect(await getVerdict(link)).toMatchObject(buildMismatch({ authentic: 1, mismatched: 1 }));
  });

  test("detects a row that is marked as deleted with no event", async () => {
    const { link, entry } = await createAnchoredRecord(server);

    await runSql("UPDATE entries SET deleted_at = created_at WHERE id = $1", entry.id);

    expect(await getVerdict(link)).toMatchObject(buildMismatch({ mismatched: 1, removed: 0 }));
  });

  test.each([
    ["within the chain", "entry"],
    ["at the end of the chain", "otherEntry"],
  ])("detects a deleted event %s", async (_position, entryName) => {
    const record = await createAnchoredRecord(server);

    await runSql("DELETE FROM entries WHERE id = $1", record[entryName].id);
    await runSql("DELETE FROM home_events WHERE subject_id = $1", record[entryName].id);

    expect(await getVerdict(record.link)).toMatchObject(buildMismatch());
  });

  test("detects an inserted row", async () => {
    const { link, otherEntry } = await createAnchoredRecord(server);

    await runSql(
      `INSERT INTO entries SELECT (json_populate_record(entries, $2)).* FROM entries WHERE id = $1`,
      otherEntry.id,
      { id: randomUUID() },
    );

    expect(await getVerdict(link)).toMatchObject(buildMismatch({ authentic: 2, mismatched: 1 }));
  });

  test("detects a photo swapped for another upload", async () => {
    const { owner, link, entry } = await createAnchoredRecord(server);
    const otherPhoto = await createPhoto(owner, { color: "red" });

    await runSql("UPDATE entries SET photo_ids = $2 WHERE id = $1", entry.id, [otherPhoto.id]);

    expect(await getVerdict(link)).toMatchObject(buildMismatch({ authentic: 1, mismatched: 1 }));
  });

  test("detects a swapped photo file after the audit", async () => {
    const { link, photo } = await createAnchoredRecord(server);

    await replacePhotoFile(server, photo);
    await auditPhotosJob.run(server.dependencies);

    expect(await getVerdict(link)).toMatchObject(buildMismatch({ authentic: 1, mismatched: 1 }));
  });

  test("detects a deleted photo row", async () => {
    const { link, photo } = await createAnchoredRecord(server);

    await runSql("DELETE FROM photos WHERE id = $1", photo.id);

    expect(await getVerdict(link)).toMatchObject(buildMismatch({ authentic: 1, mismatched: 1 }));
  });

  test("detects a changed roof year", async () => {
    const { owner, link } = await createAnchoredRecord(server);

    await runSql(
      "UPDATE systems SET install_year = 2024 WHERE home_id = $1 AND kind = 'roof'",
      owner.home.id,
    );

    expect(await getVerdict(link)).toMatchObject(buildMismatch({ authentic: 2 }));
  });

  test("detects a changed address", async () => {
    const { owner, link } = await createAnchoredRecord(server);

    await runSql("UPDATE homes SET address = '1 Other Road' WHERE id = $1", owner.home.id);

    expect(await getVerdict(link)).toMatchObject(buildMismatch({ authentic: 2 }));
  });
});
