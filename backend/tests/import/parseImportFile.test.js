import { LIMITS } from "@homestamp/domain/limits";
import { parseImportFile } from "../../services/import/parseImportFile.js";
import { createCsv } from "./importFile.js";

const HEADER = "date,description,cost";
const FAUCET = { date: "2018-03-25", description: "Café faucet", costCents: 128450 };

function parseFile(file, options) {
  return parseImportFile(file, { today: "2027-01-10", ...options });
}

function getError(file, options) {
  try {
    return { rows: parseFile(file, options).rows };
  } catch (error) {
    return error;
  }
}

describe("file layout", () => {
  test.each([
    ["semicolons and a decimal comma", "date;description;cost\n25.03.2018;Café faucet;1284,50"],
    ["tabs", "date\tdescription\tcost\n2018-03-25\tCafé faucet\t1,284.50"],
    [
      "a byte order mark, CRLF and a title",
      `\uFEFFRepairs\r\n\r\n${HEADER}\r\n2018-03-25,Café faucet,1284.50\r\n`,
    ],
    ["a dated title", `Saved on,2024-05-01\n${HEADER}\n2018-03-25,Café faucet,1284.50`],
    ["an Excel separator line", "sep=;\ndate;description;cost\n2018-03-25;Café faucet;1284.50"],
    ["empty rows", `${HEADER}\n,,\n\n2018-03-25,Café faucet,1284.50\n,,\n`],
    [
      "other header names and order",
      " AMOUNT ($) ,Work Done,service_date\n1284.50,Café faucet,2018-03-25",
    ],
    ["unknown header names", "Datum,Arbeit,Betrag\n2018-03-25,Café faucet,1284.50"],
    ["no header", "2018-03-25,Café faucet,1284.50"],
    ["a total row", `${HEADER}\n2018-03-25,Café faucet,1284.50\nTotal,,1284.50`],
    ["a trailing separator on every entry", `${HEADER}\n2018-03-25,Café faucet,1284.50,`],
    ["costs in cents", "date,description,costCents\n2018-03-25,Café faucet,128450"],
  ])("reads a file with %s", (_name, text) => {
    expect(parseFile(Buffer.from(text)).rows).toMatchObject([FAUCET]);
  });

  test("reads a file that has only dates and costs", () => {
    const { rows } = parseFile(createCsv("date;cost", "25.03.2018;61,20"));

    expect(rows).toMatchObject([{ date: "2018-03-25", costCents: 6120, description: "" }]);
  });

  test("keeps an inch mark in an unquoted cell", () => {
    const { rows } = parseFile(createCsv(HEADER, '2018-03-25,3/4" valve,19.99'));

    expect(rows).toMatchObject([{ description: '3/4" valve', costCents: 1999 }]);
  });

  test("adds the notes below the description", () => {
    const { rows } = parseFile(
      createCsv("date,description,notes", "2018-03-25,Faucet,Under warranty"),
    );

    expect(rows[0].description).toBe("Faucet\nUnder warranty");
  });

  test("takes the description from a name column beside the notes", () => {
    const { rows } = parseFile(createCsv("Name,Notes,Date", "Faucet,Under warranty,2018-03-25"));

    expect(rows[0].description).toBe("Faucet\nUnder warranty");
  });

  test("does not take an estimate for the cost", () => {
    const { rows } = parseFile(createCsv("Date,Project,Estimate", "2018-03-25,Roof,$900.00"));

    expect(rows[0].costCents).toBeNull();
  });

  test("reports the skipped total row", () => {
    const file = createCsv(HEADER, "2018-03-25,Faucet,5", ",Grand total,5");

    expect(parseFile(file).skippedRows).toEqual([3]);
  });

  test("ignores empty rows after the data, however many", () => {
    const file = createCsv(HEADER, "2018-03-25,Faucet,5", ",,\n".repeat(100_000));

    expect(parseFile(file).rows).toHaveLength(1);
  });
});

describe("refused files", () => {
  const text = `${HEADER}\n2018-03-25,Café,5`;

  test.each([
    ["Windows-1252 text", Buffer.from(text, "latin1"), "import_not_utf8"],
    ["UTF-16 text", Buffer.from(HEADER, "utf16le"), "import_not_utf8"],
    ["an empty file", Buffer.alloc(0), "import_no_rows"],
    ["a header without rows", createCsv(HEADER), "import_no_rows"],
    ["an unclosed quote", createCsv(text, '2018-03-26,"Roof,5'), "import_unclosed_quote"],
    ["no date column", createCsv("description,cost", "Faucet,5"), "import_columns_required"],
    ["two cost columns", createCsv("date,cost,cost", "2018-03-25,5,6"), "import_columns_required"],
    [
      "a cost beside a total",
      createCsv("date,quantity,cost,total", "2018-03-25,3,20,60"),
      "import_columns_required",
    ],
    [
      "a due date as the only date",
      createCsv("task,next due,cost", "Gutters,2018-03-25,5"),
      "import_columns_required",
    ],
    ["too many bytes", Buffer.alloc(LIMITS.importBytes + 1, "a"), "import_file_too_large"],
    [
      "too many rows",
      createCsv(text, "2018-03-25,Roof,5\n".repeat(LIMITS.importRows)),
      "import_too_many_rows",
    ],
  ])("refuses %s", (_name, file, code) => {
    expect(getError(file).code).toBe(code);
  });

  test("refuses a chosen column that the file does not have", () => {
    const error = getError(createCsv(text), { chosenColumns: { cost: 3 } });

    expect(error.details.fields).toEqual(["cost"]);
  });
});

describe("invalid rows", () => {
  test.each([
    [",Roof,5", "date", "missing_date"],
    ["2019-02-29,Roof,5", "date", "invalid_date"],
    ["2027-01-11,Roof,5", "date", "future_date"],
    ["1899-12-31,Roof,5", "date", "date_too_early"],
    ["2018-03-25,Roof,1.2.3", "cost", "invalid_cost"],
    ["2018-03-25,Roof,$1,284.50", "4", "extra_cells"],
    ["2018-03-25,61.20", "description", "missing_cells"],
    ["2018-03-25,Roof,1,", "4", "extra_cells"],
    [`2018-03-25,${"a".repeat(LIMITS.textLength + 1)},5`, "description", "description_too_long"],
  ])("names the column and the cause of invalid row %#", (line, column, code) => {
    const error = getError(createCsv(HEADER, "2018-03-25,Faucet,5", line));

    expect(error.details.problems).toMatchObject([{ row: 3, column, code }]);
  });

  test("refuses an unquoted amount whose thousands end in the vendor column", () => {
    const error = getError(createCsv("date,cost,vendor", "2018-03-25,$1,284.50"));

    expect(error.details.problems).toMatchObject([{ row: 2, column: "cost", code: "extra_cells" }]);
  });

  test("refuses a vendor that is too long", () => {
    const file = createCsv("date,vendor", `2018-03-25,${"a".repeat(LIMITS.nameLength + 1)}`);

    expect(getError(file).details.problems).toMatchObject([{ code: "vendor_too_long" }]);
  });

  test("numbers rows as a spreadsheet does", () => {
    const file = createCsv("Title", "", HEADER, '2018-03-25,"Two\nlines",5', "", "soon,Roof,5");

    expect(getError(file).details.problems).toMatchObject([{ row: 6 }]);
  });

  test("does not take a first entry with an invalid date for the header", () => {
    const file = createCsv(
      "2020-13-40,Roof,900.00",
      "2018-03-25,Faucet,5.00",
      "2018-03-26,Sink,5.00",
    );

    expect(getError(file).details.problems).toMatchObject([{ row: 1, code: "invalid_date" }]);
  });
});

describe("date order", () => {
  test("asks for the order when every date reads both ways", () => {
    const error = getError(createCsv(HEADER, "03/04/2018,Faucet,5"));

    expect(error.code).toBe("import_date_order_required");
    expect(error.details.choices).toEqual([
      { order: "month_first", date: "2018-03-04" },
      { order: "day_first", date: "2018-04-03" },
    ]);
  });

  test("takes the order from a date that reads only one way", () => {
    const { rows } = parseFile(createCsv(HEADER, "03/04/2018,Faucet,5", "25/04/2018,Roof,5"));

    expect(rows[0].date).toBe("2018-04-03");
  });

  test("does not ask when both orders give the same date", () => {
    expect(parseFile(createCsv(HEADER, "04/04/2018,Faucet,5")).rows[0].date).toBe("2018-04-04");
  });

  test("refuses a file that mixes two orders", () => {
    const file = createCsv(HEADER, "04/25/2018,Faucet,5", "25/04/2018,Roof,5");

    expect(getError(file).details.problems).toMatchObject([{ row: 3, code: "other_date_order" }]);
  });
});
