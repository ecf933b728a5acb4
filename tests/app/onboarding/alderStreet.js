const address = "418 Alder Street, Portland, OR 97214";

export const ALDER_SUGGESTION = {
  address,
  street: "418 Alder Street",
  locality: "Portland, OR 97214",
  isSample: true,
};

export const ALDER_RECORD = {
  address,
  yearBuilt: 1964,
  sqft: 1840,
  beds: 3,
  baths: 2.5,
  heating: "forced_air",
  roofYear: null,
  lat: 45.51,
  lng: -122.64,
  source: { name: "Sample County Assessor", isSample: true },
};
