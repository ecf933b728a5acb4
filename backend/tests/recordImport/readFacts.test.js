import { LIMITS } from "@homestamp/domain/limits";
import { jest } from "@jest/globals";
import fc from "fast-check";
import { readFacts } from "../../services/recordImport/readFacts.js";

function readRow(cells, onWarning = () => {}) {
  const heatingTypes = { "Hot Water": "hot_water" };
  return readFacts(cells, { position: "line 2", heatingTypes, currentYear: 2027, onWarning });
}

test("counts a half bath as 0.5", () => {
  expect(readRow({ baths: "2", halfBaths: "1" }).baths).toBe(2.5);
});

test.each(["yearBuilt", "sqft", "beds", "baths", "roofYear", "lat"])(
  "reads 0 as an unknown %s",
  (field) => {
    expect(readRow({ [field]: "0" })[field]).toBeNull();
  },
);

test("reads 0 beds beside a bath as a studio", () => {
  expect(readRow({ beds: "0", baths: "1" }).beds).toBe(0);
});

test("leaves out a latitude that has no longitude", () => {
  expect(readRow({ lat: "44.9", lng: "" }).lat).toBeNull();
});

test("reads any floor area with or without thousands separators", () => {
  const areas = fc.integer({ min: 1, max: LIMITS.maxSqft });
  const property = fc.property(areas, fc.boolean(), (sqft, useGrouping) => {
    expect(readRow({ sqft: sqft.toLocaleString("en-US", { useGrouping }) }).sqft).toBe(sqft);
  });

  fc.assert(property, { seed: 7 });
});

test("matches a heating type without case or punctuation", () => {
  expect(readRow({ heating: "HOT-WATER" }).heating).toBe("hot_water");
});

test.each([
  ["yearBuilt", "2028", "yearBuilt must be from 1600 to 2027; received 2028"],
  ["heating", "Stove", 'heating "Stove" is not in heatingTypes'],
])("leaves out %s %s with a warning", (field, text, expectedMessage) => {
  const onWarning = jest.fn();

  const facts = readRow({ [field]: text }, onWarning);

  expect(facts[field]).toBeNull();
  expect(onWarning).toHaveBeenCalledWith(expectedMessage);
});

test("refuses a decimal comma", () => {
  expect(() => readRow({ baths: "2,5" })).toThrow("line 2: baths must be a number");
});
