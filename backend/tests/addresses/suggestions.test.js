import fc from "fast-check";
import { listFictionalHomes } from "../../dev/fictionalHomes.js";
import { addressSample } from "../../dev/sampleData/addressSample.js";
import { addPublicRecord } from "../support/addPublicRecord.js";
import { getBody } from "../support/apiClient.js";
import { useTestServer } from "../support/testServer.js";

const STREET_LINES = [
  "6615 N 85TH ST",
  "315 FIFTH ST",
  "3943 W BLUE MOUND RD",
  "53R CEDAR ST",
  "168-170 WEBSTER AVE",
  ...Array.from({ length: 12 }, (_, index) => `925 H ST NW #${101 + index}`),
];

const server = useTestServer();

async function suggest(query) {
  return (await getBody(server.guest.get("/addresses").query({ query }))).items;
}

async function suggestStreets(query) {
  return (await suggest(query)).map(({ street }) => street);
}

beforeAll(async () => {
  await addressSample.add(server.dependencies);
  for (const address of STREET_LINES) await addPublicRecord(server.database, { address });
});

test("lists the addresses that start with the text", async () => {
  expect(await suggest("418 ald")).toEqual([
    {
      address: "418 Alden Court, Salem, OR 97301",
      street: "418 Alden Court",
      locality: "Salem, OR 97301",
      isSample: true,
    },
    {
      address: "418 Alder Street, Portland, OR 97214",
      street: "418 Alder Street",
      locality: "Portland, OR 97214",
      isSample: true,
    },
  ]);
});

test.each([
  ["an unfinished street type", "418 alder stre", "418 Alder Street"],
  ["an unfinished city", "418 ald, sal", "418 Alden Court"],
  ["an unfinished direction", "6615 nor", "6615 N 85th Street"],
  ["an unfinished ordinal", "6615 n 85t", "6615 N 85th Street"],
  ["an unfinished ordinal word", "315 fif", "315 Fifth Street"],
  ["a name that starts like a street type", "3943 w bl", "3943 W Blue Mound Road"],
  ["a missing direction", "6615 85th st", "6615 N 85th Street"],
  ["a missing number suffix", "53 cedar", "53R Cedar Street"],
  ["one number of a range", "168 web", "168-170 Webster Avenue"],
  ["a unit", "925 h st nw apt 112", "925 H Street NW, Unit 112"],
  ["swapped letters", "170 Wesbter Ave", "168-170 Webster Avenue"],
  ["a misspelled street type", "170 Webster Avenoo", "168-170 Webster Avenue"],
  ["a misspelled city", "170 Webster Ave, Protland", "168-170 Webster Avenue"],
])("suggests the one address for %s", async (_, query, expectedStreet) => {
  expect(await suggestStreets(query)).toEqual([expectedStreet]);
});

test.each([
  ["empty text", ""],
  ["no house number", "alder street"],
  ["another state", "418 Alder St, Portland, ME"],
  ["another numbered street", "6615 N 86th St"],
  ["a name too long to compare", `418 ${"mlk ".repeat(45)}`],
])("suggests nothing for %s", async (_, query) => {
  expect(await suggest(query)).toEqual([]);
});

test("lists at most 8 addresses", async () => {
  expect(await suggest("925 H St")).toHaveLength(8);
});

test("suggests a home at every keystroke after its house number", async () => {
  const homes = fc.constantFrom(...listFictionalHomes());
  await fc.assert(
    fc.asyncProperty(homes, fc.nat(50), async (home, characterCount) => {
      const address = `${home.address}, ${home.city}, ${home.state} ${home.zip}`;

      const suggestions = await suggest(address.slice(0, address.indexOf(" ") + characterCount));

      expect(suggestions).toContainEqual(expect.objectContaining({ address }));
    }),
    { seed: 418, numRuns: 60 },
  );
});

test.each(["/addresses?query=418", "/lookup?address=418"])(
  "returns 429 for %s past its rate limit",
  async (path) => {
    await server.guest.get(path);
    await server.database.query("UPDATE rate_limits SET points = 1000");

    const { status } = await server.guest.get(path);

    expect(status).toBe(429);
  },
);
