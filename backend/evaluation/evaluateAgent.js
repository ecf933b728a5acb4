// Usage: npm run evaluate:agent -- [questions.json]
// The questions are about freshRecord.js.
// The last line of the output is JSON with the counts.

import { readFile } from "node:fs/promises";
import { resolveArgumentPath } from "../config.js";
import { FRESH_RECORD } from "./agent/freshRecord.js";
import { gradeCase } from "./agent/gradeCase.js";

const DEFAULT_CASES_URL = new URL("./agent/freshQuestions.json", import.meta.url);

const [casesArgument] = process.argv.slice(2);
const casesPath = casesArgument ? resolveArgumentPath(casesArgument) : DEFAULT_CASES_URL;
const grades = JSON.parse(await readFile(casesPath, "utf8")).map((testCase) =>
  gradeCase(testCase, FRESH_RECORD),
);

for (const { outcome, question, answerText } of grades) {
  if (outcome !== "right") console.log(`${outcome}: ${question}\n  ${answerText}\n`);
}
const countOutcome = (outcome) => grades.filter((grade) => grade.outcome === outcome).length;
console.log(
  JSON.stringify({
    questionCount: grades.length,
    rightCount: countOutcome("right"),
    declinedCount: countOutcome("declined"),
    offTargetCount: countOutcome("off_target"),
    wrongNumberCount: countOutcome("wrong_number"),
  }),
);
