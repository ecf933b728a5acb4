import { getSystemHealth } from "@homestamp/domain/health";
import { createSystem, TODAY } from "./support/recordFactories";

test.each([
  [69, 100, "good"],
  [7, 10, "watch"],
  [21, 30, "watch"],
  [89, 100, "watch"],
  [9, 10, "replace_soon"],
  [27, 30, "replace_soon"],
  [40, 10, "replace_soon"],
])("a system at %i of %i years is %s", (ageYears, expectedLifeYears, expectedHealth) => {
  const system = createSystem({ installYear: 2027 - ageYears, expectedLifeYears });

  expect(getSystemHealth(system, TODAY)).toBe(expectedHealth);
});

test("a system without an install year has no health", () => {
  expect(getSystemHealth(createSystem({ installYear: null }), TODAY)).toBeNull();
});
