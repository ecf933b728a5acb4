const FEATURE_WEIGHTS = {
  word: 1.1,
  bigram: 0.5,
  subject: 1.8,
  symptom: 2,
  circumstance: 1.5,
  pair: 0.8,
};

/**
 * @param {import("./parseText.js").ParsedText} parsedText
 * @returns {Map<string, number>} The weight of each feature that the text has.
 */
export function extractFeatures({ words, subjects, symptoms, circumstances }) {
  const valuesByType = {
    word: words,
    bigram: words.slice(1).map((word, index) => `${words[index]} ${word}`),
    subject: subjects,
    symptom: symptoms,
    circumstance: circumstances,
    pair: subjects.flatMap((subject) => symptoms.map((symptom) => `${subject} ${symptom}`)),
  };
  return new Map(
    Object.entries(valuesByType).flatMap(([type, values]) =>
      values.map((value) => [`${type}:${value}`, FEATURE_WEIGHTS[type]]),
    ),
  );
}
