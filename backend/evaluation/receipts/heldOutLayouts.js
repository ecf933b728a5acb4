// These layouts measure the reader. Tuning the reader to them would make the figures meaningless.
import { addDays } from "@homestamp/domain/dates";
import { formatCents, formatDecimalDollars } from "@homestamp/domain/money";
import { formatDate } from "./formatDate.js";

function listPlainItems({ items }) {
  return items.map((item) => ({ left: item.name, right: formatDecimalDollars(item.cents) }));
}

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

const paidServiceTicket = {
  isService: true,
  createRows: (purchase, random) => [
    { center: "SERVICE TICKET", isBold: true, scale: 1.5 },
    { center: purchase.vendor, scale: 1.2 },
    { center: `${purchase.street} - ${purchase.city} - Lic. ${random.digits(6)}` },
    {},
    { left: "Customer: Sample Customer", right: `Serviced ${formatDate(purchase.date, "full")}` },
    { left: `Unit installed ${formatDate(addDays(purchase.date, -2000), "numeric")}` },
    { isRule: true },
    ...listPlainItems(purchase),
    { left: "Sales tax", right: formatDecimalDollars(purchase.taxCents) },
    { isRule: true },
    { middle: "Total charges", right: formatCents(purchase.totalCents), isBold: true },
    { middle: `Paid by check ${random.digits(4)}`, right: `(${formatCents(purchase.totalCents)})` },
    { middle: "Balance", right: "$0.00" },
    { left: "A $35.00 fee applies to returned checks." },
  ],
};

const summaryFirstInvoice = {
  isService: true,
  createRows: (purchase, random) => [
    { left: "Invoice", scale: 2, isBold: true },
    { left: purchase.vendor, right: purchase.phone },
    { left: `${purchase.street}, ${purchase.city}` },
    {},
    { left: "Issued", middle: "Payment due", right: "Amount due", isBold: true },
    {
      left: formatDate(purchase.date, "medium"),
      middle: formatDate(addDays(purchase.date, 14), "medium"),
      right: formatCents(purchase.totalCents),
    },
    {},
    ...purchase.items.map((item) => ({
      left: item.name,
      middle: `Qty ${item.quantity}`,
      right: formatCents(item.cents),
    })),
    { middle: `Tax at ${purchase.taxPercent}%`, right: formatCents(purchase.taxCents) },
    { isRule: true },
    { left: `Reference ${random.digits(8)}. Late payments add 1.50% a month.` },
  ],
};

export const HELD_OUT_LAYOUTS = {
  warehouseClub,
  tabletCheckout,
  splitTender,
  paidServiceTicket,
  summaryFirstInvoice,
};
