import { describe, expect, it } from "vitest";

import { analyseConsecutiveDays, analyseWithTopics, createProblem, createStrength } from "./analyseWithTopics.ts";
import { formatQuoteAsSummary } from "../../src/features/analysis/feedback/buildSummary.ts";
import { createHistory } from "./fixtures.ts";

const SERVE_PROBLEM = createProblem("technique", "i rushed every second serve");
const BACKHAND_STRENGTH = createStrength("technique", "my backhand was great");
const NERVES = createProblem("nerves", "I was nervous");

describe("learning", () => {
  it("connects the named skill with a short night", async () => {
    const { learning } = await analyseWithTopics([SERVE_PROBLEM], { metrics: { sleepHours: 5 } });

    expect(learning).toMatch(/^Your second serve felt rushed .*(night|rest|sleep)/);
  });

  it("credits a strength that held despite a short night", async () => {
    const { learning } = await analyseWithTopics([BACKHAND_STRENGTH], { metrics: { sleepHours: 5 } });

    expect(learning).toMatch(/^(?=.*\beven\b)(?=.*your backhand)/i);
  });

  it("names a numbered phase that the catalogue lists only as the first", async () => {
    const { learning } = await analyseWithTopics([createProblem("nerves", "I got nervous in the third set")]);

    expect(learning).toContain("in the third set");
  });

  it("sets a problem beside a strength", async () => {
    const { learning } = await analyseWithTopics([SERVE_PROBLEM, BACKHAND_STRENGTH]);

    expect(learning).toMatch(/second serve.*backhand/);
  });

  it("speaks of pain alone when there is also a strength", async () => {
    const { learning } = await analyseWithTopics([BACKHAND_STRENGTH, createProblem("pain", "my knee hurts")]);

    expect(learning).toMatch(/your knee/i);
    expect(learning).not.toContain("backhand");
  });

  it("counts the recent entries that share a problem", async () => {
    const history = [...createHistory(2, { topics: [NERVES] }), ...createHistory(10)];

    const { learning } = await analyseWithTopics([NERVES], { history });

    expect(learning).toContain("3 of your last 7 entries");
  });

  it("reports a recurring problem once in seven entries", async () => {
    const days = await analyseConsecutiveDays(7, [NERVES]);

    expect(days.filter(({ learning }) => learning.includes("of your last"))).toHaveLength(1);
  });

  it.each([
    ["no words", []],
    ["the same problem", [SERVE_PROBLEM]],
  ])("differs on 14 consecutive days with %s", async (_, topics) => {
    const days = await analyseConsecutiveDays(14, topics);

    expect(new Set(days.map(({ learning }) => learning)).size).toBe(14);
  });
});

describe("summary", () => {
  it("is the most telling clause, as a sentence", async () => {
    const transcript = `we started at nine on the far court by the car park but ${SERVE_PROBLEM.quote}`;

    const { summary } = await analyseWithTopics([SERVE_PROBLEM], { transcript });

    expect(summary).toBe("I rushed every second serve.");
  });

  it("shortens a long quote at a word boundary", () => {
    const summary = formatQuoteAsSummary(`I was ${"really ".repeat(30)}nervous`);

    expect(summary).toMatch(/^I was( really){13}…$/);
  });

  it.each(["", "huh"])("describes the ratings when the transcript is %j", async (transcript) => {
    const { summary } = await analyseWithTopics([], { transcript, metrics: { sleepQuality: 1, mentalEnergy: 2 } });

    expect(summary).toBe("A training day with poor sleep and low mental energy.");
  });
});
