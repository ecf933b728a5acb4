import {
  createOverlappingPhraseMatcher,
  createPhraseMatcher,
} from "@homestamp/domain/text/createPhraseMatcher";
import { createSpellingCorrector } from "@homestamp/domain/text/createSpellingCorrector";
import { CLAUSE_BOUNDARY, tokenize } from "@homestamp/domain/text/tokenize";

const VOCABULARY = { smoke: "smoke, smoky", alarm: "smoke alarm" };

function listConcepts(matchPhrases, text) {
  return matchPhrases(tokenize(text)).flatMap((match) => match.concepts);
}

describe("tokenize", () => {
  test.each([
    ["dripping", "drips"],
    ["wiring", "wires"],
    ["buzzed", "buzz"],
    ["bulging", "bulge"],
    ["batteries", "battery"],
    ["WON’T", "wont"],
    ["A/C", "ac"],
  ])("gives %s and %s the same token", (first, second) => {
    expect(tokenize(first)).toEqual(tokenize(second));
  });

  test.each([
    ["pane", "pan"],
    ["molding", "mold"],
    ["sinking", "sink"],
    ["hissing", "his"],
    ["footing", "foot"],
    ["sawed", "saw"],
    ["tired", "tire"],
  ])("keeps %s apart from %s", (first, second) => {
    expect(tokenize(first)).not.toEqual(tokenize(second));
  });

  test("gives one boundary for a run of punctuation", () => {
    expect(tokenize("gas?! run")).toEqual(["gas", CLAUSE_BOUNDARY, "run"]);
  });
});

describe("createPhraseMatcher", () => {
  test("prefers the longest phrase", () => {
    expect(listConcepts(createPhraseMatcher(VOCABULARY), "the smoke alarms")).toEqual(["alarm"]);
  });

  test("matches no phrase across a clause boundary", () => {
    expect(listConcepts(createPhraseMatcher(VOCABULARY), "smoke. Alarm is off")).toEqual(["smoke"]);
  });
});

describe("createOverlappingPhraseMatcher", () => {
  test("also matches a phrase inside a longer one", () => {
    const matchPhrases = createOverlappingPhraseMatcher(VOCABULARY);

    expect(listConcepts(matchPhrases, "smoke alarm")).toEqual(["smoke", "alarm"]);
  });
});

describe("createSpellingCorrector", () => {
  test.each(["furnce", "furnacce", "furance", "furnice"])("corrects the one edit in %s", (word) => {
    expect(createSpellingCorrector(["furnace"])(word)).toBe("furnace");
  });

  test("keeps a word that is in the dictionary", () => {
    expect(createSpellingCorrector(["header", "heater"])("header")).toBe("header");
  });

  test.each([
    [6, "dryre"],
    [5, "dryer"],
  ])("with a minWordLength of %d gives %s for a five-letter word", (minWordLength, expected) => {
    expect(createSpellingCorrector(["dryer"], minWordLength)("dryre")).toBe(expected);
  });
});
