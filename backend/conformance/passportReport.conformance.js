import { execFileSync } from "node:child_process";
import { createAnchoredRecord, downloadFile } from "../tests/passport/passportFactories.js";
import { createEntry } from "../tests/support/factories.js";
import { useTestServer } from "../tests/support/testServer.js";

// Poppler's pdftotext reads the report as a PDF viewer would.

const server = useTestServer();

async function readReportText(link) {
  const input = await downloadFile(server, link, "report.pdf");
  return execFileSync("pdftotext", ["-raw", "-", "-"], { input, encoding: "utf8" });
}

test.each([
  "Matches anchor of January 10, 2027",
  "Test ledger",
  "Installed 2011",
  "By the owner",
  "Replaced the chimney flashing",
  "$1,284.50",
])("shows %s", async (expectedText) => {
  const { link } = await createAnchoredRecord(server);

  expect(await readReportText(link)).toContain(expectedText);
});

test("leaves out what the link withholds", async () => {
  const { link } = await createAnchoredRecord(server, {});

  expect(await readReportText(link)).not.toMatch(/chimney|Sample Roofing|1,284/);
});

test("keeps markup as text", async () => {
  const { owner, link } = await createAnchoredRecord(server);
  const description = "<b>(unbalanced \\ endstream</b>";
  await createEntry(owner, { description });

  expect(await readReportText(link)).toContain(description);
});

test("continues a description that is longer than a page", async () => {
  const { owner, link } = await createAnchoredRecord(server);
  const lines = Array.from({ length: 200 }, (_, index) => `Step ${index}`);
  await createEntry(owner, { description: lines.join("\n") });

  expect((await readReportText(link)).match(/Step \d+/g)).toEqual(lines);
});

test.each(["Zakład", "Сантехник", "Υδραυλικός", "东方装修", "김철수", "🔧"])(
  "prints the vendor %s",
  async (vendor) => {
    const { owner, link } = await createAnchoredRecord(server);
    await createEntry(owner, { vendor });

    expect(await readReportText(link)).toContain(vendor);
  },
);

test("says where to read text that it cannot print", async () => {
  const { owner, link } = await createAnchoredRecord(server);
  await createEntry(owner, { vendor: "سباكة" });

  expect(await readReportText(link)).toContain("Text that isn't printed");
});
