import { UnclearInputError } from "../UnclearInputError.js";

const DEFAULT_LIMIT = 5;
const PLURAL_PATTERN =
  /\b(entries|repairs|expenses|costs|jobs|purchases|receipts|bills|things|items|projects|improvements|upgrades)\b/;
// "Which of my repairs" and "when did I last do repairs" ask for one entry despite the plural.
const SINGLE_ENTRY_PATTERN = /^(when|which|how long)|\bof\b|\bcosts (me|us|the)\b/;
const TOTAL_PATTERN = /\b(total|spen[dt]|altogether)\b/;

function createLimitError() {
  return new UnclearInputError(
    "I can add up a period, a subject or a company, but not only a few entries. Ask me to list them instead.",
  );
}

/** Turns a call for one entry into a list for "my last 3 repairs" or "my biggest expenses". */
export function applyLimit(call, { limit, rest }) {
  const isLatest = call.name === "find_last_service";
  if (!isLatest && call.input.limit !== 1) {
    if (limit) throw createLimitError();
    return call;
  }
  const isPlural = PLURAL_PATTERN.test(rest) && !SINGLE_ENTRY_PATTERN.test(rest);
  if (!limit && !isPlural) return call;
  if (isLatest && TOTAL_PATTERN.test(rest)) throw createLimitError();
  return { name: "search_entries", input: { ...call.input, limit: limit ?? DEFAULT_LIMIT } };
}
