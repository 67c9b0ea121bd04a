import { round, uniq } from "lodash-es";
import type { Causes, RatingCause, TopicCause } from "./causes.ts";
import type { DetectedDrop } from "./drops.ts";
import type { Drop } from "./schemas.ts";
import { formatText } from "./text.ts";
import wording from "./wording/causes.json" with { type: "json" };
import topicWording from "./wording/topics.json" with { type: "json" };

function describeRating({ metric, value, baseline, day }: RatingCause): string {
  const { observation, comparison } = wording.ratings[metric];
  const text = formatText(wording.days[day.name], { observation: formatText(observation, { value: round(value, 2) }) });

  return baseline === null ? text : `${text} ${formatText(comparison, { baseline })}`;
}

function describeTopic({ topic, day }: TopicCause): string {
  return formatText(wording.days[day.name], { observation: topicWording[topic].problem });
}

function describeCauses({ ratings, topics }: Causes): string {
  const values = {
    ratings: ratings.map(describeRating).join(", and "),
    topics: topics.map(describeTopic).join(" and "),
  };

  if (ratings.length > 0 && topics.length > 0) return formatText(wording.ratingsAndTopics, values);
  if (ratings.length > 0) return formatText(wording.ratingsOnly, values);
  if (topics.length > 0) return formatText(wording.topicsOnly, values);
  return wording.noCause;
}

export function describeDrop({ entry, metric, value, causes }: DetectedDrop): Drop {
  const citedIds = [...causes.ratings, ...causes.topics].map((cause) => cause.entry.id);

  return {
    date: entry.localDate,
    metric,
    value,
    cause: describeCauses(causes),
    entryIds: uniq([entry.id, ...citedIds]),
  };
}
