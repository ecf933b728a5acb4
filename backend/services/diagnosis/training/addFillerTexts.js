// Owners write these beside any problem, so the model must learn that they indicate none.
const FILLER_SENTENCES = [
  "We just bought our first house",
  "Any advice would be appreciated",
  "Hi everyone, I need some help",
  "I am not very handy",
  "The house was built in the fifties",
  "I moved in a few months ago",
  "Thanks in advance",
  "See the attached picture",
  "My wife noticed it last week",
  "This started happening a couple of days ago",
  "Is this something that I can fix myself?",
  "Do I need to call a professional?",
  "I have no idea where to start",
  "It's an old house with a lot of problems",
  "What should I do?",
  "Has anyone dealt with this before?",
  "I rent an apartment on the second floor",
  "The previous owner did a lot of the work himself",
  "We are trying to save some money",
  "I looked online and found nothing",
  "Here is the situation",
  "It's about ten years old",
  "I have a quick question",
  "Any ideas?",
  "How much would this cost?",
  "My husband thinks it's nothing",
  "We live in a two story home",
  "It was fine until yesterday",
  "What is the best way to handle this?",
  "I'm a new homeowner",
  "Sorry if this is a stupid question",
  "I don't know the brand or the model number",
  "Is this normal?",
  "How worried should I be?",
  "This is at my parents' place",
  "I already tried a few things",
  "Please help",
  "We recently had an inspection",
  "I'm not sure what it's called",
  "It has been like this for a while",
  "How do I fix this?",
  "Can someone tell me how to repair it?",
  "Any help is greatly appreciated",
  "Is there a DIY fix or do I need a pro?",
  "I know nothing about this stuff",
  "I'm on a tight budget",
  "What would you do?",
];

const TEXTS_PER_COPY = 3;
const SENTENCES_PER_COPY = 2;

/**
 * Adds a copy of every third text, with filler sentences appended in rotation.
 * @param {Map<string, string[]>} textsByLabel
 * @returns {Map<string, string[]>}
 */
export function addFillerTexts(textsByLabel) {
  let sentenceCount = 0;

  function appendFiller(text) {
    const sentences = Array.from(
      { length: SENTENCES_PER_COPY },
      () => FILLER_SENTENCES[sentenceCount++ % FILLER_SENTENCES.length],
    );
    return [text, ...sentences].join(". ");
  }

  return new Map(
    [...textsByLabel].map(([label, texts]) => [
      label,
      texts.flatMap((text, index) =>
        index % TEXTS_PER_COPY === 0 ? [text, appendFiller(text)] : [text],
      ),
    ]),
  );
}
