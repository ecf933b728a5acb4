import { choosePaymentSource, countFreeDiagnosesLeft } from "@homestamp/domain/plan";

describe("choosePaymentSource", () => {
  test.each([
    { plan: "plus", freeDiagnosesUsed: 0, diagnosisCredits: 2, expected: "plus" },
    { plan: "free", freeDiagnosesUsed: 4, diagnosisCredits: 2, expected: "free" },
    { plan: "free", freeDiagnosesUsed: 5, diagnosisCredits: 1, expected: "credit" },
    { plan: "free", freeDiagnosesUsed: 5, diagnosisCredits: 0, expected: null },
  ])(
    "returns $expected for plan $plan, $freeDiagnosesUsed used and $diagnosisCredits credits",
    ({ expected, ...user }) => {
      expect(choosePaymentSource(user)).toBe(expected);
    },
  );
});

describe("countFreeDiagnosesLeft", () => {
  test("subtracts the used diagnoses from 5", () => {
    expect(countFreeDiagnosesLeft({ freeDiagnosesUsed: 2 })).toBe(3);
  });

  test("never returns a negative count", () => {
    expect(countFreeDiagnosesLeft({ freeDiagnosesUsed: 6 })).toBe(0);
  });
});
