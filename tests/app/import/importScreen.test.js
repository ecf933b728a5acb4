import { LIMITS } from "@homestamp/domain/limits";
import { fireEvent, screen } from "@testing-library/react-native";

import { FakeApiError, FakeNetworkError } from "../../support/fakeServer";
import { pressButton, renderOwnerApp } from "../../support/renderApp";

const ROUTE = "POST /homes/:id/imports";
const FILE = { name: "history.csv", size: 100, uploadPart: "file" };
const LAYOUT = {
  headers: ["When", "Job", "Receipt no."],
  examples: ["3/25/2018", "Faucet", "17"],
  columns: {
    date: 0,
    description: 1,
    cost: null,
    vendor: null,
    type: null,
    system: null,
    notes: null,
  },
};
const ENTRY = {
  row: 2,
  type: "repair",
  date: "2018-03-25",
  description: "Faucet",
  vendor: null,
  costCents: 6120,
  systemId: null,
  isDuplicate: false,
};
const RESULT = {
  items: [ENTRY],
  newCount: 1,
  duplicateCount: 0,
  layout: LAYOUT,
  skippedRows: [],
  unknownTypes: [],
  unknownSystems: [],
};

function refuseWith(code, details) {
  return () => {
    throw Object.assign(new FakeApiError(400, code), { details });
  };
}

async function chooseFile(handleImport, file = FILE) {
  const app = await renderOwnerApp({
    arrange({ server, services }) {
      server.on(ROUTE, handleImport);
      services.documentPicker.pickFile.mockResolvedValue(file);
    },
    route: ["Import"],
  });
  await pressButton("Choose a CSV file");
  return app;
}

test("previews the entries with a dry run", async () => {
  const { server } = await chooseFile(() => RESULT);

  expect(await screen.findByText("Faucet")).toBeOnTheScreen();
  expect(server.listRequests(ROUTE)).toMatchObject([{ body: { dryRun: "true" } }]);
});

test("names the columns that are not imported", async () => {
  await chooseFile(() => RESULT);

  expect(await screen.findByText("Not imported: Receipt no.")).toBeOnTheScreen();
});

test("imports with the date order that was chosen for the preview", async () => {
  const choices = [
    { order: "month_first", date: "2018-03-04" },
    { order: "day_first", date: "2018-04-03" },
  ];
  const askOrder = refuseWith("import_date_order_required", {
    layout: LAYOUT,
    row: 2,
    value: "03/04/2018",
    choices,
  });
  const { server } = await chooseFile(({ body }) => (body.dateOrder ? RESULT : askOrder()));

  fireEvent.press(await screen.findByText("April 3, 2018"));
  await pressButton("Import 1 entry");

  expect(await screen.findByText("1 entry added")).toBeOnTheScreen();
  expect(server.listRequests(ROUTE).at(-1).body).toMatchObject({
    dryRun: "false",
    dateOrder: "day_first",
  });
});

test("names each invalid cell and does not offer the import", async () => {
  const problems = [{ row: 4, column: "When", code: "invalid_date", value: "2020-13-40" }];

  await chooseFile(
    refuseWith("import_invalid_rows", { layout: LAYOUT, problems, problemCount: 1 }),
  );

  expect(await screen.findByText("Row 4, column When")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Import \d/ })).toBeNull();
});

test("opens the column form when the columns are not recognized", async () => {
  await chooseFile(refuseWith("import_columns_required", { layout: LAYOUT, fields: ["cost"] }));

  expect(await screen.findByRole("button", { name: "Use these columns" })).toBeOnTheScreen();
});

test("says how to fix a file that is not UTF-8", async () => {
  await chooseFile(refuseWith("import_not_utf8"));

  expect(await screen.findByText(/Save As and then CSV UTF-8/)).toBeOnTheScreen();
});

test("refuses a file over the size limit without uploading it", async () => {
  const { server } = await chooseFile(() => RESULT, { ...FILE, size: LIMITS.importBytes + 1 });

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(server.listRequests(ROUTE)).toEqual([]);
});

test("stays on the introduction when the picker is cancelled", async () => {
  await chooseFile(() => RESULT, null);

  expect(screen.getByText("Bring in years of past work")).toBeOnTheScreen();
});

test("previews again on Retry after a connection failure", async () => {
  await chooseFile(jest.fn(() => RESULT).mockRejectedValueOnce(new FakeNetworkError()));

  await pressButton("Retry");

  expect(await screen.findByText("Faucet")).toBeOnTheScreen();
});

test("keeps the preview when the import fails, so that it can be sent again", async () => {
  const handleImport = jest
    .fn(() => RESULT)
    .mockReturnValueOnce(RESULT)
    .mockRejectedValueOnce(new FakeNetworkError());
  await chooseFile(handleImport);
  await pressButton("Import 1 entry");
  await screen.findByText(/connection/i);

  await pressButton("Import 1 entry");

  expect(await screen.findByText("1 entry added")).toBeOnTheScreen();
});
