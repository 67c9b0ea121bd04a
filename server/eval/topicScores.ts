import { intersection, sumBy } from "lodash-es";
import type { Polarity, Topic, TopicMention } from "../src/features/analysis/topics.ts";
import type { LabelledEntry } from "./entries.ts";

export type TopicScores = {
  precision: number;
  recall: number;
  f1: number;
  deniedCount: number;
  deniedAsProblemCount: number;
};

function selectTopics(mentions: TopicMention[], polarity: Polarity): Topic[] {
  return mentions.filter((mention) => mention.polarity === polarity).map((mention) => mention.topic);
}

/** Micro-averages over (entry, topic, polarity): a wrong polarity is both a false positive and a false negative. */
export function scoreTopics(
  entries: LabelledEntry[],
  findMentions: (transcript: string) => TopicMention[],
): TopicScores {
  const counts = entries.map(({ transcript, problemTopics, strengthTopics, deniedTopics }) => {
    const mentions = findMentions(transcript);
    const problems = selectTopics(mentions, "problem");
    const strengths = selectTopics(mentions, "strength");

    return {
      predicted: mentions.length,
      expected: problemTopics.length + strengthTopics.length,
      correct: intersection(problems, problemTopics).length + intersection(strengths, strengthTopics).length,
      denied: deniedTopics.length,
      deniedAsProblem: intersection(problems, deniedTopics).length,
    };
  });

  const correctCount = sumBy(counts, "correct");
  const predictedCount = sumBy(counts, "predicted");
  const expectedCount = sumBy(counts, "expected");

  return {
    precision: correctCount / predictedCount,
    recall: correctCount / expectedCount,
    f1: (2 * correctCount) / (predictedCount + expectedCount),
    deniedCount: sumBy(counts, "denied"),
    deniedAsProblemCount: sumBy(counts, "deniedAsProblem"),
  };
}
