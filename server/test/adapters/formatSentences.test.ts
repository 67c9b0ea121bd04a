import { describe, expect, it } from "vitest";
import { formatSentences } from "../../src/adapters/transcriber/formatSentences.ts";

describe("formatSentences", () => {
  it.each([
    ["makes a sentence of each utterance", ["legs were heavy", "good finish"], "Legs were heavy. Good finish."],
    ["capitalises I and weekdays", ["on friday i think i'm in"], "On Friday I think I'm in."],
    ["continues a sentence across a hesitation", ["i didn't", "sleep well"], "I didn't sleep well."],
    ["omits noise between sentences", ["good start", "huh", "slow finish", "the"], "Good start. Slow finish."],
    ["returns an empty transcript for noise alone", ["the", "huh"], ""],
    ["returns an empty transcript without utterances", [], ""],
  ])("%s", (_behaviour, utterances, expected) => {
    expect(formatSentences(utterances)).toBe(expected);
  });
});
