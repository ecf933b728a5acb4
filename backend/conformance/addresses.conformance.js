import { readFileSync } from "node:fs";
import { formatStreet } from "../services/addresses/normalizer/formatAddress.js";
import { parseStreetLine } from "../services/addresses/normalizer/parseAddress.js";
import { importRecords } from "../services/recordImport/importRecords.js";
import { loadMapping } from "../services/recordImport/loadMapping.js";
import { useTestServer } from "../tests/support/testServer.js";
import { getDataPath } from "./dataDirectory.js";

const CITY_NAMES = ["washington-dc", "cambridge-ma", "milwaukee-wi"];
const SUGGESTION_CATEGORIES = ["typo", "missing_direction"];
const MIN_CORRECT_COUNT = 58;
const IMPORT_TIMEOUT_MS = 300_000;

const cases = JSON.parse(readFileSync(getDataPath("records", "address-cases.json"), "utf8"));
const server = useTestServer();
const results = [];

async function lookUp(address) {
  const { status, body } = await server.guest.get("/lookup").query({ address });
  expect([200, 404]).toContain(status);
  return status === 200 ? body : null;
}

function isExpectedHome(record, { expectedAddress, expectedUnit, expectedYearBuilt }) {
  if (!record || !expectedAddress) return false;
  const street = formatStreet({ ...parseStreetLine(expectedAddress), unit: expectedUnit });
  return record.address.startsWith(`${street}, `) && record.yearBuilt === expectedYearBuilt;
}

async function isSuggested(addressCase) {
  const { body } = await server.guest.get("/addresses").query({ query: addressCase.inputAddress });
  const records = await Promise.all(body.items.map(({ address }) => lookUp(address)));
  return records.some((record) => isExpectedHome(record, addressCase));
}

/** @returns {Promise<"correct" | "missed" | "wrong_home">} */
async function getOutcome(addressCase) {
  const record = await lookUp(addressCase.inputAddress);
  if (record) return isExpectedHome(record, addressCase) ? "correct" : "wrong_home";
  if (!addressCase.expectedAddress) return "correct";
  const maySuggest = SUGGESTION_CATEGORIES.includes(addressCase.category);
  return maySuggest && (await isSuggested(addressCase)) ? "correct" : "missed";
}

function listInputs(outcome) {
  return results.filter((result) => result.outcome === outcome).map(({ input }) => input);
}

beforeAll(async () => {
  const reporter = { onProgress() {}, onSkip() {}, onWarning() {} };
  for (const name of CITY_NAMES) {
    const directory = getDataPath("records", name);
    const mapping = await loadMapping(name, directory);
    await importRecords(server.dependencies, { mapping, directory, reporter });
  }
  for (const addressCase of cases) {
    results.push({ input: addressCase.inputAddress, outcome: await getOutcome(addressCase) });
  }
}, IMPORT_TIMEOUT_MS);

test(`answers at least ${MIN_CORRECT_COUNT} typed addresses correctly`, () => {
  const correctCount = listInputs("correct").length;
  console.log(`${correctCount} of ${cases.length} correct; missed:`, listInputs("missed"));

  expect(correctCount).toBeGreaterThanOrEqual(MIN_CORRECT_COUNT);
});

test("returns no other home's facts", () => {
  expect(listInputs("wrong_home")).toEqual([]);
});
