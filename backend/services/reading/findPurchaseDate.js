import { findDates } from "./findDates.js";

// The label patterns match the end of the text before a date.
const OTHER_EVENT_PATTERN =
  /(due|expir|valid|until|thru|through|return|before|warranty|next|since|policy|period|installed|\b(exp|by|ends?|last)\b)\D{0,20}$/i;
const PURCHASE_LABEL_PATTERN = /(date|issued|sold|paid|completed|serviced)\D{0,15}$/i;
const INVOICE_LABEL_PATTERN = /(invoice|sale|purchase|transaction|order) *date\W*$/i;
const TIME_PATTERN = /\d ?: ?\d\d/;
// A register prints the time within this many characters after the date.
const MAX_TIME_DISTANCE = 16;

const SCORES = { invoiceLabel: 4, purchaseLabelOrTime: 3, unlabelled: 1, otherEvent: 0 };

/**
 * Chooses the purchase or invoice date. Due dates and return deadlines follow the purchase, so the
 * earliest date wins a tie.
 *
 * @returns {string | null}
 */
export function findPurchaseDate(lines, today) {
  const scoreByDate = new Map();
  for (const found of lines.flatMap((line) => findDates(line, today))) {
    scoreByDate.set(found.date, (scoreByDate.get(found.date) ?? 0) + scoreContext(found));
  }
  const [best] = [...scoreByDate]
    .map(([date, score]) => ({ date, score }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score || first.date.localeCompare(second.date));
  return best?.date ?? null;
}

function scoreContext({ textBefore, textAfter }) {
  if (INVOICE_LABEL_PATTERN.test(textBefore)) return SCORES.invoiceLabel;
  if (TIME_PATTERN.test(textAfter.slice(0, MAX_TIME_DISTANCE))) return SCORES.purchaseLabelOrTime;
  if (OTHER_EVENT_PATTERN.test(textBefore)) return SCORES.otherEvent;
  const isPurchase = PURCHASE_LABEL_PATTERN.test(textBefore) || TIME_PATTERN.test(textBefore);
  return isPurchase ? SCORES.purchaseLabelOrTime : SCORES.unlabelled;
}
