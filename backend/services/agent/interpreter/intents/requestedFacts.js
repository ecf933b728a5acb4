import { COUNT_PATTERN } from "./sharedWords.js";

// What a question asks for, whichever intent its other words suggest, and the tools whose answers
// lack it. "How much was the warranty?" mentions a warranty, but list_warranties gives no cost.
const FACTS = [
  {
    name: "cost",
    pattern:
      /\bhow much\b(?! (longer|life|time|more time|warranty))|\bwhat\b.*\bcost\b|\b(cost|price) of\b|\btotal (spent|spending|cost)\b/,
    lackingTools: [
      "count_entries",
      "get_system_age",
      "get_system_label",
      "list_warranties",
      "list_due_tasks",
      "get_home_facts",
    ],
  },
  {
    name: "count",
    pattern: COUNT_PATTERN,
    lackingTools: ["average_spending", "compare_spending", "find_last_service"],
  },
  {
    name: "future cost",
    pattern:
      /\b(how much|what) (can|could|would|might)\b(?! (you|be)\b)|\b(going|have|need) to (spend|pay|cost)\b/,
    lackingTools: ["total_spending", "average_spending", "search_entries", "find_last_service"],
  },
  {
    name: "age",
    pattern: /\b(how old|age)\b/,
    lackingTools: ["list_warranties", "get_system_label", "list_due_tasks", "total_spending"],
  },
];

export function givesRequestedFacts(tool, text) {
  return !FACTS.some(
    ({ pattern, lackingTools }) => lackingTools.includes(tool) && pattern.test(text),
  );
}
