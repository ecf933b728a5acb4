// A fictional home. Ages count back from the day that the sample is added. A system without
// `addedDaysAgo` is created with the home.

export const OWNER_HOME = {
  address: "1052 Cedarbrim Court, Portland, OR 97214",
  yearBuilt: 1963,
  beds: 3,
  baths: 2,
  heating: "forced_air",
};

export const HOME_AGE_DAYS = 1900;

export const OWNER_SYSTEMS = {
  roof: { kind: "roof", label: "Roof", ageYears: 16 },
  furnace: {
    kind: "hvac",
    subtype: "gas_furnace",
    label: "Furnace",
    ageYears: 14,
    brand: "Carrier",
    model: "59SC5A060",
    serialNumber: "SAMPLE-4012A1732",
  },
  waterHeater: {
    kind: "water_heater",
    subtype: "electric_tank",
    label: "Water heater",
    ageYears: 10,
  },
  electrical: {
    kind: "electrical",
    subtype: "service_panel",
    label: "Electrical panel",
    ageYears: 21,
  },
  plumbing: { kind: "plumbing", subtype: "copper_pipe", label: "Plumbing", ageYears: 38 },
  refrigerator: {
    kind: "appliance",
    subtype: "refrigerator",
    label: "Refrigerator",
    ageYears: 9,
    addedDaysAgo: 1880,
    brand: "Whirlpool",
    model: "WRF535SWHZ",
    serialNumber: "SAMPLE-K8142907",
  },
  washer: {
    kind: "appliance",
    subtype: "washer",
    label: "Washer",
    ageYears: 0,
    addedDaysAgo: 706,
    warrantyDays: 730,
    brand: "LG",
    model: "WM4000HWA",
    serialNumber: "SAMPLE-302KW7741",
  },
  dishwasher: {
    kind: "appliance",
    subtype: "dishwasher",
    label: "Dishwasher",
    ageYears: 0,
    addedDaysAgo: 22,
    warrantyDays: 365,
    brand: "Bosch",
    model: "SHX78CM5N",
    serialNumber: "SAMPLE-FD061200",
  },
};
