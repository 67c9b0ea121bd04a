import { orderBy, uniqBy } from "lodash-es";
import { POLARITIES, type TopicMention, TOPICS } from "../topics.ts";
import { splitClauses } from "./clauses.ts";
import { extractFeatures } from "./features.ts";
import { createPredictor } from "./linearModel.ts";
import topicModel from "./topics.model.json" with { type: "json" };

export type ScoredTopicMention = TopicMention & { score: number };

const MIN_SCORE = 0.35;

const predictLabels = createPredictor(topicModel);

/** Returns the topics of `transcript`, highest score first, with one polarity per topic. */
export function findTopics(transcript: string): ScoredTopicMention[] {
  const mentions = splitClauses(transcript).flatMap(({ text }) => {
    const probabilities = predictLabels(extractFeatures(text));
    return TOPICS.flatMap((topic) =>
      POLARITIES.map((polarity) => ({
        topic,
        polarity,
        quote: text,
        score: probabilities.get(`${topic}:${polarity}`) ?? 0,
      })),
    );
  });

  return uniqBy(
    orderBy(
      mentions.filter(({ score }) => score >= MIN_SCORE),
      "score",
      "desc",
    ),
    "topic",
  );
}
