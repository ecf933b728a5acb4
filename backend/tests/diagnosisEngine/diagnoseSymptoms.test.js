import { detectHazards } from "@homestamp/domain/hazards";
import { diagnoseSymptoms } from "../../services/diagnosis/engine/diagnoseSymptoms.js";
import { assessSymptoms } from "../../services/diagnosis/engine/assessSymptoms.js";

const INDIRECT_HAZARD_TEXT = "The brick stack on the roof no longer looks vertical";

function getBestCode(input) {
  return assessSymptoms(input).issueCodes[0];
}

describe("a description", () => {
  test("that is clear gives three issues with no question", () => {
    const result = diagnoseSymptoms({ text: "The toilet runs unless I wiggle the lever" });

    expect(result).toEqual({
      status: "done",
      issueCodes: ["toilet_flapper_worn", expect.any(String), expect.any(String)],
      confidence: "high",
      basedOn: ["text"],
      hazards: [],
    });
  });

  test("gets alternatives of the same equipment", () => {
    const { issueCodes } = diagnoseSymptoms({ text: "The ice maker makes no cubes" });

    expect(issueCodes.slice(1)).toEqual([
      expect.stringMatching(/^refrigerator/),
      expect.stringMatching(/^refrigerator/),
    ]);
  });

  test("is read through a misspelling", () => {
    expect(getBestCode({ text: "dishwahser wont drain" })).toBe("dishwasher_not_draining");
  });

  test("gives the same result in any letter case and with typographic apostrophes", () => {
    expect(diagnoseSymptoms({ text: "  DRYER WON’T START " })).toEqual(
      diagnoseSymptoms({ text: "dryer won't start" }),
    );
  });

  test("tells a negated symptom from an affirmed one", () => {
    expect(getBestCode({ text: "washer drains but won't spin" })).toBe("washer_not_spinning");
  });

  test("that denies a list of hazard signs raises no hazard", () => {
    const text = "Outlet is dead, no scorch marks, sparks or smell";

    expect(assessSymptoms({ text }).hazards).toEqual([]);
  });

  test("of a hair dryer is not read as a clothes dryer fault", () => {
    expect(assessSymptoms({ text: "My hair dryer won't start" }).isUnrelated).toBe(true);
  });

  test("of a home fault stays in scope when it begins with a belonging", () => {
    const text = "The hair dryer trips the breaker";

    expect(assessSymptoms({ text })).toMatchObject({ isUnrelated: false });
  });

  test("stays in scope amid requests for help", () => {
    const text = "Hi, new homeowner here. The bathtub is clogged. How do I fix it? Any advice?";

    expect(assessSymptoms({ text })).toMatchObject({ isUnrelated: false });
  });

  test("of a project is undecided, with no warning", () => {
    const text = "Which lumber should I buy for the joists of a new deck?";

    expect(diagnoseSymptoms({ text })).toEqual({ status: "undecided", hazards: [] });
  });

  test.each(["it's broken", "strange noise", "outlet"])(
    "as vague as %j gets a question and no warning",
    (text) => {
      expect(diagnoseSymptoms({ text })).toMatchObject({ status: "question", hazards: [] });
    },
  );

  test.each(["What is the capital of Peru?", "My truck leaks oil", "qwerty zxcv", "洗衣机"])(
    "such as %j, which names no home fault, is undecided",
    (text) => {
      expect(diagnoseSymptoms({ text })).toEqual({ status: "undecided", hazards: [] });
    },
  );
});

describe("a hazard", () => {
  test("that the text reports is shown with no question", () => {
    const result = diagnoseSymptoms({ text: "I smell gas" });

    expect(result).toMatchObject({ status: "done", hazards: [{ issueCode: "gas_leak" }] });
    expect(result.issueCodes[0]).toBe("gas_leak");
  });

  test("that no rule finds is suspected from the ranking", () => {
    expect(detectHazards(INDIRECT_HAZARD_TEXT)).toEqual([]);
    expect(assessSymptoms({ text: INDIRECT_HAZARD_TEXT }).hazards).toMatchObject([
      { issueCode: "chimney_leaning" },
    ]);
  });

  test("that is only suspected is cleared by the safety question", () => {
    const answers = [{ questionId: "structure_safety", optionId: "none" }];

    expect(assessSymptoms({ text: INDIRECT_HAZARD_TEXT, answers }).hazards).toEqual([]);
  });

  test("that a rule found stays among the issues when another ranks first", () => {
    const text =
      "The toilet keeps running until I jiggle the handle, the flapper leaks. Deck sways";

    expect(assessSymptoms({ text }).issueCodes).toContain("deck_structure_failing");
  });

  test("that a rule found is not cleared by an answer", () => {
    const answers = [{ questionId: "gas_safety", optionId: "none" }];

    expect(diagnoseSymptoms({ text: "I smell gas", answers }).hazards).toMatchObject([
      { issueCode: "gas_leak" },
    ]);
  });

  test("with no catalog issue gives its advice and no diagnosis", () => {
    expect(diagnoseSymptoms({ text: "My house is on fire" })).toMatchObject({
      status: "undecided",
      hazards: [{ kind: "fire" }],
    });
  });
});

describe("the words in a photo", () => {
  test("point to the equipment that they name", () => {
    const input = { text: "it won't drain", photoText: "Whirlpool DISHWASHER Model WDF520" };

    expect(assessSymptoms(input)).toMatchObject({ basedOn: ["text", "photo_text"] });
    expect(getBestCode(input)).toBe("dishwasher_not_draining");
  });

  test("raise no hazard from a label's warning", () => {
    const photoText = "WARNING: if you smell gas, leave. Risk of fire and electric shock.";

    expect(diagnoseSymptoms({ text: "", photoText }).hazards).toEqual([]);
  });

  test("are not claimed as a basis when they name no equipment", () => {
    expect(assessSymptoms({ text: "dryer won't start", photoText: "~~ iI1 ee" }).basedOn).toEqual([
      "text",
    ]);
  });
});

describe("the home's systems", () => {
  test.each([
    ["Gas water heater", "water_heater_pilot_out"],
    ["Electric water heater", "water_heater_element_failed"],
  ])("with the label %j make %s the cause of no hot water", (label, expectedCode) => {
    const systems = [{ kind: "water_heater", label }];

    expect(getBestCode({ text: "no hot water", systems })).toBe(expectedCode);
  });

  test("are not claimed as a basis when none bears on the issues", () => {
    const systems = [{ kind: "roof", label: "Roof", health: "replace_soon" }];

    expect(assessSymptoms({ text: "dryer won't start", systems }).basedOn).toEqual(["text"]);
  });
});
