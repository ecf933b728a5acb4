import { normalizeQuestion } from "../language/normalizeText.js";

const COURTESY_PATTERN =
  /^(?:[\s,.!]|(?:so|ok|okay|hey|hi|please|(?:can|could) you|(?:tell|remind) me|check|look up|find out|do you know|(?:id|i would) like to know|i (?:want|need) to know)\b)+/;

const REWRITES = [
  [COURTESY_PATTERN, ""],
  // "What's the damage for 2026?"
  [/\bthe damage\b(?= (for|in|on|so far)\b)/, "the total"],
  // "From 2025 on"
  [/\bfrom ((?:\w+ )?\w+) (?:on|onwards?|forward)(?=\W*$)/, "since $1"],
  // "More this year than last?"
  [/\bthis (year|month)\b(.*\b(?:than|vs|versus|or|to|with) last)\W*$/, "this $1$2 $1"],
];

/** Normalizes a question and replaces its idioms with wording that the intents know. */
export function rephraseQuestion(question) {
  return REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    normalizeQuestion(question),
  );
}
