import { LineBreaker } from "linebreak";
import { splitByFont, splitGraphemes, toPrintableText } from "./fonts.js";

/**
 * @typedef {{text: string, fontFile: string, width: number}} TextRun
 * @typedef {{runs: TextRun[], width: number}} TextLine
 */

/** Splits where a line may break. A word keeps its trailing spaces. */
function splitWords(paragraph) {
  const breaker = new LineBreaker(paragraph);
  const words = [];
  for (let start = 0; start < paragraph.length; start += words.at(-1).length) {
    words.push(paragraph.slice(start, breaker.nextBreak().position));
  }
  return words;
}

function appendRun(line, run) {
  const lastRun = line.runs.at(-1);
  if (lastRun?.fontFile === run.fontFile) {
    lastRun.text += run.text;
    lastRun.width += run.width;
  } else {
    line.runs.push(run);
  }
  line.width += run.width;
}

/**
 * Wraps `text` to `width`. PDFKit's own wrapping takes only one font for a paragraph.
 * @param {{weight: string, size: number, width: number, characterSpacing?: number}} options
 * @returns {TextLine[]}
 */
export function layOutText(document, text, { weight, size, width, characterSpacing }) {
  const measureRuns = (word) =>
    splitByFont(word, weight).map((run) => ({
      ...run,
      width: document.font(run.fontFile, size).widthOfString(run.text, { characterSpacing }),
    }));
  const lines = [];

  function appendWord(word) {
    const runs = measureRuns(word);
    const wordWidth = runs.reduce((sum, run) => sum + run.width, 0);
    if (wordWidth > width && splitGraphemes(word).length > 1) {
      splitGraphemes(word).forEach(appendWord);
      return;
    }
    const line = lines.at(-1);
    if (line.width > 0 && line.width + wordWidth > width) lines.push({ runs: [], width: 0 });
    for (const run of runs) appendRun(lines.at(-1), run);
  }

  for (const paragraph of toPrintableText(text).split("\n")) {
    lines.push({ runs: [], width: 0 });
    splitWords(paragraph).forEach(appendWord);
  }
  return lines;
}
