import { chooseConditions, photographDocument } from "../receipts/photographDocument.js";
import { createRandom } from "../receipts/random.js";
import { renderDocument } from "../receipts/renderDocument.js";
import { createAppliance } from "./createAppliance.js";

const LABEL_WIDTH = 1100;
const FINISHES = [
  { inkColor: "#111", paperColor: "#fff" },
  { inkColor: "#222", paperColor: "#b8bcc2" },
  { inkColor: "#222", paperColor: "#e8d66a" },
  { inkColor: "#ddd", paperColor: "#1c1c1e" },
];

/**
 * Generates a photo of a rating plate. The same seed always gives the same photo.
 *
 * @param {{hasDate: boolean, createRows: Function}} layout
 * @returns {Promise<{jpeg: Buffer, expected: object}>}
 */
export async function generateLabel(layout, seed) {
  const random = createRandom(seed);
  const appliance = createAppliance(random);
  const document = renderDocument(layout.createRows(appliance, random), {
    fontName: random.pick(["sans", "sans", "inconsolata", "serif"]),
    width: LABEL_WIDTH,
  });
  const conditions = { ...chooseConditions(random), ...random.pick(FINISHES) };
  const { brand, model, serialNumber, year } = appliance;
  return {
    jpeg: await photographDocument(document, conditions),
    expected: { brand, model, serialNumber, manufactureYear: layout.hasDate ? Number(year) : null },
  };
}
