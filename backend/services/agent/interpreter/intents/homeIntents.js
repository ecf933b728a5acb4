// Questions about the home, its score, its systems' paperwork and its problems.

import { PAST_SPENDING_PATTERN, SYSTEM_WORDS } from "./sharedWords.js";

function defineFact({ fact, ...intent }) {
  const noneOf = [PAST_SPENDING_PATTERN, /\b(cost|last\b)/];
  return { tool: "get_home_facts", input: { fact }, noneOf, ...intent };
}

export const HOME_INTENTS = [
  {
    example: "how can i raise my score",
    tool: "get_score_advice",
    anyOf: [
      /\b(score|streak|todays win)\b/,
      /\b(more|earn|get|gain) points\b/,
      /^how(s| is) (my|the|our) (house|home) doing\b/,
    ],
    words: `score streak rating current raise raising improve improving boost boosting increase
      increases better higher high bump move bring points point earn gain gains more most biggest low
      lower why not should need best way ways fast fastest quickest easiest tips advice help right
      dragging hurting down drop dropped lowering affects affecting hows long days win good doing and next explain calculated holding keeping stand standing`,
  },
  {
    example: "what was my last diagnosis",
    tool: "list_diagnoses",
    anyOf: [
      /\bdiagnos(is|es|ed)\b/,
      /\b(app|you) (say|said|think|thought) (was|is) wrong\b/,
      /^what (was|went) wrong\b/,
    ],
    noneOf: [/\b(free|left|remaining|credits?)\b/],
    words: `diagnosis diagnoses diagnosed last latest past previous earlier recent recently most
      problem problems issue issues result results run ran wrong said think thought app cost price estimate`,
  },
  {
    example: "is the dishwasher still under warranty",
    tool: "list_warranties",
    anyOf: [/warrant(y|ies)|guarantee|\bcovered\b/],
    noneOf: [PAST_SPENDING_PATTERN],
    words: `${SYSTEM_WORDS} warranty warranties guarantee covered coverage under expire expires
      expired expiring expiration end ends ending ended run runs running soon next first long longer
      left active valid good until through status last lasts days months remaining if breaks broke fails`,
  },
  {
    example: "what is the model number of the fridge",
    tool: "get_system_label",
    anyOf: [/\b(serial|model|brand(?! new)|manufacturer|what make|who makes)\b/],
    words: "serial model brand manufacturer makes number numbers and",
  },
  {
    example: "how do i fix a running toilet",
    tool: "find_guide",
    anyOf: [
      /\bhow (to|(do|can|should|would|does) (i|you|we|one))\b/,
      /\b(guides?|instructions|diy|(tips|advice) (for|on))\b/,
      /\bwhat (should|do|can) (i|we) do (about|if|when|with)\b/,
      /.{10} (what (should|do|can) (i|we) do|what now|any (ideas|tips|advice)|help)\W*$/,
      /\b(walk me through|steps (to|for)|(best|easiest) way to|help me (fix|repair|unclog))\b/,
      /^(why|can i (fix|repair|replace))\b/,
      /\bcost to (fix|repair|unclog)\b/,
    ],
    noneOf: [/\bdid\b/],
  },
  defineFact({
    example: "when was my house built",
    fact: "yearBuilt",
    anyOf: [
      /\b(house|home|place|it|year) (was )?(built|constructed)\b/,
      /\b(what year is|how olds?( is)?|age of) (my|the|our|this) (house|home|place)\b/,
    ],
    words: "built constructed year old olds age place",
  }),
  defineFact({
    example: "how big is the house",
    fact: "sqft",
    anyOf: [/square f|\bsq\W*f/, /\b(how (big|large)|size)\b.*\b(house|home|place)\b/],
    words: "square feet foot footage sq ft sqft big large size place",
  }),
  defineFact({
    example: "tell me about my home",
    anyOf: [
      /\bbed(room)?s and bath/,
      /(^|\b(about|describe|details of) )(my|the|our|this) (house|home)\W*$/,
    ],
    words: "beds bedrooms baths bathrooms and describe",
  }),
  defineFact({
    example: "how many bedrooms are there",
    fact: "beds",
    anyOf: [/\b(many|number of) bed(room)?s\b/],
    words: "beds bedrooms number place",
  }),
  defineFact({
    example: "how many bathrooms are there",
    fact: "baths",
    anyOf: [/\b(many|number of) bath(room)?s\b/],
    words: "baths bathrooms number place",
  }),
  defineFact({
    example: "what kind of heating do i have",
    fact: "heating",
    anyOf: [/\b(kind|type|sort) of heat(ing)?\b/, /\b(heating type|(house|home) heated)\b/],
    words: "kind type sort heat heating heated use",
  }),
  defineFact({
    example: "what is my address",
    fact: "address",
    anyOf: [/\baddress\b/],
    words: "address",
  }),
];
