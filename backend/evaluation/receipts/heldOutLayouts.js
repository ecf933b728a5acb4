// These layouts measure the reader. One that leads to a change of the reader moves to the
// development layouts and is replaced.
import { addDays } from "@homestamp/domain/dates";
import { formatCents, formatDecimalDollars } from "@homestamp/domain/money";
import { formatDate, listPlainItems } from "./rowParts.js";

const supercenter = {
  isService: false,
  createRows: (purchase, random) => [
    { center: "Give us feedback @ survey.example" },
    { center: purchase.vendor, isBold: true, scale: 1.3 },
    { center: `${purchase.phone} Mgr: SAM` },
    { left: `ST# ${random.digits(5)} OP# ${random.digits(6)} TR# ${random.digits(4)}` },
    ...purchase.items.map((item) => ({
      left: `${item.name} ${random.digits(9)}`,
      right: `${formatDecimalDollars(item.cents)} X`,
    })),
    { middle: "SUBTOTAL", right: formatDecimalDollars(purchase.subtotalCents) },
    {
      left: `    TAX 1   ${purchase.taxPercent.toFixed(3)} %`,
      right: formatDecimalDollars(purchase.taxCents),
    },
    { middle: "TOTAL", right: formatDecimalDollars(purchase.totalCents) },
    { middle: "DEBIT TEND", right: formatDecimalDollars(purchase.totalCents) },
    { middle: "CHANGE DUE", right: "0.00" },
    { center: `# ITEMS SOLD ${purchase.items.length}`, heightScale: 2 },
    { isBarcode: true },
    {
      center: `${formatDate(purchase.date, "short")}    ${random.integer(10, 21)}:${random.integer(10, 59)}:07`,
    },
  ],
};

const couponReceipt = {
  isService: false,
  createRows: (purchase, random) => [
    { center: purchase.vendor.toUpperCase() },
    { center: `${purchase.street} ${purchase.city}` },
    { left: `Sale ${purchase.date}`, right: purchase.time },
    { isRule: true },
    ...purchase.items.flatMap((item) => [
      { left: item.name, right: formatCents(item.cents) },
      { left: `  Reg. price ${formatDecimalDollars(item.cents * 2)}` },
    ]),
    { left: "Sales Tax", right: formatCents(purchase.taxCents) },
    { left: "TOTAL SALE", right: formatCents(purchase.totalCents), isBold: true },
    { left: `Amex ****${random.digits(4)}`, right: formatCents(purchase.totalCents) },
    { center: `You saved ${formatCents(purchase.subtotalCents)} today!` },
    { center: "$10 OFF your next $50.00 purchase" },
    {
      center: `Offer good ${formatDate(addDays(purchase.date, 7), "short")} - ${formatDate(addDays(purchase.date, 21), "short")}`,
    },
  ],
};

const cardSlip = {
  isService: false,
  createRows: (purchase, random) => [
    { center: purchase.vendor.toUpperCase() },
    { center: purchase.street.toUpperCase() },
    { center: purchase.city.toUpperCase() },
    {
      left: formatDate(purchase.date, "padded"),
      right: `${random.integer(10, 17)}:${random.integer(10, 59)}:44`,
    },
    { left: `MID: ${random.digits(12)}`, right: `TID: ${random.digits(4)}` },
    { center: "CREDIT CARD", isBold: true },
    { center: "VISA SALE", isBold: true },
    { left: "Batch #:", right: random.digits(3) },
    { left: "Approval Code:", right: random.digits(6) },
    { left: "SALE AMOUNT", right: formatCents(purchase.totalCents), scale: 1.3 },
    {},
    { center: "I agree to pay the above total amount" },
  ],
};

const lumberYardTicket = {
  isService: true,
  createRows: (purchase, random) => [
    { left: purchase.vendor.toUpperCase(), right: "PAGE 1", isBold: true },
    { left: `${purchase.street}, ${purchase.city}` },
    { isRule: true },
    { left: "CUST NO    TERMS", middle: "DATE", right: "CLERK" },
    {
      left: `${random.digits(6)}       NET 30`,
      middle: formatDate(purchase.date, "short"),
      right: "JT",
    },
    { isRule: true },
    ...purchase.items.map((item) => ({
      left: `${item.quantity} EA  ${item.name.toUpperCase()}`,
      middle: `${formatDecimalDollars(item.unitCents)} /EA`,
      right: formatDecimalDollars(item.cents),
    })),
    { isRule: true },
    { middle: "TAXABLE", right: formatDecimalDollars(purchase.subtotalCents) },
    { middle: "NON-TAXABLE", right: "0.00" },
    { middle: "TAX AMOUNT", right: formatDecimalDollars(purchase.taxCents) },
    {
      left: "** CHARGED TO ACCOUNT **",
      middle: "TOTAL AMOUNT",
      right: formatDecimalDollars(purchase.totalCents),
      isBold: true,
    },
  ],
};

const letterheadInvoice = {
  isService: true,
  createRows: (purchase, random) => [
    { center: purchase.vendor, isBold: true, scale: 1.8 },
    { center: `Family owned since 1987 | ${purchase.phone}` },
    {},
    { left: formatDate(purchase.date, "long"), right: `Job no. ${random.digits(4)}` },
    { left: "Job site: 12 Sample Lane" },
    {},
    ...listPlainItems(purchase),
    { left: "State and local tax", right: formatDecimalDollars(purchase.taxCents) },
    {},
    { left: "Please pay this amount:", right: formatCents(purchase.totalCents), isBold: true },
    { left: `Workmanship is guaranteed until ${formatDate(addDays(purchase.date, 365), "long")}.` },
    { left: "Insured to $1,000,000." },
  ],
};

export const HELD_OUT_LAYOUTS = {
  supercenter,
  couponReceipt,
  cardSlip,
  lumberYardTicket,
  letterheadInvoice,
};
