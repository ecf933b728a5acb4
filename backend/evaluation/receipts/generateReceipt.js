import { createPurchase } from "./createPurchase.js";
import { chooseConditions, photographDocument } from "./photographDocument.js";
import { createRandom } from "./random.js";
import { renderDocument } from "./renderDocument.js";

const INVOICE_WIDTH = 1300;
const RECEIPT_WIDTH = 760;

/**
 * Generates a photo of a receipt. The same seed always gives the same photo.
 *
 * @param {{isService: boolean, createRows: Function}} layout
 * @returns {Promise<{jpeg: Buffer, expected: {vendor: string, date: string, totalCents: number}}>}
 */
export async function generateReceipt(layout, seed) {
  const random = createRandom(seed);
  const purchase = createPurchase(random, layout);
  const document = renderDocument(layout.createRows(purchase, random), {
    fontName: random.pick(
      layout.isService ? ["sans", "serif"] : ["inconsolata", "courier", "sans"],
    ),
    width: layout.isService ? INVOICE_WIDTH : RECEIPT_WIDTH,
  });
  const { totalCents, date, vendor } = purchase;
  return {
    jpeg: await photographDocument(document, chooseConditions(random)),
    expected: { totalCents, date, vendor },
  };
}
