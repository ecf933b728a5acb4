import { describeVerdict } from "../../views/passport/describeVerdict.js";
import { createEntry, createSystem } from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";
import { createAnchoredRecord, downloadFile } from "./passportFactories.js";

const server = useTestServer();

async function getPage(link) {
  return (await server.guest.get(`/passport/${link.code}`).expect(200)).text;
}

describe("the passport page", () => {
  test.each([
    "Matches anchor of January 10, 2027",
    "Test ledger",
    "Installed 2011",
    "Replaced the chimney flashing",
    "$1,284.50",
    "not that the work was done",
  ])("shows %s", async (expectedText) => {
    const { link } = await createAnchoredRecord(server);

    expect(await getPage(link)).toContain(expectedText);
  });

  test("says what the link withholds instead of showing it", async () => {
    const { link } = await createAnchoredRecord(server, { includesDescriptions: true });

    const page = await getPage(link);

    expect(page).toContain("The owner kept costs and photos private.");
    expect(page).not.toMatch(/1,284\.50|\/photos\//);
  });

  test("keeps markup in an entry and a system as text", async () => {
    const { owner, link, photo } = await createAnchoredRecord(server);
    const markup = '"><script>alert(1)</script>';
    const system = await createSystem(owner, { label: markup });
    await createEntry(owner, {
      description: markup,
      vendor: markup,
      systemId: system.id,
      photoIds: [photo.id],
    });

    const page = await getPage(link);

    expect(page).not.toContain("<script");
    expect(page).toContain("&quot;&gt;&lt;script&gt;alert(1)");
  });

  test("names an entry whose row is missing", async () => {
    const { link, entry } = await createAnchoredRecord(server);
    await server.database.query("DELETE FROM entries WHERE id = $1", [entry.id]);

    expect(await getPage(link)).toContain("Missing entry");
  });

  test.each(["theme.css", "base.css", "passport.css", "medium.ttf", "bold.ttf", "extra-bold.ttf"])(
    "loads %s from this server",
    async (fileName) => {
      expect((await server.guest.get(`/passport/assets/${fileName}`)).status).toBe(200);
    },
  );
});

describe("the code form", () => {
  test.each(["k7qm+4xpd", "https://homestamp.example/passport/K7QM4XPD"])(
    "redirects %s to its page",
    async (code) => {
      const response = await server.guest.get(`/passport?code=${code}`);

      expect(response.headers.location).toBe("/passport/K7QM4XPD");
    },
  );

  test("keeps an unknown code in its field, as text", async () => {
    const { text } = await server.guest.get(`/passport/${encodeURIComponent('"><b>')}`).expect(404);

    expect(text).toContain('value="&quot;&gt;&lt;b&gt;"');
  });
});

describe("the PDF report", () => {
  const countImages = (pdf) => pdf.toString("latin1").match(/\/DCTDecode/g)?.length ?? 0;

  test.each([
    [true, 1],
    [false, 0],
  ])("with includesPhotos %s embeds %i photos", async (includesPhotos, expectedCount) => {
    const { link } = await createAnchoredRecord(server, { includesPhotos });

    expect(countImages(await downloadFile(server, link, "report.pdf"))).toBe(expectedCount);
  });

  test("is complete when a photo row is missing", async () => {
    const { link, photo } = await createAnchoredRecord(server);
    await server.database.query("DELETE FROM photos WHERE id = $1", [photo.id]);

    expect((await downloadFile(server, link, "report.pdf")).toString("latin1")).toMatch(/%%EOF\n$/);
  });
});

describe("describeVerdict", () => {
  const counts = { authentic: 48, newer: 0, edited: 0, mismatched: 0, removed: 0 };
  const verdict = { status: "altered", anchorDate: "2027-01-10" };

  test("is neutral when the only difference is a newer entry", () => {
    expect(
      describeVerdict({ ...verdict, reason: "newer_entries", counts: { ...counts, newer: 1 } }),
    ).toMatchObject({
      tone: "neutral",
      message: "48 entries match the anchor of January 10, 2027. 1 newer entry isn't anchored yet.",
    });
  });

  test("is an error when an entry differs from its log", () => {
    const description = describeVerdict({
      ...verdict,
      reason: "mismatch",
      counts: { ...counts, mismatched: 1 },
    });

    expect(description).toMatchObject({ tone: "error", title: "Altered or not yet anchored" });
  });

  test("counts removals beside an authentic verdict", () => {
    const { note } = describeVerdict({
      ...verdict,
      status: "authentic",
      counts: { ...counts, removed: 2 },
    });

    expect(note).toBe("2 entries were removed after anchoring.");
  });
});
