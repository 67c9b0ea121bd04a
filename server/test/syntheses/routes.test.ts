import { describe, expect, it } from "vitest";
import { addDays, DAY_MS, HOUR_MS } from "../../src/clock.ts";
import { startTestServer } from "../support/server.ts";
import { createJournalClient } from "./journalClient.ts";

// The clock starts on Monday 1 March 2027.
const server = await startTestServer();

describe("POST /syntheses", () => {
  it("lists a performance of 3 against a weekly mean of 7 as a drop that links to its entry", async () => {
    const journal = await createJournalClient(server);
    await journal.logDays("2027-02-24", 4, { performance: 8 });
    const entry = await journal.logEntry("2027-02-28", { performance: 3, sleepHours: 5.5 });

    const synthesis = await journal.requestSynthesis("week");

    expect(synthesis.drops).toEqual([
      {
        date: "2027-02-28",
        metric: "performance",
        value: 3,
        cause: "Likely cause: 5.5 h of sleep against your usual 7.5 h.",
        entryIds: [entry.id],
      },
    ]);
  });

  it.each([
    ["week", 3, "2027-02-23"],
    ["month", 8, "2027-01-31"],
  ])("builds a %s from %d entries since %s", async (period, entryCount, startDate) => {
    const journal = await createJournalClient(server);
    await journal.logDays(startDate, entryCount);

    const synthesis = await journal.requestSynthesis(period);

    expect(synthesis).toMatchObject({ period, startDate, endDate: "2027-03-01", entryCount, finished: false });
  });

  it.each([
    ["week", 3, "2027-02-22"],
    ["month", 8, "2027-01-30"],
  ])("returns null for a %s when one of %d entries is a day too old", async (period, entryCount, firstDate) => {
    const journal = await createJournalClient(server);
    await journal.logDays(firstDate, entryCount);

    const synthesis = await journal.requestSynthesis(period);

    expect(synthesis).toBeNull();
  });

  it("ends the period on today's date in the user's time zone", async () => {
    const journal = await createJournalClient(server, "Pacific/Auckland");
    await journal.logDays("2027-02-26", 3);

    const synthesis = await journal.requestSynthesis("week");

    expect(synthesis.endDate).toBe("2027-03-02");
  });

  it("returns the stored synthesis while nothing has changed", async () => {
    const journal = await createJournalClient(server);
    await journal.logDays("2027-02-27", 3);
    const first = await journal.requestSynthesis("week");
    server.clock.advanceTime(HOUR_MS);

    const second = await journal.requestSynthesis("week");

    expect(second).toEqual(first);
  });

  it("gives concurrent requests the same synthesis", async () => {
    const journal = await createJournalClient(server);
    await journal.logDays("2027-02-27", 3);

    const syntheses = await Promise.all(Array.from({ length: 8 }, () => journal.requestSynthesis("week")));

    expect(new Set(syntheses.map(({ id }) => id)).size).toBe(1);
  });

  it("replaces the previous day's synthesis", async () => {
    const journal = await createJournalClient(server);
    await journal.logDays("2027-02-27", 3);
    await journal.requestSynthesis("week");
    server.clock.advanceTime(DAY_MS);

    await journal.requestSynthesis("week");

    expect((await journal.fetchPage()).syntheses).toMatchObject([{ endDate: "2027-03-02" }]);
  });

  it.each([
    ["2026-12-02", ["sleepHours"]],
    ["2026-12-01", []],
  ])("takes a month's patterns from 90 days: 5 short nights from %s give %j", async (firstDate, expectedFactors) => {
    const journal = await createJournalClient(server);
    await journal.logDays(firstDate, 5, { sleepHours: 6, performance: 4 });
    await journal.logDays("2027-02-20", 8);

    const { patterns } = await journal.requestSynthesis("month");

    expect(patterns.map(({ factor }) => factor)).toEqual(expectedFactors);
  });

  it("ignores other users' entries", async () => {
    const journal = await createJournalClient(server);
    await (await createJournalClient(server)).logDays("2027-02-27", 3);

    const synthesis = await journal.requestSynthesis("week");

    expect(synthesis).toBeNull();
  });

  it.each(["", "?period=year"])("returns 400 for the query %j", async (query) => {
    const { client } = await createJournalClient(server);

    const response = await client.post(`/syntheses${query}`);

    expect(response.status).toBe(400);
    expect(response.body.message).toContain("query.period");
  });
});

describe("GET /syntheses", () => {
  it("lists today's syntheses and then the finished weeks, newest first", async () => {
    const journal = await createJournalClient(server);
    await journal.logDays("2027-02-13", 16);
    await journal.requestSynthesis("week");
    await journal.requestSynthesis("month");

    const { syntheses } = await journal.fetchPage();

    expect(syntheses).toMatchObject([
      { period: "week", endDate: "2027-03-01", finished: false },
      { period: "month", endDate: "2027-03-01", finished: false },
      { period: "week", startDate: "2027-02-22", endDate: "2027-02-28", finished: true },
      { period: "week", startDate: "2027-02-15", endDate: "2027-02-21", finished: true },
    ]);
  });

  it.each([
    ["2027-03-07T23:59:00-08:00", 0],
    ["2027-03-08T00:00:00-08:00", 1],
  ])("finishes a week at the user's own midnight: at %s it lists %d", async (now, expectedCount) => {
    server.clock.setNow(now);
    const journal = await createJournalClient(server, "America/Los_Angeles");
    await journal.logDays("2027-03-01", 3);

    const { syntheses } = await journal.fetchPage();

    expect(syntheses).toHaveLength(expectedCount);
  });

  it("returns 20 syntheses a page, without gaps or repeats", async () => {
    const journal = await createJournalClient(server);
    const sundays = Array.from({ length: 21 }, (_, index) => addDays("2027-02-28", -7 * index));
    for (const sunday of sundays) await journal.logDays(addDays(sunday, -2), 3);

    const firstPage = await journal.fetchPage();
    const secondPage = await journal.fetchPage(firstPage.syntheses.at(-1).endDate);

    const expectedWeeks = sundays.map((endDate) => ({ endDate }));
    expect(firstPage).toMatchObject({ syntheses: expectedWeeks.slice(0, 20), hasMore: true });
    expect(secondPage).toMatchObject({ syntheses: expectedWeeks.slice(20), hasMore: false });
  });

  it("omits other users' syntheses", async () => {
    const journal = await createJournalClient(server);
    const otherJournal = await createJournalClient(server);
    await otherJournal.logDays("2027-02-24", 3);
    await otherJournal.requestSynthesis("week");

    const page = await journal.fetchPage();

    expect(page).toEqual({ syntheses: [], hasMore: false });
  });

  it("returns 400 when before is not a date", async () => {
    const { client } = await createJournalClient(server);

    const response = await client.get("/syntheses?before=2027-02-30");

    expect(response.status).toBe(400);
    expect(response.body.message).toContain("query.before");
  });
});
