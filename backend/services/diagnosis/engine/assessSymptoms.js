import { detectHazards } from "@homestamp/domain/hazards";
import { describeHazard } from "@homestamp/domain/hazards/advice";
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
import { scoreText } from "./scoreText.js";

const SHOWN_ISSUE_COUNT = 3;

// Low, because a missed danger costs far more than a warning that the safety question then clears.
const MIN_HAZARD_PROBABILITY = 0.03;

// Below this, rank order is noise, and an issue of the same equipment is the better alternative.
const MIN_ALTERNATIVE_PROBABILITY = 0.02;

/** A confirmed hazard leads, and a hazard that a rule found is never left out. */
function selectIssueCodes(ranking, confirmedCodes, ruleIssueCodes) {
  const rankedCodes = ranking.map(({ code }) => code);
  const relatedCodes = listRelatedIssueCodes(rankedCodes[0]);
  const issueCodes = [
    ...confirmedCodes,
    rankedCodes[0],
    ...rankedCodes.filter((code) => ruleIssueCodes.includes(code)).slice(0, 1),
    ...rankedCodes.filter((_, index) => ranking[index].probability >= MIN_ALTERNATIVE_PROBABILITY),
    ...rankedCodes.filter((code) => relatedCodes.includes(code)),
    ...rankedCodes,
  ];
  return [...new Set(issueCodes)].slice(0, SHOWN_ISSUE_COUNT);
}

function findSuspectedHazardCodes(ranking) {
  const suspect = ranking
    .slice(0, SHOWN_ISSUE_COUNT)
    .find(({ code, probability }) => isHazardCode(code) && probability >= MIN_HAZARD_PROBABILITY);
  return suspect ? [suspect.code] : [];
}

function addHazards(ruleHazards, issueCodes) {
  const addedCodes = issueCodes.filter(
    (code) => !ruleHazards.some((hazard) => hazard.issueCode === code),
  );
  return [...ruleHazards, ...[...new Set(addedCodes)].map(describeHazard)];
}

/** Weighs all the evidence so far, without deciding whether to ask for more. */
export function assessSymptoms({ text, photoText = "", systems = [], answers = [] }) {
  const { scores, isAboutHome } = scoreText(text);
  const ruleHazards = detectHazards(text);
  const ruleIssueCodes = ruleHazards.map((hazard) => hazard.issueCode);
  const photoIssueCodes = findPhotoIssueCodes(photoText);
  const systemFactors = getSystemFactors(systems);
  const resolvedAnswers = answers.map(resolveAnswer);
  const confirmedCodes = findConfirmedHazardCodes(answers);

  const ranking = rankIssues({
    scores,
    ruleIssueCodes,
    photoIssueCodes,
    systemFactors,
    resolvedAnswers,
  });
  const issueCodes = selectIssueCodes(ranking, confirmedCodes, ruleIssueCodes);
  const hasText = /[\p{L}\p{N}]/u.test(text);
  const isNowhereInHome = resolvedAnswers.some(
    ({ question, option }) => question === LOCATION_QUESTION && option === NONE_OPTION,
  );
  const isUnrelated = isNowhereInHome || (hasText && !isAboutHome && !ruleIssueCodes.some(Boolean));
  const suspectedCodes = hasText && !isUnrelated ? findSuspectedHazardCodes(ranking) : [];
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
    hazards: addHazards(ruleHazards, [...confirmedCodes, ...suspectedCodes]),
    askedQuestions: resolvedAnswers.map(({ question }) => question),
    basedOn: Object.keys(evidence).filter((source) => evidence[source]),
  };
}
