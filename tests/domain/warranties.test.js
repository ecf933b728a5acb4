import { getEndingWarranties, getWarrantyStatus } from "@homestamp/domain/warranties";
import { createSystem, TODAY } from "./support/recordFactories";

test.each([
  [null, null],
  ["2027-01-09", "ended"],
  [TODAY, "ending"],
  ["2027-03-11", "ending"],
  ["2027-03-12", "active"],
])("a warranty that ends on %p has the status %p", (warrantyEndsOn, expectedStatus) => {
  expect(getWarrantyStatus({ warrantyEndsOn }, TODAY)).toBe(expectedStatus);
});

test("getEndingWarranties lists active systems, earliest first", () => {
  const systems = [
    createSystem({ warrantyEndsOn: "2027-02-09" }),
    createSystem({ warrantyEndsOn: "2027-01-11", isArchived: true }),
    createSystem({ warrantyEndsOn: "2027-01-15" }),
  ];

  const warranties = getEndingWarranties(systems, TODAY);

  expect(warranties.map(({ remainingDays }) => remainingDays)).toEqual([5, 30]);
});
