import { uniqBy } from "lodash-es";

import { splitClauses } from "../classifier/clauses.ts";
import { containsAnyPhrase } from "../phrases.ts";
import type { TopicMention } from "../topics.ts";
import vocabulary from "../wording/vocabulary.json" with { type: "json" };

export type ScoredMention = TopicMention & { score: number };

const BODY_PART_FORMS = Object.values(vocabulary.bodyParts).flat();

function findHealthTopic(clause: string): "pain" | "illness" | null {
  if (containsAnyPhrase(clause, vocabulary.healthExclusions)) return null;
  if (containsAnyPhrase(clause, vocabulary.painWords) && containsAnyPhrase(clause, BODY_PART_FORMS)) return "pain";

  return containsAnyPhrase(clause, vocabulary.illnessPhrases) ? "illness" : null;
}

/** Adds plainly stated pain or illness that the classifier missed, since a miss would allow training advice. */
export function addHealthMentions(mentions: ScoredMention[], transcript: string): ScoredMention[] {
  const missedMentions = splitClauses(transcript)
    .flatMap(({ text }): ScoredMention[] => {
      const topic = findHealthTopic(text);
      return topic ? [{ topic, polarity: "problem", quote: text, score: 1 }] : [];
    })
    .filter(({ topic }) => !mentions.some((mention) => mention.topic === topic && mention.polarity === "problem"));

  return uniqBy([...missedMentions, ...mentions], "topic");
}
