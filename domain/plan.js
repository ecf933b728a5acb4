export const FREE_DIAGNOSIS_COUNT = 5;

/** The product ids, as registered in App Store Connect and Play Console. */
export const PRODUCT_IDS = {
  plus: "homestamp.plus.monthly",
  diagnosis: "homestamp.diagnosis.single",
};

export function countFreeDiagnosesLeft({ freeDiagnosesUsed }) {
  return Math.max(0, FREE_DIAGNOSIS_COUNT - freeDiagnosesUsed);
}

/**
 * @param {{plan: string, freeDiagnosesUsed: number, diagnosisCredits: number}} user
 * @returns {"plus" | "free" | "credit" | null} what pays for the next diagnosis; null when the
 *   user has to buy one
 */
export function choosePaymentSource(user) {
  if (user.plan === "plus") return "plus";
  if (countFreeDiagnosesLeft(user) > 0) return "free";
  if (user.diagnosisCredits > 0) return "credit";
  return null;
}
