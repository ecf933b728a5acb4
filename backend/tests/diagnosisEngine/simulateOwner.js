import { diagnoseSymptoms } from "../../services/diagnosis/engine/diagnoseSymptoms.js";
import { NONE_OPTION, resolveAnswer } from "../../services/diagnosis/engine/questions.js";

function findTrueOption(question, issueCode) {
  const trueOption = question.options.find(({ id }) => {
    const { option } = resolveAnswer({ questionId: question.id, optionId: id });
    return option.issueCodes.includes(issueCode);
  });
  return trueOption ?? NONE_OPTION;
}

/** Runs a diagnosis to its end, with `chooseOption(question)` as the owner. */
export function answerQuestions(text, chooseOption) {
  const answers = [];
  let result = diagnoseSymptoms({ text });
  while (result.status === "question") {
    answers.push({ questionId: result.question.id, optionId: chooseOption(result.question).id });
    result = diagnoseSymptoms({ text, answers });
  }
  return { result, answers };
}

/** Runs a diagnosis to its end as an owner whose home has `issueCode`. */
export function answerTruthfully(text, issueCode) {
  return answerQuestions(text, (question) => findTrueOption(question, issueCode));
}
