import type { EntryType, Metrics } from "../entries/types.ts";
import type { Sport } from "../sports/types.ts";
import type { HealthTopic, TopicMention } from "./topics.ts";

export const HISTORY_ENTRY_COUNT = 28;

export type PastEntry = {
  localDate: string;
  metrics: Metrics;
  topics: TopicMention[];
  suggestions: string[];
  learning: string | null;
};

export type AnalysisInput = {
  sport: Sport;
  type: EntryType;
  localDate: string;
  metrics: Metrics;
  /** Empty when no speech was recognised. */
  transcript: string;
  /** Present when flagged text was removed from `transcript`. It lists the problems that the whole entry reports. */
  withheld?: { healthTopics: HealthTopic[] };
  /** Up to `HISTORY_ENTRY_COUNT` entries recorded before this one, newest first. */
  history: PastEntry[];
};

/** `evidence` names a rating, or holds a verbatim substring of the transcript between “ and ”. */
export type Suggestion = { text: string; evidence: string };

export type Analysis = {
  /** The one-line summary of the Journal row. */
  summary: string;
  learning: string;
  suggestions: Suggestion[];
  topics: TopicMention[];
  model: string;
};

export interface Analyser {
  analyseEntry(input: AnalysisInput, signal: AbortSignal): Promise<Analysis>;
}
