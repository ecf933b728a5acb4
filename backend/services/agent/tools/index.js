import { UnclearInputError } from "../UnclearInputError.js";
import { draftEntry } from "./draftTool.js";
import { countMatchingEntries, findVendors, searchEntries } from "./entryTools.js";
import { getHomeFacts, getScoreAdvice } from "./homeTools.js";
import { findGuide, listPastDiagnoses } from "./issueTools.js";
import { findLastService } from "./lastServiceTool.js";
import { averageSpending, compareSpending, totalSpending } from "./spendingTools.js";
import {
  describeSystemAge,
  describeSystemLabel,
  forecastReplacements,
  listWarranties,
} from "./systemTools.js";
import { listDueTasks } from "./taskTool.js";

/** Each is `{name, description, parameters, run(record, input)}`; `run` is synchronous and only reads. */
export const TOOLS = [
  searchEntries,
  countMatchingEntries,
  findLastService,
  findVendors,
  totalSpending,
  averageSpending,
  compareSpending,
  describeSystemAge,
  describeSystemLabel,
  forecastReplacements,
  listWarranties,
  listDueTasks,
  getScoreAdvice,
  getHomeFacts,
  listPastDiagnoses,
  findGuide,
  draftEntry,
];

export function findTool(name) {
  return TOOLS.find((tool) => tool.name === name);
}

function isValidValue(value, schema) {
  if (schema.enum) return schema.enum.includes(value);
  if (schema.type === "integer") return Number.isInteger(value) && value >= schema.minimum;
  return typeof value === "string";
}

/**
 * Runs a tool. A parameter that the tool lacks is an error, because ignoring it would answer a
 * broader question than the one asked.
 * @returns {import("./combineResults.js").ToolResult}
 * @throws {UnclearInputError}
 */
export function runTool(record, { name, input }) {
  const tool = findTool(name);
  if (!tool) throw new UnclearInputError(`I can't do “${name}”.`);
  const givenPairs = Object.entries(input ?? {}).filter(([, value]) => (value ?? "") !== "");
  for (const [key, value] of givenPairs) {
    if (!Object.hasOwn(tool.parameters, key) || !isValidValue(value, tool.parameters[key])) {
      const shownValue = typeof value === "string" ? value : JSON.stringify(value);
      throw new UnclearInputError(
        `I can't answer that for “${shownValue}”. Try it without that part.`,
      );
    }
  }
  return tool.run(record, Object.fromEntries(givenPairs));
}
