import { maxBy, sortBy, uniqBy } from "lodash-es";
import {
  HEALTH_TOPICS,
  isHealthTopic,
  POLARITIES,
  type Polarity,
  type ScoredMention,
  type Topic,
  TOPICS,
} from "../topics.ts";
import { extractQuote } from "./quotes.ts";
import { getClauseScore, scoreClauses, type ScoredClause } from "./scoreClauses.ts";
import { scoreMention } from "./scoreMention.ts";

const MIN_CLAUSE_SCORE = 0.25;

// A false problem gives wrong advice, whereas a false strength gives only unearned praise.
const MIN_MENTION_SCORES = { problem: 0.6, strength: 0.4 };

function findMention(clauses: ScoredClause[], topic: Topic, polarity: Polarity): ScoredMention | null {
  const clause = maxBy(clauses, (candidate) => getClauseScore(candidate, topic, polarity));
  if (!clause || getClauseScore(clause, topic, polarity) < MIN_CLAUSE_SCORE) return null;

  const score = scoreMention({ topic, polarity, clause }, clauses);
  const quote = extractQuote(clause.text);

  return score >= MIN_MENTION_SCORES[polarity] && quote !== "" ? { topic, polarity, quote, score } : null;
}

/**
 * Returns the speaker's own problems and strengths, with one polarity per topic. Pain and illness come first, so that
 * a healed knee never hides a painful shoulder, and the rest follow by descending score.
 */
export function findTopics(transcript: string): ScoredMention[] {
  const clauses = scoreClauses(transcript);
  const mentions = TOPICS.flatMap((topic) =>
    POLARITIES.flatMap((polarity) => findMention(clauses, topic, polarity) ?? []),
  );

  return uniqBy(
    sortBy(mentions, [
      ({ topic, polarity }) => !(polarity === "problem" && isHealthTopic(topic)),
      ({ score }) => -score,
    ]),
    "topic",
  );
}

/** Detects any sign of pain or illness, including one that is too weak for `findTopics` to report. */
export function hasPossibleHealthProblem(transcript: string): boolean {
  return scoreClauses(transcript).some((clause) =>
    HEALTH_TOPICS.some((topic) => getClauseScore(clause, topic, "problem") >= MIN_CLAUSE_SCORE),
  );
}
