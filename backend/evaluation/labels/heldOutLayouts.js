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

const sumpPump = {
  hasDate: true,
  createRows: (appliance) => [
    { left: appliance.brand.toUpperCase(), right: "SUBMERSIBLE PUMP", isBold: true, scale: 1.2 },
    { isRule: true },
    { left: `MODEL: ${appliance.model}`, right: "1/3 HP 115 V 9.7 A" },
    { left: `SER. NO.: ${appliance.serialNumber}`, right: "THERMALLY PROTECTED" },
    { left: `PROD. DATE: ${appliance.year}-${appliance.month}` },
    { left: "WARNING: RISK OF ELECTRIC SHOCK", scale: 0.8 },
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

const range = {
  hasDate: true,
  createRows: (appliance) => [
    { center: `${appliance.brand} Electric Range`, isBold: true },
    { left: "Model Number", middle: "Serial Number" },
    { left: appliance.model, middle: appliance.serialNumber, scale: 1.2 },
    { isBarcode: true },
    { left: "12.1 kW at 120/240 V", right: `Mfd. ${formatDate(appliance.date, "medium")}` },
  ],
};

export const HELD_OUT_LAYOUTS = {
  refrigerator,
  barcodeSticker,
  microwave,
  sumpPump,
  airHandler,
  range,
};
