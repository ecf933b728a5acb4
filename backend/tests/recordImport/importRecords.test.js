import { jest } from "@jest/globals";
import { importRecords } from "../../services/recordImport/importRecords.js";
import { useTestServer } from "../support/testServer.js";
import { buildMapping, HEADER, useTemporaryDirectory } from "./importHarness.js";

const CLEAN_FILE = `${HEADER}\n1,12 Oak St,1950,1840\n2,14 Oak St,1960,900\n`;

const server = useTestServer();
const directory = useTemporaryDirectory();
const reporter = { onProgress: jest.fn(), onSkip: jest.fn(), onWarning: jest.fn() };

async function importFile(content, mapping = buildMapping()) {
  await directory.writeFiles({ "homes.csv": content });
  return importRecords(server.dependencies, { mapping, directory: directory.path, reporter });
}

async function lookUp(address) {
  return (await server.guest.get("/lookup").query({ address })).body;
}

beforeEach(async () => {
  jest.clearAllMocks();
  await server.database.query("DELETE FROM record_sources");
});

test("stores the mapped facts under the source's name", async () => {
  await importFile(CLEAN_FILE);

  expect(await lookUp("12 Oak St")).toMatchObject({
    address: "12 Oak Street, Salem, OR",
    yearBuilt: 1950,
    sqft: 1840,
    roofYear: null,
    source: { name: "Salem assessor", isSample: false },
  });
});

test.each([
  ["a byte order mark and CRLF", `\uFEFF${CLEAN_FILE.replaceAll("\n", "\r\n")}`],
  ["a title and empty rows", `Assessor export\n\n${CLEAN_FILE},,,\n`],
  ["other column order and case", "area , YEAR,id,address\n1840,1950,1,12 Oak St"],
  ["a thousands separator", `${HEADER}\n1,12 Oak St,1950,"1,840"`],
  ["an exponent", `${HEADER}\n1,12 Oak St,1950,1.84E+03`],
  ["the locality in the address", `${HEADER}\n1,"12 Oak St, Salem, OR 97301",1950,1840`],
])("reads a file with %s", async (_, content) => {
  await importFile(content);

  expect(await lookUp("12 Oak St")).toMatchObject({ yearBuilt: 1950, sqft: 1840 });
});

test("reads the mapping's delimiter", async () => {
  await importFile(CLEAN_FILE.replaceAll(",", ";"), buildMapping({}, { delimiter: ";" }));

  expect(await lookUp("12 Oak St")).toMatchObject({ yearBuilt: 1950 });
});

test("a repeated import replaces the earlier records", async () => {
  await importFile(CLEAN_FILE);

  const counts = await importFile(`${HEADER}\n1,12 Oak St,1951,1840`);

  expect(counts).toMatchObject({ previousRecordCount: 2, recordCount: 1 });
  expect(await lookUp("12 Oak St")).toMatchObject({ yearBuilt: 1951 });
});

test("leaves the records of another source", async () => {
  await importFile(CLEAN_FILE);

  await importFile(`${HEADER}\n1,5 Elm St,1970,700`, buildMapping({}, { id: "other" }));

  expect(await lookUp("12 Oak St")).toMatchObject({ yearBuilt: 1950 });
});

test("keeps the last row of a repeated id, also in a later batch", async () => {
  const rows = Array.from({ length: 2100 }, (_, index) => `${index},${index + 1} Oak St,1950,900`);

  await importFile([HEADER, ...rows, "11,12 Oak St,1999,900"].join("\n"));

  expect(await lookUp("12 Oak St")).toMatchObject({ yearBuilt: 1999 });
});

test("reports the position that it has read to", async () => {
  await importFile(CLEAN_FILE);

  expect(reporter.onProgress).toHaveBeenLastCalledWith("homes.csv line 3");
});

test("reports a skipped row with its line and reason", async () => {
  await importFile(`${CLEAN_FILE}3,Oak St,1970,700`);

  expect(reporter.onSkip.mock.calls).toEqual([
    ["homes.csv line 4", '"Oak St" lacks a house number or a street'],
  ]);
});

test("leaves out rows that the include filter does not list", async () => {
  const counts = await importFile(CLEAN_FILE, buildMapping({ include: { Year: ["1950"] } }));

  expect(counts).toMatchObject({ recordCount: 1, excludedCount: 1, skippedCount: 0 });
});

test("reads a code that was saved with a decimal point", async () => {
  const mapping = buildMapping({ include: { Year: ["1950"] } });

  const counts = await importFile(`${HEADER}\n1,12 Oak St,1950.0,900`, mapping);

  expect(counts.recordCount).toBe(1);
});

test("reads a local street type as the mapping defines it", async () => {
  const mapping = buildMapping({}, { streetTypes: { PK: "PKWY" } });

  await importFile(`${HEADER}\n1,12 River Pk,1950,900`, mapping);

  expect(await lookUp("12 River Pk")).toMatchObject({ address: "12 River Parkway, Salem, OR" });
});

test("ignores a ZIP of another state", async () => {
  const mapping = buildMapping({ fields: { id: "Id", address: "Address", zip: "Zip" } });

  await importFile("Id,Address,Zip\n1,12 Oak St,02139", mapping);

  expect(await lookUp("12 Oak St")).toMatchObject({ address: "12 Oak Street, Salem, OR" });
});

test("does not split a hyphenated number unless the mapping has ranges", async () => {
  await importFile(`${HEADER}\n1,37-45 Oak St,1950,900`);

  expect(await lookUp("37 Oak St")).toMatchObject({ code: "address_not_found" });
});

describe("joins", () => {
  const mapping = buildMapping(
    {
      joins: [
        { as: "units", file: "units.csv", column: "Lot", equals: "Id" },
        { as: "points", file: "points.csv", column: "Id", equals: "units.Point" },
      ],
      fields: {
        id: "Id",
        address: "points.Address",
        unit: "units.Unit",
        zip: "points.Zip",
        yearBuilt: "Year",
      },
    },
    { city: "Cambridge", state: "MA" },
  );

  beforeEach(async () => {
    await directory.writeFiles({
      "units.csv": "Lot,Point,Unit\n1,a,5\n1,b,5",
      "points.csv": "Id,Address,Zip\na,12 Oak St,2139\nb,1 Elm St,02139",
    });
    await importFile("Id,Year\n1,1950\n2,1960", mapping);
  });

  test.each(["12 Oak Street", "1 Elm Street"])("give a home the address %s", async (street) => {
    expect(await lookUp(`${street} #5`)).toMatchObject({
      address: `${street}, Unit 5, Cambridge, MA 02139`,
      yearBuilt: 1950,
    });
  });

  test("skip a row whose address has no match", () => {
    expect(reporter.onSkip.mock.calls).toEqual([
      ["homes.csv line 3", "the address is empty or its join has no match"],
    ]);
  });
});

describe.each([
  ["a short row", `${CLEAN_FILE}3,16 Oak St`, "line 4: expected 4 columns; received 2"],
  [
    "an unclosed quote",
    `${CLEAN_FILE}3,"16 Oak St,1,1\n4,18 Oak St,1,1`,
    "line 4: Quote Not Closed",
  ],
  ["text as a number", `${CLEAN_FILE}3,16 Oak St,old,1`, "line 4: yearBuilt must be a number"],
  [
    "Latin-1 text",
    Buffer.from(`${CLEAN_FILE}3,16 Peña St,1,1`, "latin1"),
    "line 4: Address is not UTF-8",
  ],
  ["a missing column", "Id,Address,Year\n1,12 Oak St,1950", "the header lacks Area"],
  ["no rows", HEADER, "no row passes include"],
])("a file with %s", (_, content, expectedMessage) => {
  test("is refused with the cause", async () => {
    await expect(importFile(content)).rejects.toThrow(expectedMessage);
  });

  test("leaves the earlier records", async () => {
    await importFile(`${HEADER}\n1,12 Oak St,1900,700`);

    await expect(importFile(content)).rejects.toThrow();

    expect(await lookUp("12 Oak St")).toMatchObject({ yearBuilt: 1900 });
  });
});
