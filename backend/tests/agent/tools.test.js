import { SAMPLE_RECORD } from "../../evaluation/agent/sampleRecord.js";
import { runTool } from "../../services/agent/tools/index.js";
import { UnclearInputError } from "../../services/agent/UnclearInputError.js";
import { buildRecord } from "./agentFactories.js";

function getText(name, input, record = SAMPLE_RECORD) {
  return runTool(record, { name, input }).text;
}

describe("an entry filter", () => {
  test("excludes the bound of a cost range that says 'over'", () => {
    expect(getText("count_entries", { cost: "over $950" })).toContain("1 entry");
  });

  test("excludes the public record", () => {
    const record = buildRecord([
      { description: "Fixed the sink" },
      { description: "Built in 1962", type: "public_record" },
    ]);

    expect(getText("count_entries", {}, record)).toContain("1 entry");
  });

  test("counts a pro job as a repair", () => {
    const record = buildRecord([{ description: "Fixed the sink", type: "pro_job" }]);

    expect(getText("count_entries", { type: "repair" }, record)).toContain("1 entry");
  });
});

describe("spending", () => {
  test("averages the current year over the months that have begun", () => {
    expect(getText("average_spending", { per: "month", period: "2027" })).toContain(
      "$43.49 per month",
    );
  });

  test("does not compare with a subject that matches no entry", () => {
    expect(getText("compare_spending", { subject: "roof", otherSubject: "pool" })).toMatch(
      /^I found no entries/,
    );
  });

  test("rejects a comparison with one side", () => {
    expect(() => getText("compare_spending", { period: "2026" })).toThrow(UnclearInputError);
  });
});

describe("tasks", () => {
  test("exclude an archived task", () => {
    const tasks = SAMPLE_RECORD.tasks.map((task) => ({ ...task, isArchived: true }));

    expect(getText("list_due_tasks", {}, { ...SAMPLE_RECORD, tasks })).toMatch(
      /^You have no tasks/,
    );
  });

  test("of a future period exclude the overdue ones", () => {
    expect(getText("list_due_tasks", { period: "March" })).not.toContain("smoke alarms");
  });

  test("do not hide an entry that is later than their completion", () => {
    expect(getText("find_last_service", { subject: "furnace filter" })).toContain("Dec 12, 2026");
  });
});

describe("systems", () => {
  test("exclude an archived system", () => {
    const systems = SAMPLE_RECORD.systems.map((system) => ({ ...system, isArchived: true }));

    expect(getText("get_system_age", { subject: "roof" }, buildRecord([], { systems }))).toMatch(
      /^I found no system/,
    );
  });

  test("are forecast through the last year of a period", () => {
    expect(getText("forecast_replacements", { period: "by 2030" })).toContain("Furnace");
  });

  test("are not forecast before the start of an open period", () => {
    expect(getText("forecast_replacements", { period: "after 2030" })).not.toContain("Furnace");
  });

  test("list only the warranties that end in the period", () => {
    expect(getText("list_warranties", { period: "this year" })).not.toContain("Water heater");
  });
});

test("dates a diagnosis in the home's time zone", () => {
  const createdAt = new Date("2027-01-03T02:00:00Z");
  const diagnoses = [{ ...SAMPLE_RECORD.diagnoses[0], createdAt }];

  expect(getText("list_diagnoses", {}, { ...SAMPLE_RECORD, diagnoses })).toContain("Jan 2, 2027");
});
