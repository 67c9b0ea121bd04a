import { writeFileSync } from "node:fs";
import { range, uniq } from "lodash-es";
import seedrandom from "seedrandom";
import { shuffle } from "simple-statistics";
import {
  computeFeatureValues,
  computeLabelProbabilities,
  getLabelComponents,
  indexLabelComponents,
  type LinearModel,
  WEIGHT_SCALE,
} from "../src/features/analysis/classifier/linearModel.ts";

export type TrainingExample = { features: string[]; label: string };

type FeatureParameters = { feature: string; documentFrequency: number; weights: Float64Array };

const DEFAULT_OPTIONS = {
  epochCount: 30,
  /** The initial rate, which decays linearly to zero. */
  learningRate: 1,
  /** The probability that a feature is omitted from one gradient step. This is the only regularisation. */
  dropoutRate: 0.3,
  /** Features that occur in fewer examples are ignored. */
  minDocumentFrequency: 1,
  /** Weights of a smaller magnitude are pruned from the model. */
  minWeight: 0.1,
};

const RANDOM_SEED = "warmdown";
const BIAS_FEATURE_VALUE = 0.02;
const MIN_GRADIENT = 0.001;

function createVocabulary(
  examples: TrainingExample[],
  componentCount: number,
  minDocumentFrequency: number,
): Map<string, FeatureParameters> {
  const frequencies = new Map<string, number>();
  for (const feature of examples.flatMap((example) => uniq(example.features))) {
    frequencies.set(feature, (frequencies.get(feature) ?? 0) + 1);
  }

  return new Map(
    [...frequencies]
      .filter(([, documentFrequency]) => documentFrequency >= minDocumentFrequency)
      .map(([feature, documentFrequency]) => [
        feature,
        { feature, documentFrequency, weights: new Float64Array(componentCount) },
      ]),
  );
}

/** Adds `factor * source` to `target` at `indexes`. */
function addScaledVector(target: Float64Array, source: Float64Array, factor: number, indexes: number[]): void {
  for (const index of indexes) {
    target[index] = (target[index] ?? 0) + factor * (source[index] ?? 0);
  }
}

/** Returns the gradient of the cross-entropy loss with respect to each component score. */
function computeGradient(scores: Float64Array, labelComponents: number[][], expectedLabelIndex: number): Float64Array {
  const gradient = new Float64Array(scores.length);

  computeLabelProbabilities(scores, labelComponents).forEach((probability, labelIndex) => {
    const error = probability - Number(labelIndex === expectedLabelIndex);
    for (const index of labelComponents[labelIndex] ?? []) {
      gradient[index] = (gradient[index] ?? 0) + error;
    }
  });

  return gradient;
}

function quantizeWeight(weight: number): number {
  return Math.round(weight * WEIGHT_SCALE);
}

function pruneVocabulary(
  vocabulary: FeatureParameters[],
  minWeight: number,
): Pick<LinearModel, "features" | "documentFrequencies" | "componentIndexes" | "weights"> {
  const rows = vocabulary
    .map((row) => ({
      ...row,
      entries: [...row.weights.entries()].filter(([, weight]) => Math.abs(weight) >= minWeight),
    }))
    .filter((row) => row.entries.length > 0);

  return {
    features: rows.map((row) => row.feature),
    documentFrequencies: rows.map((row) => row.documentFrequency),
    componentIndexes: rows.map((row) => row.entries.map(([index]) => index)),
    weights: rows.map((row) => row.entries.map(([, weight]) => quantizeWeight(weight))),
  };
}

/** Fits a model by stochastic gradient descent. Equal `examples` and `options` give an equal model. */
export function trainModel(examples: TrainingExample[], options: Partial<typeof DEFAULT_OPTIONS> = {}): LinearModel {
  const { epochCount, learningRate, dropoutRate, minDocumentFrequency, minWeight } = { ...DEFAULT_OPTIONS, ...options };
  const random = seedrandom(RANDOM_SEED);

  const labels = uniq(examples.map((example) => example.label)).sort();
  const components = uniq(labels.flatMap(getLabelComponents));
  const componentIndexes = range(components.length);
  const labelComponents = indexLabelComponents(labels, components);

  const biases = new Float64Array(components.length);
  const vocabulary = createVocabulary(examples, components.length, minDocumentFrequency);
  const encodedExamples = examples.map(({ features, label }) => ({
    rows: uniq(features).flatMap((feature) => vocabulary.get(feature) ?? []),
    labelIndex: labels.indexOf(label),
  }));

  for (const epoch of range(epochCount)) {
    const stepSize = learningRate * (1 - epoch / epochCount);

    for (const example of shuffle(encodedExamples, random)) {
      const rows = example.rows.filter(() => random.quick() >= dropoutRate);
      const values = computeFeatureValues(
        rows.map((row) => row.documentFrequency),
        examples.length,
      );

      const scores = biases.slice();
      rows.forEach((row, index) => addScaledVector(scores, row.weights, values[index] ?? 0, componentIndexes));

      const gradient = computeGradient(scores, labelComponents, example.labelIndex);
      const activeIndexes = componentIndexes.filter((index) => Math.abs(gradient[index] ?? 0) >= MIN_GRADIENT);
      addScaledVector(biases, gradient, -stepSize * BIAS_FEATURE_VALUE, activeIndexes);
      rows.forEach((row, index) =>
        addScaledVector(row.weights, gradient, -stepSize * (values[index] ?? 0), activeIndexes),
      );
    }
  }

  return {
    labels,
    components,
    biases: Array.from(biases, quantizeWeight),
    exampleCount: examples.length,
    ...pruneVocabulary([...vocabulary.values()], minWeight),
  };
}

/** Name the file `*.model.json`, which Prettier ignores. */
export function writeModel(fileUrl: URL, model: LinearModel): void {
  writeFileSync(fileUrl, `${JSON.stringify(model)}\n`);
}
