import { readFile } from "node:fs/promises";
import { getButton, getText, pickOption } from "./support/actions";
import { listOwnEntries } from "./support/entries";
import { expect, test } from "./support/fixtures";
import { chooseCsv } from "./support/uploads";

const HEADER = "date,description,cost";

test("a file with an invalid row is corrected and imported twice", async ({ page, owner }) => {
  const createFile = (thirdDate) =>
    `${HEADER}\n2018-03-25,Faucet,61.20\n2019-03-01,Gutters,180\n${thirdDate},Roof,900`;
  await page.goto("/import");

  await chooseCsv(page, createFile("2020-13-40"));
  await expect(getText(page, "Row 4, column date")).toBeVisible();
  expect(await listOwnEntries(owner)).toEqual([]);

  await chooseCsv(page, createFile("2020-12-04"));
  await getButton(page, "Import 3 entries").click();
  await expect(getText(page, "3 entries added")).toBeVisible();

  await chooseCsv(page, createFile("2020-12-04"));
  await expect(getText(page, "Every row of this file is already in your record.")).toBeVisible();
  expect(await listOwnEntries(owner)).toHaveLength(3);
});

test("the owner chooses the date order and corrects a column", async ({ page, owner }) => {
  await page.goto("/import");
  await chooseCsv(page, `${HEADER},With tax\n03/04/2018,Faucet,60,64.20`);

  await page.getByRole("radio", { name: /April 3, 2018/ }).click();
  await getButton(page, /Columns/).click();
  await pickOption(page, "Cost", "With tax");
  await getButton(page, "Use these columns").click();
  await expect(getText(page, "$64.20")).toBeVisible();
  await getButton(page, "Import 1 entry").click();

  await expect
    .poll(() => listOwnEntries(owner))
    .toMatchObject([{ date: "2018-04-03", costCents: 6420 }]);
});

for (const timezoneId of ["America/Los_Angeles", "Europe/Berlin", "Pacific/Auckland"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("an imported date is stored and shown unchanged", async ({ page, owner }) => {
      await page.goto("/import");
      await chooseCsv(page, `${HEADER}\n2019-03-01,Gutters,180`);

      await getButton(page, "Import 1 entry").click();
      await getButton(page, "Open timeline").click();

      await expect(getButton(page, /Gutters/)).toContainText("Mar 1, 2019");
      expect(await listOwnEntries(owner)).toMatchObject([{ date: "2019-03-01" }]);
    });
  });
}

test("the owner exports the record from Account", async ({ page, sampleOwner }) => {
  await page.goto("/account");
  await getButton(page, "Export your record").click();

  const download = page.waitForEvent("download");
  await getButton(page, "Export ZIP file").click();

  expect((await download).suggestedFilename()).toContain(sampleOwner.home.address.split(" ")[0]);
  // A ZIP file stores its file names uncompressed.
  const zip = await readFile(await (await download).path(), "latin1");
  for (const name of ["entries.csv", "home.json", "report.pdf", "record.json", "photos/"]) {
    expect(zip.includes(name), name).toBe(true);
  }
});
