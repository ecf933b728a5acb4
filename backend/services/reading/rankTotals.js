import { LIMITS } from "@homestamp/domain/limits";

// "due" ranks below "total" because a deposit lowers the balance but not the cost of the work.
const SCORE_BY_ROLE = {
  grandTotal: 12,
  total: 10,
  due: 5,
  payment: 4,
  tendered: 1,
  subtotal: 1,
  deposit: 0,
  item: 0,
};
const SUBTOTAL_PLUS_TAX_SCORE = 9;
const TENDERED_MINUS_CHANGE_SCORE = 5;
const SUM_OF_PRECEDING_SCORE = 3;
const LARGEST_SCORE = 2;
const MISREAD_DOLLAR_SIGN_SCORE = 6;
const BELOW_SUBTOTAL_SCORE = -6;
const FAR_ABOVE_SUBTOTAL_SCORE = -6;
const SUPERSEDED_SCORE = -12;
const MAX_TAX_SHARE = 0.15;
const MAX_TOTAL_TO_SUBTOTAL_RATIO = 2;

/**
 * Orders amounts by the evidence that each is the total: its label, its repetition and the
 * receipt's arithmetic, which also recovers a total whose own line is illegible.
 *
 * @param {{cents: number, role: string}[]} amounts The result of `findAmounts`.
 * @returns {number[]} Distinct positive amounts in cents, most likely first.
 */
export function rankTotals(amounts) {
  const candidates = amounts.filter(({ role }) => role in SCORE_BY_ROLE);
  const evidence = [
    ...scoreLabels(candidates),
    ...scoreSubtotal(amounts, candidates),
    ...scoreChange(amounts),
    ...scoreRunningSums(amounts),
    ...scoreLargest(candidates),
  ];
  const scoreByCents = new Map();
  for (const [cents, score] of evidence) {
    if (cents <= 0 || cents > LIMITS.maxCostCents) continue;
    scoreByCents.set(cents, (scoreByCents.get(cents) ?? 0) + score);
  }
  return [...scoreByCents]
    .map(([cents, score]) => ({ cents, score }))
    .sort((first, second) => second.score - first.score || second.cents - first.cents)
    .map(({ cents }) => cents);
}

function findLastCents(amounts, role) {
  return amounts.findLast((amount) => amount.role === role)?.cents;
}

function scoreLabels(candidates) {
  const distinctLabels = new Map(
    candidates.map((amount) => [`${amount.role} ${amount.cents}`, amount]),
  );
  return [...distinctLabels.values()].map(({ cents, role }) => [cents, SCORE_BY_ROLE[role]]);
}

function scoreSubtotal(amounts, candidates) {
  const subtotalIndex = amounts.findLastIndex(({ role }) => role === "subtotal");
  if (subtotalIndex < 0) return [];
  const subtotal = amounts[subtotalIndex].cents;
  const following = amounts.slice(subtotalIndex + 1);
  const hasDiscount = following.some(({ role }) => role === "discount");
  const taxes = new Set(following.filter(({ role }) => role === "tax").map(({ cents }) => cents));
  const tax = [...taxes].reduce((sum, cents) => sum + cents, 0);

  const evidence = [...new Set(candidates.map(({ cents }) => cents))].flatMap((cents) => {
    if (cents < subtotal && !hasDiscount) return [[cents, BELOW_SUBTOTAL_SCORE]];
    if (cents > subtotal * MAX_TOTAL_TO_SUBTOTAL_RATIO && tax > 0) {
      return [[cents, FAR_ABOVE_SUBTOTAL_SCORE]];
    }
    return [];
  });
  if (tax === 0 || tax > subtotal * MAX_TAX_SHARE) return evidence;

  const sum = subtotal + tax;
  evidence.push([sum, SUBTOTAL_PLUS_TAX_SCORE]);
  if (candidates.some(({ cents }) => String(cents).slice(1) === String(sum))) {
    evidence.push([sum, MISREAD_DOLLAR_SIGN_SCORE]);
  }
  return evidence;
}

function scoreChange(amounts) {
  const tendered = findLastCents(amounts, "tendered") ?? findLastCents(amounts, "payment");
  const change = findLastCents(amounts, "change");
  if (tendered === undefined || change === undefined) return [];
  return [[tendered - change, TENDERED_MINUS_CHANGE_SCORE]];
}

/** Finds amounts that equal the sum of the two before them, such as total + tip = new total. */
function scoreRunningSums(amounts) {
  return amounts.slice(2).flatMap(({ cents, role }, index) => {
    const [base, addition] = [amounts[index], amounts[index + 1]];
    const isSum = addition.cents > 0 && base.cents + addition.cents === cents;
    if (!isSum || !(role in SCORE_BY_ROLE) || role === "subtotal") return [];
    const replacesTotal = base.role === "total" && role === "total";
    const evidence = [[cents, SUM_OF_PRECEDING_SCORE]];
    return replacesTotal ? [...evidence, [base.cents, SUPERSEDED_SCORE]] : evidence;
  });
}

function scoreLargest(candidates) {
  const prices = candidates.filter(({ role }) => role !== "tendered").map(({ cents }) => cents);
  return [[Math.max(0, ...prices), LARGEST_SCORE]];
}
