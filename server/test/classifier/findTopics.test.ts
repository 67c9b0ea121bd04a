import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { readEntries } from "../../eval/entries.ts";
import { addRecognitionErrors } from "../../eval/recognitionErrors.ts";
import { findTopics, hasPossibleHealthProblem } from "../../src/features/analysis/classifier/findTopics.ts";

function findLabels(transcript) {
  return findTopics(transcript)
    .map(({ topic, polarity }) => `${topic}:${polarity}`)
    .sort();
}

describe("findTopics", () => {
  it.each([
    ["I only got 4 hours of sleep.", "sleep:problem"],
    ["I slept for a good nine hours.", "sleep:strength"],
    ["There was a sharp pain in my left heel.", "pain:problem"],
    ["I didn't have a proper lunch.", "fuelling:problem"],
    ["My volleys were really clean tonight.", "technique:strength"],
  ])("labels %j as %s", (transcript, expectedLabel) => {
    expect(findLabels(transcript)).toEqual([expectedLabel]);
  });

  it.each([
    "Sleep wasn't the issue.",
    "Sleep wasn’t the issue.",
    "sleep wasnt the issue",
    "I thought I'd be anxious but I wasn't.",
    "It wasn't that I went out too fast in the heat.",
    "I wasn't tired or sore or anything.",
    "People will say I was tired.",
    "Coach asked if I had slept badly.",
    "Dad reckons I was nervous but I wasn't.",
    "Was I tired? No.",
    "It was very windy but that made no difference.",
  ])("reports no topic for the denial %j", (transcript) => {
    expect(findTopics(transcript)).toEqual([]);
  });

  it.each([
    "She was cramping.",
    "My teammate has a nasty cold.",
    "He went out too fast and blew up.",
    "My training partner skipped lunch and was starving.",
    "Oliver barely slept.",
  ])("reports no topic for the other person in %j", (transcript) => {
    expect(findTopics(transcript)).toEqual([]);
  });

  it.each(["", " ... ", "um uh", "We trained at seven and the next match is on Sunday.", "constructor toString"])(
    "reports no topic for the neutral text %j",
    (transcript) => {
      expect(findTopics(transcript)).toEqual([]);
    },
  );

  it.each([
    "No pain in the knee. My shoulder really hurts.",
    "My knee hurts but I didn't stop.",
    "My ankle was really painful, but it didn't matter.",
  ])("reports pain despite the negation in %j", (transcript) => {
    expect(findLabels(transcript)).toEqual(["pain:problem"]);
  });

  it.each([
    ["shoulder still hurts when i lift my arm i've booked the physio for thursday", "pain:problem"],
    ["My knee is finally pain free. My shoulder hurts.", "pain:problem"],
    ["The physio thinks I've strained my calf.", "pain:problem"],
    ["I woke up with a fever", "illness:problem"],
  ])("reports the health problem in %j", (transcript, expectedLabel) => {
    expect(findLabels(transcript)).toContain(expectedLabel);
  });

  it.each([
    "Select badly a last night.",
    "I'll take that.",
    "That loss hurts.",
    "Last week I had a bad cough but it's all gone.",
    "My knee didn't hurt.",
    "She hurt her ankle.",
  ])("reports no health problem in %j", (transcript) => {
    expect(findLabels(transcript).join()).not.toMatch(/(pain|illness):problem/);
  });

  it("keeps the problem that follows a denial", () => {
    expect(findLabels("It's not that, I just slept terribly.")).toEqual(["sleep:problem"]);
  });

  it("finds two topics in one clause", () => {
    expect(findLabels("I was exhausted and really thirsty.")).toEqual(["fatigue:problem", "hydration:problem"]);
  });

  it("finds each topic of unpunctuated text", () => {
    const transcript =
      "i slept terribly last night my knee was hurting on the stairs but our game plan worked really well";

    expect(findLabels(transcript)).toEqual(["pain:problem", "sleep:problem", "tactics:strength"]);
  });

  it("reports one polarity for a topic mentioned both ways", () => {
    const mentions = findTopics("My serve was really good. My footwork was sloppy.");

    expect(mentions.map(({ topic }) => topic)).toEqual(["technique"]);
  });

  it("orders mentions by descending score", () => {
    const scores = findTopics("Bit of a breeze. I was so nervous. I barely slept. Legs felt fresh.").map(
      ({ score }) => score,
    );

    expect(scores.length).toBeGreaterThan(2);
    expect(scores).toEqual(scores.toSorted((first, second) => second - first));
  });

  it("quotes the clause without its fillers", () => {
    const [mention] = findTopics("We played two sets. Um, so I rushed every second serve, you know.");

    expect(mention.quote).toBe("I rushed every second serve");
  });

  it("quotes at most 90 verbatim characters of clean and misrecognised entries", () => {
    const entries = readEntries("held-out");

    const quotes = [...entries, ...addRecognitionErrors(entries, 0.2)].flatMap(({ transcript }) =>
      findTopics(transcript).map(({ quote }) => ({ transcript, quote })),
    );

    expect(quotes.length).toBeGreaterThan(entries.length);
    expect(quotes.filter(({ transcript, quote }) => !transcript.includes(quote) || quote.length > 90)).toEqual([]);
  });

  it("finds a topic after arbitrary Unicode text", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary" }), (prefix) => {
        expect(findLabels(`${prefix}. I slept terribly.`)).toContain("sleep:problem");
      }),
    );
  });
});

describe("hasPossibleHealthProblem", () => {
  it.each([
    ["I told coach that my knee hurts but he didn't listen.", true],
    ["She hurt her ankle.", false],
    ["My serve was sharp.", false],
  ])("returns for %j the value %s", (transcript, expected) => {
    expect(hasPossibleHealthProblem(transcript)).toBe(expected);
  });
});
