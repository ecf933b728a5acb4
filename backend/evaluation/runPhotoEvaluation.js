import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { createOcr } from "../adapters/ocr/createOcr.js";
import { resolveArgumentPath } from "../config.js";

// Later than every generated date, so that due dates and return deadlines stay candidates.
const TODAY = "2027-01-01";
// A loaded machine must not change the result.
const OCR_OPTIONS = { timeoutMs: 300_000 };

function parseOptions(layoutSets) {
  const { values } = parseArgs({
    options: {
      layouts: { type: "string", default: "held-out" },
      count: { type: "string", default: "60" },
      seed: { type: "string", default: "evaluation" },
      output: { type: "string" },
    },
  });
  const photoCount = Number(values.count);
  if (!(values.layouts in layoutSets) || !Number.isInteger(photoCount) || photoCount < 1) {
    console.error("--layouts must be held-out or development, and --count a positive integer");
    process.exit(2);
  }
  return { ...values, photoCount, layouts: Object.entries(layoutSets[values.layouts]) };
}

async function savePhoto(outputArgument, { name, jpeg, text }) {
  const outputDirectory = resolveArgumentPath(outputArgument);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, `${name}.jpg`), jpeg);
  await writeFile(path.join(outputDirectory, `${name}.txt`), text);
}

function calculateRates(results) {
  const getRate = (metric) => results.filter((result) => result[metric]).length / results.length;
  return Object.fromEntries(
    Object.keys(results[0]).map((metric) => [metric, Number(getRate(metric).toFixed(3))]),
  );
}

/**
 * Reads generated photos, prints each miss, then prints the rates as one line of JSON.
 * Arguments: [--layouts held-out|development] [--count 60] [--seed TEXT] [--output DIRECTORY]
 *
 * @param {object} evaluation
 * @param {Record<string, Record<string, object>>} evaluation.layoutSets Layouts by set and name.
 * @param {(layout: object, seed: string) => Promise<{jpeg: Buffer, expected: object}>} evaluation.generatePhoto
 * @param {(text: string, today: string) => object} evaluation.parseText
 * @param {(reading: object, expected: object) => Record<string, boolean>} evaluation.gradeReading
 *   Each metric is true for a good result.
 */
export async function runPhotoEvaluation({ layoutSets, generatePhoto, parseText, gradeReading }) {
  const { layouts, photoCount, seed, output } = parseOptions(layoutSets);
  const ocr = createOcr();
  const results = [];
  for (let index = 0; index < photoCount; index += 1) {
    const [layoutName, layout] = layouts[index % layouts.length];
    const name = `${index}-${layoutName}`;
    const { jpeg, expected } = await generatePhoto(layout, `${seed}/${index}`);
    const text = await ocr.readText(jpeg, OCR_OPTIONS);
    const reading = parseText(text, TODAY);
    const result = gradeReading(reading, expected);
    results.push(result);
    if (output) await savePhoto(output, { name, jpeg, text });
    if (Object.values(result).includes(false)) {
      console.log(`${name}: expected ${JSON.stringify(expected)}; read ${JSON.stringify(reading)}`);
    }
  }
  await ocr.close();
  console.log(JSON.stringify({ photoCount, ...calculateRates(results) }));
}
