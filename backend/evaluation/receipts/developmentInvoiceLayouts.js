// Layouts to use while changing the reader. A row is described in renderDocument.js.
import { addDays } from "@homestamp/domain/dates";
import { formatCents, formatDecimalDollars } from "@homestamp/domain/money";
import { formatDate, listPlainItems } from "./rowParts.js";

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

export const DEVELOPMENT_INVOICE_LAYOUTS = {
  invoiceWithDeposit,
  paidServiceTicket,
  summaryFirstInvoice,
};
