// Questions about the systems' condition and about work still to do.

import { MONEY_PATTERN, PAST_SPENDING_PATTERN, SYSTEM_WORDS, VENDOR_WORDS } from "./sharedWords.js";

// Without one of these, "replace" and "new" are about past work.
const FUTURE_PHRASES = [
  "will|would|should|does|long do|gonna|needs?|(time|going|have|cost) to|time for",
  "due|next|soon|upcoming|coming|left|longer|life|lifespan|last legs",
  "forecasts?|expect\\w*|estimate|budget(ing)?",
  "^how much (is a|for a|to)|(is|whats) the replacement cost",
];
const FUTURE_PATTERN = new RegExp(`\\b(${FUTURE_PHRASES.join("|")})\\b`);

export const MAINTENANCE_INTENTS = [
  {
    example: "who should i call about the furnace",
    tool: "list_vendors",
    anyOf: [/^who (should|do|can) (i|we) (call|use|hire|contact)\b(?! (the )?most)/],
    words: `${VENDOR_WORDS} should contact`,
  },
  {
    example: "is anything overdue",
    tool: "list_due_tasks",
    input: { status: "overdue" },
    anyOf: [
      /\b(overdue|past due|behind(?! the)|late on|missed|(putting|put) off|forg[eo]t(ten)? to do|forgetting|neglect\w+|(up to date|caught up) (on|with))\b/,
    ],
    noneOf: [PAST_SPENDING_PATTERN],
    words: `overdue past due behind late missed put putting forget forgot forgotten forgetting neglected
      neglecting caught task tasks chores right`,
  },
  {
    example: "when should i replace the furnace filter",
    tool: "list_due_tasks",
    anyOf: [/\b(filters?|batter(y|ies))\b/],
    required: /\b(should|need|due|next|often)\b/,
    noneOf: [PAST_SPENDING_PATTERN, /\b(did|have i)\b/],
    words: "should need needs due next often will supposed",
  },
  {
    example: "when will the roof need replacing",
    tool: "forecast_replacements",
    anyOf: [
      /\b(replac\w+|redo(ne)?\b|new (?!entr))/,
      /\b(budget(ing)?|save|saving|(set(ting)?|put) (aside|away)|forecasts?|big (expenses|costs))\b/,
      /\b(lifespan|life|left|longer|wear out|give out|die|fail|break next|last legs)\b/,
      /\b(will|should|does|long do|to) .*\blast\b/,
    ],
    required: FUTURE_PATTERN,
    noneOf: [/\b(did|spent|paid|was|were|tasks|chores)\b/, /\b(has|have) (?!to).*\bcost\b/],
    words: `${SYSTEM_WORDS} redo redone replace replaced replacing replacement replacements need needs due next
      soon first upcoming coming forecast forecasts expect expected expectancy lifespan life left
      longer long last budget budgeting save saving set setting aside away break gonna wear die fail cost costs big
      expenses plan planning likely remaining before until end useful repairs future might per each
      month monthly ought more legs near nearing close almost probably estimate estimated ready run`,
  },
  {
    example: "how many tasks do i have",
    tool: "list_due_tasks",
    input: { status: "all" },
    anyOf: [/\b(how many|all( of)?( my| the)?|list( my| the)?) (tasks|chores|reminders)\b/],
    noneOf: [/\b(due|upcoming|coming|next|did|done|completed?|finished)\b/],
    words: "tasks chores reminders scheduled",
  },
  {
    example: "whats due next",
    tool: "list_due_tasks",
    anyOf: [
      /\b(due|upcoming|coming up|next|tasks?|chores?|to-?do|to do list|scheduled?|reminders)\b/,
      /\b(should|needs?|have to|supposed to)\b/,
    ],
    noneOf: [PAST_SPENDING_PATTERN, /\b(did|was|were|shape|condition|worry|worried)\b/],
    words: `due upcoming coming task tasks chore chores left todo scheduled schedule reminders should need needs
      supposed next soon often doing will take care attention right working focus first until days`,
  },
  {
    example: "how old is my roof",
    tool: "get_system_age",
    anyOf: [
      /\b(how (many years )?olds?|ages?|install(ation)? (year|date))\b/,
      /\b(health|healthy|condition|shape|status|worr(y|ied))\b|^hows? (is |are )?(my|the|our)\b/,
      /\b(oldest|newest) (system|appliance|thing in)\b|\b(is|are) .*\b(oldest|newest|old|new|ok|okay)\W*$/,
      /\b(older|newer)\b/,
      /\b(when|what year) .*\b(installed|install|put in|buy|bought|purchased?)\b/,
    ],
    noneOf: [PAST_SPENDING_PATTERN, /\b(last|entry|filters?|batter(y|ies))\b/],
    words: `${SYSTEM_WORDS} old olds age ages health healthy condition shape oldest newest older newer good bad
      poor worst status doing holding hows worry worried kind too`,
  },
  {
    example: "how many appliances do i have",
    tool: "get_system_age",
    anyOf: [
      /\b(how many|what|which|list|show)( are| all| me| of| my| the)* (appliances|systems)( (do|does|are|have)\b|\W*$)/,
    ],
    noneOf: [MONEY_PATTERN, /\b(repair|fix|servic|replac|b(uy|ought))/],
    words: "own tagged tracked tracking",
  },
];
