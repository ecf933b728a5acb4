import { addressSample } from "../../dev/sampleData/addressSample.js";
import { addPublicRecord } from "../support/addPublicRecord.js";
import { useTestServer } from "../support/testServer.js";

const WASHINGTON = { cityName: "Washington", state: "DC" };
const CAMBRIDGE = { cityName: "Cambridge", state: "MA", zip: "02140" };
const HOMES = [
  { address: "614 A STREET NE", ...WASHINGTON, zip: "20002", yearBuilt: 1901 },
  { address: "614 A STREET SE", ...WASHINGTON, zip: "20003", yearBuilt: 1902 },
  { address: "925 H STREET NW", unit: "504", ...WASHINGTON, zip: "20001", yearBuilt: 2013 },
  { address: "26 Clay St", ...CAMBRIDGE, yearBuilt: 1893 },
  { address: "2 Kirkland St", ...CAMBRIDGE, yearBuilt: 1850 },
  { address: "2 Kirkland Pl", ...CAMBRIDGE, yearBuilt: 1860 },
  { address: "7-13 Grant St", ...CAMBRIDGE, yearBuilt: 1870 },
  { address: "9 Grant St", ...CAMBRIDGE, yearBuilt: 1880 },
  { address: "22-24 Alberta Ter", unit: "24/1", ...CAMBRIDGE, yearBuilt: 1920 },
  { address: "16 Cushing St", ...CAMBRIDGE, yearBuilt: 1930 },
  { address: "16 Cushing St", ...CAMBRIDGE, yearBuilt: 1990 },
  { address: "6940 W VAN BUREN AV", cityName: "Milwaukee", state: "WI", yearBuilt: 1989 },
  { address: "418 Alden Ct", cityName: "Salem", state: "OR", zip: "97301", yearBuilt: 1955 },
];

const server = useTestServer();

const lookUp = (address) => server.guest.get("/lookup").query({ address });

beforeAll(async () => {
  await addressSample.add(server.dependencies);
  for (const home of HOMES) await addPublicRecord(server.database, home);
});

test("returns the facts and their source without a token", async () => {
  const { body } = await lookUp("418 alder st portland");

  expect(body).toEqual({
    address: "418 Alder Street, Portland, OR 97214",
    yearBuilt: 1964,
    sqft: 1840,
    beds: 3,
    baths: 2.5,
    heating: "forced_air",
    roofYear: 2011,
    lat: expect.closeTo(45.51, 1),
    lng: expect.closeTo(-122.64, 1),
    source: { name: "Fictional sample homes", isSample: true },
  });
});

test.each([
  ["its quadrant", "614 a street southeast", 1902],
  ["its unit", "925 H St NW #504", 2013],
  ["its number and street name alone", "26 clay", 1893],
  ["its ZIP beside a neighborhood", "26 Clay St, Porter Square, MA 02140", 1893],
  ["an inner number of its range", "11 Grant St", 1870],
  ["its own number inside a neighbor's range", "9 Grant St", 1880],
  ["its door and unit", "24 Alberta Ter Apt 1", 1920],
  ["a ZIP that its source does not publish", "6940 W Van Buren Ave 53220", 1989],
  ["a street name that ends in a city's name", "6940 W Van Buren", 1989],
  ["an address that a sample also has", "418 Alden Court", 1955],
])("finds a home by %s", async (_, address, expectedYearBuilt) => {
  const { body } = await lookUp(address);

  expect(body.yearBuilt).toBe(expectedYearBuilt);
});

test.each([
  ["another state", "26 Clay St, Cambridge, MD"],
  ["another city", "26 Clay St, Boston"],
  ["another city with the record's ZIP", "26 Clay St, Boston, MA 02140"],
  ["another ZIP", "26 Clay St, Cambridge, MA 02139"],
  ["a distant ZIP when the source has none", "6940 W Van Buren Ave, Milwaukee, WI 53703"],
  ["another street type", "26 Clay Ave"],
  ["another quadrant", "614 A St SW"],
  ["another unit", "925 H St NW #50"],
  ["a unit of a house", "26 Clay St #2"],
  ["a missing unit", "925 H St NW"],
  ["a missing direction", "6940 Van Buren Ave"],
  ["a missing street type that two streets fit", "2 Kirkland"],
  ["an address that two records share", "16 Cushing St"],
  ["a typing error", "26 Clai St"],
])("returns 404 for %s", async (_, address) => {
  const { status, body } = await lookUp(address);

  expect([status, body.code]).toEqual([404, "address_not_found"]);
});

describe("the details of a 404", () => {
  test("hold the tidied address when it can be entered by hand", async () => {
    const { body } = await lookUp("5 elm st boise id");

    expect(body.details).toEqual({ locatedAddress: "5 Elm Street, Boise, ID", suggestions: [] });
  });

  test("hold no address when it cannot be located", async () => {
    const { body } = await lookUp("5 elm st");

    expect(body.details.locatedAddress).toBeNull();
  });

  test("suggest each home that the text could mean", async () => {
    const { body } = await lookUp("614 A St, Washington, DC");

    expect(body.details.suggestions.map(({ street }) => street)).toEqual([
      "614 A Street NE",
      "614 A Street SE",
    ]);
  });

  test("do not suggest the address that just failed", async () => {
    const { body } = await lookUp("16 Cushing Street, Cambridge, MA 02140");

    expect(body.details.suggestions).toEqual([]);
  });
});

test("returns 400 for an address of more than 200 characters", async () => {
  const { status } = await lookUp(`12 ${"a".repeat(198)}`);

  expect(status).toBe(400);
});
