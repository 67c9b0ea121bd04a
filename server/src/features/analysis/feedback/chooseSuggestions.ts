import { partition, sortBy, uniq, uniqBy, upperFirst } from "lodash-es";

import type { Suggestion } from "../analyser.ts";
import {
  listRecentSuggestions,
  MAX_SUGGESTION_COUNT,
  MAX_SUGGESTION_LENGTH,
  mentionsSport,
  MIN_SUGGESTION_COUNT,
} from "../feedbackRules.ts";
import vocabulary from "../wording/vocabulary.json" with { type: "json" };
import { createDefaultSignals } from "./ratingSignals.ts";
import { isHealthProblem, isLoss, isPain, NOTABLE_WEIGHT, type FeedbackContext, type Signal } from "./signal.ts";
import { countEntriesSinceUse, getTemplateGroups, listVariants } from "./templates.ts";
import { SUGGESTIONS } from "./wording.ts";

/** The limit for an athlete who lost, is in pain or is ill, and for an entry with no strength. */
const REDUCED_SUGGESTION_COUNT = 3;

type Candidate = Signal & { text: string; isRepeat: boolean; entriesSinceSubject: number };

/** Some sports' names do not combine with their own nouns: "golf round" becomes "round of golf". */
function formatSuggestion(text: string): string {
  return upperFirst(
    Object.entries(vocabulary.termReplacements).reduce(
      (result, [term, replacement]) => result.replace(term, replacement),
      text,
    ),
  );
}

/** `earlierCandidates` count as the newest entry, so that one entry does not use a template or a cue twice. */
function createCandidate(signal: Signal, earlierCandidates: Candidate[], context: FeedbackContext): Candidate | null {
  const currentEntry = { suggestions: earlierCandidates.map(({ text }) => text) };
  const pastTexts = [currentEntry, ...context.history].map(({ suggestions }) => suggestions.join("\n"));
  const recentTexts = listRecentSuggestions(context.history);
  const texts = listVariants(SUGGESTIONS, signal, context, pastTexts)
    .map(formatSuggestion)
    .filter((text) => text.length <= MAX_SUGGESTION_LENGTH && mentionsSport(text, context.sport));

  const unusedText = texts.find((text) => !recentTexts.includes(text));
  const text = unusedText ?? texts[0];
  if (text === undefined) return null;

  const templates = getTemplateGroups(SUGGESTIONS, signal).flatMap((group) => group.texts);
  const entriesSinceSubject = Math.min(...templates.map((template) => countEntriesSinceUse(template, pastTexts)));
  return { ...signal, text, isRepeat: unusedText === undefined, entriesSinceSubject };
}

/** An evaluated skill gets one suggestion. Apart from that, so does each clause or rating. */
function getDeduplicationKey({ polarity, skill, text, evidence }: Candidate): string {
  return polarity !== "neutral" && skill && text.includes(`your ${skill.name}`) ? skill.name : evidence;
}

/** Takes the first `limit` candidates. The last position goes to a strength when they would include none. */
function takeWithStrength(candidates: Candidate[], limit: number): Candidate[] {
  const strength = candidates.find(({ polarity }) => polarity === "strength");
  if (strength === undefined) return candidates.slice(0, REDUCED_SUGGESTION_COUNT);

  return uniq([...candidates.slice(0, limit - 1), strength, ...candidates]).slice(0, limit);
}

/** `signals` must be ranked. Each suggestion answers one signal. */
export function chooseSuggestions(signals: Signal[], context: FeedbackContext): Suggestion[] {
  const candidates: Candidate[] = [];
  for (const signal of [...signals, ...createDefaultSignals(context)]) {
    const candidate = createCandidate(signal, candidates, context);
    if (candidate) candidates.push(candidate);
  }

  const eligibleCandidates = candidates.filter((candidate) => !candidate.isRepeat || isPain(candidate));
  const [notableCandidates, minorCandidates] = partition(
    uniqBy(eligibleCandidates, getDeduplicationKey),
    ({ weight }) => weight >= NOTABLE_WEIGHT,
  );

  const isDifficultDay = signals.some((signal) => isLoss(signal) || isHealthProblem(signal));
  const mainCandidates = takeWithStrength(
    notableCandidates,
    isDifficultDay ? REDUCED_SUGGESTION_COUNT : MAX_SUGGESTION_COUNT,
  );
  const reserveCandidates = sortBy(minorCandidates, ({ entriesSinceSubject }) => -entriesSinceSubject);

  return uniq([...mainCandidates, ...reserveCandidates, ...candidates])
    .slice(0, Math.max(mainCandidates.length, MIN_SUGGESTION_COUNT))
    .map(({ text, evidence }) => ({ text, evidence }));
}
