import { createRequire } from "node:module";
import path from "node:path";
import { parentPort } from "node:worker_threads";
import { createWorker, OEM, PSM } from "tesseract.js";
import { encodePgm, rotateHalfTurn } from "./grayImage.js";
import { extractTextImage, flattenLines } from "./prepareImage.js";

// Upside-down text scores 30 to 60 of 100.
const UPRIGHT_CONFIDENCE = 68;
// Logos, barcodes and rows of asterisks are read as words with a low score. Lines with digits are
// always kept, because serial numbers also score low.
const MIN_WORDS_CONFIDENCE = 35;

const languagePackage = createRequire(import.meta.url).resolve("@tesseract.js-data/eng");
// Without `langPath` and `cacheMethod`, tesseract.js downloads the model and writes it to disk.
const tesseract = await createWorker("eng", OEM.LSTM_ONLY, {
  langPath: path.join(path.dirname(languagePackage), "4.0.0_best_int"),
  cacheMethod: "none",
});
await tesseract.setParameters({
  tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
  user_defined_dpi: "300",
  preserve_interword_spaces: "1",
});

parentPort.on("message", async (photo) => parentPort.postMessage(await recognizeText(photo)));

/** @param {import("./grayImage.js").GrayImage} photo */
async function recognizeText(photo) {
  const image = extractTextImage(photo);
  if (!image) return "";
  const reading = await recognizeImage(image);
  if (reading.confidence >= UPRIGHT_CONFIDENCE) return reading.text;
  const rotatedReading = await recognizeImage(rotateHalfTurn(image));
  return rotatedReading.confidence > reading.confidence ? rotatedReading.text : reading.text;
}

async function recognizeImage(image) {
  const page = flattenLines(image);
  if (!page) return { text: "", confidence: 0 };
  const { data } = await tesseract.recognize(encodePgm(page), {}, { blocks: true });
  const text = data.blocks
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .filter((line) => line.confidence >= MIN_WORDS_CONFIDENCE || /\d/.test(line.text))
    .map((line) => line.text.trim())
    .join("\n");
  return { text, confidence: data.confidence };
}
