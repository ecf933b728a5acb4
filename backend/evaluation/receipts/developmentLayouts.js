// The layouts to use while changing the reader. A row is described in renderDocument.js.
import { addDays } from "@homestamp/domain/dates";
import { formatCents, formatDecimalDollars } from "@homestamp/domain/money";
import { formatDate } from "./formatDate.js";

const homeCenter = {
  isService: false,
  createRows: (purchase, random) => [
    { center: purchase.vendor.toUpperCase(), isBold: true, scale: 1.3 },
    { center: purchase.street.toUpperCase() },
    { center: purchase.city.toUpperCase() },
    {
      left: `${random.digits(4)} ${random.digits(5)}`,
      right: `${formatDate(purchase.date, "short")} ${purchase.time}`,
    },
    {},
    ...purchase.items.map((item) => ({
      left: `${random.digits(12)} ${item.name}`,
      right: formatDecimalDollars(item.cents),
    })),
    {},
    { middle: "SUBTOTAL", right: formatDecimalDollars(purchase.subtotalCents) },
    { middle: "SALES TAX", right: formatDecimalDollars(purchase.taxCents) },
    { middle: "TOTAL", right: formatCents(purchase.totalCents) },
    {
      left: `XXXXXXXXXXXX${random.digits(4)} VISA`,
      right: `USD$ ${formatDecimalDollars(purchase.totalCents)}`,
    },
    { isBarcode: true },
    { left: "POLICY ID  DAYS", right: "POLICY EXPIRES ON" },
    { left: "A   1       90", right: formatDate(addDays(purchase.date, 90), "padded") },
    { center: "Take a survey to WIN a $5,000 card" },
  ],
};

const cashRegister = {
  isService: false,
  createRows(purchase) {
    const cashCents = Math.ceil((purchase.totalCents + 1) / 2000) * 2000;
    return [
      { center: `Welcome to ${purchase.vendor}` },
      { center: purchase.phone },
      { isRule: true },
      ...purchase.items.flatMap((item) => [
        { left: item.name },
        {
          left: `  ${item.quantity} @ ${formatDecimalDollars(item.unitCents)}`,
          right: `${formatDecimalDollars(item.cents)} T`,
        },
      ]),
      { isRule: true },
      { left: "Sub-Total:", right: formatCents(purchase.subtotalCents) },
      { left: `Tax ${purchase.taxPercent}%:`, right: formatCents(purchase.taxCents) },
      { left: "Total:", right: formatCents(purchase.totalCents), heightScale: 2 },
      { left: "Cash", right: formatCents(cashCents) },
      { left: "Change", right: formatCents(cashCents - purchase.totalCents) },
      {},
      { center: `${formatDate(purchase.date, "numeric")} ${purchase.time}` },
    ];
  },
};

const invoiceWithDeposit = {
  isService: true,
  createRows(purchase, random) {
    const depositCents = Math.floor(purchase.totalCents / 3000) * 1000;
    return [
      { left: purchase.vendor, right: "INVOICE", isBold: true, scale: 1.6 },
      { left: purchase.street, right: `Invoice # ${random.digits(5)}` },
      {
        left: purchase.city,
        right: `Due date: ${formatDate(addDays(purchase.date, 30), "padded")}`,
      },
      { left: purchase.phone, right: `Invoice date: ${formatDate(purchase.date, "padded")}` },
      {},
      { left: "Bill to", isBold: true },
      { left: "Sample Customer" },
      {},
      { left: "Description", middle: "Qty and rate", right: "Amount", isBold: true },
      { isRule: true },
      ...purchase.items.map((item) => ({
        left: item.name,
        middle: `${item.quantity} x ${formatCents(item.unitCents)}`,
        right: formatCents(item.cents),
      })),
      { isRule: true },
      { middle: "Subtotal", right: formatCents(purchase.subtotalCents) },
      { middle: "Tax", right: formatCents(purchase.taxCents) },
      { middle: "Total", right: formatCents(purchase.totalCents) },
      { middle: "Deposit", right: `-${formatCents(depositCents)}` },
      {
        middle: "Balance due",
        right: formatCents(purchase.totalCents - depositCents),
        isBold: true,
      },
    ];
  },
};

export const DEVELOPMENT_LAYOUTS = { homeCenter, cashRegister, invoiceWithDeposit };
