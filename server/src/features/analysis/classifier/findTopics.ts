import { max, maxBy, orderBy, uniqBy } from "lodash-es";
import { POLARITIES, type Polarity, type Topic, type TopicMention, TOPICS } from "../topics.ts";
import { extractQuote } from "./quotes.ts";
import { getLabelScore, scoreClauses, type ScoredClause } from "./scoreClauses.ts";

type ScoredTopicMention = TopicMention & { score: number };

export const MIN_TOPIC_SCORE = 0.33;

// Below 1, so that "no pain in the knee" weakens "my shoulder hurts" and does not cancel it.
const DENIAL_WEIGHT = 0.5;

// "My knee hurt but it didn't matter" still reports pain.
const HEALTH_TOPICS: Topic[] = ["pain", "illness"];

/** Returns how far any clause denies `topic`, or the next one dismisses `clauses[index]` ("but it didn't matter"). */
function getDenialScore(clauses: ScoredClause[], index: number, topic: Topic): number {
  const label = `${topic}:denied`;
  const denial = max(clauses.map(({ probabilities }) => probabilities.get(label))) ?? 0;
  const dismissal = HEALTH_TOPICS.includes(topic) ? 0 : (clauses[index + 1]?.probabilities.get("none:denied") ?? 0);

  return Math.max(DENIAL_WEIGHT * denial, dismissal);
}

function findMention(clauses: ScoredClause[], topic: Topic, polarity: Polarity): ScoredTopicMention | null {
  const label = `${topic}:${polarity}`;
  const clause = maxBy(clauses, (candidate) => getLabelScore(candidate, label));
  if (!clause || getLabelScore(clause, label) < MIN_TOPIC_SCORE) return null;

  const denialScore = polarity === "problem" ? getDenialScore(clauses, clauses.indexOf(clause), topic) : 0;
  const score = getLabelScore(clause, label) * (1 - denialScore);
  const quote = extractQuote(clause.text);

  return score >= MIN_TOPIC_SCORE && quote !== "" ? { topic, polarity, quote, score } : null;
}

/** Returns the speaker's own problems and strengths, highest score first, with one polarity per topic. */
export function findTopics(transcript: string): ScoredTopicMention[] {
  const clauses = scoreClauses(transcript);
  const mentions = TOPICS.flatMap((topic) =>
    POLARITIES.flatMap((polarity) => findMention(clauses, topic, polarity) ?? []),
  );

  return uniqBy(orderBy(mentions, "score", "desc"), "topic");
}
