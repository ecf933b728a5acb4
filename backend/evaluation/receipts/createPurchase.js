import { addDays } from "@homestamp/domain/dates";

const LATEST_PURCHASE_DATE = "2026-06-30";

// The names are invented.
const NAME_PREFIXES = [
  "Maple Ridge",
  "Hartwell",
  "Blue Heron",
  "Delgado",
  "Northside",
  "Okafor",
  "Three Rivers",
  "Lindqvist",
];
const STORE_SUFFIXES = [
  "Hardware",
  "Home Center",
  "Lumber",
  "Building Supply",
  "Paint & Glass",
  "Outfitters",
];
const TRADE_SUFFIXES = [
  "Plumbing LLC",
  "Heating & Air",
  "Electric Inc",
  "Roofing",
  "Handyman",
  "Home Pros",
];
const STREETS = ["Main St", "Commerce Blvd", "Mill Road", "Lakeview Ave", "Route 9"];
const CITIES = ["Salem, OR 97301", "Dayton, OH 45402", "Macon, GA 31201", "Tempe, AZ 85281"];
const GOODS = [
  "PVC ELBOW 3/4",
  "FURNACE FILTER",
  "LED BULB 4PK",
  "CAULK WHT 10.1OZ",
  "WAX RING",
  "2X4X8 STUD",
  "GFCI OUTLET",
  "PRIMER 1GAL",
  "GUTTER GUARD",
  "SUMP PUMP 1/3HP",
];
const SERVICES = [
  "Service call",
  "Labor",
  "Replace shutoff valve",
  "Install thermostat",
  "Permit fee",
  "Materials",
  "Haul away",
  "Annual tune-up",
];

/** The facts that a generated receipt prints. */
export function createPurchase(random, { isService }) {
  const items = Array.from({ length: random.integer(1, isService ? 5 : 9) }, () => {
    const quantity = random.pick([1, 1, 1, 2, 3]);
    const unitCents = isService
      ? random.integer(8, 300) * 500
      : random.integer(1, 90) * 100 + random.pick([29, 47, 88, 97, 99]);
    return {
      name: random.pick(isService ? SERVICES : GOODS),
      quantity,
      unitCents,
      cents: quantity * unitCents,
    };
  });
  const subtotalCents = items.reduce((sum, item) => sum + item.cents, 0);
  const taxPercent = random.pick([5.3, 6, 6.25, 7, 8.25, 9.5]);
  const taxCents = Math.round((subtotalCents * taxPercent) / 100);
  return {
    vendor: `${random.pick(NAME_PREFIXES)} ${random.pick(isService ? TRADE_SUFFIXES : STORE_SUFFIXES)}`,
    street: `${random.integer(10, 9999)} ${random.pick(STREETS)}`,
    city: random.pick(CITIES),
    phone: `(${random.integer(201, 989)}) 555-01${random.digits(2)}`,
    date: addDays(LATEST_PURCHASE_DATE, -random.integer(0, 2500)),
    time: `${random.integer(1, 12)}:${random.integer(10, 59)} ${random.pick(["AM", "PM"])}`,
    items,
    subtotalCents,
    taxPercent,
    taxCents,
    totalCents: subtotalCents + taxCents,
  };
}
