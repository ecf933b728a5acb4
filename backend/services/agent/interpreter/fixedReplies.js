export const ABILITIES = `I can answer from your record:
• what you spent, by period, system or company
• when something was last done, and by whom
• how old a system is, when to replace it, and its warranty
• what's due, and how to raise your score
I can also find a DIY guide, or draft an entry from a sentence like “I cleaned the gutters yesterday”.`;

export const TOO_LONG_REPLY = "That's a lot at once. Please send one short question at a time.";

const HOUSE = "(the|my|this|our) (house|home|place)";
const UNRECORDED_FACTS = [
  "how (much time|many hours)|how long did .* (take|last)", // durations
  `how long have (i|we) (lived|owned ${HOUSE})`,
  `(when|what year) did (i|we) (move|(buy|get|purchase) ${HOUSE}\\W*$)`,
  `(house|home) worth|pa(y|id) for ${HOUSE}\\W*$|did ${HOUSE} cost\\W*$`,
  "(get|got|gotten) back|how much did (i|we) get for|worth\\W*$", // refunds and resale
  "left (on|in|of) (my|our|the) budget",
  "(many|do|most|other) (people|homeowners)|(previous|last|former) owners?",
  "phone number|(their|his|her) (number|email|address)",
];

const FIXED_REPLIES = [
  {
    pattern: /^(hi|hello|hey|good (morning|afternoon|evening))( there)?\W*$/,
    text: `Hello. ${ABILITIES}`,
  },
  {
    pattern:
      /^(help|what (else )?(can|do) you (do|answer|know|help( me)? with)|what can i ask( you)?|who are you)\W*$/,
    text: ABILITIES,
  },
  {
    pattern:
      /^((ok|okay|great|perfect|cool|awesome|nice|got it|good to know|bye|thanks|thank you|thx|so much|a lot|that helps|(thats|that was|very) (helpful|great|all))\W*)+$/,
    text: "Any time.",
  },
  {
    pattern: /^((yes|yep|yeah|sure|please|add it|save it|do it)\W*)+$/,
    text: "I never save anything myself. Tap Add entry on a draft to add it.",
  },
  {
    pattern:
      /^(please |can you )?(delete|remove|erase|edit|update|cancel|book|schedule|remind me to|(set|add|create) a (reminder|task))\b/,
    text: "I can't change your record or book anything. You can edit entries in Timeline, and tasks from Home.",
  },
  {
    pattern: new RegExp(`\\b(${UNRECORDED_FACTS.join("|")})(?!\\w)`),
    text: "I can't tell that from your record. It holds the work on your home and what that work cost.",
  },
];

/** The reply to a message that needs no tool, or undefined. */
export function findFixedReply(foldedText) {
  return FIXED_REPLIES.find(({ pattern }) => pattern.test(foldedText));
}
