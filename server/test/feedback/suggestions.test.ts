import { describe, expect, it } from "vitest";

import { analyseConsecutiveDays, analyseWithTopics, createProblem, createStrength } from "./analyseWithTopics.ts";
import { createHistory } from "./fixtures.ts";

const SERVE_PROBLEM = createProblem("technique", "I rushed every second serve");
const KNEE_PAIN = createProblem("pain", "my knee hurts");
const FOUR_PROBLEMS = [
  createProblem("nerves", "I was nervous"),
  createProblem("focus", "my mind wandered"),
  createProblem("equipment", "my strings broke"),
  createProblem("travel", "the bus was late"),
];

const listEvidence = ({ suggestions }) => suggestions.map(({ evidence }) => evidence);

describe("suggestions from words", () => {
  it("names the most specific skill that the athlete named", async () => {
    const { suggestions } = await analyseWithTopics([SERVE_PROBLEM]);

    expect(suggestions[0]).toEqual({
      text: expect.stringContaining("your second serve"),
      evidence: "You said “I rushed every second serve”",
    });
  });

  it("gives a cue of the named skill", async () => {
    const { suggestions } = await analyseWithTopics([SERVE_PROBLEM]);

    expect(suggestions[0].text).toContain("keep the same three bounces");
  });

  it.each([
    ["tie break", "the tie-break"],
    ["tiebreak", "the tie-break"],
  ])("names the phase that was spoken as %s", async (phase, expected) => {
    const { suggestions } = await analyseWithTopics([createProblem("nerves", `i got nervous in the ${phase}`)]);

    expect(suggestions[0].text).toContain(expected);
  });

  it("ignores an opponent's skill", async () => {
    const analysis = await analyseWithTopics([], { transcript: "Her second serve was huge." });

    expect(listEvidence(analysis).join()).not.toContain("You said");
  });

  it("words the advice on two skills differently", async () => {
    const { suggestions } = await analyseWithTopics([], { transcript: "My serve was poor. My backhand was poor." });

    const [first, second] = suggestions.map(({ text }) => text.replace(/serve|backhand/, "").slice(0, 25));
    expect(first).not.toBe(second);
  });

  it("gives one suggestion on a skill that two topics name", async () => {
    const { suggestions } = await analyseWithTopics([
      SERVE_PROBLEM,
      createProblem("nerves", "my second serve scares me"),
    ]);

    expect(suggestions.filter(({ text }) => text.includes("second serve"))).toHaveLength(1);
  });

  it("leaves fillers out of a quote", async () => {
    const analysis = await analyseWithTopics([createProblem("nerves", "um so i was nervous and the")]);

    expect(listEvidence(analysis)[0]).toBe("You said “i was nervous”");
  });

  it("reinforces a strength that ranks below four problems", async () => {
    const analysis = await analyseWithTopics([...FOUR_PROBLEMS, createStrength("tactics", "the plan worked")]);

    expect(listEvidence(analysis)).toHaveLength(4);
    expect(listEvidence(analysis)).toContain("You said “the plan worked”");
  });
});

describe("suggestions from ratings", () => {
  it.each([
    [5, "You slept 5.5 h. Your usual is 7.5 h"],
    [4, "You slept 5.5 h"],
  ])("with %i previous entries, cites short sleep as: %s", async (entryCount, expected) => {
    const analysis = await analyseWithTopics([], { metrics: { sleepHours: 5.5 }, history: createHistory(entryCount) });

    expect(listEvidence(analysis)[0]).toBe(expected);
  });

  it("treats 7 hours as short for an athlete who usually sleeps 9", async () => {
    const history = createHistory(5, { metrics: { sleepHours: 9 } });

    const analysis = await analyseWithTopics([], { metrics: { sleepHours: 7 }, history });

    expect(listEvidence(analysis)[0]).toBe("You slept 7 h. Your usual is 9 h");
  });

  it("prefers a rating to a topic that contradicts it", async () => {
    const analysis = await analyseWithTopics([createStrength("soreness", "I stretched")], { metrics: { soreness: 5 } });

    expect(listEvidence(analysis)[0]).toBe("You rated soreness 5/5");
  });

  it("gives two suggestions with no words and no optional ratings", async () => {
    const { suggestions } = await analyseWithTopics([], { metrics: { sleepHours: null, performance: null } });

    expect(suggestions).toHaveLength(2);
  });
});

describe("suggestions after a result", () => {
  it.each(["We lost the match", "Lost in three sets", "I lost to her again", "we lost two nil", "I won six four"])(
    "answers the result in: %s",
    async (transcript) => {
      const analysis = await analyseWithTopics([], { type: "competition", transcript });

      expect(listEvidence(analysis)[0]).toBe(`You said “${transcript}”`);
    },
  );

  it.each([
    "I lost my towel",
    "I won the first set",
    "She won the match",
    "We nearly lost the match",
    "We lost to them last year",
    "If we lost today",
  ])("finds no result in: %s", async (transcript) => {
    const analysis = await analyseWithTopics([], { type: "competition", transcript });

    expect(listEvidence(analysis).join()).not.toContain("You said");
  });

  it("answers a loss first and gives at most three suggestions", async () => {
    const topics = [...FOUR_PROBLEMS, createStrength("tactics", "the plan worked")];
    const transcript = `${topics.map(({ quote }) => quote).join(". ")}. We lost the match.`;

    const analysis = await analyseWithTopics(topics, { type: "competition", transcript });

    expect(listEvidence(analysis)).toEqual([
      "You said “We lost the match”",
      "You said “I was nervous”",
      "You said “the plan worked”",
    ]);
  });
});

describe("suggestions with pain, illness or rest", () => {
  it("puts pain advice first on every day that pain is mentioned", async () => {
    const days = await analyseConsecutiveDays(10, [...FOUR_PROBLEMS, createProblem("pain", "it really hurts")]);

    for (const { suggestions } of days) expect(suggestions[0]).toMatch(/^(?=.*ease off)(?=.*looked at)/i);
  });

  it("suggests neither physical work nor pain advice when pain is too doubtful to report", async () => {
    const transcript = `${SERVE_PROBLEM.quote}. ${KNEE_PAIN.quote}.`;

    const { suggestions } = await analyseWithTopics([SERVE_PROBLEM], { transcript });

    expect(suggestions[0].text).toMatch(/in your mind|Write down/);
  });

  it.each([
    ["pain", [KNEE_PAIN], "training"],
    ["illness", [createProblem("illness", "I have a cold")], "training"],
    ["a recovery day", [], "recovery"],
  ])("suggests no physical skill work with %s", async (_, topics, type) => {
    const { suggestions } = await analyseWithTopics([...topics, SERVE_PROBLEM], { type });

    const { text } = suggestions.find(({ evidence }) => evidence.includes(SERVE_PROBLEM.quote));
    expect(text).toMatch(/in your mind|when you’re back|can wait/);
  });
});

describe("variety", () => {
  it.each([
    ["no words", [], {}],
    ["no words on recovery days", [], { type: "recovery" }],
    ["the same skill problem", [SERVE_PROBLEM], {}],
    ["a topic with few variants", [createStrength("travel", "the trip was easy")], {}],
    ["the same low ratings", [], { metrics: { soreness: 5, mentalEnergy: 1, performance: null } }],
  ])("repeats no suggestion in eight entries with %s", async (_, topics, overrides) => {
    const days = await analyseConsecutiveDays(8, topics, overrides);

    const texts = days.flatMap(({ suggestions }) => suggestions);
    expect(texts).toEqual([...new Set(texts)]);
  });
});
