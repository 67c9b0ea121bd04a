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

/** Maps a list of features to the probability of each label. */
export type Predictor = (features: string[]) => Map<string, number>;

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

export function createPredictor(model: LinearModel): Predictor {
  const labelComponents = indexLabelComponents(model.labels, model.components);
  const featureIndexes = new Map(model.features.map((feature, index) => [feature, index]));

  return (features) => {
    const indexes = uniq(features)
      .map((feature) => featureIndexes.get(feature))
      .filter((index) => index !== undefined);
    const frequencies = indexes.map((index) => model.documentFrequencies[index] ?? 0);
    const values = computeFeatureValues(frequencies, model.exampleCount);

    const scores = [...model.biases];
    indexes.forEach((featureIndex, position) => {
      const value = values[position] ?? 0;
      const weights = model.weights[featureIndex] ?? [];
      model.componentIndexes[featureIndex]?.forEach((componentIndex, weightIndex) => {
        scores[componentIndex] = (scores[componentIndex] ?? 0) + value * (weights[weightIndex] ?? 0);
      });
    });

    const componentScores = scores.map((score) => score / WEIGHT_SCALE);
    const probabilities = computeLabelProbabilities(componentScores, labelComponents);
    return new Map(model.labels.map((label, index) => [label, probabilities[index] ?? 0]));
  };
}
