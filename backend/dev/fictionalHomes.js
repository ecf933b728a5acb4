const LOCALITIES = [
  { city: "Portland", state: "OR", zip: "97214" },
  { city: "Portland", state: "OR", zip: "97202" },
  { city: "Salem", state: "OR", zip: "97301" },
  { city: "Beaverton", state: "OR", zip: "97005" },
  { city: "Vancouver", state: "WA", zip: "98660" },
];

/** Invented names, so that no sample holds the address of a real home. */
const STREETS = [
  "Alderwisp Street",
  "Aspenmere Lane",
  "Birchwhistle Avenue",
  "Cedarbrim Court",
  "Dovetail Hollow Road",
  "Elmquill Drive",
  "Fernlatch Way",
  "Gablewren Street",
  "Hearthmoss Place",
  "Junipergate Terrace",
];

const HOUSE_NUMBERS = [112, 205, 327, 431, 540, 663, 718, 829, 934, 1046];
const HEATING_TYPES = ["forced_air", "heat_pump", "forced_air", "hot_water", "electric"];

const FEATURED_HOMES = [
  {
    address: "418 Alder Street",
    ...LOCALITIES[0],
    yearBuilt: 1964,
    sqft: 1840,
    beds: 3,
    baths: 2.5,
    heating: "forced_air",
    roofYear: 2011,
  },
  {
    address: "418 Alden Court",
    ...LOCALITIES[2],
    yearBuilt: 1988,
    sqft: 1520,
    beds: 3,
    baths: 2,
    heating: "heat_pump",
    roofYear: 2016,
  },
];

/** Multiplying by a prime spreads the values without a random generator. */
function createFacts(index) {
  const yearBuilt = 1920 + ((index * 37) % 100);
  const beds = 2 + ((index * 7) % 4);
  return {
    yearBuilt,
    sqft: 400 + beds * 380 + ((index * 53) % 60) * 10,
    beds,
    baths: 1 + ((index * 11) % beds) / 2,
    heating: HEATING_TYPES[(index * 3 + beds) % HEATING_TYPES.length],
    // Many assessors publish no roof year.
    roofYear: index % 3 === 0 ? null : Math.max(yearBuilt, 1998 + ((index * 13) % 27)),
  };
}

/** The same 502 homes on every call: `{address, city, state, zip}` and their facts. */
export function listFictionalHomes() {
  const addresses = LOCALITIES.flatMap((locality, localityIndex) =>
    STREETS.flatMap((street, streetIndex) =>
      HOUSE_NUMBERS.map((houseNumber) => ({
        address: `${houseNumber + localityIndex * 1000 + streetIndex * 2} ${street}`,
        ...locality,
      })),
    ),
  );
  return [
    ...FEATURED_HOMES,
    ...addresses.map((address, index) => ({ ...address, ...createFacts(index) })),
  ];
}
