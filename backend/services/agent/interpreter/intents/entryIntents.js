// Questions about past work: how often, by whom, when and for how much.

import { COUNT_PATTERN, MONEY_PATTERN, VENDOR_NOUN, VENDOR_WORDS } from "./sharedWords.js";

const EVENT_NOUN =
  "times|entries|records|repairs|fixes|jobs|visits|calls|things|items|projects|receipts|notes|inspections|services|cleanings|tuneups|treatments|expenses|purchases";

export const ENTRY_INTENTS = [
  {
    // One entry can hold several items, so the entries are listed and not counted.
    example: "how many filters did i buy",
    tool: "search_entries",
    anyOf: [
      /\bhow many\b/,
      /\bhow often do\b/,
      /^how much (?!money|cash|total|exactly|roughly|overall|altogether|more|less)\w{4,} (did|has|was)\b/,
    ],
    words: "often",
    noneOf: [
      new RegExp(`\\b(${EVENT_NOUN}|dollars|days|weeks|months|years|different|${VENDOR_NOUN})\\b`),
    ],
  },
  {
    example: "how many repairs have i logged",
    tool: "count_entries",
    anyOf: [COUNT_PATTERN, /\b(count|how often)\b/],
    noneOf: [new RegExp(`\\bmany (dollars|days|weeks|months|years|different|${VENDOR_NOUN})\\b`)],
    words: "number count often more fewer",
  },
  {
    example: "who fixed the roof",
    tool: "list_vendors",
    anyOf: [
      new RegExp(`\\b(who[sm]?|${VENDOR_NOUN})\\b(?! job)`),
      /^(which|what) (plumber|electrician|roofer|painter|landscaper|exterminator)/,
      /\bhow many different\b|^where did (i|we) (buy|get|order)|\bname of\b|\b\w+s name\b/,
    ],
    noneOf: [
      /\b(how much|total|first(?! floor))\b/,
      /^what (did|have|i|we)\b.*\b(pa(y|id)|charged?|spen[dt])\b/,
    ],
    words: `${VENDOR_WORDS} whom last latest recent recently most different handled handles usual take takes took care`,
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
      /\b(last|latest|most recent(ly)?|newest|how long|how old)\b/,
      /\bmany (days|weeks|months|years)\b.*\b(since|ago)\b/,
    ],
    words: "last latest most recent recently newest long since ago old day days weeks months years",
  },
  {
    example: "how much have i spent on plumbing",
    tool: "total_spending",
    anyOf: [/\b(how much|totals?|sum|add up)\b/, MONEY_PATTERN],
    noneOf: [
      /^(when|show|list|which|find|any(thing)?|what cost)\b(?!.*\b(total|spending|how much)\b)/,
    ],
    words: "numbers figures",
  },
  {
    example: "has the chimney been swept",
    tool: "find_last_service",
    anyOf: [
      /^(when|(on |in )?(what|which) (date|day|year|month))\b/,
      /^(did|have|has|was|were) (?!.*\bany(thing)?\b)/,
    ],
    words: "year month day",
  },
  {
    example: "show me everything about the deck",
    tool: "search_entries",
    anyOf: [
      /\b(show|list|find|search|history|entries|records|receipts?|logged|recent|recently|lately)\b/,
      /\b(any|anything|everything|happened|done|did|about)\b/,
      /^(whats?|which) .*\b(have|been|were|was|got)\b/,
      /^what cost\b|^where(s| is| are)\b|^what (colou?r|size|kind|type)\b/,
    ],
    words: "search recent recently lately look located color colour size kind type",
  },
];
