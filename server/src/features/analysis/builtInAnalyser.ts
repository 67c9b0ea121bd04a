import type { Analyser, Analysis, AnalysisInput } from "./analyser.ts";
import { findTopics } from "./classifier/findTopics.ts";
import { buildSummary } from "./feedback/buildSummary.ts";
import { chooseLearning } from "./feedback/chooseLearning.ts";
import { chooseSuggestions } from "./feedback/chooseSuggestions.ts";
import { rankSignals } from "./feedback/rankSignals.ts";
import { collectRatingSignals } from "./feedback/ratingSignals.ts";
import { getReadiness } from "./feedback/readiness.ts";
import { collectSpokenSignals } from "./feedback/spokenSignals.ts";

const BUILT_IN_MODEL = "built-in";

function analyseEntry(input: AnalysisInput): Promise<Analysis> {
  const mentions = findTopics(input.transcript);
  const signals = rankSignals(collectSpokenSignals(mentions, input), collectRatingSignals(input));
  const context = { ...input, readiness: getReadiness(signals, input) };

  return Promise.resolve({
    summary: buildSummary(signals, input),
    learning: chooseLearning(signals, context),
    suggestions: chooseSuggestions(signals, context),
    topics: mentions.map(({ topic, polarity, quote }) => ({ topic, polarity, quote })),
    model: BUILT_IN_MODEL,
  });
}

/** The analyser is deterministic: equal inputs give equal feedback. */
export function createBuiltInAnalyser(): Analyser {
  return { analyseEntry };
}
