// Layouts to use while changing the reader. A row is described in renderDocument.js.
import { addDays } from "@homestamp/domain/dates";
import { formatCents, formatDecimalDollars } from "@homestamp/domain/money";
import { formatDate, listPlainItems } from "./rowParts.js";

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

const warehouseClub = {
  isService: false,
  createRows: (purchase, random) => [
    { center: purchase.vendor, isBold: true, scale: 1.2 },
    { center: `${purchase.street}, ${purchase.city}` },
    { left: `Member ${random.digits(12)}` },
    ...listPlainItems(purchase),
    { left: "     TAX", right: formatDecimalDollars(purchase.taxCents) },
    { left: "**** BALANCE", right: formatDecimalDollars(purchase.totalCents), isBold: true },
    { isRule: true },
    { left: "EFT/Debit", right: formatDecimalDollars(purchase.totalCents + 4000) },
    { left: "CASH BACK", right: "40.00" },
    { left: `TOTAL NUMBER OF ITEMS SOLD = ${purchase.items.length}` },
    { left: "TOTAL SAVINGS", right: formatCents(random.integer(100, 3000)) },
    {
      left: `${formatDate(purchase.date, "padded")} ${random.integer(10, 20)}:15 ${random.digits(3)} ${random.digits(2)}`,
    },
  ],
};

const tabletCheckout = {
  isService: false,
  createRows: (purchase, random) => [
    { left: purchase.vendor, isBold: true, scale: 1.4 },
    { left: purchase.street, right: formatDate(purchase.date, "long") },
    { left: purchase.city, right: purchase.time },
    { left: `Authorization: ${random.digits(6)}` },
    { isRule: true },
    ...purchase.items.map((item) => ({
      left: `${item.name} x ${item.quantity}`,
      right: formatCents(item.cents),
    })),
    { isRule: true },
    { left: "Purchase Subtotal", right: formatCents(purchase.subtotalCents) },
    { left: `State Tax (${purchase.taxPercent}%)`, right: formatCents(purchase.taxCents) },
    { left: "Total", right: formatCents(purchase.totalCents), isBold: true, scale: 1.4 },
    {},
    { center: `Returns accepted through ${formatDate(addDays(purchase.date, 30), "medium")}` },
  ],
};

const splitTender = {
  isService: false,
  createRows(purchase, random) {
    const giftCents = Math.floor(purchase.totalCents * 0.4);
    return [
      { center: "* CUSTOMER COPY *" },
      { center: `${purchase.vendor.toUpperCase()} #${random.digits(3)}` },
      { center: purchase.phone },
      {
        left: `DATE ${formatDate(purchase.date, "short").replaceAll("/", "-")}`,
        right: `REG ${random.digits(2)}`,
      },
      ...listPlainItems(purchase),
      { middle: "MDSE", right: formatDecimalDollars(purchase.subtotalCents) },
      { middle: "TX", right: formatDecimalDollars(purchase.taxCents) },
      { middle: "AMOUNT DUE", right: formatDecimalDollars(purchase.totalCents), heightScale: 2 },
      { left: "GIFT CARD", right: formatDecimalDollars(giftCents) },
      { left: "MASTERCARD", right: formatDecimalDollars(purchase.totalCents - giftCents) },
      { left: "YEAR-TO-DATE PURCHASES", right: formatCents(random.integer(90_000, 400_000)) },
      { isBarcode: true },
    ];
  },
};

export const DEVELOPMENT_STORE_LAYOUTS = {
  homeCenter,
  cashRegister,
  warehouseClub,
  tabletCheckout,
  splitTender,
};
