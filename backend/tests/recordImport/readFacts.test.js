import { jest } from "@jest/globals";
import { readFacts } from "../../services/recordImport/readFacts.js";

function read(cells, onWarning = () => {}) {
  const heatingTypes = { "Hot Water": "hot_water" };
  return readFacts(cells, { position: "line 2", heatingTypes, currentYear: 2027, onWarning });
}

test("counts a half bath as 0.5", () => {
  expect(read({ baths: "2", halfBaths: "1" }).baths).toBe(2.5);
});

test.each(["yearBuilt", "sqft", "beds", "baths", "roofYear", "lat"])(
  "reads 0 as an unknown %s",
  (field) => {
    expect(read({ [field]: "0" })[field]).toBeNull();
  },
);

test("reads 0 beds beside a bath as a studio", () => {
  expect(read({ beds: "0", baths: "1" }).beds).toBe(0);
});

test("matches a heating type without case or punctuation", () => {
  expect(read({ heating: "HOT-WATER" }).heating).toBe("hot_water");
});

test.each([
  ["yearBuilt", "2028", "yearBuilt must be from 1600 to 2027; received 2028"],
  ["heating", "Stove", 'heating "Stove" is not in heatingTypes'],
])("leaves out %s %s with a warning", (field, text, expectedMessage) => {
  const onWarning = jest.fn();

  const facts = read({ [field]: text }, onWarning);

  expect(facts[field]).toBeNull();
  expect(onWarning).toHaveBeenCalledWith(expectedMessage);
});

test("refuses a decimal comma", () => {
  expect(() => read({ baths: "2,5" })).toThrow("line 2: baths must be a number");
});
