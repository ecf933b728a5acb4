import { LIMITS } from "@homestamp/domain/limits";
import { getBody } from "../support/apiClient.js";
import { createEntry, createOwner, createSystem } from "../support/factories.js";
import { TODAY } from "../support/fakeClock.js";
import { useTestServer } from "../support/testServer.js";
import { createCsv, postImport } from "./importFile.js";

const HEADER = "date,description,cost";
const FAUCET_ROW = "2018-03-25,Faucet,61.20";
const GUTTER_ROW = "2019-03-01,Gutters,180";

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

function importFile(file, fields) {
  return getBody(postImport(owner, file, fields));
}

async function listEntries() {
  return (await getBody(owner.get(`/entries?homeId=${owner.home.id}`))).items;
}

describe("storing", () => {
  test("stores each row as the owner's entry", async () => {
    await importFile(createCsv(HEADER, FAUCET_ROW));

    expect(await listEntries()).toMatchObject([
      {
        date: "2018-03-25",
        description: "Faucet",
        costCents: 6120,
        type: "repair",
        source: "owner",
      },
    ]);
  });

  test("returns the parsed entries and stores nothing on a dry run", async () => {
    const result = await importFile(createCsv(HEADER, FAUCET_ROW), { dryRun: true });

    expect(result.items).toMatchObject([{ row: 2, date: "2018-03-25", costCents: 6120 }]);
    expect(await listEntries()).toEqual([]);
  });

  test("stores the rows when dryRun is false", async () => {
    await importFile(createCsv(HEADER, FAUCET_ROW), { dryRun: false });

    expect(await listEntries()).toHaveLength(1);
  });

  test("stores nothing and names the row and column when one row is invalid", async () => {
    const response = await postImport(
      owner,
      createCsv(HEADER, FAUCET_ROW, GUTTER_ROW, "2020-13-40,Roof,900"),
    );

    expect(response.status).toBe(400);
    expect(response.body.message).toContain('Row 4, column date: "2020-13-40"');
    expect(await listEntries()).toEqual([]);
  });

  test("does not count an entry toward the streak", async () => {
    await importFile(createCsv(HEADER, `${TODAY},Faucet,61.20`));

    expect(await listEntries()).toMatchObject([{ winDate: null }]);
  });

  test("turns pro jobs and public records into the owner's repairs and notes", async () => {
    await importFile(createCsv("date,type", "2019-01-02,pro_job", "2019-01-01,Public record"));

    expect(await listEntries()).toMatchObject([
      { type: "repair", source: "owner" },
      { type: "note", source: "owner" },
    ]);
  });

  test("stores nothing when the rows would exceed the home's entry limit", async () => {
    await server.database.query("UPDATE homes SET entry_count = $2 WHERE id = $1", [
      owner.home.id,
      LIMITS.entriesPerHome - 1,
    ]);

    const response = await postImport(owner, createCsv(HEADER, FAUCET_ROW, GUTTER_ROW));

    expect(response.body.code).toBe("entry_limit_reached");
    expect(await listEntries()).toEqual([]);
  });

  test("returns 404 for another owner's home", async () => {
    const otherOwner = await createOwner(server);

    const response = await postImport(
      { ...otherOwner, home: owner.home },
      createCsv(HEADER, FAUCET_ROW),
    );

    expect(response.status).toBe(404);
  });
});

describe("options", () => {
  test("reads the chosen columns instead of the detected ones", async () => {
    const file = createCsv("date,cost,quote,vendor", "2018-03-25,10,20,Ace");

    const result = await importFile(file, {
      costColumn: 2,
      vendorColumn: "none",
      descriptionColumn: "none",
    });

    expect(result.items).toMatchObject([{ costCents: 2000, vendor: null, description: "" }]);
  });

  test("reads dates in the chosen order", async () => {
    const result = await importFile(createCsv(HEADER, "03/04/2018,Faucet,5"), {
      dateOrder: "day_first",
    });

    expect(result.items).toMatchObject([{ date: "2018-04-03" }]);
  });
});

describe("systems and types", () => {
  test("links a row to the system with that label, in any letter case", async () => {
    const system = await createSystem(owner, { label: "Garage freezer" });

    const result = await importFile(createCsv("date,system", "2018-03-25,GARAGE FREEZER"));

    expect(result.items).toMatchObject([{ systemId: system.id }]);
  });

  test("links a row to the only system of the named kind", async () => {
    const { items: systems } = await getBody(owner.get(`/systems?homeId=${owner.home.id}`));

    const result = await importFile(createCsv("date,system", "2018-03-25,HVAC"));

    expect(result.items[0].systemId).toBe(systems.find(({ kind }) => kind === "hvac").id);
  });

  test("does not link a row to an archived system", async () => {
    await createSystem(owner, { label: "Freezer", isArchived: true });

    const result = await importFile(createCsv("date,system", "2018-03-25,Freezer"));

    expect(result.items).toMatchObject([{ systemId: null }]);
  });

  test("leaves a row unlinked when two systems have its label", async () => {
    await createSystem(owner, { label: "Freezer" });
    await createSystem(owner, { label: "Freezer" });

    const result = await importFile(createCsv("date,system", "2018-03-25,Freezer"));

    expect(result).toMatchObject({ items: [{ systemId: null }], unknownSystems: ["Freezer"] });
  });

  test("reports the system and type names that it does not know", async () => {
    const result = await importFile(createCsv("date,system,type", "2018-03-25,Pool,Upgrade"));

    expect(result).toMatchObject({ unknownSystems: ["Pool"], unknownTypes: ["Upgrade"] });
  });
});

describe("duplicates", () => {
  test("keeps two identical rows of one file and adds neither again", async () => {
    const file = createCsv(HEADER, FAUCET_ROW, FAUCET_ROW, GUTTER_ROW);
    await importFile(file);

    const result = await importFile(file);

    expect(result).toMatchObject({ newCount: 0, duplicateCount: 3 });
    expect(await listEntries()).toHaveLength(3);
  });

  test("adds only the rows that were appended to the file", async () => {
    await importFile(createCsv(HEADER, FAUCET_ROW));

    const result = await importFile(createCsv(HEADER, FAUCET_ROW, FAUCET_ROW, GUTTER_ROW));

    expect(result.items.map(({ isDuplicate }) => isDuplicate)).toEqual([true, false, false]);
  });

  test.each([
    ["cost", "2018-03-25,Faucet,70.00,Ace"],
    ["vendor", "2018-03-25,Faucet,61.20,Corner Store"],
  ])("adds a row that differs only in its %s", async (_field, row) => {
    await importFile(createCsv(`${HEADER},vendor`, `${FAUCET_ROW},Ace`));

    const result = await importFile(createCsv(`${HEADER},vendor`, row));

    expect(result.newCount).toBe(1);
  });

  test("stores the rows once when the file is sent twice at once", async () => {
    const file = createCsv(HEADER, FAUCET_ROW);

    await Promise.all([importFile(file), importFile(file)]);

    expect(await listEntries()).toHaveLength(1);
  });

  test("recognizes a row saved again with another separator and spelling", async () => {
    await importFile(createCsv(HEADER, FAUCET_ROW));

    const result = await importFile(createCsv("Date;Description;Cost", "25.03.2018;FAUCET;61,2"));

    expect(result.newCount).toBe(0);
  });

  test("recognizes a row whose entry was edited after the import", async () => {
    await importFile(createCsv(HEADER, FAUCET_ROW));
    const [entry] = await listEntries();
    await getBody(
      owner.patch(`/entries/${entry.id}`, { version: 1, description: "Kitchen faucet" }),
    );

    const result = await importFile(createCsv(HEADER, FAUCET_ROW));

    expect(result.newCount).toBe(0);
  });

  test("recognizes a row that the owner had entered by hand", async () => {
    await createEntry(owner, { date: "2018-03-25", description: "Faucet", costCents: 6120 });

    const result = await importFile(createCsv(HEADER, FAUCET_ROW));

    expect(result.newCount).toBe(0);
  });

  test("adds a row again after its entry was deleted", async () => {
    await importFile(createCsv(HEADER, FAUCET_ROW));
    const [entry] = await listEntries();
    await getBody(owner.delete(`/entries/${entry.id}`));

    const result = await importFile(createCsv(HEADER, FAUCET_ROW));

    expect(result.newCount).toBe(1);
  });
});
