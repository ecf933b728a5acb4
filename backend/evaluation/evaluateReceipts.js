import { parseReceipt } from "../services/reading/parseReceipt.js";
import { DEVELOPMENT_INVOICE_LAYOUTS } from "./receipts/developmentInvoiceLayouts.js";
import { DEVELOPMENT_STORE_LAYOUTS } from "./receipts/developmentStoreLayouts.js";
import { generateReceipt } from "./receipts/generateReceipt.js";
import { HELD_OUT_LAYOUTS } from "./receipts/heldOutLayouts.js";
import { runPhotoEvaluation } from "./runPhotoEvaluation.js";

function gradeReading(reading, { totalCents, date, vendor }) {
  return {
    totalAccuracy: reading.totalCents === totalCents,
    totalOfferedRate: [reading.totalCents, ...reading.otherAmountsCents].includes(totalCents),
    dateAccuracy: reading.date === date,
    vendorAccuracy: reading.vendor?.toLowerCase() === vendor.toLowerCase(),
  };
}

await runPhotoEvaluation({
  layoutSets: {
    "held-out": HELD_OUT_LAYOUTS,
    development: { ...DEVELOPMENT_STORE_LAYOUTS, ...DEVELOPMENT_INVOICE_LAYOUTS },
  },
  generatePhoto: generateReceipt,
  parseText: parseReceipt,
  gradeReading,
});
