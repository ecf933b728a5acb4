// Questions about averages, breakdowns, comparisons and rankings of costs.

import { MONEY_PATTERN, VENDOR_NOUN, VENDOR_WORDS } from "./sharedWords.js";

const AVERAGE_PATTERNS = [
  /\b(average|avg|typical(ly)?|usually)\b/,
  /\b(spend|cost|whats that)(?!.*\bmost\b).* (a|per) (month|year)\b/,
  /\b(do|does)\b.*\b(monthly|yearly|annually)\b/,
];
const AVERAGE_WORDS = "average avg typical typically usually per each";
const RANK_WORDS =
  "single most least more expensive costly costliest priciest biggest largest highest top";
const GROUP_WORDS = `${RANK_WORDS} cheapest lowest break broken breakdown down split each every per monthly yearly annual`;

function defineAverage({ per, words = "", ...intent }) {
  const allWords = `${AVERAGE_WORDS} ${words}`;
  return {
    tool: "average_spending",
    input: { per },
    anyOf: AVERAGE_PATTERNS,
    words: allWords,
    ...intent,
  };
}

function defineGrouping({ groupBy, noun = groupBy, words = groupBy, ...intent }) {
  return {
    tool: "total_spending",
    input: { groupBy },
    anyOf: [
      new RegExp(
        `\\b(by|per|each|every|any(?: one| single)?|which|what|top|expensive|biggest|priciest|costliest|cheapest) (${noun})\\b`,
      ),
      // "The most I spent in a month", "monthly spending"
      new RegExp(
        `\\bmost\\b.* in (a|one|a single) (${noun})\\b|\\b(${noun})ly (spending|costs|totals|expenses|breakdown)`,
      ),
    ],
    required: new RegExp(
      `${MONEY_PATTERN.source}|break|expensive|cheapest|biggest|priciest|total|^(and )?by `,
    ),
    words: `${GROUP_WORDS} ${words}`,
    ...intent,
  };
}

function defineRanking({ order, words, ...intent }) {
  return {
    tool: "search_entries",
    input: { order, limit: 1 },
    words: `${RANK_WORDS} ${words}`,
    ...intent,
  };
}

export const SPENDING_INTENTS = [
  defineAverage({
    example: "what do i spend per month",
    per: "month",
    required: /\bmonth(ly)?\b/,
    words: "month monthly",
  }),
  defineAverage({
    example: "what is my average yearly cost",
    per: "year",
    required: /\b(year(ly)?|annual(ly)?)\b/,
    words: "year yearly annual annually",
  }),
  defineAverage({ example: "what does a repair usually cost", per: "entry" }),
  defineAverage({
    example: "how much do they charge",
    per: "entry",
    anyOf: [/^(how much|what) (do|does) (?!i |we ).*\bcharge\b/],
  }),
  {
    example: "who have i used the most",
    tool: "list_vendors",
    input: { order: "most_used" },
    anyOf: [
      /^(who|which|what)\b.*\b(used?|hired?|call(ed)?)\b.*\bmost\b(?! recent)/,
      new RegExp(`\\b(who|anyone|${VENDOR_NOUN})\\b.*\\b(more than once|twice|multiple times)\\b`),
    ],
    words: `${VENDOR_WORDS} most often more than once twice multiple`,
  },
  defineGrouping({ example: "which year did i spend the most", groupBy: "year" }),
  defineGrouping({ example: "show my spending by month", groupBy: "month" }),
  defineGrouping({
    example: "which company charged me the most",
    groupBy: "vendor",
    noun: VENDOR_NOUN,
    words: VENDOR_WORDS,
    noneOf: [/^(which|what) \w+ (?!.*most)/],
  }),
  defineGrouping({
    example: "who have i paid the most",
    groupBy: "vendor",
    anyOf: [/^who.*\bmost\b(?! (expensive|costly) \w| recent)/],
  }),
  defineGrouping({
    example: "which system has cost the most",
    groupBy: "system",
    noun: "systems?|category|area|part",
    words: "category area part",
  }),
  {
    example: "where does my money go",
    tool: "total_spending",
    input: { groupBy: "system" },
    anyOf: [
      /break ?(\w+ ){0,3}down/,
      /\bwhere .*\b(money|most)\b/,
      /\bspen[dt] (the )?most (money )?on\W*$/,
    ],
    words: GROUP_WORDS,
  },
  {
    example: "is my spending going up",
    tool: "total_spending",
    input: { groupBy: "year" },
    anyOf: [/\b(spending|costs|expenses) (go|gone|going) (up|down)\W*$/],
    words: "down",
  },
  {
    example: "has the tuneup gone up in price",
    tool: "search_entries",
    anyOf: [/\b((go|goes|gone|went|going) (up|down)|(get|got|gotten) (cheaper|more expensive))\b/],
    noneOf: [/\b(than|or|vs|versus|compared?|spen[dt]|spending)\b/],
    words: "down cheaper more expensive prices",
  },
  {
    example: "what did they charge each time",
    tool: "search_entries",
    anyOf: [/\b(each|every) (time|visit)\b|\bthan (the )?last time\b/],
    words: "each every more less expensive than last",
  },
  {
    example: "did i spend more on the roof or the furnace",
    tool: "compare_spending",
    anyOf: [
      /\b(compared?|comparison|vs|versus|difference)\b/,
      /\b(more|less|higher|lower|up|down)\b.*\b(or|than)\b/,
    ],
    words: "compare compared comparison difference between more less higher lower down expensive",
  },
  defineRanking({
    example: "what was my most expensive repair",
    order: "most_expensive",
    anyOf: [
      /\b(most (expensive|costly)|biggest|largest|priciest|costliest|highest|top)\b/,
      /\b(costs?|paid|spent) (me |us )?the most\b|\bthe most (i|we)/,
      /\b(big|major) (jobs|projects|repairs|purchases|improvements|upgrades)\b/,
    ],
    words: "big major improvement improvements upgrade upgrades",
  }),
  defineRanking({
    example: "what was the cheapest repair",
    order: "least_expensive",
    anyOf: [/\b(least (expensive|costly)|the least|cheapest|smallest|lowest)\b/],
    words: "cheapest smallest lowest",
  }),
];
