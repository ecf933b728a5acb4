import { addDays } from "@homestamp/domain/dates";

const LATEST_MANUFACTURE_DATE = "2026-06-30";
const MAX_AGE_DAYS = 9000;

// The reader's brand list has each of these. The numbers are invented.
const BRANDS = ["Rheem", "Whirlpool", "Carrier", "Bosch", "Lennox", "Maytag", "Samsung", "Trane"];
// "A" stands for a letter and "9" for a digit.
const MODEL_FORMATS = [
  "AAA999AAAA9",
  "AA99A99AA99A9",
  "99AAA999A999",
  "AAA-99-AA",
  "AA99A9999AA/AA",
];
const SERIAL_FORMATS = ["A99999999", "9999A99999", "AA9999999", "999AAAA9A999", "9999999999"];
// Makers rarely use I and O, which look like digits.
const LETTERS = [..."ABCDEFGHJKLMNPQRSTUVWXYZ"];

function fillFormat(format, random) {
  return format.replace(/[A9]/g, (symbol) =>
    symbol === "A" ? random.pick(LETTERS) : random.digits(1),
  );
}

/** The facts that a generated label prints. */
export function createAppliance(random) {
  const date = addDays(LATEST_MANUFACTURE_DATE, -random.integer(0, MAX_AGE_DAYS));
  const [year, month] = date.split("-");
  return {
    brand: random.pick(BRANDS),
    model: fillFormat(random.pick(MODEL_FORMATS), random),
    serialNumber: fillFormat(random.pick(SERIAL_FORMATS), random),
    date,
    year,
    month,
    monthName: new Date(date).toLocaleString("en-US", { month: "short", timeZone: "UTC" }),
  };
}
