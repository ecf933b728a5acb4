const MEGABYTE = 1024 * 1024;

/** Input limits. The OpenAPI file repeats those that a schema can express. */
export const LIMITS = {
  jsonBodyBytes: 256 * 1024,
  photoBytes: 10 * MEGABYTE,
  photoPixels: 50_000_000,
  photoLongEdgePixels: 2048,
  photosPerEntry: 10,
  photosPerDiagnosis: 4,
  textLength: 4000,
  nameLength: 200,
  addressLength: 200,
  minPasswordLength: 8,
  maxCostCents: 1_000_000_000,
  earliestEntryDate: "1900-01-01",
  earliestYear: 1600,
  maxSqft: 100_000,
  maxRoomCount: 99,
  maxLifeYears: 200,
  entriesPerHome: 10_000,
  changesPerHome: 100_000,
  systemsPerHome: 500,
  tasksPerHome: 1000,
  homesPerAccount: 20,
  homesPerUnverifiedAccount: 1,
  importBytes: 5 * MEGABYTE,
  importRows: 5000,
};
