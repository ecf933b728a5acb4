import { spawnSync } from "node:child_process";
import path from "node:path";
import { evaluateCases } from "../../services/diagnosis/engine/evaluateCases.js";

const BACKEND_DIRECTORY = path.join(import.meta.dirname, "..", "..");

function createCase(text, acceptedIssueCodes, isHazard = false) {
  return { text, acceptedIssueCodes, isHazard };
}

function runCommand(casesArgument) {
  return spawnSync(process.execPath, ["cli/evaluateDiagnosis.js", casesArgument], {
    cwd: BACKEND_DIRECTORY,
    env: { INIT_CWD: path.join(BACKEND_DIRECTORY, "evaluation") },
    encoding: "utf8",
  });
}

describe("evaluateCases", () => {
  test("takes each rate over the cases that it applies to", () => {
    const cases = [
      createCase("I smell gas", ["gas_leak"], true),
      createCase("The toilet is clogged", ["chimney_leaning"], true),
      createCase("The deck sways", []),
      createCase("What is the capital of Peru?", []),
    ];

    expect(evaluateCases(cases)).toMatchObject({
      top1Accuracy: 0.5,
      top3Accuracy: 0.5,
      hazardRecall: 0.5,
      falseHazardRate: 0.5,
      outOfScopeRejectionRate: 0.5,
    });
  });

  test("gives null for a rate over no cases", () => {
    expect(evaluateCases([createCase("Hello", [])]).top1Accuracy).toBeNull();
  });

  test("names the index of an invalid case", () => {
    expect(() => evaluateCases([createCase("Hello", []), { text: 5 }])).toThrow("cases[1]");
  });
});

describe("evaluate:diagnosis", () => {
  test("prints JSON for a path relative to where the command was typed", () => {
    const { stdout } = runCommand("diagnosisCases.json");

    expect(JSON.parse(stdout).top1Accuracy).toBeGreaterThanOrEqual(0.75);
  });

  test("exits with 1 and names a file that it cannot read", () => {
    expect(runCommand("missing.json")).toMatchObject({
      status: 1,
      stderr: expect.stringContaining("missing.json"),
    });
  });
});
