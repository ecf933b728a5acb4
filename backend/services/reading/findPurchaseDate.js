import { findDates } from "./findDates.js";

const OTHER_EVENT_PATTERN =
  /\b(due|exp\w*|valid|until|thr(u|ough)|returns?|before|by|ends?|warranty|next|since|policy|period|installed|last)\b[^\d]{0,20}$/i;
const PURCHASE_LABEL_PATTERN = /\b(date|dated|issued|sold|paid|completed)\b[^\d]{0,15}$/i;
const INVOICE_LABEL_PATTERN = /\b(invoice|sale|purchase|transaction|order) +date\W*$/i;
const TIME_PATTERN = /\d ?: ?\d\d/;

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
  if (INVOICE_LABEL_PATTERN.test(textBefore)) return 4;
  if (TIME_PATTERN.test(textAfter.slice(0, 16))) return 3;
  if (OTHER_EVENT_PATTERN.test(textBefore)) return 0;
  if (PURCHASE_LABEL_PATTERN.test(textBefore) || TIME_PATTERN.test(textBefore)) return 3;
  return 1;
}
