import { uniq, uniqBy, upperFirst } from "lodash-es";

import type { Suggestion } from "../analyser.ts";
import {
  MAX_SUGGESTION_COUNT,
  MAX_SUGGESTION_LENGTH,
  MIN_SUGGESTION_COUNT,
  RECENT_ENTRY_COUNT,
} from "../feedbackRules.ts";
import { createDefaultSignals } from "./ratingSignals.ts";
import { isHealthProblem, isLoss, NOTABLE_WEIGHT, type FeedbackContext, type Signal } from "./signal.ts";
import { listVariants } from "./templates.ts";
import { SUGGESTIONS } from "./wording.ts";

/** The limit for an athlete who lost, is in pain or is ill. */
const REDUCED_SUGGESTION_COUNT = 3;

type Candidate = Signal & { text: string; isRepeat: boolean };

function createCandidate(signal: Signal, context: FeedbackContext): Candidate | null {
  const pastTexts = context.history.map(({ suggestions }) => suggestions.join("\n"));
  const recentTexts = context.history.slice(0, RECENT_ENTRY_COUNT).flatMap(({ suggestions }) => suggestions);
  const texts = listVariants(SUGGESTIONS, signal, context, pastTexts)
    .map((text) => upperFirst(text))
    .filter((text) => text.length <= MAX_SUGGESTION_LENGTH);

  const unusedText = texts.find((text) => !recentTexts.includes(text));
  const text = unusedText ?? texts[0];
  return text === undefined ? null : { ...signal, text, isRepeat: unusedText === undefined };
}

/** Takes the first `limit` candidates, and gives the last position to a strength when they include none. */
function takeWithStrength(candidates: Candidate[], limit: number): Candidate[] {
  const strength = candidates.find(({ polarity }) => polarity === "strength");
  if (strength === undefined) return candidates.slice(0, REDUCED_SUGGESTION_COUNT);

  return uniq([...candidates.slice(0, limit - 1), strength, ...candidates]).slice(0, limit);
}

/** `signals` must be ranked. Each suggestion answers one signal, and only health advice shares its evidence. */
export function chooseSuggestions(signals: Signal[], context: FeedbackContext): Suggestion[] {
  const candidates = [...signals, ...createDefaultSignals(context)].flatMap(
    (signal) => createCandidate(signal, context) ?? [],
  );
  const eligibleCandidates = uniqBy(
    candidates.filter((candidate) => !candidate.isRepeat || isHealthProblem(candidate)),
    (candidate) => (candidate.subject === "pain" ? candidate.subject : candidate.evidence),
  );

  const isDifficultDay = signals.some((signal) => isLoss(signal) || isHealthProblem(signal));
  const notableCandidates = takeWithStrength(
    eligibleCandidates.filter(({ weight }) => weight >= NOTABLE_WEIGHT),
    isDifficultDay ? REDUCED_SUGGESTION_COUNT : MAX_SUGGESTION_COUNT,
  );

  return uniq([...notableCandidates, ...eligibleCandidates, ...candidates])
    .slice(0, Math.max(notableCandidates.length, MIN_SUGGESTION_COUNT))
    .map(({ text, evidence }) => ({ text, evidence }));
}
