// The reader may be changed for these layouts.
import { formatDate } from "../receipts/rowParts.js";

const waterHeater = {
  hasDate: true,
  createRows: (appliance) => [
    { center: appliance.brand, isBold: true, scale: 1.6 },
    { center: "AUTOMATIC STORAGE WATER HEATER" },
    { left: "Serial No.", middle: appliance.serialNumber },
    { left: "Model No.", middle: appliance.model },
    { left: "Manufacture Date", middle: `02${appliance.monthName.toUpperCase()}${appliance.year}` },
    { left: "Cap. U.S. Gals.", middle: "40", right: "150 PSI" },
    { left: "ANSI Z21.10.1-2013 CSA 4.1-2013" },
  ],
};

const dishwasher = {
  hasDate: false,
  createRows: (appliance, random) => [
    { left: `${appliance.brand.toUpperCase()} CORPORATION`, right: "MADE IN U.S.A." },
    { left: `MOD ${appliance.model}`, right: `SER ${appliance.serialNumber}`, isBold: true },
    { isBarcode: true },
    { left: `TYPE ${random.digits(3)}-0`, middle: "120V 60Hz 9.6A", right: "UL 749" },
  ],
};

const table = {
  hasDate: true,
  createRows: (appliance, random) => [
    { left: appliance.brand.toUpperCase(), isBold: true, scale: 1.4 },
    { isRule: true },
    { left: "MODEL NUMBER", middle: "SERIAL NUMBER", right: "ITEM ID" },
    { left: appliance.model, middle: appliance.serialNumber, right: random.digits(7) },
    { isRule: true },
    { left: "GAS TYPE", middle: "INPUT BTUH", right: "BUILD DATE" },
    { left: "NATURAL", middle: "40000", right: formatDate(appliance.date, "padded") },
  ],
};

const condenser = {
  hasDate: true,
  createRows: (appliance) => [
    { left: `M/N ${appliance.model}`, isBold: true },
    { left: `S/N ${appliance.serialNumber}`, isBold: true },
    { left: "CONTAINS HFC-410A", right: "DESIGN PRESSURE HI 446 PSIG" },
    { left: "VOLTS 208/230", middle: "1 PH 60 HZ", right: "MAX FUSE 30" },
    { left: `MFR DATE ${Number(appliance.month)}/${appliance.year}` },
    { center: `${appliance.brand} Inc., Dallas, Texas` },
  ],
};

const trilingual = {
  hasDate: true,
  createRows: (appliance) => [
    { center: appliance.brand.toUpperCase(), isBold: true, scale: 1.4 },
    { left: "MODEL / MODELO / MODÈLE" },
    { left: appliance.model, isBold: true, scale: 1.2 },
    { left: "SERIAL NO. / NO. DE SERIE / N° DE SÉRIE" },
    { left: appliance.serialNumber, isBold: true, scale: 1.2 },
    { left: `MFG. DATE / FECHA DE FAB.: ${appliance.month}/${appliance.year}` },
    { left: "115 V ~ 60 Hz", right: "R600a 2.1 oz" },
  ],
};

const furnace = {
  hasDate: true,
  createRows: (appliance, random) => [
    { left: "PRODUCT NO.", middle: random.digits(8), right: "SERIES 120" },
    { left: "MODEL", middle: appliance.model },
    { left: "SERIAL", middle: appliance.serialNumber },
    { left: "DATE OF MANUFACTURE", right: `${appliance.monthName} ${appliance.year}` },
    { left: "Use filter kit model KGA-0301 with this furnace." },
    { isBarcode: true },
    { center: `${appliance.brand} Corporation, Indianapolis, IN 46231` },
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

export const DEVELOPMENT_LAYOUTS = {
  waterHeater,
  dishwasher,
  table,
  condenser,
  trilingual,
  furnace,
  boiler,
  washer,
};
