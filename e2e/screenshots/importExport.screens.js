import { getButton } from "../support/actions";
import { test } from "../support/fixtures";
import { captureSkeleton } from "../support/queryStates";
import { captureText } from "../support/screenshots";
import { chooseCsv } from "../support/uploads";

const HISTORY = `Date,Work done,Cost,Company,System,Invoice no.
3/25/2014,Replaced the kitchen faucet,161.20,Sample Hardware,Plumbing,1041
9/14/2017,Patched the flashing around the chimney and cleared the gutters,"1,250.00",Sample Roofing,Roof,88
5/2/2021,Pool pump rebuilt,340,,Pool,
11/8/2023,Furnace tune-up,129,Sample Heating & Air,HVAC,5520
Total,,"1,880.20",,,`;

const REFUSED_FILES = [
  { name: "import-date-order", content: "date,cost\n03/04/2018,60.00", text: "Which day is" },
  {
    name: "import-invalid-rows",
    content: "Date,Work,Cost\n2020-13-40,Roof,900\n2021-05-02,Pump,about 300\n,Paint,80",
    text: "Nothing was imported",
  },
  {
    name: "import-not-utf8",
    content: Buffer.from("date,work\n2020-01-02,Café", "latin1"),
    text: "can't import",
  },
];

test("import", async ({ page, context, owner }) => {
  await page.goto("/import");
  await captureText(page, "Bring in years", "import");
  await context.setOffline(true);
  await captureText(page, "Importing needs a connection", "import-offline");
  await context.setOffline(false);

  for (const { name, content, text } of REFUSED_FILES) {
    await chooseCsv(page, content);
    await captureText(page, text, name);
  }

  const heldRoute = new Promise((resolve) =>
    page.route(`**/homes/${owner.home.id}/imports`, resolve, { times: 1 }),
  );
  await chooseCsv(page, HISTORY);
  await captureSkeleton(page, "import-loading");
  await (await heldRoute).abort();
  await captureText(page, "Retry", "import-error");
  await getButton(page, "Retry").click();
  await captureText(page, "To add to", "import-preview");
  await captureText(page, "Furnace tune-up", "import-preview-end");
  await getButton(page, /Columns/).click();
  await captureText(page, "Use these columns", "import-columns");
  await getButton(page, "Use these columns").click();
  await getButton(page, "Import 4 entries").click();
  await captureText(page, "4 entries added", "import-result");
});

test("export", async ({ page, context, sampleOwner }) => {
  await page.goto("/export");
  await captureText(page, "What's inside", "export");

  const heldRoute = new Promise((resolve) =>
    page.route(`**/homes/${sampleOwner.home.id}/export`, resolve),
  );
  await getButton(page, "Export ZIP file").click();
  await captureText(page, "Downloading", "export-downloading");
  await (await heldRoute).abort();
  await captureText(page, "didn't finish", "export-error");
  await context.setOffline(true);
  await captureText(page, "Exporting needs a connection", "export-offline");
});
