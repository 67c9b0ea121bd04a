import { describe, expect, it } from "vitest";
import { buildWeek, createProblem, createStrength, repeatDays } from "./fixtures.ts";

const NO_CAUSE = expect.stringMatching(/^No clear cause/);

describe("drop rule", () => {
  it.each([
    ["reports a performance exactly 2 below the mean", [8, 8, 5], [5]],
    ["includes the low rating itself in the mean", [7, 7, 5], []],
    ["omits unrated entries from the mean", [8, null, null, 8, 5], [5]],
    ["finds no drop without any rated entry", [null, null, null], []],
    ["takes the mean from the period alone", [10, 10, 10, 10, 10, 10, 10, 5, 5, 5, 5, 5, 5, 5], []],
  ])("%s", (_behaviour, performances, expectedValues) => {
    const { drops } = buildWeek(performances.map((performance) => ({ performance })));

    expect(drops.map(({ value }) => value)).toEqual(expectedValues);
  });

  it("reports mental energy of 2 or less", () => {
    const { drops } = buildWeek([{ mentalEnergy: 3 }, { mentalEnergy: 2, performance: null }, { mentalEnergy: 1 }]);

    expect(drops).toMatchObject([
      { date: "2027-02-27", metric: "mentalEnergy", value: 2 },
      { date: "2027-02-28", metric: "mentalEnergy", value: 1 },
    ]);
  });

  it("reports an entry that meets both conditions once, as a performance drop", () => {
    const { drops } = buildWeek([...repeatDays(4), { performance: 3, mentalEnergy: 2 }]);

    expect(drops).toMatchObject([
      { metric: "performance", cause: "Likely cause: mental energy at 2/5 against your usual 4." },
    ]);
  });
});

describe("likely cause", () => {
  it.each([
    [
      "compares a rating with the baseline and adds a spoken topic",
      { sleepHours: 5.5, topics: [createProblem("nerves")] },
      "Likely cause: 5.5 h of sleep against your usual 7.5 h. You also mentioned nerves.",
    ],
    [
      "names sleep once when hours, quality and words agree",
      { sleepHours: 5, sleepQuality: 2, topics: [createProblem("sleep")] },
      "Likely cause: 5 h of sleep against your usual 7.5 h.",
    ],
    [
      "puts the largest deviation first",
      { soreness: 4, nutrition: 1 },
      "Likely cause: nutrition rated 1/5 against your usual 4, and soreness at 4/5 against your usual 2.",
    ],
    [
      "uses a topic alone when the ratings are usual",
      { topics: [createProblem("illness")] },
      "Likely cause: you mentioned illness.",
    ],
    ["ignores a 1-point change to a middling rating", { sleepQuality: 3 }, NO_CAUSE],
    ["ignores ratings that were better than usual", { sleepHours: 10, soreness: 1 }, NO_CAUSE],
    ["ignores topics mentioned as strengths", { topics: [createStrength("sleep")] }, NO_CAUSE],
    ["does not explain low mental energy with itself", { performance: 7, mentalEnergy: 1 }, NO_CAUSE],
  ])("%s", (_behaviour, dropDay, expectedCause) => {
    const { drops } = buildWeek([...repeatDays(6), { performance: 3, ...dropDay }]);

    expect(drops).toMatchObject([{ cause: expectedCause, entryIds: ["entry-6"] }]);
  });

  it("cites the entries of the two previous days after the one that dropped", () => {
    const { drops } = buildWeek([
      ...repeatDays(4),
      { id: "journey", topics: [createProblem("travel")] },
      { id: "sore", soreness: 5 },
      { id: "drop", performance: 3 },
    ]);

    expect(drops).toMatchObject([
      {
        cause:
          "Likely cause: soreness at 5/5 the day before against your usual 2. You also mentioned tiring travel two days earlier.",
        entryIds: ["drop", "sore", "journey"],
      },
    ]);
  });

  it.each([
    ["a rating from three days earlier", [...repeatDays(3), { sleepHours: 4 }, {}, {}, { performance: 3 }]],
    ["a rating from the day after", [...repeatDays(5), { performance: 3 }, { sleepHours: 4 }]],
    ["nerves from the day before", [...repeatDays(5), { topics: [createProblem("nerves")] }, { performance: 3 }]],
    [
      "short sleep that is usual for the athlete",
      [...repeatDays(6, { sleepHours: 5.5 }), { sleepHours: 5.5, performance: 3 }],
    ],
    [
      "a problem in most entries",
      [...repeatDays(6, { topics: [createProblem("nerves")] }), { topics: [createProblem("nerves")], performance: 3 }],
    ],
  ])("is not %s", (_description, days) => {
    const { drops } = buildWeek(days);

    expect(drops).toMatchObject([{ cause: NO_CAUSE }]);
  });

  it("takes the baseline from earlier weeks too", () => {
    const { drops } = buildWeek([...repeatDays(20, { sleepHours: 9 }), ...repeatDays(6), { performance: 3 }]);

    expect(drops).toMatchObject([{ cause: "Likely cause: 7.5 h of sleep against your usual 9 h." }]);
  });

  it("claims no usual value with fewer than 3 other entries", () => {
    const { drops } = buildWeek([{}, {}, { performance: 3, sleepHours: 5 }]);

    expect(drops).toMatchObject([{ cause: "Likely cause: 5 h of sleep." }]);
  });
});
