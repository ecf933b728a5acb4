import { randomUUID } from "node:crypto";
import { getEntryParts } from "@homestamp/domain/hashedFields";
import { auditPhotosJob } from "../../jobs/auditPhotosJob.js";
import { createRevision, hashEvent } from "../../services/chain/hashes.js";
import { createJpeg, createPhoto } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";
import {
  anchorNextDay,
  createAnchoredRecord,
  downloadBundleFiles,
  findById,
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

/** Changes the cost of an entry with no photos, and stores a secret and hash that agree with it. */
async function forgeRevision(entry) {
  const { secret, contentHash } = createRevision(getEntryParts({ ...entry, costCents: 1 }, []));
  await runSql(
    "UPDATE entries SET cost_cents = 1, secret = $2, hash = $3 WHERE id = $1",
    entry.id,
    secret,
    contentHash,
  );
  return contentHash;
}

/** Also rewrites the entry's event, which has to be the last, and the chain's head. */
async function forgeChain(entry) {
  const [event] = await runSql(
    `UPDATE home_events SET content_hash = $2 FROM home_chains
     WHERE subject_id = $1 AND home_chains.home_id = home_events.home_id
     RETURNING home_events.*, leaf_index`,
    entry.id,
    await forgeRevision(entry),
  );
  const headHash = hashEvent({ ...event, recordedAt: event.recordedAt.toISOString() });
  await runSql("UPDATE home_chains SET head_hash = $2 WHERE home_id = $1", entry.homeId, headHash);
}

async function replacePhotoFile(photo) {
  await server.dependencies.photoStorage.write(
    photo.storageKey,
    await createJpeg({ color: "red" }),
  );
}

describe.each([
  ["the server", getServerVerdict],
  ["the bundle check", getBundleVerdict],
])("%s", (_verifierName, getVerdict) => {
  const mismatch = (counts = {}) => ({ status: "altered", reason: "mismatch", counts });

  test("accepts a record that nobody tampered with", async () => {
    const { link } = await createAnchoredRecord(server);

    expect(await getVerdict(link)).toMatchObject({ status: "authentic", counts: { authentic: 2 } });
  });

  test("detects a changed cost", async () => {
    const { link, entry } = await createAnchoredRecord(server);

    await runSql("UPDATE entries SET cost_cents = 1 WHERE id = $1", entry.id);

    expect(await getVerdict(link)).toMatchObject(mismatch({ authentic: 1, mismatched: 1 }));
  });

  test("detects a changed cost that the link withholds", async () => {
    const { link, entry } = await createAnchoredRecord(server, {});

    await runSql("UPDATE entries SET cost_cents = 1 WHERE id = $1", entry.id);

    expect(await getVerdict(link)).toMatchObject(mismatch({ authentic: 1, mismatched: 1 }));
  });

  test("detects a changed cost with a recomputed hash", async () => {
    const { link, otherEntry } = await createAnchoredRecord(server);

    await forgeRevision(otherEntry);

    expect(await getVerdict(link)).toMatchObject(mismatch({ authentic: 1, mismatched: 1 }));
  });

  test("detects a changed cost with a recomputed chain", async () => {
    const { link, otherEntry } = await createAnchoredRecord(server);

    await forgeChain(otherEntry);

    expect(await getVerdict(link)).toMatchObject(mismatch({ authentic: 0 }));
  });

  test("detects a recomputed chain after it is anchored again", async () => {
    const { link, otherEntry } = await createAnchoredRecord(server);

    await forgeChain(otherEntry);
    await anchorNextDay(server);

    expect(await getVerdict(link)).toMatchObject(mismatch({ authentic: 0 }));
  });

  test("detects a deleted row", async () => {
    const { link, entry } = await createAnchoredRecord(server);

    await runSql("DELETE FROM entries WHERE id = $1", entry.id);

    expect(await getVerdict(link)).toMatchObject(mismatch({ authentic: 1, mismatched: 1 }));
  });

  test("detects a row that is marked as deleted with no event", async () => {
    const { link, entry } = await createAnchoredRecord(server);

    await runSql("UPDATE entries SET deleted_at = created_at WHERE id = $1", entry.id);

    expect(await getVerdict(link)).toMatchObject(mismatch({ mismatched: 1, removed: 0 }));
  });

  test.each([
    ["within the chain", "entry"],
    ["at the end of the chain", "otherEntry"],
  ])("detects a deleted event %s", async (_position, entryName) => {
    const record = await createAnchoredRecord(server);

    await runSql("DELETE FROM entries WHERE id = $1", record[entryName].id);
    await runSql("DELETE FROM home_events WHERE subject_id = $1", record[entryName].id);

    expect(await getVerdict(record.link)).toMatchObject(mismatch());
  });

  test("detects an inserted row", async () => {
    const { link, otherEntry } = await createAnchoredRecord(server);

    await runSql(
      `INSERT INTO entries SELECT (json_populate_record(entries, $2)).* FROM entries WHERE id = $1`,
      otherEntry.id,
      { id: randomUUID() },
    );

    expect(await getVerdict(link)).toMatchObject(mismatch({ authentic: 2, mismatched: 1 }));
  });

  test("detects a photo swapped for another upload", async () => {
    const { owner, link, entry } = await createAnchoredRecord(server);
    const otherPhoto = await createPhoto(owner, { color: "red" });

    await runSql("UPDATE entries SET photo_ids = $2 WHERE id = $1", entry.id, [otherPhoto.id]);

    expect(await getVerdict(link)).toMatchObject(mismatch({ authentic: 1, mismatched: 1 }));
  });

  test("detects a swapped photo file after the audit", async () => {
    const { link, photo } = await createAnchoredRecord(server);

    await replacePhotoFile(photo);
    await auditPhotosJob.run(server.dependencies);

    expect(await getVerdict(link)).toMatchObject(mismatch({ authentic: 1, mismatched: 1 }));
  });

  test("detects a deleted photo row", async () => {
    const { link, photo } = await createAnchoredRecord(server);

    await runSql("DELETE FROM photos WHERE id = $1", photo.id);

    expect(await getVerdict(link)).toMatchObject(mismatch({ authentic: 1, mismatched: 1 }));
  });

  test("detects a changed roof year", async () => {
    const { owner, link } = await createAnchoredRecord(server);

    await runSql(
      "UPDATE systems SET install_year = 2024 WHERE home_id = $1 AND kind = 'roof'",
      owner.home.id,
    );

    expect(await getVerdict(link)).toMatchObject(mismatch({ authentic: 2 }));
  });

  test("detects a changed address", async () => {
    const { owner, link } = await createAnchoredRecord(server);

    await runSql("UPDATE homes SET address = '1 Other Road' WHERE id = $1", owner.home.id);

    expect(await getVerdict(link)).toMatchObject(mismatch({ authentic: 2 }));
  });
});

test("a swapped photo file is not served, and the request marks its entry as altered", async () => {
  const { link, entry, photo } = await createAnchoredRecord(server);
  await replacePhotoFile(photo);

  await server.guest.get(`/verify/${link.code}/photos/${photo.id}`).expect(404);

  expect(findById((await getPassport(server, link)).entries, entry).status).toBe("altered");
});

test("an entry is authentic again once the audit finds its photo restored", async () => {
  const { link, photo } = await createAnchoredRecord(server);
  const { photoStorage } = server.dependencies;
  const originalBytes = await photoStorage.read(photo.storageKey);
  await photoStorage.delete(photo.storageKey);
  await auditPhotosJob.run(server.dependencies);

  await photoStorage.write(photo.storageKey, originalBytes);
  await auditPhotosJob.run(server.dependencies);

  expect((await getPassport(server, link)).status).toBe("authentic");
});
