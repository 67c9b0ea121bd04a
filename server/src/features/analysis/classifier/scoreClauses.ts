import { type Clause, containsSentenceEnd, splitClauses } from "./clauses.ts";
import { createPredictor } from "./linearModel.ts";
import { type AnnotatedWord, annotateWords, extractTopicFeatures, findSubject } from "./topicFeatures.ts";
import topicModel from "./topics.model.json" with { type: "json" };

type Probabilities = Map<string, number>;

export type ScoredClause = Clause & {
  probabilities: Probabilities;
  /** For the clause joined with each neighbour in its sentence, which corrects a split in the middle of a statement. */
  pairProbabilities: Probabilities[];
  /** For each side of an "and" or each half of a long clause, which finds a second topic in the clause. */
  halfProbabilities: Probabilities[];
};

const MIN_HALVED_WORD_COUNT = 10;
const PAIR_WEIGHT = 0.5;
const HALF_WEIGHT = 0.5;

const predictLabels = createPredictor(topicModel);

function classifyWords(words: AnnotatedWord[]): Probabilities {
  return predictLabels(extractTopicFeatures(words));
}

function splitIntoHalves(words: AnnotatedWord[]): AnnotatedWord[][] {
  // The second half of "she went out fast and blew up" has no subject, and would be attributed to the speaker.
  if (findSubject(words) === "other") return [];

  const conjunctionIndex = words.findLastIndex(({ word }) => word === "and");
  if (conjunctionIndex > 0) return [words.slice(0, conjunctionIndex), words.slice(conjunctionIndex)];
  if (words.length < MIN_HALVED_WORD_COUNT) return [];

  const overlappingLength = Math.ceil(words.length / 2) + 1;
  return [words.slice(0, overlappingLength), words.slice(-overlappingLength)];
}

export function scoreClauses(transcript: string): ScoredClause[] {
  const clauses = splitClauses(transcript).map((clause) => ({ clause, words: annotateWords(clause.text) }));

  const pairs = clauses.map(({ clause, words }, index) => {
    const next = clauses[index + 1];
    if (!next || containsSentenceEnd(transcript.slice(clause.end, next.clause.start))) return undefined;

    return classifyWords([...words, ...next.words]);
  });

  return clauses.map(({ clause, words }, index) => ({
    ...clause,
    probabilities: classifyWords(words),
    pairProbabilities: [pairs[index - 1], pairs[index]].filter((pair) => pair !== undefined),
    halfProbabilities: splitIntoHalves(words).map(classifyWords),
  }));
}

function getMaxProbability(candidates: Probabilities[], label: string): number {
  return candidates.reduce((maximum, probabilities) => Math.max(maximum, probabilities.get(label) ?? 0), 0);
}

/** Returns the score of `label` from 0 to 1, combined from the clause, its pairs and its halves. */
export function getLabelScore(
  { probabilities, pairProbabilities, halfProbabilities }: ScoredClause,
  label: string,
): number {
  const probability = probabilities.get(label) ?? 0;
  const pairProbability = pairProbabilities.length > 0 ? getMaxProbability(pairProbabilities, label) : probability;

  return Math.max(
    (1 - PAIR_WEIGHT) * probability + PAIR_WEIGHT * pairProbability,
    HALF_WEIGHT * getMaxProbability(halfProbabilities, label),
  );
}
