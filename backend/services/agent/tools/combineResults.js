import { MAX_LINK_COUNT } from "./links.js";

/**
 * What a tool returns.
 * @typedef {object} ToolResult
 * @property {string} text A complete answer for the owner, which names its period and filter.
 * @property {object[]} [links] AgentLinks.
 * @property {object} [draft] An AgentDraft.
 */

/** One paragraph for each result, each link once, and the last draft. */
export function combineResults(results) {
  const links = results.flatMap((result) => result.links ?? []);
  const linksByTarget = new Map(links.map((link) => [link.id ?? link.kind, link]));
  return {
    text: [...new Set(results.map((result) => result.text))].join("\n\n"),
    links: [...linksByTarget.values()].slice(0, MAX_LINK_COUNT),
    draft: results.findLast((result) => result.draft)?.draft ?? null,
  };
}
