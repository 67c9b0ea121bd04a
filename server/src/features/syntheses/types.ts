import type { TopicMention } from "../analysis/topics.ts";
import type { EntryType, Metrics } from "../entries/types.ts";

export const WELLBEING_METRICS = ["sleepHours", "sleepQuality", "soreness", "nutrition", "mentalEnergy"] as const;

export type WellbeingMetric = (typeof WELLBEING_METRICS)[number];

/** The fields of an entry that a synthesis is built from. */
export type SourceEntry = Metrics & {
  id: string;
  localDate: string;
  type: EntryType;
  sportId: string;
  /** Null when the topics are unknown or off limits: not analysed yet, no words heard, or flagged for safety. */
  topics: TopicMention[] | null;
};
