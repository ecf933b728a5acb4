import { detectHazards } from "@homestamp/domain/hazards";
import { describeHazard } from "@homestamp/domain/hazards/advice";
import { findPhotoIssueCodes } from "./findPhotoIssueCodes.js";
import { getSystemFactors } from "./getSystemFactors.js";
import {
  findConfirmedHazardCodes,
  isHazardCode,
  NOT_SURE_OPTION,
  resolveAnswer,
} from "./questions.js";
import { rankIssues } from "./rankIssues.js";
import { scoreText } from "./scoreText.js";

const SHOWN_ISSUE_COUNT = 3;

// Below this, a hazard leads only because the text is vague, and it gets a question, not a banner.
const MIN_HAZARD_PROBABILITY = 0.25;

/** A confirmed hazard leads, and a hazard that a rule found is never left out. */
function selectIssueCodes(ranking, confirmedCodes, ruleIssueCodes) {
  const rankedCodes = ranking.map(({ code }) => code);
  const ruleCode = rankedCodes.find((code) => ruleIssueCodes.includes(code));
  const issueCodes = [...confirmedCodes, rankedCodes[0], ruleCode, ...rankedCodes].filter(Boolean);
  return [...new Set(issueCodes)].slice(0, SHOWN_ISSUE_COUNT);
}

function listHazards(ruleHazards, confirmedCodes, [best]) {
  const isBestHazard = isHazardCode(best.code) && best.probability >= MIN_HAZARD_PROBABILITY;
  const addedCodes = new Set(isBestHazard ? [...confirmedCodes, best.code] : confirmedCodes);
  const addedHazards = [...addedCodes]
    .filter((code) => !ruleHazards.some((hazard) => hazard.issueCode === code))
    .map(describeHazard);
  return [...ruleHazards, ...addedHazards];
}

/** Weighs all the evidence so far, without deciding whether to ask for more. */
export function assessSymptoms({ text, photoText = "", systems = [], answers = [] }) {
  const { similarities, isAboutHome } = scoreText(text);
  const ruleHazards = detectHazards(text);
  const ruleIssueCodes = ruleHazards.map((hazard) => hazard.issueCode);
  const photoIssueCodes = findPhotoIssueCodes(photoText);
  const systemFactors = getSystemFactors(systems);
  const resolvedAnswers = answers.map(resolveAnswer);
  const confirmedCodes = findConfirmedHazardCodes(answers);

  const ranking = rankIssues({
    similarities,
    ruleIssueCodes,
    photoIssueCodes,
    systemFactors,
    resolvedAnswers,
  });
  const issueCodes = selectIssueCodes(ranking, confirmedCodes, ruleIssueCodes);
  const hasText = text.trim() !== "";
  const isUnrelated = hasText && !isAboutHome && !ruleIssueCodes.some(Boolean);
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
    hazards: isUnrelated ? ruleHazards : listHazards(ruleHazards, confirmedCodes, ranking),
    askedQuestions: resolvedAnswers.map(({ question }) => question),
    basedOn: Object.keys(evidence).filter((source) => evidence[source]),
  };
}
