import { applyRewrites, normalizeQuestion } from "../language/normalizeText.js";
import { MATERIAL_VERB } from "../language/vocabulary.js";

const COURTESY_PATTERN =
  /^(?:[\s,.!]|(?:so|ok|okay|hey|hi|please|roughly|approximately|exactly|(?:can|could) you|(?:tell|remind) me|check|look up|find out|do you know|(?:id|i would) like to know|i (?:want|need) to know)\b)+/;

export const MOVE_IN_PATTERN =
  /\bsince (?:(?:i|we) (?:first )?)?(?:mov(?:ed|ing) (?:in|here)|(?:bought|buying|got) (?:the|this|our|my) (?:house|home|place))\b/;

// Idioms that narrow nothing.
const EMPTY_IDIOMS = [
  "on (?:file|the books)|in the app|off ?hand|by (?:any )?chance|real quick|question mark|(?<!do )you know|i mean",
  "give or take|more or less(?=\\W*$)|or so|all said and done|when all is said and done|as well",
  "(?:in|at) this point|by now|right now|these days|out of pocket|out the door|down the drain",
  "(?:running|bottom line|ballpark)(?= (?:total|figure|number))",
];

// "In 25", "summer 25", "in 24 or 25"; but "March 25" is a day and "in 10 years" a duration.
const SHORT_YEAR_PATTERN =
  /(?<=\b(?:in|since|during|before|after|spring|summer|fall|winter|q[1-4]|(?<!out |top |total )of|(?:totals?|spending|spen[dt]|expenses|costs) for|(?:in|from) (?:20)?\d\d (?:and|or|to|vs|versus|than)(?: in)?) |^(?:and|what about|how about) )[12]\d(?=\W*$|,? (?:and|or|to|vs|versus|than|on|for|how|what|spending|total|expenses)\b)/g;
const COST_COMPONENT =
  "(?:(?:the|any|all) )?(?:repairs?|service|maintenance|parts|labor|tax(?:es)?|fees|everything)";

const REWRITES = [
  [COURTESY_PATTERN, ""],
  [SHORT_YEAR_PATTERN, "20$&"],
  // A total includes these anyway, unless it is about one kind of work.
  [
    new RegExp(
      `(?<!\\b(?:new|replac|install|inspect|clean|b(?:uy|ought)).*)\\b(?:including|(?<!not )counting) ${COST_COMPONENT}(?:(?:,| and) ${COST_COMPONENT})*(?=\\W*$| in\\b)`,
    ),
    "altogether",
  ],
  // "Between the plumber and the electrician" lists subjects; two jobs could bound a period.
  [
    /^between (the (?:\w+ ){1,2}and the \w+)(?<!(?:ed|job|repair)\b.*),? (how much|whats)\b/,
    "on $1 $2",
  ],
  // "When did we paint?" asks about the work, as "painted" does.
  [new RegExp(`(?<=\\bdid (?:i|we) (?:last |ever )?)(?:${MATERIAL_VERB})\\b`), "$&ed"],
  // "Sump pump when?"
  [/^(?!and |by |for )(.+?),? (when|who|how much|how old)\W*$/, "$2 $1"],
  // "Was it Garcia or Apex that fixed the roof?"
  [/^was it .+ or .+? (?:that|who) /, "who "],
  // "I need the totals for 2026."
  [
    /^(?:(?:i|we) )?(?:just )?(?:need|want) (?!to\b|new\b)(?=.*\b(?:totals?|numbers|figures|spending)\b)/,
    "",
  ],
  [MOVE_IN_PATTERN, "all time"],
  // "What's the damage for 2026?"
  [/\bthe damage\b(?= (for|in|on|so far)\b|(?<=whats the damage)\W*$)/, "the total"],
  // "When did we get the fridge?", but not "…get the fridge fixed?"
  [/^(when|what year) did (i|we) get (?!.*\b(new|\w+ed|done|swept|last)\b)/, "$1 did $2 buy "],
  // "How long have we had the roof?"
  [/^how (?:long|many years) have (?:i|we) (?:had|owned) /, "how old is "],
  // "HVAC maintenance and repairs" is all work on one subject, not two subjects.
  [
    /\b(?:(?:maintenance|upkeep|work)(?: and | or |\/)repairs?|repairs?(?: and | or |\/)(?:maintenance|upkeep))\b/,
    "upkeep",
  ],
  [new RegExp(`\\b(?:${EMPTY_IDIOMS.join("|")})\\b`, "g"), ""],
  [/\bhow (?:expensive|pricey|costly)\b/, "how much"],
  [/(?<=\bdid .*) need\b(?! to)/, " needed"],
  [/^(?:what|how much) have (i|we) given\b/, "how much have $1 paid"],
  [/\bprice tag\b/, "price"],
  [/\b(?:taken care of|dealt with)\b/, "done"],
  [/(?<=\blast (?:year|month)\b.* the (?:year|month) before)\W*$/, " last"],
  [/\b(who|when|where)d\b/, "$1 did"],
  [/\blooks? after\b/, "handles"],
  [/\b(?:the )?worst(?= (?:for )?(?:spending|costs?|month|year))/, "the most"],
  [/\b(?:pricier|costlier)\b/, "more expensive"],
  [/\bcheaper\b(?! than (?!20[1-9]\d\b)[$\d])/, "less expensive"],
  // "What year is the roof from?"
  [/^what year is ((?:the|my|our) .*?)(?: from)?\W*$/, "how old is $1"],
  // "From 2025 on"
  [/\bfrom ((?:\w+ )?\w+) (?:on|onwards?|forward)(?=\W*$)/, "since $1"],
  // "Are we spending more than last year?"
  [/^((?:are we|am i) spending (?:more|less)) (than last (year|month))/, "$1 this $3 $2"],
  // "The two tune-ups"
  [
    /\bthe (?:two|three|four|five) (?=(?:\w+ ){0,2}\w+s\b)(?!most|\w+est\b|(?:day|week|month|year)s)/,
    "the ",
  ],
  // "More this year than last?"
  [/\bthis (year|month)\b(.*\b(?:than|vs|versus|or|to|with) last)\W*$/, "this $1$2 $1"],
];

/** Normalizes a question and replaces its idioms with wording that the intents know. */
export function rephraseQuestion(question) {
  return applyRewrites(normalizeQuestion(question), REWRITES);
}
