const DISTINCTIVE_NAMES = [
  "Amana",
  "American Standard",
  "Armstrong Air",
  "Bosch",
  "Bradford White",
  "Briggs & Stratton",
  "Bryant",
  "Burnham",
  "Carrier",
  "Chamberlain",
  "Coleman",
  "Comfortmaker",
  "Culligan",
  "Daikin",
  "Eaton",
  "EcoSmart",
  "Electrolux",
  "Fisher & Paykel",
  "Frigidaire",
  "Fujitsu",
  "Generac",
  "Goodman",
  "Haier",
  "Heil",
  "Hisense",
  "Honeywell",
  "Hotpoint",
  "InSinkErator",
  "JennAir",
  "Kenmore",
  "KitchenAid",
  "Kohler",
  "Lennox",
  "LiftMaster",
  "Lochinvar",
  "Magic Chef",
  "Maytag",
  "Midea",
  "Miele",
  "Mitsubishi",
  "Moen",
  "Navien",
  "Noritz",
  "Panasonic",
  "Payne",
  "Rheem",
  "Rinnai",
  "Ruud",
  "Samsung",
  "Siemens",
  "Speed Queen",
  "Square D",
  "Stiebel Eltron",
  "Sub-Zero",
  "Takagi",
  "Tempstar",
  "Thermador",
  "Trane",
  "Viking",
  "Weil-McLain",
  "Whirlpool",
  "Zoeller",
];

// The position between "Kitchen" and "Aid", where a plate may have a space.
const INNER_CAPITAL_PATTERN = /(?<=[a-z])(?=[A-Z])/g;
// OCR can lose the space before a company's legal form.
const NAME_END = "(?=inc|corp|mfg|[^a-z]|$)";

/** Tolerates any separator between words, and the characters that OCR confuses. */
function createPattern(name) {
  const source = name
    .replace(INNER_CAPITAL_PATTERN, " ")
    .toLowerCase()
    .replace(/[il]/g, "[il1|]")
    .replace(/o/g, "[o0]")
    .replace(/[ &-]+/g, "\\W{0,3}");
  return new RegExp(`(?<![a-z])${source}${NAME_END}`, "i");
}

export const APPLIANCE_BRANDS = [
  // The names with a pattern of their own are also ordinary words, places or abbreviations, so they need context.
  { name: "A. O. Smith", pattern: /\bA\W{0,2}[O0]\W{0,2}Smith/i },
  { name: "GE", pattern: /^\W*GE\W*$|\bGE (appliances|profile)|general electric|geappliances/i },
  { name: "LG", pattern: /^\W*LG\b|\bLG electronics|\blg\.com/i },
  { name: "York", pattern: /^\W*York\W*$|\bYork (international|heating)/i },
  { name: "State", pattern: /\bState (industries|water heater|select|proline)/i },
  { name: "Reliance", pattern: /^\W*Reliance\b/i },
  { name: "Richmond", pattern: /^\W*Richmond\W*$|\bRichmond (water|essential|encore)/i },
  { name: "Sharp", pattern: /^\W*Sharp\W*$|\bSharp (corp|electronics)/i },
  { name: "Wolf", pattern: /^\W*Wolf\b/i },
  ...DISTINCTIVE_NAMES.map((name) => ({ name, pattern: createPattern(name) })),
];
