import { UnclearInputError } from "../UnclearInputError.js";
import { listDiagnosesTool } from "./diagnosisTool.js";
import { draftEntryTool } from "./draftTool.js";
import { countEntriesTool, listVendorsTool, searchEntriesTool } from "./entryTools.js";
import { forecastReplacementsTool } from "./forecastTool.js";
import { findGuideTool } from "./guideTool.js";
import { getHomeFactsTool, getScoreAdviceTool } from "./homeTools.js";
import { findLastServiceTool } from "./lastServiceTool.js";
import { averageSpendingTool, compareSpendingTool, totalSpendingTool } from "./spendingTools.js";
import { getSystemAgeTool, getSystemLabelTool, listWarrantiesTool } from "./systemTools.js";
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

function findTool(name) {
  return TOOLS.find((tool) => tool.name === name);
}

export function acceptsParameter({ name }, parameter) {
  return Object.hasOwn(findTool(name).parameters, parameter);
}

/** True when the call's tool takes FILTER_PARAMETERS. */
export function readsEntries(call) {
  return acceptsParameter(call, "excluding");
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

/** The entries that the answer to `call` links, newest first. */
export function listCitedEntries(record, call) {
  const citedIds = new Set(runTool(record, call).links?.map(({ id }) => id));
  return record.entries.filter(({ id }) => citedIds.has(id));
}
