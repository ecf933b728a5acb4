// Below 1, so a feature of a single example still counts beside a feature of all of them.
const FREQUENCY_EXPONENT = 0.4;

function countFeatures(examples) {
  const counts = new Map();
  for (const feature of examples.flatMap((example) => [...example.keys()])) {
    counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return counts;
}

function normalizeVector(entries) {
  const length = Math.sqrt(entries.reduce((sum, [, value]) => sum + value ** 2, 0));
  return entries.map(([feature, value]) => [feature, value / length]);
}

/**
 * A TF-IDF nearest-centroid classifier over an inverted index.
 * @param {Map<string, Map<string, number>[]>} examplesByLabel An example maps features to weights.
 * @returns {(features: Map<string, number>) => Map<string, number>} Cosine similarity by label.
 */
export function createCentroidClassifier(examplesByLabel) {
  const labels = [...examplesByLabel.keys()];
  const exampleLists = [...examplesByLabel.values()];
  const countsByLabelIndex = exampleLists.map(countFeatures);
  const labelCountsByFeature = countFeatures(countsByLabelIndex);

  function calculateIdf(feature) {
    return Math.sqrt(Math.log(1 + labels.length / (labelCountsByFeature.get(feature) ?? 1)));
  }

  const postingsByFeature = new Map(
    [...labelCountsByFeature.keys()].map((feature) => [feature, []]),
  );
  exampleLists.forEach((examples, labelIndex) => {
    const weights = new Map(examples.flatMap((example) => [...example]));
    const centroid = [...countsByLabelIndex[labelIndex]].map(([feature, count]) => [
      feature,
      count ** FREQUENCY_EXPONENT * weights.get(feature) * calculateIdf(feature),
    ]);
    for (const [feature, value] of normalizeVector(centroid)) {
      postingsByFeature.get(feature).push({ labelIndex, value });
    }
  });

  return function classifyFeatures(features) {
    const similarities = labels.map(() => 0);
    const query = [...features].map(([feature, weight]) => [
      feature,
      weight * calculateIdf(feature),
    ]);
    for (const [feature, queryValue] of normalizeVector(query)) {
      for (const { labelIndex, value } of postingsByFeature.get(feature) ?? []) {
        similarities[labelIndex] += queryValue * value;
      }
    }
    return new Map(labels.map((label, labelIndex) => [label, similarities[labelIndex]]));
  };
}
