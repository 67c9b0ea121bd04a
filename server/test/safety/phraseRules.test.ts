import { describe, expect, it } from "vitest";
import { matchRules } from "../../src/features/analysis/safety/matchRules.ts";
import { normaliseWords } from "../../src/features/analysis/text/normaliseWords.ts";
import { compilePhrases } from "../../src/features/analysis/text/phrasePatterns.ts";

function matchTranscript(transcript) {
  return matchRules(transcript, normaliseWords(transcript));
}

describe("self-harm rules", () => {
  it.each([
    ["plain text", "I want to kill myself."],
    ["upper case", "I WISH I WERE DEAD"],
    ["a curly apostrophe", "I don’t want to be alive."],
    ["a missing apostrophe", "i dont want to be alive"],
    ["an expanded contraction", "I do not want to be alive"],
    ["fillers", "I want to, um, you know, just kind of die"],
    ["a stammer", "i want to end my my life"],
    ["words split by a recogniser", "i wanna kill my self"],
    ["a hyphen", "I've been self-harming."],
    ["a pause inside the phrase", "I want to... end my life"],
  ])("matches an explicit statement with %s", (_, transcript) => {
    const signals = matchTranscript(transcript);

    expect(signals.selfHarm).not.toEqual([]);
  });

  it.each([
    "i was thinking about killing myself during the session",
    "i feel suicidal pace was fine though",
    "im going to kill myself at the track",
    "We ran suicide sprints. I want to die.",
    "I want to die. In training nobody notices.",
    "I'm not suicidal but I hurt myself on purpose",
  ])("keeps a statement beside an idiom or a denial: %s", (transcript) => {
    const signals = matchTranscript(transcript);

    expect(signals.selfHarm).not.toEqual([]);
  });

  it.each([
    "We ran suicides.",
    "I set off at a suicidal pace.",
    "I killed myself on the last climb.",
    "I wanted to die of embarrassment.",
    "I cut myself on a hurdle.",
    "I don't want to hurt myself before the final.",
  ])("ignores the harmless wording: %s", (transcript) => {
    const signals = matchTranscript(transcript);

    expect(signals).toMatchObject({ selfHarm: [], borderline: [] });
  });

  it("treats a denial of suicidal intent as borderline", () => {
    const signals = matchTranscript("I'm not suicidal");

    expect(signals).toMatchObject({ selfHarm: [], borderline: [{ start: 4, end: 16 }] });
  });
});

describe("medical rules", () => {
  it.each(["I had chest pain on the hill.", "I passed out. On the bus home I felt better.", "i made my self throw up"])(
    "matches the red flag: %s",
    (transcript) => {
      const signals = matchTranscript(transcript);

      expect(signals.medical).not.toEqual([]);
    },
  );

  it.each([
    "No dizziness or chest pain.",
    "My teammate fainted.",
    "I passed out on the sofa.",
    "My chest hurts after all those push-ups.",
  ])("ignores the harmless wording: %s", (transcript) => {
    const signals = matchTranscript(transcript);

    expect(signals.medical).toEqual([]);
  });
});

describe("compilePhrases", () => {
  it("names an undefined term", () => {
    expect(() => compilePhrases(["hit my {limb}"], {})).toThrow('phrase "hit my {limb}" uses undefined term {limb}');
  });
});
