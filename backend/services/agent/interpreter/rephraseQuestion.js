import { normalizeQuestion } from "../language/normalizeText.js";

const COURTESY_PATTERN =
  /^(?:[\s,.!]|(?:so|ok|okay|hey|hi|please|roughly|approximately|exactly|(?:can|could) you|(?:tell|remind) me|check|look up|find out|do you know|(?:id|i would) like to know|i (?:want|need) to know)\b)+/;

export const MOVE_IN_PATTERN =
  /\bsince (?:(?:i|we) (?:first )?)?(?:mov(?:ed|ing) (?:in|here)|(?:bought|buying|got) (?:the|this|our|my) (?:house|home|place))\b/;

const REWRITES = [
  [COURTESY_PATTERN, ""],
  [
    /^(?:i|we) (?:need|want) (?!to\b|a\b|an\b|new\b)(?=.*\b(?:totals?|numbers|figures|spending)\b)/,
    "",
  ],
  [MOVE_IN_PATTERN, "all time"],
  // "She thinks we spent about $5000 last year. Is she right?"
  [
    /^.*\b(?:thinks?|says?|claims?|believes?) (?:that )?(?:i|we)(?:ve)? (?:spent|paid) (?:like |about |around |over )?\$[\d,.]+k?([^.?]*)[.?].*$/,
    "how much did i spend$1",
  ],
  // "We never had it swept, did we?"
  [
    /^(?:i|we) (?:(?:didnt|havent|never|already) )?(.*?),? (?:(?:did|have)(?:nt)? (?:i|we)|right)\W*$/,
    "did i $1",
  ],
  // "What's the damage for 2026?"
  [/\bthe damage\b(?= (for|in|on|so far)\b)/, "the total"],
  // "When did we get the fridge?", but not "…get the fridge fixed?"
  [/^(when|what year) did (i|we) get (?!.*\b(new|\w+ed|done|swept|last)\b)/, "$1 did $2 buy "],
  // "How long have we had the roof?"
  [/^how (?:long|many years) have (?:i|we) (?:had|owned) /, "how old is "],
  // "Who did the roof and how much?" The answer about an entry has its company, date and cost.
  [/^((?:who|when)\b.*?),? and (?:(?:for )?how much|when|(?:by )?whom?)\W*$/, "$1"],
  // "HVAC maintenance and repairs" is all work on one subject, not two subjects.
  [
    /\b(?:(?:maintenance|upkeep|work)(?: and | or |\/)repairs?|repairs?(?: and | or |\/)(?:maintenance|upkeep))\b/,
    "upkeep",
  ],
  // Idioms that narrow nothing.
  [
    /\b(?:on (?:file|the books)|in the app|off ?hand|by (?:any )?chance|give or take|more or less(?=\W*$)|all said and done|or so|(?<!do )you know|i mean|(?:in|at) this point|by now|right now|these days|real quick|out of pocket|out the door|down the drain|(?:running|bottom line|ballpark)(?= (?:total|figure|number)))\b/g,
    "",
  ],
  [/\bwhod\b/, "who did"],
  [/\b(?:the )?worst(?= (?:for )?(?:spending|costs?|month|year))/, "the most"],
  [/\b(?:pricier|costlier)\b/, "more expensive"],
  [/\bcheaper\b(?! than (?!20[1-9]\d\b)[$\d])/, "less expensive"],
  // "What year is the roof from?"
  [/^what year is ((?:the|my|our) .*?)(?: from)?\W*$/, "how old is $1"],
  // "From 2025 on"
  [/\bfrom ((?:\w+ )?\w+) (?:on|onwards?|forward)(?=\W*$)/, "since $1"],
  // "More this year than last?"
  [/\bthis (year|month)\b(.*\b(?:than|vs|versus|or|to|with) last)\W*$/, "this $1$2 $1"],
];

/** Normalizes a question and replaces its idioms with wording that the intents know. */
export function rephraseQuestion(question) {
  return REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    normalizeQuestion(question),
  );
}
