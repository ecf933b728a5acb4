import { calculateLogits } from "../../services/diagnosis/engine/linearModel.js";
import { TEXT_MODEL } from "../../services/diagnosis/engine/textModel.js";
import { addFillerTexts } from "../../services/diagnosis/training/addFillerTexts.js";
import { TRAINING_TEXTS } from "../../services/diagnosis/training/trainingTexts.js";
import { trainLinearModel } from "../../services/diagnosis/training/trainLinearModel.js";
import { extractExamples, hashExamples } from "../../services/diagnosis/training/trainTextModel.js";

function createFeatures(...names) {
  return new Map(names.map((name) => [name, 1]));
}

function trainSmallModel() {
  const examplesByLabel = new Map([
    ["leak", [createFeatures("drip", "sink"), createFeatures("drip", "roof")]],
    ["clog", [createFeatures("slow", "sink"), createFeatures("slow", "tub")]],
  ]);
  return trainLinearModel(examplesByLabel, ["drip", "slow", "sink", "roof", "tub"]);
}

test("textModel.json is current; after a failure, run npm run train:diagnosis", () => {
  expect(TEXT_MODEL.examplesHash).toBe(hashExamples(extractExamples(TRAINING_TEXTS)));
});

describe("trainLinearModel", () => {
  test("classifies a text by the feature that separates the labels", () => {
    const [leakLogit, clogLogit] = calculateLogits(
      trainSmallModel(),
      createFeatures("drip", "unknown"),
    );

    expect(leakLogit).toBeGreaterThan(clogLogit);
  });

  test("gives the same model for the same examples", () => {
    expect(trainSmallModel()).toEqual(trainSmallModel());
  });
});

test("addFillerTexts adds a longer copy of every third text", () => {
  const texts = addFillerTexts(new Map([["leak", ["a", "b", "c", "d"]]])).get("leak");

  expect(texts).toEqual([
    "a",
    expect.stringMatching(/^a\. ./),
    "b",
    "c",
    "d",
    expect.stringMatching(/^d\. ./),
  ]);
});
