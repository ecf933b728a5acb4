import { UnclearInputError } from "../UnclearInputError.js";
import { normalizeQuestion, splitWords } from "./normalizeText.js";
import { findReplacedTopic, namesWholeUnit } from "./replacements.js";
import {
  getSystemTerms,
  isCooledByHeatPump,
  isGeneralHvac,
  isVocabularyTerm,
  listGeneralHvacTerms,
  listRequiredTerms,
  listStems,
  matchNames,
  toTerm,
} from "./terms.js";
import { ACTIONS, MATERIAL_VERB, TOPICS } from "./vocabulary.js";

const ARTICLES = new Set(["a", "an", "the", "my", "our"]);
const ACTION_TERMS = new Set(Object.keys(ACTIONS).map(toTerm));

const MATERIAL_PARTICIPLE_PATTERN = new RegExp(`\\b(re)?(${MATERIAL_VERB})ed\\b`);
const LABOR_PATTERN = new RegExp(`(${MATERIAL_VERB})(ed|ing|ers)\\b|\\b(job|labor|repaint)`, "i");

const listFormat = new Intl.ListFormat("en-US");

const isAction = (term) => ACTION_TERMS.has(term);

/** "the furnace" or "servicing the furnace"; undefined when a term is not in the vocabulary. */
function describeTerms(terms) {
  const [action, ...otherActions] = new Set(terms.filter(isAction));
  const [object, ...otherObjects] = terms.filter((term) => !isAction(term));
  const topic = object && isVocabularyTerm(object) && TOPICS[object.slice(1)];
  if (!topic || otherActions.length > 0 || otherObjects.length > 0) return undefined;
  return action ? `${ACTIONS[action.slice(1)].label} ${topic.label}` : topic.label;
}

function parseAlternative(text) {
  const words = splitWords(text).filter((word) => !ARTICLES.has(word));
  const stems = listStems(words.join(" "));
  // The tokenizer drops other scripts, and a dropped word would widen the match.
  if (stems.length < words.length) throw new UnclearInputError(`I couldn't read “${text.trim()}”.`);
  const terms = listRequiredTerms(stems);
  const requiresLabor = MATERIAL_PARTICIPLE_PATTERN.test(text);
  return {
    words,
    stems,
    terms,
    requiresLabor,
    label: describeTerms(terms) ?? `“${words.join(" ")}”`,
  };
}

/** In "roof repairs and inspections", the inspections are also the roof's. "Roof and repairs" is ambiguous. */
function distributeObject(alternatives) {
  const objectTerms = alternatives
    .find(({ terms }) => terms.some(isAction) && !terms.every(isAction))
    ?.terms.filter((term) => !isAction(term));
  const actionCount = alternatives.filter(({ terms }) => terms.every(isAction)).length;
  if (!objectTerms && actionCount > 0 && actionCount < alternatives.length) {
    throw new UnclearInputError("I couldn't tell which work you mean. Ask about one at a time.");
  }
  return alternatives.map(({ terms, ...alternative }) => ({
    ...alternative,
    terms: objectTerms && terms.every(isAction) ? [...terms, ...objectTerms] : terms,
  }));
}

/**
 * Parses what a question is about: "furnace filter", or alternatives as in "roof and gutters".
 * @returns {{alternatives: {stems: string[], terms: string[]}[], label: string}}
 */
export function parseSubject(text) {
  const alternatives = normalizeQuestion(text)
    .split(/\b(?:and|or|plus|than|vs|versus)\b|,/)
    .map(parseAlternative)
    .filter(({ terms }) => terms.length > 0);
  if (alternatives.length === 0) throw new UnclearInputError(`I couldn't read “${text}”.`);
  const labels = alternatives.map(({ label }) => label);
  return { alternatives: distributeObject(alternatives), label: listFormat.format(labels) };
}

/** A receipt for paint does not show that anything was painted. */
function isMaterialReceipt({ type, description, vendor }) {
  return type === "receipt" && !LABOR_PATTERN.test(`${description} ${vendor}`);
}

function matchesAlternative(row, { stems, terms, requiresLabor }) {
  if (requiresLabor && isMaterialReceipt(row)) return false;
  if (!terms.every((term) => row.hasTerm(term))) {
    // Consecutive words also match, as a company's name does.
    return terms.length > 1 && row.hasPhrase(stems);
  }
  const replacedTopic = findReplacedTopic(terms);
  return (
    !replacedTopic || row.type === "appliance" || namesWholeUnit(row.description, replacedTopic)
  );
}

/** @param row A result of the function from `getTermReader`. */
export function matchesSubject(row, subject) {
  return subject.alternatives.some((alternative) => matchesAlternative(row, alternative));
}

/** The subject without its kinds of work: "roof inspection" becomes "roof". */
export function removeActions(subject) {
  const alternatives = subject.alternatives
    .map(({ stems, terms }) => ({ stems, terms: terms.filter((term) => !isAction(term)) }))
    .filter(({ terms }) => terms.length > 0);
  return { ...subject, alternatives };
}

/** Any one of the subject's words, other than a kind of work. */
export function widenSubject(subject) {
  const terms = removeActions(subject).alternatives.flatMap((alternative) => alternative.terms);
  return { ...subject, alternatives: terms.map((term) => ({ stems: [], terms: [term] })) };
}

/** "furnace serviced" becomes "furnace". */
export function removeActionWords(text) {
  const words = splitWords(text);
  const actionMatches = matchNames(words.map((word) => listStems(word)[0] ?? word)).filter(
    ({ concepts }) => concepts.map(toTerm).some(isAction),
  );
  const isActionIndex = (index) =>
    actionMatches.some(({ startIndex, endIndex }) => index >= startIndex && index < endIndex);
  return words.filter((_, index) => !isActionIndex(index)).join(" ");
}

/** Like `removeActionWords`, and also without past participles: "deck painted" becomes "deck". */
export function removeVerbs(text) {
  return splitWords(removeActionWords(text))
    .filter((word) => !/\w{3}ed$/.test(word))
    .join(" ");
}

/** The active systems that a subject names. */
export function findSystems(systems, subject) {
  return systems.filter((system) => {
    const unitTerms = isGeneralHvac(system) ? listGeneralHvacTerms() : [];
    const systemTerms = new Set([...getSystemTerms(system), ...unitTerms]);
    if (
      systemTerms.has(toTerm("heat_pump")) &&
      system.kind === "hvac" &&
      isCooledByHeatPump(systems)
    ) {
      systemTerms.add(toTerm("central_air"));
    }
    const isNamed = ({ terms }) => terms.every((term) => systemTerms.has(term));
    return !system.isArchived && subject.alternatives.some(isNamed);
  });
}
