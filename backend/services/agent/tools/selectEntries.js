import { memoize } from "../../../memoize.js";
import { findCostRange } from "../language/amounts.js";
import { getTermReader } from "../language/termReader.js";
import { foldText } from "../language/normalizeText.js";
import { describePeriod, isInPeriod, parsePeriod } from "../language/periods.js";
import { matchesSubject, parseSubject, widenSubject } from "../language/subjects.js";
import { listRequiredTerms, listStems, toWordTerm } from "../language/terms.js";
import { createVendorPattern, getVendorKey, listVendors } from "../language/vendors.js";
import { UnclearInputError } from "../UnclearInputError.js";
import { createEntryLinks } from "./links.js";
import { describeEntry, joinWords } from "./wording.js";

const ENTRY_TYPES = {
  repair: { label: "repairs", types: ["repair", "pro_job"] },
  receipt: { label: "receipts", types: ["receipt"] },
  purchase: { label: "purchases", types: ["receipt", "appliance"] },
  inspection: { label: "inspections", types: ["inspection"] },
  note: { label: "notes", types: ["note"] },
  pro_job: { label: "pro jobs", types: ["pro_job"] },
};
const RELATED_ENTRY_COUNT = 3;

/** The parameters of every tool that reads entries. Each is text in the owner's words. */
export const FILTER_PARAMETERS = {
  subject: { type: "string" },
  period: { type: "string" },
  vendor: { type: "string" },
  cost: { type: "string" },
  excluding: { type: "string" },
  type: { type: "string", enum: Object.keys(ENTRY_TYPES) },
};

export function pickFilters(input) {
  return Object.fromEntries(Object.entries(input).filter(([name]) => name in FILTER_PARAMETERS));
}

function createSubjectTest(record, subject) {
  const readTerms = getTermReader(record.systems);
  return (entry) => matchesSubject(readTerms(entry), subject);
}

/** @param {string} text Plain words, with no list of alternatives. */
export function hasEntryAbout(record, text) {
  const stems = listStems(text);
  const terms = listRequiredTerms(stems);
  return record.entries.some(createSubjectTest(record, { alternatives: [{ stems, terms }] }));
}

// Each function below returns {label, test} for one parameter.

function createPeriodCondition(record, phrase) {
  const period = parsePeriod(phrase, record);
  return { period, label: describePeriod(period), test: ({ date }) => isInPeriod(date, period) };
}

/** In a list, a part that was misread would silently add nothing to a total. */
function assertEveryPartMatches(record, { alternatives }) {
  if (alternatives.length === 1) return;
  const unmatched = alternatives.find(
    (alternative) =>
      !record.entries.some(createSubjectTest(record, { alternatives: [alternative] })),
  );
  if (unmatched) {
    throw new UnclearInputError(`I found no entries for ${unmatched.label}. Ask again without it.`);
  }
}

function createSubjectCondition(record, text) {
  const subject = parseSubject(text);
  assertEveryPartMatches(record, subject);
  return { subject, label: subject.label, test: createSubjectTest(record, subject) };
}

function createExclusionCondition(record, text) {
  const { label, test } = createSubjectCondition(record, text);
  if (!record.entries.some(test)) {
    throw new UnclearInputError(`I found no entry about ${label}, so I can't leave it out.`);
  }
  return { label: `not counting ${label}`, test: (entry) => !test(entry) };
}

function createVendorCondition(record, name) {
  const key = getVendorKey(name);
  if (key === "") throw new UnclearInputError(`I couldn't read “${name}”.`);
  const knownName = listVendors(record.entries).get(key);
  const pattern = createVendorPattern(key);
  const getKey = memoize(getVendorKey);
  function test({ vendor, description }) {
    if (vendor && knownName) return getKey(vendor) === key;
    return pattern.test(foldText(vendor || description));
  }
  return { label: `with ${knownName ?? `“${name}”`}`, test };
}

function createCostCondition(_record, phrase) {
  const range = findCostRange(foldText(phrase));
  if (range?.phrase !== foldText(phrase)) {
    throw new UnclearInputError(`I couldn't read the amount “${phrase}”.`);
  }
  const { minCents = 0, maxCents = Infinity } = range;
  const test = ({ costCents }) =>
    costCents !== null && costCents >= minCents && costCents <= maxCents;
  return { label: `costing ${range.label}`, test };
}

function createTypeCondition(_record, name) {
  const { label, types } = ENTRY_TYPES[name];
  return { label, test: ({ type }) => types.includes(type) };
}

// Cheapest test first.
const CONDITION_FACTORIES = {
  period: createPeriodCondition,
  type: createTypeCondition,
  cost: createCostCondition,
  vendor: createVendorCondition,
  subject: createSubjectCondition,
  excluding: createExclusionCondition,
};

/**
 * Applies FILTER_PARAMETERS. The public record describes the home, not work on it, so it is left out.
 * @returns {{entries: object[], period: object, subject?: object, describe: Function}}
 *   `describe(preposition)` words the whole filter, as in "on the furnace in 2026".
 */
export function selectEntries(record, input) {
  const conditions = Object.fromEntries(
    Object.entries(CONDITION_FACTORIES)
      .filter(([name]) => input[name])
      .map(([name, createCondition]) => [name, createCondition(record, input[name])]),
  );
  const tests = Object.values(conditions).map(({ test }) => test);
  const entries = record.entries.filter(
    (entry) => entry.type !== "public_record" && tests.every((test) => test(entry)),
  );

  const { period, type, cost, vendor, subject, excluding } = conditions;
  function describe(preposition) {
    const topic = [type?.label, subject?.label].filter(Boolean).join(" for ");
    const exclusion = excluding && `(${excluding.label})`;
    return joinWords(
      topic && `${preposition} ${topic}`,
      vendor?.label,
      cost?.label,
      period?.label,
      exclusion,
    );
  }
  return { entries, period: period?.period ?? {}, subject: subject?.subject, describe };
}

/** The words outside the vocabulary that no entry has, when the subject also has a word that one does. */
function listUnmatchedWords(record, { alternatives: [{ words, terms }] }) {
  const isOutsideVocabulary = (word) =>
    listStems(word).some((stem) => terms.includes(toWordTerm(stem)));
  const unmatchedWords = words.filter(
    (word) => isOutsideVocabulary(word) && !hasEntryAbout(record, word),
  );
  return unmatchedWords.length < words.length ? unmatchedWords : [];
}

/** The reply when nothing matches. It links near misses, but quotes no figure from them. */
export function describeNoEntries(record, selection) {
  const text = `${joinWords("I found no entries", selection.describe("for"))} in your record.`;
  if (!selection.subject) return { text };

  const isRelated = createSubjectTest(record, widenSubject(selection.subject));
  const related = record.entries.filter(
    (entry) => entry.type !== "public_record" && isRelated(entry),
  );
  if (related.length === 0) return { text };
  const links = createEntryLinks(related.slice(0, RELATED_ENTRY_COUNT));
  const unmatchedText = listUnmatchedWords(record, selection.subject).join(" ");
  if (unmatchedText === "") return { text: `${text} These come closest.`, links };
  return {
    text: `I found no entry that says “${unmatchedText}”. These come closest; you can also ask again without it.`,
    links,
  };
}

/** Adds to `result` the latest entry about `filters.subject`, which may hold the answer. */
export function addRelatedEntry(record, filters, result) {
  const [entry] = filters.subject ? selectEntries(record, filters).entries : [];
  if (!entry) return result;
  return {
    text: `${result.text} A related entry is ${describeEntry(entry)}.`,
    links: [...(result.links ?? []), ...createEntryLinks([entry])],
  };
}
