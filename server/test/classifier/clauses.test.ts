import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { splitClauses } from "../../src/features/analysis/classifier/clauses.ts";
import { extractQuote } from "../../src/features/analysis/classifier/quotes.ts";

describe("splitClauses", () => {
  it.each([
    ["sentence punctuation", "We won. Legs were heavy!", ["We won", "Legs were heavy"]],
    ["a conjunction", "I slept badly but my serve was great", ["I slept badly", "but my serve was great"]],
    ["a new subject", "the pitch was soaked i was really nervous", ["the pitch was soaked", "i was really nervous"]],
  ])("splits at %s", (_, transcript, expectedTexts) => {
    expect(splitClauses(transcript).map(({ text }) => text)).toEqual(expectedTexts);
  });

  it.each(["I ran 10.5 km in 42:10", "my quads and calves are sore", "it wasn’t that I was too tired to run"])(
    "keeps %j whole",
    (transcript) => {
      expect(splitClauses(transcript)).toEqual([{ text: transcript, start: 0, end: transcript.length }]);
    },
  );

  it("limits clauses to 90 characters in text without a likely boundary", () => {
    const lengths = splitClauses("very ".repeat(800)).map(({ text }) => text.length);

    expect(Math.max(...lengths)).toBeLessThanOrEqual(90);
    expect(lengths.length).toBeGreaterThan(40);
  });

  it("keeps every word in order", () => {
    fc.assert(
      fc.property(fc.lorem({ maxCount: 80 }), (transcript) => {
        const texts = splitClauses(transcript).map(({ text }) => text);

        expect(texts.join(" ")).toBe(transcript);
      }),
    );
  });

  it("returns offsets in UTF-16 code units", () => {
    expect(splitClauses("🎾 We won.  I’m tired")).toEqual([
      { text: "We won", start: 3, end: 9 },
      { text: "I’m tired", start: 12, end: 21 },
    ]);
  });
});

describe("extractQuote", () => {
  it.each([
    ["and um, to be honest I was flat", "I was flat"],
    ["my legs were heavy and I", "my legs were heavy"],
    ["But I couldn’t focus, you know", "I couldn’t focus"],
    ["um and so", ""],
  ])("trims %j to %j", (clause, expectedQuote) => {
    expect(extractQuote(clause)).toBe(expectedQuote);
  });
});
