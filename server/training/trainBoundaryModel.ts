import { chunk, range } from "lodash-es";
import seedrandom from "seedrandom";
import { sample, shuffle } from "simple-statistics";
import { extractBoundaryFeatures, tagWords } from "../src/features/analysis/classifier/boundaryFeatures.ts";
import type { LinearModel } from "../src/features/analysis/classifier/linearModel.ts";
import { tokenizeText } from "../src/features/analysis/text/tokens.ts";
import type { LabelledClause } from "./labelledClauses.ts";
import { type TrainingExample, trainModel } from "./trainModel.ts";

const TRAINING_OPTIONS = {
  epochCount: 6,
  learningRate: 0.3,
  dropoutRate: 0.2,
  minDocumentFrequency: 7,
  minWeight: 0.15,
};
const MAX_FRAGMENT_WORD_COUNT = 4;
const SHUFFLE_COUNT = 3;
const CLAUSES_PER_SEQUENCE = 6;
const CONNECTOR_PROBABILITY = 0.4;
// Repeats set the relative frequencies.
const CONNECTORS = [
  "and",
  "and",
  "and",
  "and",
  "and",
  "and",
  "but",
  "but",
  "but",
  "so",
  "so",
  "because",
  "and then",
  "then",
  "um",
  "also",
  "plus",
  "although",
  "honestly",
];

/** Short clauses without a topic are mostly phrases ("in the first half"), before which no boundary should be learned. */
function isFragment({ text, label }: LabelledClause): boolean {
  return label === "none:neutral" && tokenizeText(text).length <= MAX_FRAGMENT_WORD_COUNT;
}

/** Joins shuffled clauses into unpunctuated sequences, and labels each gap between words "boundary" or "inside". */
function createBoundaryExamples(clauses: LabelledClause[]): TrainingExample[] {
  const random = seedrandom("boundaries");
  const wholeClauses = clauses.filter((clause) => !isFragment(clause));
  const sequences = range(SHUFFLE_COUNT).flatMap(() => chunk(shuffle(wholeClauses, random), CLAUSES_PER_SEQUENCE));

  return sequences.flatMap((sequence) => {
    const labelledWords = sequence.flatMap(({ text }) => {
      const connectors = random() < CONNECTOR_PROBABILITY ? sample(CONNECTORS, 1, random) : [];
      const tokens = tokenizeText([...connectors, text].join(" "));
      return tokens.map(({ word }, index) => ({ word, label: index === 0 ? "boundary" : "inside" }));
    });
    const words = tagWords(labelledWords.map(({ word }) => word));

    return labelledWords
      .map(({ label }, index) => ({ features: extractBoundaryFeatures(words, index), label }))
      .slice(1);
  });
}

export function trainBoundaryModel(clauses: LabelledClause[]): LinearModel {
  return trainModel(createBoundaryExamples(clauses), TRAINING_OPTIONS);
}
