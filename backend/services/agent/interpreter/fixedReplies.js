export const ABILITIES = `I can answer from your record:
• what you spent, by period, system or company
• when something was last done, and by whom
• how old a system is, when to replace it, and its warranty
• what's due, and how to raise your score
I can also find a DIY guide, or draft an entry from a sentence like “I cleaned the gutters yesterday”.`;

const NOT_RECORDED =
  "I can't tell that from your record. It holds the work on your home and what that work cost.";

/** Messages that need no tool. Each pattern is tested on the folded message. */
export const FIXED_REPLIES = [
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
    pattern:
      /\bhow (much time|many hours|long (have (i|we) (lived|owned (the|this|my|our) (house|home))|did .* take))\b|\b(get|got|gotten) back\b|\b(house|home) worth\b|\bpa(y|id) for (the|my|this|our) (house|home)\W*$|\bdid (the|my|this|our) (house|home) cost\W*$/,
    text: NOT_RECORDED,
  },
  {
    pattern:
      /\b(when|what year) did (i|we) (move|(buy|get|purchase) (the|my|this|our) (house|home|place)\W*$)|\b(many|do|most|other) (people|homeowners)\b|\b(previous|last|former) owners?\b|\bleft (on|in|of) (my|our|the) budget\b/,
    text: NOT_RECORDED,
  },
];
