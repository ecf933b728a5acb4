import { findIssue } from "@homestamp/domain/catalog/issues";
import { detectHazards } from "@homestamp/domain/hazards";
import { addIssueHazard } from "@homestamp/domain/issueHazards";
import { findPhotoIssueCodes } from "./findPhotoIssueCodes.js";
import { getSystemFactors } from "./getSystemFactors.js";
import {
  findConfirmedHazardCodes,
  isHazardCode,
  listRelatedIssueCodes,
  LOCATION_QUESTION,
  NONE_OPTION,
  NOT_SURE_OPTION,
  resolveAnswer,
} from "./questions.js";
import { rankIssues } from "./rankIssues.js";
import { EMPTY_TEXT_SCORE, scoreText } from "./scoreText.js";

const SHOWN_ISSUE_COUNT = 3;

// Of all hazard issues together. Low, because a missed danger costs far more than a warning that
// the safety question then clears.
const MIN_HAZARD_PROBABILITY = 0.15;

// Below this, rank order is noise, and an issue of the same equipment is the better alternative.
const MIN_ALTERNATIVE_PROBABILITY = 0.02;

/** A confirmed hazard leads, and the likeliest of `warnedCodes` is never left out. */
function selectIssueCodes(ranking, confirmedCodes, warnedCodes) {
  const rankedCodes = ranking.map(({ code }) => code);
  const relatedCodes = listRelatedIssueCodes(rankedCodes[0]);
  const issueCodes = [
    ...confirmedCodes,
    rankedCodes[0],
    ...rankedCodes.filter((code) => warnedCodes.includes(code)).slice(0, 1),
    ...rankedCodes.filter((_, index) => ranking[index].probability >= MIN_ALTERNATIVE_PROBABILITY),
    ...rankedCodes.filter((code) => relatedCodes.includes(code)),
    ...rankedCodes,
  ];
  return [...new Set(issueCodes)].slice(0, SHOWN_ISSUE_COUNT);
}

/** @returns {string[]} The likeliest hazard, if the hazards together are likely enough. */
function findSuspectedHazardCodes(ranking) {
  const hazardRanking = ranking.filter(({ code }) => isHazardCode(code));
  const hazardProbability = hazardRanking.reduce((sum, { probability }) => sum + probability, 0);
  return hazardProbability >= MIN_HAZARD_PROBABILITY ? [hazardRanking[0].code] : [];
}

/** Weighs all the evidence so far, without deciding whether to ask for more. */
export function assessSymptoms({ text, photoText = "", systems = [], answers = [] }) {
  const hasText = /[\p{L}\p{N}]/u.test(text);
  const { probabilitiesByCode, isAboutHome, isSpecific } = hasText
    ? scoreText(text)
    : EMPTY_TEXT_SCORE;
  const ruleHazards = detectHazards(text);
  const ruleIssueCodes = ruleHazards.map((hazard) => hazard.issueCode);
  const photoIssueCodes = findPhotoIssueCodes(photoText);
  const systemFactors = getSystemFactors(systems);
  const resolvedAnswers = answers.map(resolveAnswer);
  const confirmedCodes = findConfirmedHazardCodes(answers);

  const ranking = rankIssues({
    probabilitiesByCode,
    ruleIssueCodes,
    photoIssueCodes,
    systemFactors,
    resolvedAnswers,
  });
  const isNowhereInHome = resolvedAnswers.some(
    ({ question, option }) => question === LOCATION_QUESTION && option === NONE_OPTION,
  );
  const isUnrelated = isNowhereInHome || (!isAboutHome && !ruleIssueCodes.some(Boolean));
  const canSuspectHazard = isSpecific && !isUnrelated && ruleHazards.length === 0;
  const suspectedCodes = canSuspectHazard ? findSuspectedHazardCodes(ranking) : [];
  const warnedCodes = [...ruleIssueCodes, ...suspectedCodes];
  const issueCodes = selectIssueCodes(ranking, confirmedCodes, warnedCodes);
  const evidence = {
    text: hasText,
    photo_text: photoIssueCodes.includes(issueCodes[0]),
    systems: issueCodes.some((code) => systemFactors.has(code)),
    answers: resolvedAnswers.some(({ option }) => option !== NOT_SURE_OPTION),
  };

  return {
    isUnrelated,
    ranking,
    issueCodes,
    isHazardReported: [...confirmedCodes, ...ruleIssueCodes].includes(issueCodes[0]),
    hazards: [...confirmedCodes, ...suspectedCodes]
      .map(findIssue)
      .reduce(addIssueHazard, ruleHazards),
    askedQuestions: resolvedAnswers.map(({ question }) => question),
    basedOn: Object.keys(evidence).filter((source) => evidence[source]),
  };
}
