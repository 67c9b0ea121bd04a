import { maxBy, truncate, upperFirst, words } from "lodash-es";

import type { AnalysisInput } from "../analyser.ts";
import { splitClauses } from "../classifier/clauses.ts";
import { extractQuote } from "../classifier/quotes.ts";
import summaries from "../wording/summaries.json" with { type: "json" };
import type { Signal } from "./signal.ts";

const MIN_SUMMARY_WORD_COUNT = 3;
const MAX_SUMMARY_LENGTH = 100;

export function formatQuoteAsSummary(quote: string): string {
  const sentence = quote
    .replace(/\s+/g, " ")
    .replace(/[.,;:!?]+$/, "")
    .replace(/\bi\b/g, "I");

  return truncate(`${upperFirst(sentence)}.`, { length: MAX_SUMMARY_LENGTH, separator: " ", omission: "…" });
}

function summariseRatings(signals: Signal[], { type }: AnalysisInput): string {
  const ratingPhrases: Record<string, string> = summaries.ratings;
  const phrases = signals.flatMap(({ subject, polarity }) => ratingPhrases[`${subject}:${polarity}`] ?? []);

  return `${summaries.openings[type]} ${phrases.slice(0, 2).join(" and ") || summaries.ordinaryRatings}.`;
}

/** Returns the quote of the best ranked signal, else the longest clause, else a description of the ratings. */
export function buildSummary(signals: Signal[], input: AnalysisInput): string {
  const clauses = splitClauses(input.transcript).map(({ text }) => extractQuote(text));
  const clause = [...signals.map(({ quote }) => quote), maxBy(clauses, "length")].find(
    (quote) => words(quote).length >= MIN_SUMMARY_WORD_COUNT,
  );

  return clause === undefined ? summariseRatings(signals, input) : formatQuoteAsSummary(clause);
}
