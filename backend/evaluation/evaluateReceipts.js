// Usage: evaluateReceipts.js [--layouts held-out|development] [--count 60] [--seed TEXT] [--output DIRECTORY]
// Prints each miss, then the accuracy as one line of JSON.
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { createOcr } from "../adapters/ocr/createOcr.js";
import { resolveArgumentPath } from "../config.js";
import { parseReceipt } from "../services/reading/parseReceipt.js";
import { DEVELOPMENT_INVOICE_LAYOUTS } from "./receipts/developmentInvoiceLayouts.js";
import { DEVELOPMENT_STORE_LAYOUTS } from "./receipts/developmentStoreLayouts.js";
import { generateReceipt } from "./receipts/generateReceipt.js";
import { HELD_OUT_LAYOUTS } from "./receipts/heldOutLayouts.js";

// Later than every generated date, so that due dates and return deadlines stay candidates.
const TODAY = "2027-01-01";
const LAYOUT_SETS = {
  "held-out": HELD_OUT_LAYOUTS,
  development: { ...DEVELOPMENT_STORE_LAYOUTS, ...DEVELOPMENT_INVOICE_LAYOUTS },
};

const { values: options } = parseArgs({
  options: {
    layouts: { type: "string", default: "held-out" },
    count: { type: "string", default: "60" },
    seed: { type: "string", default: "evaluation" },
    output: { type: "string" },
  },
});
const receiptCount = Number(options.count);
if (!(options.layouts in LAYOUT_SETS) || !Number.isInteger(receiptCount) || receiptCount < 1) {
  console.error("--layouts must be held-out or development, and --count a positive integer");
  process.exit(2);
}

function compareReading(reading, { totalCents, date, vendor }) {
  return {
    totalAccuracy: reading.totalCents === totalCents,
    totalOfferedRate: [reading.totalCents, ...reading.otherAmountsCents].includes(totalCents),
    dateAccuracy: reading.date === date,
    vendorAccuracy: reading.vendor?.toLowerCase() === vendor.toLowerCase(),
  };
}

async function savePhoto(name, jpeg, text) {
  const outputDirectory = resolveArgumentPath(options.output);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, `${name}.jpg`), jpeg);
  await writeFile(path.join(outputDirectory, `${name}.txt`), text);
}

const layouts = Object.entries(LAYOUT_SETS[options.layouts]);
const ocr = createOcr();
const results = [];
for (let index = 0; index < receiptCount; index += 1) {
  const [layoutName, layout] = layouts[index % layouts.length];
  const name = `${index}-${layoutName}`;
  const { jpeg, purchase } = await generateReceipt(layout, `${options.seed}/${index}`);
  const text = await ocr.readText(jpeg);
  const reading = parseReceipt(text, TODAY);
  const result = compareReading(reading, purchase);
  results.push(result);
  if (options.output) await savePhoto(name, jpeg, text);
  if (Object.values(result).includes(false)) {
    console.log(
      `${name}: expected ${purchase.totalCents}, ${purchase.date}, ${purchase.vendor}; read ${JSON.stringify(reading)}`,
    );
  }
}
await ocr.close();

const getRate = (metric) =>
  Number((results.filter((result) => result[metric]).length / receiptCount).toFixed(3));
const rates = Object.keys(results[0]).map((metric) => [metric, getRate(metric)]);
console.log(JSON.stringify({ receiptCount, ...Object.fromEntries(rates) }));
