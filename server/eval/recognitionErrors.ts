import seedrandom from "seedrandom";
import { tokenizeText } from "../src/features/analysis/text/tokens.ts";

/** About the word error rate of the built-in recogniser on difficult speech. */
export const RECOGNISER_ERROR_RATE = 0.3;

/**
 * Removes case, punctuation and apostrophes, and replaces each word with probability `errorRate` by a word drawn from
 * the running text of all `entries`. The result is the same on every run.
 */
export function addRecognitionErrors<Entry extends { transcript: string }>(
  entries: Entry[],
  errorRate: number,
): Entry[] {
  const random = seedrandom("recognition errors");
  const corpus = entries.flatMap(({ transcript }) => tokenizeText(transcript)).map(({ word }) => word);

  return entries.map((entry) => ({
    ...entry,
    transcript: tokenizeText(entry.transcript)
      .map(({ word }) => (random() < errorRate ? corpus[Math.floor(random() * corpus.length)] : word))
      .join(" "),
  }));
}
