import { calculateSoftmax, normalizeFeatures } from "../engine/linearModel.js";

// The constants of this file were chosen by cross-validation.
const EPOCH_COUNT = 15;
const LEARNING_RATE = 2;

// The regularizer: each step ignores this share of the features, so no single word decides a label.
const DROPOUT_RATE = 0.6;

// AdaGrad's initial sum of squared gradients. It bounds the first step of a rare feature.
const INITIAL_GRADIENT_SUM = 0.1;

// Smaller weights are left out of the model, which keeps its file small.
const MIN_WEIGHT = 0.4;

/** @typedef {{weights: Float64Array, gradientSum: number}} Parameters Of one feature. */

/** The Park-Miller generator with a fixed seed. Its values lie between 0 and 1. */
function createRandomGenerator() {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return function getRandomFraction() {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** Spreads each label's examples evenly over an epoch. */
function interleaveExamples(exampleLists) {
  return exampleLists
    .flatMap((examples, labelIndex) =>
      examples.map((features, index) => ({
        entries: normalizeFeatures(features),
        labelIndex,
        position: (index + 0.5) / examples.length,
      })),
    )
    .sort((first, second) => first.position - second.position);
}

/** @param {{parameters: Parameters, value: number}[]} inputs */
function updateParameters(inputs, expectedLabelIndex, labelCount) {
  const logits = new Array(labelCount).fill(0);
  for (const { parameters, value } of inputs) {
    for (let index = 0; index < labelCount; index += 1) {
      logits[index] += parameters.weights[index] * value;
    }
  }
  const errors = calculateSoftmax(logits);
  errors[expectedLabelIndex] -= 1;
  const squaredError = errors.reduce((sum, error) => sum + error ** 2, 0);
  for (const { parameters, value } of inputs) {
    parameters.gradientSum += squaredError * value ** 2;
    const stepSize = (LEARNING_RATE * value) / Math.sqrt(parameters.gradientSum);
    for (let index = 0; index < labelCount; index += 1) {
      parameters.weights[index] -= stepSize * errors[index];
    }
  }
}

function pruneWeights(weights) {
  return Object.fromEntries(
    [...weights.entries()]
      .filter(([, weight]) => Math.abs(weight) >= MIN_WEIGHT)
      .map(([labelIndex, weight]) => [labelIndex, Number(weight.toFixed(1))]),
  );
}

/**
 * Fits a multinomial logistic regression with AdaGrad and feature dropout. The same examples
 * give the same model.
 * @param {Map<string, import("../engine/linearModel.js").Features[]>} examplesByLabel
 * @param {string[]} featureNames The features that get weights.
 * @returns {import("../engine/linearModel.js").LinearModel}
 */
export function trainLinearModel(examplesByLabel, featureNames) {
  const getRandomFraction = createRandomGenerator();
  const labels = [...examplesByLabel.keys()];
  const examples = interleaveExamples([...examplesByLabel.values()]);
  const parametersByFeature = new Map(
    featureNames.map((feature) => [
      feature,
      { weights: new Float64Array(labels.length), gradientSum: INITIAL_GRADIENT_SUM },
    ]),
  );
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const { entries, labelIndex } of examples) {
      const inputs = entries
        .filter(([feature]) => parametersByFeature.has(feature))
        .filter(() => getRandomFraction() >= DROPOUT_RATE)
        .map(([feature, value]) => ({
          parameters: parametersByFeature.get(feature),
          value: value / (1 - DROPOUT_RATE),
        }));
      updateParameters(inputs, labelIndex, labels.length);
    }
  }
  const weights = [...parametersByFeature].map(([feature, parameters]) => [
    feature,
    pruneWeights(parameters.weights),
  ]);
  return { labels, weights: Object.fromEntries(weights) };
}
