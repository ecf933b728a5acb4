import { ISSUES } from "@homestamp/domain/catalog/issues";
import * as fc from "fast-check";
import { diagnoseSymptoms } from "../../services/diagnosis/engine/diagnoseSymptoms.js";
import { SYMPTOM_PHRASES } from "../../services/diagnosis/training/phrases/symptomPhrases.js";
import {
  findSafetyQuestion,
  NONE_OPTION,
  NOT_SURE_OPTION,
} from "../../services/diagnosis/engine/questions.js";
import { answerQuestions, answerTruthfully } from "./simulateOwner.js";

const CRACK_TEXT = "There is a crack in my wall";

test.each(["", "  ", "?"])("asks where the problem is when the text is %j", (text) => {
  expect(diagnoseSymptoms({ text, photoText: "DISHWASHER" }).question.text).toBe(
    "Where is the problem?",
  );
});

test("asks about the equipment that a vague text names", () => {
  expect(diagnoseSymptoms({ text: "the dryer" }).question.text).toBe("What is the dryer doing?");
});

test("is undecided when there is no text and the owner is not sure where", () => {
  expect(answerQuestions("", () => NOT_SURE_OPTION).result.status).toBe("undecided");
});

test("is undecided at once when the problem is in none of the locations", () => {
  const { result, answers } = answerQuestions("", () => NONE_OPTION);

  expect(result.status).toBe("undecided");
  expect(answers).toHaveLength(1);
});

test("shows at least 95% of the catalog among three issues from truthful answers alone", () => {
  const shownIssues = ISSUES.filter(({ code }) =>
    answerTruthfully("", code).result.issueCodes?.includes(code),
  );

  expect(shownIssues.length / ISSUES.length).toBeGreaterThanOrEqual(0.95);
});

test("lets an answer overturn the text", () => {
  const answers = [{ questionId: "dryer", optionId: "dryer_noisy" }];

  expect(diagnoseSymptoms({ text: "dryer won't start", answers }).issueCodes[0]).toBe(
    "dryer_noisy",
  );
});

test("asks at most three questions and none twice, whatever the answers", () => {
  const texts = fc.oneof(
    fc.constantFrom("", "leak", "a noise", "weird smell"),
    fc.constantFrom(...Object.values(SYMPTOM_PHRASES).flat()),
    fc.string({ unit: "grapheme" }),
  );
  const property = fc.property(texts, fc.infiniteStream(fc.nat()), (text, numbers) => {
    const { answers } = answerQuestions(
      text,
      ({ options }) => options[numbers.next().value % options.length],
    );

    expect(answers.length).toBeLessThanOrEqual(3);
    expect(new Set(answers.map((answer) => answer.questionId)).size).toBe(answers.length);
  });

  fc.assert(property, { seed: 5, numRuns: 200 });
});

test("throws for an option that the question does not have", () => {
  const answers = [{ questionId: "dryer", optionId: "gas_leak" }];

  expect(() => diagnoseSymptoms({ text: "", answers })).toThrow(RangeError);
});

test("keeps issue codes out of the options that a client sees", () => {
  expect(Object.keys(diagnoseSymptoms({ text: "" }).question.options[0])).toEqual(["id", "label"]);
});

describe("the safety question", () => {
  test("comes first when a hazard is among the likely issues", () => {
    expect(diagnoseSymptoms({ text: CRACK_TEXT }).question.id).toBe("structure_safety");
  });

  test("puts a confirmed hazard first and ends the questions", () => {
    const answers = [{ questionId: "structure_safety", optionId: "ceiling_sagging" }];

    const result = diagnoseSymptoms({ text: CRACK_TEXT, answers });

    expect(result.issueCodes[0]).toBe("ceiling_sagging");
    expect(result.hazards).toMatchObject([{ issueCode: "ceiling_sagging" }]);
  });

  test("clears a hazard that only the ranking suspected", () => {
    const { result } = answerTruthfully(CRACK_TEXT, "drywall_crack");

    expect(result).toMatchObject({ status: "done", hazards: [] });
  });

  test("exists for every hazard", () => {
    const hazardCodes = ISSUES.filter(({ urgency }) => urgency === "hazard").map(
      ({ code }) => code,
    );

    expect(hazardCodes.filter((code) => !findSafetyQuestion([code]))).toEqual([]);
  });

  test("does not exist for routine issues", () => {
    expect(findSafetyQuestion(["toilet_clogged", "dryer_noisy"])).toBeUndefined();
  });
});
