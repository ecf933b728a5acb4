// Questions about past work and what it cost.

import { MONEY_PATTERN, VENDOR_WORDS } from "./sharedWords.js";

const VENDOR = "compan(y|ies)|contractors?|vendors?|stores?|business(es)?|pros?";
const EVENTS =
  "times|entries|records|repairs|fixes|jobs|visits|calls|things|items|projects|receipts|notes|inspections|services|cleanings|tuneups|treatments|expenses|purchases";
const AVERAGE_PATTERNS = [
  /\b(average|avg|typical(ly)?|usually)\b/,
  /\b(spend|cost).* (a|per) (month|year)\b/,
];
const AVERAGE_WORDS = "average avg typical typically usually per each";
const RANK_WORDS =
  "single most least more expensive costly costliest priciest biggest largest highest top";
const GROUP_WORDS = `${RANK_WORDS} cheapest lowest break broken breakdown down split each every per`;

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
        `\\b(by|per|each|every|which|what|top|expensive|biggest|costliest|cheapest) (${noun})\\b`,
      ),
    ],
    also: new RegExp(`${MONEY_PATTERN.source}|break|expensive|cheapest|total`),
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

export const ENTRY_INTENTS = [
  defineAverage({
    example: "what do i spend per month",
    per: "month",
    also: /\bmonth(ly)?\b/,
    words: "month monthly",
  }),
  defineAverage({
    example: "what is my average yearly cost",
    per: "year",
    also: /\b(year(ly)?|annual(ly)?)\b/,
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
    anyOf: [/^(who|which|what)\b.*\b(used?|hired?|call(ed)?)\b.*\bmost\b(?! recent)/],
    words: `${VENDOR_WORDS} most often`,
  },
  defineGrouping({ example: "which year did i spend the most", groupBy: "year" }),
  defineGrouping({ example: "show my spending by month", groupBy: "month" }),
  defineGrouping({
    example: "which company charged me the most",
    groupBy: "vendor",
    noun: VENDOR,
    words: VENDOR_WORDS,
    noneOf: [/^(which|what) \w+ (?!.*most)/],
  }),
  defineGrouping({
    example: "who have i paid the most",
    groupBy: "vendor",
    anyOf: [/^who.*\bmost\b/],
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
    example: "has the tuneup gone up in price",
    tool: "search_entries",
    anyOf: [/\b((go|goes|gone|went|going) (up|down)|(get|got|gotten) (cheaper|more expensive))\b/],
    noneOf: [/\b(than|or|vs|versus|compared?|spen[dt]|spending)\b/],
    words: "down cheaper more expensive prices",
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
    ],
    words: "big",
  }),
  defineRanking({
    example: "what was the cheapest repair",
    order: "least_expensive",
    anyOf: [/\b(least (expensive|costly)|the least|cheapest|smallest|lowest)\b/],
    words: "cheapest smallest lowest",
  }),
  {
    // One entry can hold several items, so the entries are listed and not counted.
    example: "how many filters did i buy",
    tool: "search_entries",
    anyOf: [/\bhow many\b/],
    noneOf: [new RegExp(`\\b(${EVENTS}|dollars|days|weeks|months|years|different|${VENDOR})\\b`)],
  },
  {
    example: "how many repairs have i logged",
    tool: "count_entries",
    anyOf: [/\b(how many|number of|count|how often)\b/],
    noneOf: [new RegExp(`\\bmany (dollars|days|weeks|months|years|different|${VENDOR})\\b`)],
    words: "number count often",
  },
  {
    example: "who fixed the roof",
    tool: "list_vendors",
    anyOf: [
      new RegExp(`\\b(who[sm]?|${VENDOR})\\b(?! job)`),
      /^(which|what) (plumber|electrician|roofer|painter|landscaper|exterminator)/,
      /^where did (i|we) (buy|get|order)|\bname of\b|\b\w+s name\b/,
    ],
    noneOf: [/\b(how much|total)\b/],
    words: `${VENDOR_WORDS} whom last latest recent recently most different handled handles usual`,
  },
  {
    example: "what was my first entry",
    tool: "search_entries",
    input: { order: "oldest", limit: 1 },
    anyOf: [/\b(first|earliest|oldest)\b(?! floor)/],
    words: "first earliest oldest very",
  },
  {
    example: "when was the furnace last serviced",
    tool: "find_last_service",
    anyOf: [
      /\b(last|latest|most recent(ly)?|newest|how long)\b/,
      /\bmany (days|weeks|months|years)\b/,
    ],
    words: "last latest most recent recently newest long since ago days weeks months years and",
  },
  {
    example: "how much have i spent on plumbing",
    tool: "total_spending",
    anyOf: [/\b(how much|totals?|sum|add up)\b/, MONEY_PATTERN],
    noneOf: [/^(when|show|list|which|find|any)\b(?!.*\b(total|spending|how much)\b)/],
    words: "numbers figures",
  },
  {
    example: "has the chimney been swept",
    tool: "find_last_service",
    anyOf: [
      /^(when|(on )?what (date|day|year|month))\b/,
      /^(did|have|has|was|were) (?!.*\bany(thing)?\b)/,
    ],
    words: "year month",
  },
  {
    example: "show me everything about the deck",
    tool: "search_entries",
    anyOf: [
      /\b(show|list|find|search|history|entries|records|receipts|logged)\b/,
      /\b(any|anything|everything|happened|done|did|about)\b/,
      /^(whats?|which) .*\b(have|been|were|was|got)\b/,
      /^where(s| is| are)\b|^what (colou?r|size|kind|type)\b/,
    ],
    words: "search recent recently lately look located color colour size kind type",
  },
];
