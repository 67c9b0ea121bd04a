import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { addDays } from "../../src/clock.ts";
import { POLARITIES, TOPICS } from "../../src/features/analysis/topics.ts";
import { ENTRY_TYPES } from "../../src/features/entries/types.ts";
import { SPORTS } from "../../src/features/sports/catalogue.ts";
import { buildSynthesis } from "../../src/features/syntheses/buildSynthesis.ts";
import { buildHistory, buildWeek, createStrength, repeatDays, SUNDAY } from "./fixtures.ts";

const SHORT_NIGHT_DROP = { performance: 3, sleepHours: 5 };

describe("summary", () => {
  it("describes a single drop with its cause and the rebound", () => {
    const { summary } = buildWeek([...repeatDays(4), SHORT_NIGHT_DROP, {}, {}], "2027-01-10");

    expect(summary).toContain(
      "A steady tennis week with one clear dip. The signs point to poor sleep, and you were back to 7 a day later.",
    );
  });

  it("does not call a week steady when it has a drop and is well below the previous one", () => {
    const { summary } = buildWeek([...repeatDays(7, { performance: 8 }), ...repeatDays(6), { performance: 2 }]);

    expect(summary).toMatch(/^An? (up-and-down|mixed|uneven) /);
  });

  it("claims no rebound when the next entry stayed below the mean", () => {
    const { summary } = buildWeek([...repeatDays(5, { performance: 8 }), SHORT_NIGHT_DROP, { performance: 6 }]);

    expect(summary).not.toContain("back to");
  });

  it.each([
    [
      "the cause that drops share",
      [{}, {}, SHORT_NIGHT_DROP, {}, {}, SHORT_NIGHT_DROP, {}],
      "Both came with poor sleep.",
    ],
    ["the best entry in the sport's terms", [{}, { type: "competition", performance: 9 }, {}], "Saturday’s match"],
    [
      "a skill that went well",
      [{}, {}, { topics: [createStrength("technique", "my second serve was great")] }],
      "your second serve",
    ],
    [
      "a good rating when nothing else stands out",
      repeatDays(3, { nutrition: 5 }),
      "nutrition held up well, averaging 5.0",
    ],
    ["the change from the previous week", [...repeatDays(7, { performance: 6 }), ...repeatDays(7)], "7.0, up from 6.0"],
    [
      "a second sport with a large share",
      [{}, {}, {}, { sportId: "golf" }, { sportId: "golf" }],
      "tennis and golf week",
    ],
    ["recovery when most entries are recovery", repeatDays(3, { type: "recovery" }), "Recovery came first"],
  ])("names %s", (_description, days, expectedText) => {
    const { summary } = buildWeek(days);

    expect(summary).toContain(expectedText);
  });

  it("words identical consecutive weeks differently", () => {
    const days = [{}, { performance: 8 }, {}, SHORT_NIGHT_DROP, {}];

    const summaries = [0, 7, 14, 21].map((dayCount) => buildWeek(days, addDays(SUNDAY, dayCount)).summary);

    expect(new Set(summaries).size).toBe(4);
  });
});

describe("syntheses of random journals", () => {
  const rating = fc.integer({ min: 1, max: 5 });
  const day = fc.record({
    type: fc.constantFrom(...ENTRY_TYPES),
    sportId: fc.constantFrom(...SPORTS.map(({ id }) => id)),
    sleepHours: fc.option(fc.double({ min: 0, max: 14, noNaN: true })),
    sleepQuality: rating,
    soreness: rating,
    nutrition: rating,
    mentalEnergy: rating,
    performance: fc.option(fc.integer({ min: 1, max: 10 })),
    topics: fc.option(
      fc.array(
        fc.record({
          topic: fc.constantFrom(...TOPICS),
          polarity: fc.constantFrom(...POLARITIES),
          quote: fc.constant("private words"),
        }),
      ),
    ),
  });
  const journal = fc.tuple(
    fc.constantFrom("week", "month"),
    fc.nat(365),
    fc.array(day, { minLength: 8, maxLength: 70, size: "max" }),
  );
  const syntheses = fc.sample(journal, { seed: 1, numRuns: 300 }).map(([period, dayOffset, days]) => {
    const endDate = addDays(SUNDAY, dayOffset);
    return buildSynthesis(period, endDate, buildHistory(days, endDate));
  });

  it("have summaries of at most 600 characters", () => {
    expect(Math.max(...syntheses.map(({ summary }) => summary.length))).toBeLessThanOrEqual(600);
  });

  it("never quote the transcript", () => {
    expect(JSON.stringify(syntheses)).not.toContain("private words");
  });

  it("contain no missing or unrounded value", () => {
    expect(JSON.stringify(syntheses)).not.toMatch(/NaN|undefined|null|Infinity|\.\d{3}/);
  });
});
