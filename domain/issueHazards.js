import { describeHazard } from "./hazards/advice.js";

/**
 * @param {import("./hazards/advice.js").Hazard[]} hazards
 * @param {import("./catalog/issues.js").Issue} [issue]
 * @returns `hazards`, followed by `issue` when it is a hazard that they do not name yet.
 */
export function addIssueHazard(hazards, issue) {
  const isListed = hazards.some((hazard) => hazard.issueCode === issue?.code);
  return issue?.urgency === "hazard" && !isListed
    ? [...hazards, describeHazard(issue.code)]
    : hazards;
}
