import type { HealthTopic, Polarity, Topic } from "../topics.ts";
import { containsSentenceEnd } from "./clauses.ts";
import { findStatedHealthTopic } from "./healthStatements.ts";
import { createPredictor } from "./linearModel.ts";
import { canReportTopic, type ScopedClause, splitScopedClauses } from "./scopes.ts";
import { type AnnotatedWord, extractTopicFeatures, findSubject } from "./topicFeatures.ts";
import topicModel from "./topics.model.json" with { type: "json" };

type Probabilities = Map<string, number>;

export type ScoredClause = ScopedClause & {
  statedHealthTopic: HealthTopic | null;
  probabilities: Probabilities;
  /** For the clause joined with each neighbour in its sentence, which corrects a split in the middle of a statement. */
  pairProbabilities: Probabilities[];
  /** For each side of an "and" or each half of a long clause, which finds a second topic in the clause. */
  halfProbabilities: Probabilities[];
};

const MIN_HALVED_WORD_COUNT = 10;
const PAIR_WEIGHT = 0.3;
const HALF_WEIGHT = 0.65;
const STATED_HEALTH_SCORE = 0.97;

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
  const clauses = splitScopedClauses(transcript);

  const pairs = clauses.map((clause, index) => {
    const next = clauses[index + 1];
    if (!next || containsSentenceEnd(transcript.slice(clause.end, next.start))) return undefined;

    return classifyWords([...clause.words, ...next.words]);
  });

  return clauses.map((clause, index) => ({
    ...clause,
    statedHealthTopic: findStatedHealthTopic(clause.text),
    probabilities: classifyWords(clause.words),
    pairProbabilities: [pairs[index - 1], pairs[index]].filter((pair) => pair !== undefined),
    halfProbabilities: splitIntoHalves(clause.words).map(classifyWords),
  }));
}

function getMaxProbability(candidates: Probabilities[], label: string): number {
  return candidates.reduce((maximum, probabilities) => Math.max(maximum, probabilities.get(label) ?? 0), 0);
}

/** Returns a score from 0 to 1, combined from the clause, its pairs and its halves. It is 0 outside the clause's scope. */
export function getClauseScore(clause: ScoredClause, topic: Topic, polarity: Polarity): number {
  if (!canReportTopic(clause, topic, polarity)) return 0;

  const { statedHealthTopic, probabilities, pairProbabilities, halfProbabilities } = clause;
  const label = `${topic}:${polarity}`;
  const probability = probabilities.get(label) ?? 0;
  const pairProbability = pairProbabilities.length > 0 ? getMaxProbability(pairProbabilities, label) : probability;

  return Math.max(
    (1 - PAIR_WEIGHT) * probability + PAIR_WEIGHT * pairProbability,
    HALF_WEIGHT * getMaxProbability(halfProbabilities, label),
    polarity === "problem" && statedHealthTopic === topic ? STATED_HEALTH_SCORE : 0,
  );
}
