// Added to the squared length, so that a text of a word or two does not get a confident score.
const LENGTH_OFFSET = 8;

/** @typedef {Map<string, number>} Features The value of each feature that a text has. */

/**
 * Features without weights count toward the length, so a text of unknown words scores low.
 * @param {Features} features
 * @returns {[string, number][]} The entries of `features`, scaled to a length under 1.
 */
export function normalizeFeatures(features) {
  const squaredLength = [...features.values()].reduce((sum, value) => sum + value ** 2, 0);
  const length = Math.sqrt(squaredLength + LENGTH_OFFSET);
  return [...features].map(([feature, value]) => [feature, value / length]);
}

export function calculateSoftmax(logits) {
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map((value) => value / total);
}

/**
 * @typedef {object} LinearModel
 * @property {string[]} labels
 * @property {Record<string, Record<number, number>>} weights By feature, then by label index.
 */

/**
 * @param {LinearModel} model
 * @param {Features} features
 * @returns {number[]} By label index.
 */
export function calculateLogits({ labels, weights }, features) {
  const logits = labels.map(() => 0);
  for (const [feature, value] of normalizeFeatures(features)) {
    for (const [labelIndex, weight] of Object.entries(weights[feature] ?? {})) {
      logits[labelIndex] += weight * value;
    }
  }
  return logits;
}
