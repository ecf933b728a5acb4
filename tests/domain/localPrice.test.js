import { estimateLocalPrice } from "@homestamp/domain/localPrice";

const ISSUE = { priceLowCents: 20_000, priceHighCents: 100_000 };

describe("estimateLocalPrice", () => {
  test("raises the range in a costly state, to the nearest $5", () => {
    expect(estimateLocalPrice(ISSUE, "CA")).toEqual({
      priceLowCents: 22_000,
      priceHighCents: 110_500,
      stateName: "California",
    });
  });

  test("lowers the range in an inexpensive state", () => {
    expect(estimateLocalPrice(ISSUE, "AR")).toEqual({
      priceLowCents: 17_500,
      priceHighCents: 87_000,
      stateName: "Arkansas",
    });
  });

  test.each(["PR", null, undefined])("gives the national range for state %s", (stateCode) => {
    expect(estimateLocalPrice(ISSUE, stateCode)).toEqual({ ...ISSUE, stateName: null });
  });
});
