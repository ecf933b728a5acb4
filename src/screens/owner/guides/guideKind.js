/** @returns {"hazard" | "diy" | "pro"} whether the steps make safe, repair or only contain */
export function getGuideKind(issue) {
  if (issue.urgency === "hazard") return "hazard";
  return issue.isDiySafe ? "diy" : "pro";
}
