// Regional Price Parities by state, 2024, all items, US = 100.
// Source: US Bureau of Economic Analysis, table SARPP (public domain).
const STATES = new Map(
  Object.entries({
    AL: { name: "Alabama", priceIndex: 88.823 },
    AK: { name: "Alaska", priceIndex: 102.359 },
    AZ: { name: "Arizona", priceIndex: 100.677 },
    AR: { name: "Arkansas", priceIndex: 86.937 },
    CA: { name: "California", priceIndex: 110.72 },
    CO: { name: "Colorado", priceIndex: 103.052 },
    CT: { name: "Connecticut", priceIndex: 103.61 },
    DE: { name: "Delaware", priceIndex: 99.808 },
    DC: { name: "District of Columbia", priceIndex: 109.901 },
    FL: { name: "Florida", priceIndex: 103.414 },
    GA: { name: "Georgia", priceIndex: 96.293 },
    HI: { name: "Hawaii", priceIndex: 109.951 },
    ID: { name: "Idaho", priceIndex: 95.494 },
    IL: { name: "Illinois", priceIndex: 99.958 },
    IN: { name: "Indiana", priceIndex: 93.329 },
    IA: { name: "Iowa", priceIndex: 87.762 },
    KS: { name: "Kansas", priceIndex: 90.068 },
    KY: { name: "Kentucky", priceIndex: 90.159 },
    LA: { name: "Louisiana", priceIndex: 88.207 },
    ME: { name: "Maine", priceIndex: 97.05 },
    MD: { name: "Maryland", priceIndex: 104.959 },
    MA: { name: "Massachusetts", priceIndex: 105.757 },
    MI: { name: "Michigan", priceIndex: 96.217 },
    MN: { name: "Minnesota", priceIndex: 98.621 },
    MS: { name: "Mississippi", priceIndex: 86.953 },
    MO: { name: "Missouri", priceIndex: 90.817 },
    MT: { name: "Montana", priceIndex: 94.645 },
    NE: { name: "Nebraska", priceIndex: 90.103 },
    NV: { name: "Nevada", priceIndex: 99.979 },
    NH: { name: "New Hampshire", priceIndex: 104.165 },
    NJ: { name: "New Jersey", priceIndex: 108.805 },
    NM: { name: "New Mexico", priceIndex: 92.212 },
    NY: { name: "New York", priceIndex: 107.921 },
    NC: { name: "North Carolina", priceIndex: 94.326 },
    ND: { name: "North Dakota", priceIndex: 88.959 },
    OH: { name: "Ohio", priceIndex: 92.774 },
    OK: { name: "Oklahoma", priceIndex: 87.843 },
    OR: { name: "Oregon", priceIndex: 103.361 },
    PA: { name: "Pennsylvania", priceIndex: 97.572 },
    RI: { name: "Rhode Island", priceIndex: 102.28 },
    SC: { name: "South Carolina", priceIndex: 93.749 },
    SD: { name: "South Dakota", priceIndex: 88.586 },
    TN: { name: "Tennessee", priceIndex: 91.87 },
    TX: { name: "Texas", priceIndex: 97.057 },
    UT: { name: "Utah", priceIndex: 98.864 },
    VT: { name: "Vermont", priceIndex: 97.958 },
    VA: { name: "Virginia", priceIndex: 101.104 },
    WA: { name: "Washington", priceIndex: 107.013 },
    WV: { name: "West Virginia", priceIndex: 89.497 },
    WI: { name: "Wisconsin", priceIndex: 94.095 },
    WY: { name: "Wyoming", priceIndex: 92.691 },
  }),
);

const NATIONAL_PRICE_INDEX = 100;

// Whole multiples of $5, because an estimate to the cent would overstate its precision.
const ROUNDING_STEP_CENTS = 500;

function scalePrice(priceCents, priceIndex) {
  const scaledCents = (priceCents * priceIndex) / NATIONAL_PRICE_INDEX;
  return Math.round(scaledCents / ROUNDING_STEP_CENTS) * ROUNDING_STEP_CENTS;
}

/**
 * @param {{priceLowCents: number, priceHighCents: number}} issue
 * @param {string | null} [stateCode] Two-letter postal code, upper case.
 * @returns {{priceLowCents: number, priceHighCents: number, stateName: string | null}}
 *   The national range and a null `stateName` when `stateCode` has no price index.
 */
export function estimateLocalPrice(issue, stateCode) {
  const state = STATES.get(stateCode);
  const priceIndex = state?.priceIndex ?? NATIONAL_PRICE_INDEX;
  return {
    priceLowCents: scalePrice(issue.priceLowCents, priceIndex),
    priceHighCents: scalePrice(issue.priceHighCents, priceIndex),
    stateName: state?.name ?? null,
  };
}
