import { maxBy, range } from "lodash-es";
import { MIN_TOPIC_SCORE } from "../src/features/analysis/classifier/findTopics.ts";
import { createPredictor } from "../src/features/analysis/classifier/linearModel.ts";
import { annotateWords, extractTopicFeatures } from "../src/features/analysis/classifier/topicFeatures.ts";
import { POLARITIES } from "../src/features/analysis/topics.ts";
import type { LabelledClause } from "./labelledClauses.ts";
import { readTopicClauses } from "./topicClauses.ts";
import { trainTopicModel } from "./trainTopicModel.ts";

/** A label is null when the clause holds no problem or strength. */
type Prediction = { expected: string | null; predicted: string | null };

const FOLD_COUNT = 5;

function hasPolarity(label: string): boolean {
  return POLARITIES.some((polarity) => label.endsWith(`:${polarity}`));
}

function predictFold(clauses: LabelledClause[], foldIndex: number): Prediction[] {
  const heldOutClauses = clauses.filter((_, index) => index % FOLD_COUNT === foldIndex);
  const predictLabels = createPredictor(
    trainTopicModel(clauses.filter((_, index) => index % FOLD_COUNT !== foldIndex)),
  );

  return heldOutClauses.map(({ text, label }) => {
    const candidates = [...predictLabels(extractTopicFeatures(annotateWords(text)))].filter(
      ([candidate, probability]) => hasPolarity(candidate) && probability >= MIN_TOPIC_SCORE,
    );

    return {
      expected: hasPolarity(label) ? label : null,
      predicted: maxBy(candidates, ([, probability]) => probability)?.[0] ?? null,
    };
  });
}

const clauses = readTopicClauses();
const predictions = range(FOLD_COUNT).flatMap((foldIndex) => predictFold(clauses, foldIndex));

const expectedCount = predictions.filter(({ expected }) => expected).length;
const predictedCount = predictions.filter(({ predicted }) => predicted).length;
const correctCount = predictions.filter(({ expected, predicted }) => expected && expected === predicted).length;
const f1 = (2 * correctCount) / (expectedCount + predictedCount);

console.log(`Topic and polarity F1 over ${FOLD_COUNT} folds of ${clauses.length} clauses: ${f1.toFixed(3)}`);
