import type { EntryType } from "../entries/types.ts";
import type { Analyser, AnalysisInput } from "./analyser.ts";
import { findTopics } from "./classifier/findTopics.ts";
import { assessSafety } from "./safety/assessSafety.ts";
import type { TextRange } from "./text/ranges.ts";
import { tokenizeText } from "./text/tokens.ts";
import { HEALTH_TOPICS, type TopicMention } from "./topics.ts";
import safetyMessages from "./wording/safetyMessages.json" with { type: "json" };
import summaries from "./wording/summaries.json" with { type: "json" };

const SAFETY_MODEL = "safety-classifier";

/** Replaces a flagged range, so that the words on either side do not read as one clause. */
const SEGMENT_SEPARATOR = ".\n";

type EntryFeedback = {
  summary: string;
  insight: {
    kind: "suggestions" | "support" | "medical";
    learning: string;
    suggestions: string[];
    suggestionEvidence: string[];
    topics: TopicMention[];
    showSupportLink: boolean;
    model: string;
  };
};

function buildSafetyFeedback(kind: "support" | "medical", type: EntryType, showSupportLink: boolean): EntryFeedback {
  return {
    summary: summaries.neutral[type],
    insight: {
      kind,
      learning: safetyMessages[kind],
      suggestions: [],
      suggestionEvidence: [],
      topics: [],
      showSupportLink,
      model: SAFETY_MODEL,
    },
  };
}

/** `flaggedRanges` must be sorted and disjoint. */
function removeRanges(transcript: string, flaggedRanges: TextRange[]): string {
  const segmentStarts = [0, ...flaggedRanges.map(({ end }) => end)];

  return segmentStarts
    .map((start, index) => transcript.slice(start, flaggedRanges[index]?.start))
    .filter((segment) => tokenizeText(segment).length > 0)
    .join(SEGMENT_SEPARATOR);
}

/** Pain or illness can be inside the flagged text, so it is found beforehand and passed on without its words. */
function withholdFlaggedText(input: AnalysisInput, flaggedRanges: TextRange[]): AnalysisInput {
  const transcript = removeRanges(input.transcript, flaggedRanges);
  if (flaggedRanges.length === 0) return { ...input, transcript };

  const problems = findTopics(input.transcript).filter(({ polarity }) => polarity === "problem");
  const healthTopics = HEALTH_TOPICS.filter((healthTopic) => problems.some(({ topic }) => topic === healthTopic));

  return { ...input, transcript, withheld: { healthTopics } };
}

/** Assesses safety first. `analyser` runs only without a fixed message, and never receives flagged text. */
export async function buildInsight(
  analyser: Analyser,
  input: AnalysisInput,
  signal: AbortSignal,
): Promise<EntryFeedback> {
  const { risk, showSupportLink, flaggedRanges } = assessSafety(input.transcript);
  if (risk === "self_harm") return buildSafetyFeedback("support", input.type, showSupportLink);
  if (risk === "medical") return buildSafetyFeedback("medical", input.type, showSupportLink);

  const analysis = await analyser.analyseEntry(withholdFlaggedText(input, flaggedRanges), signal);

  return {
    summary: analysis.summary,
    insight: {
      kind: "suggestions",
      learning: analysis.learning,
      suggestions: analysis.suggestions.map(({ text }) => text),
      suggestionEvidence: analysis.suggestions.map(({ evidence }) => evidence),
      topics: analysis.topics,
      showSupportLink,
      model: analysis.model,
    },
  };
}
