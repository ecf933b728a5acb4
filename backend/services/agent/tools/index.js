import { UnclearInputError } from "../UnclearInputError.js";
import { draftEntryTool } from "./draftTool.js";
import { countEntriesTool, listVendorsTool, searchEntriesTool } from "./entryTools.js";
import { getHomeFactsTool, getScoreAdviceTool } from "./homeTools.js";
import { findGuideTool, listDiagnosesTool } from "./issueTools.js";
import { findLastServiceTool } from "./lastServiceTool.js";
import { averageSpendingTool, compareSpendingTool, totalSpendingTool } from "./spendingTools.js";
import {
  getSystemAgeTool,
  getSystemLabelTool,
  forecastReplacementsTool,
  listWarrantiesTool,
} from "./systemTools.js";
import { listDueTasksTool } from "./taskTool.js";

/** Each is `{name, description, parameters, run(record, input)}`; `run` is synchronous and only reads. */
export const TOOLS = [
  searchEntriesTool,
  countEntriesTool,
  findLastServiceTool,
  listVendorsTool,
  totalSpendingTool,
  averageSpendingTool,
  compareSpendingTool,
  getSystemAgeTool,
  getSystemLabelTool,
  forecastReplacementsTool,
  listWarrantiesTool,
  listDueTasksTool,
  getScoreAdviceTool,
  getHomeFactsTool,
  listDiagnosesTool,
  findGuideTool,
  draftEntryTool,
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
