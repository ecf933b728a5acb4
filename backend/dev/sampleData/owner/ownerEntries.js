// Every business is fictional.
const HARDWARE = "Sample Hardware";
const HEATING = "Sample Heating & Air";
const ROOFING = "Sample Roofing";
const PLUMBING = "Sample Plumbing";
const ELECTRIC = "Sample Electric";
const APPLIANCES = "Sample Appliance Co.";
const INSPECTIONS = "Sample Inspections";

// Columns: days ago, type, key in OWNER_SYSTEMS, cost in cents, description, vendor.
// prettier-ignore
const ROWS = [
  [1895, "inspection", null, 52500, "Home inspection before closing", INSPECTIONS],
  [1880, "appliance", "refrigerator", null, "Tagged refrigerator", null],
  [1871, "repair", null, 21400, "Rekeyed all the doors", HARDWARE],
  [1840, "note", "plumbing", null, "The main shutoff is behind the basement stairs", null],
  [1760, "repair", "electrical", 68000, "Added GFCI outlets in the kitchen and baths", ELECTRIC],
  [1655, "repair", null, 238000, "Attic insulation topped up to R-49", null],
  [1545, "inspection", "furnace", 14900, "Furnace tune-up", HEATING],
  [1490, "repair", "roof", 74000, "New flashing around the chimney", ROOFING],
  [1330, "repair", "plumbing", 38500, "Cleared roots from the sewer line", PLUMBING],
  [1265, "repair", null, 486000, "Exterior painted, two coats", null],
  [1180, "inspection", "furnace", 15900, "Furnace tune-up", HEATING],
  [1122, "repair", "waterHeater", 24500, "Replaced the anode rod", PLUMBING],
  [1010, "repair", "refrigerator", 21900, "New ice maker valve", APPLIANCES],
  [930, "repair", null, 132000, "Rebuilt the back steps and railing", null],
  [815, "inspection", "furnace", 16900, "Furnace tune-up", HEATING],
  [790, "repair", "roof", 42000, "Moss treatment and gutter cleaning", ROOFING],
  [706, "appliance", "washer", 89900, "New washer", APPLIANCES],
  [640, "repair", "electrical", 115000, "240-volt outlet in the garage", ELECTRIC],
  [560, "repair", "plumbing", 31000, "New kitchen faucet", PLUMBING],
  [450, "repair", "furnace", 41200, "Replaced the igniter", HEATING],
  [402, "note", null, null, "Living room paint: Soft Linen, eggshell", null],
  [290, "repair", "roof", 36000, "Replaced wind-damaged shingles", ROOFING],
  [205, "repair", null, 64000, "Deck cleaned and stained", null],
  [96, "inspection", "furnace", 18900, "Furnace tune-up", HEATING],
  [84, "receipt", "furnace", 4497, "Furnace filters", HARDWARE],
  [37, "inspection", "roof", 32500, "Chimney inspection", INSPECTIONS],
  [22, "appliance", "dishwasher", 84900, "New dishwasher", APPLIANCES],
  // A streak of 12 days that ends yesterday, so that today's win is still open.
  [12, "receipt", null, 6498, "Two smoke alarms", HARDWARE],
  [11, "repair", null, 1849, "Weatherstripped the back door", HARDWARE],
  [10, "repair", "plumbing", 899, "Recaulked the tub", HARDWARE],
  [9, "repair", "washer", 2795, "Steel washer hoses", HARDWARE],
  [8, "receipt", "roof", 21100, "Gutter guards", HARDWARE],
  [7, "repair", "electrical", 2248, "New hallway dimmer", HARDWARE],
  [6, "receipt", "refrigerator", 4999, "Water filter", APPLIANCES],
  [5, "repair", "plumbing", 1576, "Insulated the crawl space pipes", HARDWARE],
  [4, "repair", null, 749, "Oiled the garage door", HARDWARE],
  [3, "receipt", null, 3999, "Fire extinguisher", HARDWARE],
  [2, "repair", "electrical", 3450, "Motion light for the porch", HARDWARE],
  [1, "repair", "plumbing", 1218, "New toilet flapper", HARDWARE],
];

export const OWNER_ENTRIES = ROWS.map(
  ([daysAgo, type, systemKey, costCents, description, vendor]) => ({
    daysAgo,
    systemKey,
    values: { type, costCents, description, vendor },
  }),
);
