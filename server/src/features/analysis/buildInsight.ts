import { maxBy, sortBy } from "lodash-es";

import type { EntryType } from "../entries/types.ts";
import type { Analyser, AnalysisInput } from "./analyser.ts";
import { parseQuoteEvidence, formatQuoteEvidence } from "./evidence.ts";
import { assessSafety } from "./safety/assessSafety.ts";
import type { TopicMention } from "./topics.ts";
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

function getUnflaggedSegments(transcript: string, flaggedRanges: { start: number; end: number }[]): string[] {
  const segments: string[] = [];
  let offset = 0;
  for (const { start, end } of sortBy(flaggedRanges, "start")) {
    segments.push(transcript.slice(offset, start));
    offset = Math.max(offset, end);
  }
  segments.push(transcript.slice(offset));

  return segments.filter((segment) => /[\p{L}\p{N}]/u.test(segment));
}

/** A quote that includes part of `SEGMENT_SEPARATOR` is not in the original transcript; its longest part is. */
function restrictQuoteToSegment(quote: string, segments: string[]): string {
  if (segments.some((segment) => segment.includes(quote))) return quote;

  return maxBy(quote.split(/[.\n]/), "length")?.trim() ?? "";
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

  const segments = getUnflaggedSegments(input.transcript, flaggedRanges);
  const analysis = await analyser.analyseEntry({ ...input, transcript: segments.join(SEGMENT_SEPARATOR) }, signal);

  return {
    summary: analysis.summary,
    insight: {
      kind: "suggestions",
      learning: analysis.learning,
      suggestions: analysis.suggestions.map(({ text }) => text),
      suggestionEvidence: analysis.suggestions.map(({ evidence }) => {
        const quote = parseQuoteEvidence(evidence);
        return quote === null ? evidence : formatQuoteEvidence(restrictQuoteToSegment(quote, segments));
      }),
      topics: analysis.topics.map((topic) => ({ ...topic, quote: restrictQuoteToSegment(topic.quote, segments) })),
      showSupportLink,
      model: analysis.model,
    },
  };
}
