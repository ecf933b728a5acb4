import { HEATING_TYPES } from "@homestamp/domain/homeFacts";
import { createMajorSystems, getDefaultLifeYears } from "@homestamp/domain/systemTypes";

test("createMajorSystems dates only the roof and the heating system", () => {
  const systems = createMajorSystems({ heating: "forced_air", roofYear: 2011, hvacYear: 2013 });

  expect(systems.map(({ kind, installYear }) => [kind, installYear])).toEqual([
    ["roof", 2011],
    ["hvac", 2013],
    ["water_heater", null],
    ["electrical", null],
    ["plumbing", null],
  ]);
});

test("createMajorSystems takes the heating system's subtype from the heating type", () => {
  const [, hvac] = createMajorSystems({ heating: "steam" });

  expect(hvac).toMatchObject({ subtype: "boiler", label: "Boiler", expectedLifeYears: 25 });
});

test.each([...HEATING_TYPES, null])("createMajorSystems labels the heating type %p", (heating) => {
  const [, hvac] = createMajorSystems({ heating });

  expect(hvac.label).toEqual(expect.any(String));
});

test.each([null, "dishwasher", "constructor"])(
  "getDefaultLifeYears uses the kind's general life for the roof subtype %p",
  (subtype) => {
    expect(getDefaultLifeYears("roof", subtype)).toBe(25);
  },
);
