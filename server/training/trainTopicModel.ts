import type { LinearModel } from "../src/features/analysis/classifier/linearModel.ts";
import { annotateWords, extractTopicFeatures } from "../src/features/analysis/classifier/topicFeatures.ts";
import type { LabelledClause } from "./labelledClauses.ts";
import { trainModel } from "./trainModel.ts";

const TRAINING_OPTIONS = { epochCount: 24, learningRate: 0.5, dropoutRate: 0.5, minWeight: 0.12 };

export function trainTopicModel(clauses: LabelledClause[]): LinearModel {
  const examples = clauses.map(({ text, label }) => ({ features: extractTopicFeatures(annotateWords(text)), label }));

  return trainModel(examples, TRAINING_OPTIONS);
}
