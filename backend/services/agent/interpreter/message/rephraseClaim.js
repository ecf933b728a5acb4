import { MARKED_AMOUNT, NUMBER } from "../../language/amounts.js";

// "My son says that…", "I thought…"
const ATTRIBUTION_PATTERN =
  /^(?:i (?:thought|think|believe)|(?:my|our|the) [\w -]{1,20} (?:thinks|says|claims|believes)) (?:that )?/i;
// "…, right?", "…, wasn't it?", "… Is he right?"
const TAG_PATTERN =
  /(?:(?:,|(?<=\d)) (?:right|correct)| (?:right|correct)(?=\?)|, (?:did|have) (?:i|we)|,? (?:did|have|was)n['’]?t (?:i|we|it)|[,.]? is (?:that|he|she) (?:right|correct|true))\W*$/i;
const NEGATION_PATTERN = /(?<=^(?:i|we) )(?:(?:did|have)n['’]?t|never) /i;
const AMOUNT_PATTERN = new RegExp(
  `(?:(?:over|under) )?(?:${MARKED_AMOUNT})|(?<=\\b(?:spent|paid|cost|was|were) )${NUMBER}`,
  "i",
);
// "I think the furnace is broken" describes a problem and claims nothing about the record.
const PAST_TENSE_PATTERN = /\b(?:was|were|had|did|spent|paid|cost|never|\w{3,}ed)\b/i;

/** Turns a claim to be confirmed into the question that checks it; other text is unchanged. */
export function rephraseClaim(text) {
  const claim = text.replace(TAG_PATTERN, "").replace(ATTRIBUTION_PATTERN, "");
  const isClaim = claim !== text && !claim.includes("?") && PAST_TENSE_PATTERN.test(claim);
  if (!isClaim) return text;
  if (AMOUNT_PATTERN.test(claim)) return `how much ${claim.replace(AMOUNT_PATTERN, "")}?`;
  return `did ${claim.replace(NEGATION_PATTERN, "")}?`;
}
