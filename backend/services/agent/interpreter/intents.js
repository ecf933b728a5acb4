const SPEND = String.raw`\b(spen[dt]|spending|pa(y|id|ying)|costs?|costing|charged?|expenses?|bills?|invested|sunk|shelled|money|price|tally|outlay|forked|set (me|us) back)\b`;
const PAST_SPEND = String.raw`\b(spen[dt]|spending|pa(y|id)|charged?|expenses?)\b|\b(did|has|have)\b.*\bcost\b`;
const VENDOR = "compan(y|ies)|contractors?|vendors?|stores?|business(es)?|pros?";
const REPLACE = String.raw`\b(replac\w+|new (?!entr))`;

const VENDOR_WORDS = `company companies contractor contractors vendor vendors store stores business
  businesses pro pros guy person people name names called call hire hired use used`;
const GROUP_WORDS = `break broken breakdown down split each per most biggest highest largest top
  expensive costliest priciest more`;
const SYSTEM_WORDS = `current existing major main installed install installation put new buy bought
  purchase purchased year years will should still`;
const RANK_WORDS = "single largest biggest most least expensive costly highest lowest top";

/** Words that no question about entries is narrowed by. */
export const ENTRY_WORDS = `spend spent spending pay paid paying payment payments cost costs costing
  charge charged charges expense expenses bill bills billed price invested invest put sunk shelled
  buy bought purchase purchased purchases run ran set add adds added end ended owned visit visits
  project projects transaction transactions activity cash crew folks people man tech technician tally
  outlay dropped drop forked wasted blown blew take took problem problems issue issues
  trouble needed place`;

function defineIntent(name, pattern, { words = "", input = {}, unless } = {}) {
  const patterns = [pattern].flat().map((source) => new RegExp(source));
  const exception = unless && new RegExp(unless);
  const matches = (text) => patterns.every((item) => item.test(text)) && !exception?.test(text);
  return { name, matches, words, input };
}

function defineHomeFact(fact, pattern, words) {
  const unless = `${PAST_SPEND}|\\bcost|\\blast\\b`;
  return defineIntent("get_home_facts", pattern, { input: { fact }, words, unless });
}

function defineGrouping(groupBy, noun, words) {
  const pattern = `\\b(by|per|each|every|which|what|top|expensive|biggest|costliest) (${noun})\\b`;
  const needsAmount = `${SPEND}|break|expensive|total`;
  return defineIntent("total_spending", [pattern, needsAmount], {
    input: { groupBy },
    words: `${GROUP_WORDS} every ${words}`,
    unless: groupBy === "vendor" ? "^(which|what) \\w+ (?!.*most)" : undefined,
  });
}

function defineRanking(order, pattern, words) {
  return defineIntent("search_entries", pattern, { input: { order, limit: 1 }, words });
}

/**
 * The kinds of question, most specific first. Each pattern is tested on the normalized question
 * without its period, vendor and cost range; a list of patterns must all match. `words` are the
 * words that the intent explains. What is left after them is the subject.
 */
export const INTENTS = [
  defineIntent("get_score_advice", /\b(score|streak|todays win|(more|earn|get|gain) points)\b/, {
    words: `score streak current raise improve boost increase better higher bump points point earn
      gain more low why not should best way ways fastest quickest easiest tips advice help right
      long days day win s good doing bring need and next explain calculated most biggest quick fast gains move increase increases improving raising boosting low lower holding keeping high stand standing rating`,
  }),
  defineIntent(
    "list_diagnoses",
    /\bdiagnos(is|es|ed)\b|\b(app|you) (say|said|think|thought) (was|is) wrong\b/,
    {
      words: `diagnosis diagnoses diagnosed last latest past previous recent recently most problem
      problems issue issues result results run ran wrong said think thought app earlier`,
      unless: /\b(free|left|remaining|credits?)\b/,
    },
  ),
  defineIntent("list_warranties", /warrant(y|ies)|guarantee|\bcovered\b/, {
    words: `${SYSTEM_WORDS} warranty warranties guarantee covered coverage under expire expires
      expired expiring expiration end ends ending ended run runs running soon next first long longer
      left active valid good until through status last lasts`,
    unless: PAST_SPEND,
  }),
  defineIntent("get_system_label", /\b(serial|model|brand|manufacturer|what make|who makes)\b/, {
    words: "serial model brand manufacturer makes number numbers and",
  }),
  defineIntent(
    "find_guide",
    /\bhow (do|can|should|would|does) (i|you|we|one)\b|\bhow to\b|\b(guides?|instructions|diy)\b|\bwhat (should|do|can) (i|we) do (about|if|when|with)\b|^why\b|^can i (fix|repair|replace)\b|\bcost to (fix|repair|unclog)\b/,
    { unless: /\bdid\b/ },
  ),

  defineHomeFact(
    "yearBuilt",
    /\b(built|constructed)\b|\bwhat year is (my|the|our|this) (house|home)\b|\b(how old is|age of) (my|the|our|this) (house|home|place)\b/,
    "built constructed year old age place",
  ),
  defineHomeFact(
    "sqft",
    /square f|\bsq\W*f|\b(how (big|large)|size)\b.*\b(house|home|place)\b/,
    "square feet foot footage sq ft sqft big large size place",
  ),
  defineHomeFact(
    undefined,
    /\bbed(room)?s and bath|\b(about|describe|details of) (my|the|our|this) (house|home)\W*$/,
    "beds bedrooms baths bathrooms and describe",
  ),
  defineHomeFact("beds", /\b(many|number of) bed(room)?s\b/, "beds bedrooms number place"),
  defineHomeFact("baths", /\b(many|number of) bath(room)?s\b/, "baths bathrooms number place"),
  defineHomeFact(
    "heating",
    /\b(kind|type|sort) of heat(ing)?\b|\bheating type\b|\bheated\b/,
    "kind type sort heat heating heated use",
  ),
  defineHomeFact("address", /\baddress\b/, "address"),

  defineIntent("list_vendors", /^who (should|do|can) (i|we) (call|use|hire|contact)\b/, {
    words: `${VENDOR_WORDS} should contact`,
  }),
  defineIntent("list_due_tasks", /\b(overdue|past due|behind|late on|missed)\b/, {
    input: { status: "overdue" },
    words: "overdue past due behind late missed task tasks chores right",
  }),
  defineIntent(
    "list_due_tasks",
    [/\b(should|need|due|next|often)\b/, /\b(filters?|batter(y|ies))\b/],
    {
      words: "should need needs due next often will supposed",
      unless: `${PAST_SPEND}|\\b(did|have i)\\b`,
    },
  ),
  defineIntent(
    "forecast_replacements",
    [
      `${REPLACE}|\\b(budget|save|saving|set(ting)? aside|forecasts?|lifespan|life|wear out|give out|die|fail|last legs)\\b|\\b(will|should|does|to) .*\\blast\\b|\\b(left|longer)\\b|\\bbig (expenses|costs)\\b`,
      /\b(will|would|should|needs?|due|next|soon|time to|going to|have to|upcoming|coming|forecasts?|expect\w*|lifespan|life|left|longer|budget|cost to|does|last legs)\b/,
    ],
    {
      words: `${SYSTEM_WORDS} replace replaced replacing replacement replacements need needs due next
        soon first upcoming coming forecast forecasts expect expected expectancy lifespan life left
        longer long last budget budgeting save saving set setting aside wear die fail cost costs big
        expenses plan planning likely remaining before until end useful repairs future might per
        each month monthly ought more legs near nearing close almost probably estimate estimated ready`,
      unless: /\b(did|spent|paid|was|were)\b|\b(has|have) (?!to).*\bcost\b/,
    },
  ),
  defineIntent(
    "list_due_tasks",
    /\b(due|upcoming|coming up|tasks?|chores|to-?do|scheduled?|reminders)\b|\b(should|needs?|have to|supposed to)\b|\bnext\b/,
    {
      words: `due upcoming coming task tasks chores todo scheduled schedule reminders should need needs
        supposed next soon often doing will take care attention right working focus`,
      unless: `${PAST_SPEND}|\\b(did|was|were|shape|condition|worry|worried)\\b`,
    },
  ),
  defineIntent(
    "get_system_age",
    /\b(how (many years )?olds?|ages?|health|healthy|condition|shape|status|install(ation)? (year|date)|(oldest|newest) (system|appliance)|worr(y|ied))\b|\b(is|are) .*\b(oldest|newest|old|ok|okay)\W*$|^hows? (is |are )?(my|the|our)\b|\b(when|what year) .*\b(installed|install|put in|buy|bought|purchased?)\b/,
    {
      words: `${SYSTEM_WORDS} old olds age ages health healthy condition shape oldest newest good bad poor
        worst status doing holding hows worry worried kind too`,
      unless: `${PAST_SPEND}|\\b(last|entry|filters?)\\b`,
    },
  ),

  defineIntent(
    "get_system_age",
    /\b(how many|what|which|list|show)( are| all| me| of| my| the)* (appliances|systems)( (do|does|are|have)\b|\W*$)/,
    {
      words: "own tagged tracked tracking",
      unless: `${SPEND}|\\b(repair|fix|servic|replac)`,
    },
  ),

  defineIntent(
    "average_spending",
    [
      /\b(average|avg|typical(ly)?|usually)\b|\b(spend|cost).* (a|per) (month|year)\b/,
      /\bmonth(ly)?\b/,
    ],
    {
      input: { per: "month" },
      words: "average avg typical typically usually per each month monthly",
    },
  ),
  defineIntent(
    "average_spending",
    [
      /\b(average|avg|typical(ly)?|usually)\b|\b(spend|cost).* (a|per) (month|year)\b/,
      /\b(year(ly)?|annual(ly)?)\b/,
    ],
    {
      input: { per: "year" },
      words: "average avg typical typically usually per each year yearly annual annually",
    },
  ),
  defineIntent("average_spending", /\b(average|avg|typical(ly)?|usually)\b/, {
    words: "average avg typical typically usually per each",
  }),
  defineGrouping("year", "year", "year"),
  defineGrouping("month", "month", "month"),
  defineGrouping("vendor", VENDOR, VENDOR_WORDS),
  defineIntent("total_spending", [/^who/, /\bmost\b/, SPEND], {
    input: { groupBy: "vendor" },
    words: GROUP_WORDS,
  }),
  defineGrouping("system", "systems?|category|area|part", "category area part"),
  defineIntent(
    "total_spending",
    /break ?(\w+ ){0,3}down|\bwhere .*\b(money|most)\b|\bspen[dt] (the )?most (money )?on\W*$/,
    {
      input: { groupBy: "system" },
      words: GROUP_WORDS,
    },
  ),
  defineIntent(
    "compare_spending",
    /\b(compared?|comparison|vs|versus|difference)\b|\b(more|less|higher|lower|up|down)\b.*\b(or|than)\b/,
    {
      words: "compare compared comparison difference between more less higher lower down expensive",
    },
  ),
  defineRanking(
    "most_expensive",
    /\b(most (expensive|costly)|biggest|largest|priciest|costliest|highest|top)\b|\b(costs?|paid|spent) (me |us )?the most\b|\bthe most (i|we)/,
    `${RANK_WORDS} priciest costliest`,
  ),
  defineRanking(
    "least_expensive",
    /\b(least (expensive|costly)|cheapest|smallest|lowest)\b|\bthe least\b/,
    `${RANK_WORDS} cheapest smallest`,
  ),
  defineIntent("count_entries", /\b(how many|number of|count|how often)\b/, {
    words: "number count often",
    unless: `\\bmany (dollars|days|weeks|months|years|${VENDOR})\\b|\\bmany different`,
  }),
  defineIntent(
    "list_vendors",
    `\\bwho(s|m)?\\b|\\b(${VENDOR})\\b(?! job)|^(which|what) (plumber|electrician|roofer)|^where did (i|we) (buy|get)`,
    {
      words: `${VENDOR_WORDS} whom last latest recent recently most different handled handles usual`,
      unless: /\bhow much\b|\btotal\b/,
    },
  ),
  defineRanking("oldest", /\b(first|earliest|oldest)\b(?! floor)/, "first earliest oldest very"),
  defineIntent(
    "find_last_service",
    /\b(last|latest|most recent(ly)?|newest|how long)\b|\bmany (days|weeks|months|years)\b/,
    {
      words: "last latest most recent recently newest long since ago days weeks months years and",
    },
  ),
  defineIntent("total_spending", `\\bhow much\\b|\\b(totals?|sum|add up)\\b|${SPEND}`, {
    unless: /^(when|show|list|which|find|any)\b(?!.*\b(total|spending|how much)\b)/,
  }),
  defineIntent(
    "find_last_service",
    /^(when|(on )?what (date|day|year|month))\b|^(did|have|has|was|were) (?!.*\bany)/,
    {
      words: "year month yet",
    },
  ),
  defineIntent(
    "search_entries",
    /\b(show|list|find|search|history|entries|records|receipts|any|anything|everything|happened|done|did|logged|about)\b|^(what|which) .*\b(have|were|was|got)\b/,
    {
      words: "search recent recently lately look",
    },
  ),
];
