import { sum, sumBy, uniq } from "lodash-es";

/** Weights are stored as integers, multiplied by this factor. */
export const WEIGHT_SCALE = 50;

/** Multinomial logistic regression on L2-normalised TF-IDF features, as stored in a model file. */
export type LinearModel = {
  labels: string[];
  /** See `getLabelComponents`. */
  components: string[];
  /** One per component. */
  biases: number[];
  exampleCount: number;
  features: string[];
  /** Per feature, the number of training examples that contain it. */
  documentFrequencies: number[];
  /** Per feature, the components that have a weight. */
  componentIndexes: number[][];
  /** Per feature, one weight for each of its `componentIndexes`. */
  weights: number[][];
};

type FeatureRow = { documentFrequency: number; componentIndexes: number[]; weights: number[] };

/** Maps a list of features to the probability of each label. */
type Predictor = (features: string[]) => Map<string, number>;

/**
 * The logit of "sleep:problem" is the sum of the components "sleep:problem", "sleep" and "problem", so what is learned
 * about a polarity carries over to every topic. A label without a colon is its own single component.
 */
export function getLabelComponents(label: string): string[] {
  return uniq([label, ...label.split(":")]);
}

/** Returns, per label, the indexes of its components in `components`. */
export function indexLabelComponents(labels: string[], components: string[]): number[][] {
  return labels.map((label) => getLabelComponents(label).map((component) => components.indexOf(component)));
}

/** Returns the L2-normalised IDF value of each feature of one example. */
export function computeFeatureValues(documentFrequencies: number[], exampleCount: number): number[] {
  const values = documentFrequencies.map((frequency) => 1 + Math.log((1 + exampleCount) / (1 + frequency)));
  const norm = Math.sqrt(sumBy(values, (value) => value * value));

  return values.map((value) => value / norm);
}

export function computeLabelProbabilities(componentScores: ArrayLike<number>, labelComponents: number[][]): number[] {
  const logits = labelComponents.map((indexes) => sumBy(indexes, (index) => componentScores[index] ?? 0));
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = sum(exponentials);

  return exponentials.map((exponential) => exponential / total);
}

function addWeights(scores: Float64Array, { componentIndexes, weights }: FeatureRow, factor: number): void {
  for (let index = 0; index < weights.length; index++) {
    const componentIndex = componentIndexes[index] ?? 0;
    scores[componentIndex] = (scores[componentIndex] ?? 0) + factor * (weights[index] ?? 0);
  }
}

export function createPredictor(model: LinearModel): Predictor {
  const labelComponents = indexLabelComponents(model.labels, model.components);
  const biases = Float64Array.from(model.biases, (bias) => bias / WEIGHT_SCALE);
  const scores = new Float64Array(biases.length);
  const rowsByFeature = new Map(
    model.features.map((feature, index): [string, FeatureRow] => [
      feature,
      {
        documentFrequency: model.documentFrequencies[index] ?? 0,
        componentIndexes: model.componentIndexes[index] ?? [],
        weights: model.weights[index] ?? [],
      },
    ]),
  );

  return (features) => {
    const rows = uniq(features.map((feature) => rowsByFeature.get(feature)).filter((row) => row !== undefined));
    const frequencies = rows.map((row) => row.documentFrequency);
    const values = computeFeatureValues(frequencies, model.exampleCount);

    scores.set(biases);
    rows.forEach((row, index) => addWeights(scores, row, (values[index] ?? 0) / WEIGHT_SCALE));

    const probabilities = computeLabelProbabilities(scores, labelComponents);
    const probabilitiesByLabel = new Map<string, number>();
    model.labels.forEach((label, index) => probabilitiesByLabel.set(label, probabilities[index] ?? 0));
    return probabilitiesByLabel;
  };
}
