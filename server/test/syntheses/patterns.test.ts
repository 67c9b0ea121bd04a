import { describe, expect, it } from "vitest";
import { TOPICS } from "../../src/features/analysis/topics.ts";
import { findPatterns } from "../../src/features/syntheses/patterns.ts";
import { buildHistory, createProblem, createStrength, repeatDays, SUNDAY } from "./fixtures.ts";

const HIGH_PERFORMANCES = [8, 7, 8, 9, 8, 7, 8, 8];
const LOW_PERFORMANCES = [5, 6, 5, 4, 6];

function buildDays(performances: (number | null)[], overrides = {}) {
  return performances.map((performance) => ({ performance, ...overrides }));
}

describe("findPatterns", () => {
  it.each([
    [
      "sleepHours",
      { sleepHours: 5.5 },
      "After 7+ hours of sleep you averaged 7.9 (8 entries); after less, 5.2 (5 entries).",
    ],
    [
      "soreness",
      { soreness: 4 },
      "With soreness at 4 or higher you averaged 5.2 (5 entries); when less sore, 7.9 (8 entries).",
    ],
    [
      "nerves",
      { topics: [createProblem("nerves")] },
      "When you mentioned nerves you averaged 5.2 (5 entries); when you didn’t, 7.9 (8 entries).",
    ],
  ])("reports a link between %s and performance", (factor, lowDay, text) => {
    const history = buildHistory([...buildDays(HIGH_PERFORMANCES), ...buildDays(LOW_PERFORMANCES, lowDay)]);

    expect(findPatterns(history)).toEqual([{ factor, text }]);
  });

  it("reports a strength that comes with better performance", () => {
    const history = buildHistory([
      ...buildDays(HIGH_PERFORMANCES, { topics: [createStrength("warm_up")] }),
      ...buildDays(LOW_PERFORMANCES),
    ]);

    expect(findPatterns(history)).toMatchObject([{ factor: "warm_up" }]);
  });

  it("reports a difference between two sides that have no variance", () => {
    const history = buildHistory([
      ...repeatDays(5, { performance: 8 }),
      ...repeatDays(5, { performance: 5, sleepHours: 6 }),
    ]);

    expect(findPatterns(history)).toMatchObject([{ factor: "sleepHours" }]);
  });

  it("reports nothing when every performance is the same", () => {
    const history = buildHistory([...repeatDays(5), ...repeatDays(5, { sleepHours: 6 })]);

    expect(findPatterns(history)).toEqual([]);
  });

  it.each([
    ["only 4 rated entries", buildDays([3, 3, 4, 3, null], { sleepHours: 5 })],
    ["5 entries of a single date", buildDays(LOW_PERFORMANCES, { sleepHours: 5, localDate: SUNDAY })],
    ["a difference within chance", buildDays([8, 6, 7, 9, 7], { sleepHours: 5 })],
    ["entries without sleep hours", buildDays(LOW_PERFORMANCES, { sleepHours: null })],
    ["better performance on poor nutrition", buildDays([10, 10, 10, 10, 10], { nutrition: 1 })],
  ])("reports nothing for %s", (_description, days) => {
    const history = buildHistory([...buildDays(HIGH_PERFORMANCES), ...days]);

    expect(findPatterns(history)).toEqual([]);
  });

  it("does not count entries with unknown topics as not mentioning one", () => {
    const history = buildHistory([
      ...buildDays(HIGH_PERFORMANCES, { topics: null }),
      ...buildDays(LOW_PERFORMANCES, { topics: [createProblem("nerves")] }),
    ]);

    expect(findPatterns(history)).toEqual([]);
  });

  it("needs stronger evidence when more factors are tested", () => {
    const history = buildHistory([...buildDays(HIGH_PERFORMANCES), ...buildDays([7, 6, 7, 8, 6], { sleepHours: 6.5 })]);
    const historyWithTopics = history.map((entry, index) => ({
      ...entry,
      topics: index % 2 === 0 ? TOPICS.map(createProblem) : [],
    }));

    const patternCounts = [findPatterns(history).length, findPatterns(historyWithTopics).length];

    expect(patternCounts).toEqual([1, 0]);
  });
});
