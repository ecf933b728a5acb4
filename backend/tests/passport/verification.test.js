import { getEntryParts } from "@homestamp/domain/hashedFields";
import { changeRecord } from "../../services/chain/changeRecord.js";
import { hashContent, hashPart } from "../../services/chain/hashes.js";
import { getBody } from "../support/apiClient.js";
import { createEntry, createOwner, createSystem, createUser } from "../support/factories.js";
import { TODAY } from "../support/fakeClock.js";
import { useTestServer } from "../support/testServer.js";
import {
  anchorNextDay,
  createAnchoredRecord,
  createShareLink,
  findById,
  getPassport,
} from "./passportFactories.js";

const server = useTestServer();

function editCost(owner, entry) {
  return getBody(owner.patch(`/entries/${entry.id}`, { version: entry.version, costCents: 100 }));
}

describe("an unchanged record", () => {
  test("is authentic", async () => {
    const { link } = await createAnchoredRecord(server);

    expect(await getPassport(server, link)).toMatchObject({
      status: "authentic",
      anchorDate: TODAY,
      isTestLedger: true,
      entryCount: 2,
      entries: [{ status: "authentic" }, { status: "authentic" }],
    });
  });

  test("matches the latest of many anchors and keeps its first anchor date", async () => {
    const { link, entry } = await createAnchoredRecord(server);
    for (let day = 0; day < 5; day += 1) {
      await createOwner(server);
      await anchorNextDay(server);
    }

    const passport = await getPassport(server, link);

    expect(passport).toMatchObject({ status: "authentic", anchorDate: "2027-01-15" });
    expect(findById(passport.entries, entry).firstAnchorDate).toBe(TODAY);
  });

  test("stays authentic after a transfer event", async () => {
    const { owner, link } = await createAnchoredRecord(server);
    const target = { homeId: owner.home.id, now: server.clock.now() };
    const event = { kind: "home_transferred", subjectId: owner.home.id, contentHash: null };

    await server.database.withTransaction((transaction) =>
      changeRecord(transaction, target, async (change) => change.appendEvent(event)),
    );

    expect((await getPassport(server, link)).status).toBe("authentic");
  });

  test("stays authentic after another home is erased", async () => {
    const otherOwner = await createOwner(server);
    const { link } = await createAnchoredRecord(server);
    await otherOwner.delete(`/homes/${otherOwner.home.id}`).expect(204);

    await anchorNextDay(server);

    expect((await getPassport(server, link)).status).toBe("authentic");
  });
});

describe("a change after the anchor", () => {
  test("leaves a home that is newer than the anchor without an anchor date", async () => {
    await anchorNextDay(server);
    const link = await createShareLink(await createOwner(server));

    expect(await getPassport(server, link)).toMatchObject({
      status: "altered",
      reason: "no_anchor",
      anchorDate: null,
    });
  });

  test("counts a new entry apart from the matching ones", async () => {
    const { owner, link } = await createAnchoredRecord(server);

    await createEntry(owner);

    expect(await getPassport(server, link)).toMatchObject({
      status: "altered",
      reason: "newer_entries",
      counts: { authentic: 2, newer: 1 },
    });
  });

  test("marks only the edited entry as altered", async () => {
    const { owner, link, entry } = await createAnchoredRecord(server);

    await editCost(owner, entry);

    expect(await getPassport(server, link)).toMatchObject({
      reason: "newer_changes",
      entries: [{ id: entry.id, status: "altered", reason: "edited" }, { status: "authentic" }],
    });
  });

  test("still shows an edit after it is anchored", async () => {
    const { owner, link, entry } = await createAnchoredRecord(server);
    await editCost(owner, entry);

    await anchorNextDay(server);

    const { entries } = await getPassport(server, link);
    expect(findById(entries, entry)).toMatchObject({
      status: "authentic",
      isEdited: true,
      firstAnchorDate: TODAY,
    });
  });

  test("does not report only newer entries when a system is new too", async () => {
    const { owner, link } = await createAnchoredRecord(server);

    await createEntry(owner);
    await createSystem(owner);

    expect((await getPassport(server, link)).reason).toBe("newer_changes");
  });

  test("is not authentic with a new system", async () => {
    const { owner, link } = await createAnchoredRecord(server);

    await createSystem(owner);

    expect(await getPassport(server, link)).toMatchObject({
      status: "altered",
      reason: "newer_changes",
    });
  });
});

describe("a deleted entry", () => {
  test("shows as removed, without its content", async () => {
    const { owner, link, entry } = await createAnchoredRecord(server);

    await owner.delete(`/entries/${entry.id}`).expect(200);

    const passport = await getPassport(server, link);
    expect(passport).toMatchObject({ status: "altered", entryCount: 1 });
    expect(findById(passport.entries, entry).status).toBe("removed");
    expect(JSON.stringify(passport)).not.toContain(entry.description);
  });

  test("stays counted after its removal is anchored", async () => {
    const { owner, link, entry } = await createAnchoredRecord(server);
    await owner.delete(`/entries/${entry.id}`).expect(200);

    await anchorNextDay(server);

    expect(await getPassport(server, link)).toMatchObject({
      status: "authentic",
      counts: { removed: 1 },
    });
  });

  test("is authentic again when it is restored", async () => {
    const { owner, link, entry } = await createAnchoredRecord(server);
    await owner.delete(`/entries/${entry.id}`).expect(200);

    await owner.post(`/entries/${entry.id}/restore`).expect(200);

    expect((await getPassport(server, link)).status).toBe("authentic");
  });

  test("is not listed when it was never anchored", async () => {
    const { owner, link } = await createAnchoredRecord(server);
    const mistakenEntry = await createEntry(owner);
    await owner.delete(`/entries/${mistakenEntry.id}`).expect(200);

    await anchorNextDay(server);

    expect(findById((await getPassport(server, link)).entries, mistakenEntry)).toBeUndefined();
  });
});

test("returns the salts and hashes from which a client recomputes an entry's hash", async () => {
  const { link, entry } = await createAnchoredRecord(server, { includesPhotos: true });
  const sharedEntry = findById((await getPassport(server, link)).entries, entry);

  const parts = getEntryParts(
    sharedEntry,
    sharedEntry.photos.map(({ sha256 }) => sha256),
  );
  const partHashes = { ...sharedEntry.withheldHashes };
  for (const [name, salt] of Object.entries(sharedEntry.salts)) {
    partHashes[name] = hashPart({ name, salt, fields: parts[name] });
  }

  expect(hashContent(partHashes)).toBe(entry.hash);
  expect(sharedEntry.contentHash).toBe(entry.hash);
});

test("shows the score that the owner sees", async () => {
  const { owner, link } = await createAnchoredRecord(server);
  const { score } = await getBody(owner.get(`/homes/${owner.home.id}`));

  expect((await getPassport(server, link)).home.score).toBe(score);
});

describe("GET /homes/:id/passport", () => {
  test("returns the verdict to the owner", async () => {
    const { owner } = await createAnchoredRecord(server);

    const verdict = await getBody(owner.get(`/homes/${owner.home.id}/passport`));

    expect(verdict).toMatchObject({ status: "authentic", anchorDate: TODAY, entryCount: 2 });
  });

  test("returns 404 to another user", async () => {
    const { home } = await createOwner(server);
    const otherUser = await createUser(server);

    expect((await otherUser.get(`/homes/${home.id}/passport`)).status).toBe(404);
  });
});
