/** The trades that an owner can hire. Each covers several of the catalog's specialists. */
export const TRADES = [
  {
    code: "plumbing",
    name: "Plumbing",
    proName: "plumber",
    specialists: ["plumber", "well contractor", "gas utility"],
  },
  {
    code: "electrical",
    name: "Electrical",
    proName: "electrician",
    specialists: ["electrician", "electric utility"],
  },
  {
    code: "hvac",
    name: "Heating and cooling",
    proName: "HVAC technician",
    specialists: ["hvac technician", "fire department"],
  },
  {
    code: "appliance",
    name: "Appliances",
    proName: "appliance technician",
    specialists: ["appliance technician", "gas appliance technician", "dryer vent cleaner"],
  },
  {
    code: "roofing",
    name: "Roof and gutters",
    proName: "roofer",
    specialists: ["roofer", "gutter contractor"],
  },
  {
    code: "handyman",
    name: "General repairs",
    proName: "repair pro",
    specialists: [
      "handyman",
      "carpenter",
      "general contractor",
      "drywall contractor",
      "painter",
      "flooring contractor",
      "tile setter",
      "locksmith",
    ],
  },
  {
    code: "windows_doors",
    name: "Windows and garage doors",
    proName: "window and door technician",
    specialists: ["glazier", "window contractor", "garage door technician"],
  },
  {
    code: "structural",
    name: "Foundation and structure",
    proName: "structural contractor",
    specialists: ["structural engineer", "concrete contractor"],
  },
  {
    code: "waterproofing",
    name: "Waterproofing and mold",
    proName: "waterproofing contractor",
    specialists: ["waterproofing contractor", "drainage contractor", "mold remediator"],
  },
  {
    code: "pest_control",
    name: "Pests and wildlife",
    proName: "pest control technician",
    specialists: ["pest control", "wildlife control"],
  },
];

export const TRADE_CODES = TRADES.map((trade) => trade.code);

export function findTrade(code) {
  return TRADES.find((trade) => trade.code === code);
}

/** A utility or the fire department maps to the trade that makes the repair after the emergency. */
export function getTradeForSpecialist(specialist) {
  const trade = TRADES.find(({ specialists }) => specialists.includes(specialist));
  if (!trade) {
    throw new RangeError(`specialist must belong to a trade; received "${specialist}"`);
  }
  return trade;
}
