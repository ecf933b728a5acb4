// These layouts measure the reader. One that leads to a change of the reader moves to the
// development layouts and is replaced.
import { formatDate } from "../receipts/rowParts.js";

const refrigerator = {
  hasDate: true,
  createRows: (appliance) => [
    { left: appliance.brand, right: "HOUSEHOLD REFRIGERATOR", isBold: true },
    { left: `MODEL No: ${appliance.model}`, right: "AMPS: 4.5" },
    { left: `SERIAL No: ${appliance.serialNumber}`, right: "VOLTS: 115" },
    { left: `MANUFACTURED: ${appliance.month}-${appliance.year.slice(2)}`, right: "R134a 5.00 OZ" },
    { left: "DESIGN PRESSURE: LOW 140 PSIG, HIGH 300 PSIG" },
  ],
};

const barcodeSticker = {
  hasDate: false,
  createRows: (appliance) => [
    { center: `www.${appliance.brand.toLowerCase()}.com` },
    { left: `Model # ${appliance.model}` },
    { isBarcode: true },
    { left: `Serial # ${appliance.serialNumber}` },
    { isBarcode: true },
    { center: "For service call 1-800-555-0142" },
  ],
};

const microwave = {
  hasDate: true,
  createRows: (appliance, random) => [
    { center: `${appliance.brand.toUpperCase()} MICROWAVE OVEN`, isBold: true },
    { left: `MODEL NO. ${appliance.model}`, right: `FCC ID: ${random.digits(3)}MW17` },
    { left: "INPUT 120 VAC 1500 W", right: "OUTPUT 1000 W 2450 MHz" },
    { left: `MANUFACTURED ${appliance.monthName.toUpperCase()}. ${appliance.year}` },
    { left: `SERIAL NO. ${appliance.serialNumber}` },
    { left: "Complies with DHHS rules, 21 CFR subchapter J", scale: 0.8 },
  ],
};

const boiler = {
  hasDate: true,
  createRows: (appliance) => [
    { center: `Certified by ${appliance.brand}`, scale: 1.2 },
    { isRule: true },
    { left: "Boiler Model", right: appliance.model },
    { left: "Boiler Serial Number", right: appliance.serialNumber },
    { left: "Year Built", right: appliance.year },
    { left: "MAWP Water", right: "50 PSI" },
    { left: "Heating Capacity", right: "88,000 BTU/HR" },
  ],
};

const airHandler = {
  hasDate: true,
  createRows: (appliance) => [
    { left: "SERIAL NO.", middle: "MODEL NO.", right: "MFG DATE", scale: 0.8 },
    {
      left: appliance.serialNumber,
      middle: appliance.model,
      right: `${appliance.month}/${appliance.year}`,
      isBold: true,
    },
    { isRule: true },
    { left: "MOTOR HP 1/2", middle: "FLA 4.1", right: "208-230 V" },
    { left: "SUITABLE FOR MOBILE HOME USE" },
    { right: appliance.brand.toUpperCase(), isBold: true, scale: 1.5 },
  ],
};

const washer = {
  hasDate: true,
  createRows: (appliance, random) => [
    { left: `${appliance.brand} Home Appliances`, isBold: true },
    { left: "Product: Clothes Washer", right: `P/N ${random.digits(9)}` },
    { left: `Model Code : ${appliance.model}` },
    { left: "Rating : 120 V, 60 Hz, 10 A" },
    { isBarcode: true },
    {
      left: `SN: ${appliance.serialNumber}`,
      right: `Date: ${formatDate(appliance.date, "padded")}`,
    },
  ],
};

export const HELD_OUT_LAYOUTS = {
  refrigerator,
  barcodeSticker,
  microwave,
  boiler,
  airHandler,
  washer,
};
