import { buffer } from "node:stream/consumers";
import { parse } from "csv-parse/sync";
import yauzl from "yauzl";
import { verifyBundle } from "../../services/bundle/verifyBundle.js";
import { postImport } from "../import/importFile.js";
import { getBody } from "../support/apiClient.js";
import {
  createEntry,
  createOwner,
  createPhoto,
  createSystem,
  createTask,
} from "../support/factories.js";
import { useTestServer } from "../support/testServer.js";

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

/** Resolves to the content of each file of the owner's export, by name. */
async function downloadExport() {
  const zip = await getBody(owner.get(`/homes/${owner.home.id}/export`).responseType("blob"));
  const zipFile = await yauzl.fromBufferPromise(zip);
  const files = new Map();
  for await (const entry of zipFile.eachEntry()) {
    files.set(entry.fileName, await buffer(await zipFile.openReadStreamPromise(entry)));
  }
  return files;
}

async function downloadCsv(name) {
  return parse((await downloadExport()).get(name), { bom: true, columns: true });
}

test("lists an entry with its cost in dollars and its system's name", async () => {
  const system = await createSystem(owner, { label: "Dishwasher" });
  await createEntry(owner, { date: "2019-03-01", costCents: 128450, systemId: system.id });

  expect(await downloadCsv("entries.csv")).toMatchObject([
    { date: "2019-03-01", cost: "1284.50", system: "Dishwasher" },
  ]);
});

test("leaves out a deleted entry", async () => {
  const entry = await createEntry(owner);
  await getBody(owner.delete(`/entries/${entry.id}`));

  expect(await downloadCsv("entries.csv")).toEqual([]);
});

test("keeps a description that starts with = as text", async () => {
  await createEntry(owner, { description: "=SUM(A1:A9)" });

  expect(await downloadCsv("entries.csv")).toMatchObject([{ description: "'=SUM(A1:A9)" }]);
});

test("lists systems with their serial numbers", async () => {
  await createSystem(owner, { serialNumber: "F82104537" });

  expect(await downloadCsv("systems.csv")).toContainEqual(
    expect.objectContaining({ "serial number": "F82104537" }),
  );
});

test("lists tasks", async () => {
  await createTask(owner, { title: "Clear gutters" });

  expect(await downloadCsv("tasks.csv")).toContainEqual(
    expect.objectContaining({ title: "Clear gutters" }),
  );
});

test("holds each photo under the name that home.json gives", async () => {
  const photo = await createPhoto(owner);
  await createEntry(owner, { photoIds: [photo.id] });

  const files = await downloadExport();

  const [{ photoFiles }] = JSON.parse(files.get("home.json")).entries;
  expect(files.get(photoFiles[0])).toEqual(await getBody(owner.get(`/photos/${photo.id}`)));
});

test("does not name a damaged photo in home.json", async () => {
  const photo = await createPhoto(owner);
  await createEntry(owner, { photoIds: [photo.id] });
  await server.database.query("UPDATE photos SET is_damaged = true WHERE id = $1", [photo.id]);

  const files = await downloadExport();

  expect(JSON.parse(files.get("home.json")).entries).toMatchObject([{ photoFiles: [] }]);
});

test("holds the PDF report", async () => {
  const files = await downloadExport();

  expect(files.get("report.pdf").toString("latin1")).toMatch(/^%PDF-.*%%EOF\s*$/s);
});

test("passes the bundle check once the record is anchored", async () => {
  await createEntry(owner, { photoIds: [(await createPhoto(owner)).id] });
  await getBody(owner.post("/dev/anchor"));
  const files = await downloadExport();

  const bundle = { readFile: async (name) => files.get(name) ?? null };
  const { verdict } = await verifyBundle(bundle, server.calendar.ledgerSettings.headerSourceUrl);

  expect(verdict.status).toBe("authentic");
});

test("imports into a new home with equal dates, costs and text", async () => {
  const entries = [
    { date: "2024-02-29", costCents: 0, description: "=1+1", vendor: "@Home; Inc." },
    { date: "2019-03-01", costCents: 128450, description: ' 3/4" valve,\ncafé 🔧 ', vendor: null },
    { date: "2018-04-03", costCents: null, description: "'- quoted", vendor: "Total" },
    { date: "1964-05-20", costCents: 5, description: "", vendor: "+1 Roofing", type: "receipt" },
  ];
  for (const entry of entries) await createEntry(owner, entry);
  const buyer = await createOwner(server);

  await getBody(postImport(buyer, (await downloadExport()).get("entries.csv")));

  const { items } = await getBody(buyer.get(`/entries?homeId=${buyer.home.id}`));
  expect(items).toMatchObject(entries);
});

test("adds nothing when imported into the home that it came from", async () => {
  await createEntry(owner, { systemId: (await createSystem(owner)).id, costCents: 4500 });

  const result = await getBody(postImport(owner, (await downloadExport()).get("entries.csv")));

  expect(result).toMatchObject({ newCount: 0, duplicateCount: 1 });
});

test("returns 404 for another owner's home", async () => {
  const otherOwner = await createOwner(server);

  expect((await otherOwner.get(`/homes/${owner.home.id}/export`)).status).toBe(404);
});
