import escapeRegExp from "lodash/escapeRegExp";

type TranscriptSegment = { text: string; isQuoted: boolean };

/** Splits `transcript` around the words that `evidence` quotes between “ and ”. */
export function splitAtQuotes(transcript: string, evidence: string[]): TranscriptSegment[] {
  const quotes = evidence.flatMap((line) => /“(.+)”/s.exec(line)?.[1] ?? []);
  if (quotes.length === 0) {
    return [{ text: transcript, isQuoted: false }];
  }

  const longestFirst = quotes.sort((left, right) => right.length - left.length);
  return transcript
    .split(new RegExp(`(${longestFirst.map(escapeRegExp).join("|")})`))
    .filter((text) => text !== "")
    .map((text) => ({ text, isQuoted: quotes.includes(text) }));
}
