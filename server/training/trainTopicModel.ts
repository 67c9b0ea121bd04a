import type { LinearModel } from "../src/features/analysis/classifier/linearModel.ts";
import { annotateWords, extractTopicFeatures } from "../src/features/analysis/classifier/topicFeatures.ts";
import { generateClauses } from "./generateClauses.ts";
import type { LabelledClause } from "./labelledClauses.ts";
import { trainModel } from "./trainModel.ts";

const TRAINING_OPTIONS = {
  epochCount: 10,
  learningRate: 0.35,
  dropoutRate: 0.5,
  minDocumentFrequency: 3,
  minWeight: 0.12,
};

export function trainTopicModel(clauses: LabelledClause[]): LinearModel {
  const examples = [...clauses, ...generateClauses(clauses)].map(({ text, label }) => ({
    features: extractTopicFeatures(annotateWords(text)),
    label,
  }));

  return trainModel(examples, TRAINING_OPTIONS);
}
