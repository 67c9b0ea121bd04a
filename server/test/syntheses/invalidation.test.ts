import { eq } from "drizzle-orm";
import { describe, expect, it, vi } from "vitest";
import { insights } from "../../src/database/schema/entries.ts";
import { syntheses } from "../../src/database/schema/syntheses.ts";
import { createRecordedEntry, uploadAudio } from "../support/factories.ts";
import { runDueJobs, startTestServer } from "../support/server.ts";
import { createJournalClient } from "./journalClient.ts";

const NERVOUS_TRANSCRIPT = "I was so nervous.";

// The clock starts on Monday 1 March 2027.
const server = await startTestServer();

async function readStoredSyntheses() {
  return JSON.stringify(await server.database.select().from(syntheses));
}

/** Logs a finished week with one drop, whose only evidence is that the athlete spoke of nerves. */
async function createJournalWithNervousEntry() {
  const journal = await createJournalClient(server);
  await journal.logDays("2027-02-23", 4);
  await runDueJobs(server);

  vi.spyOn(server.analyser, "analyseEntry").mockResolvedValueOnce({
    summary: NERVOUS_TRANSCRIPT,
    learning: "A learning.",
    suggestions: [],
    topics: [{ topic: "nerves", polarity: "problem", quote: "so nervous" }],
    model: "test",
  });
  const entry = await journal.logSpokenEntry("2027-02-27", NERVOUS_TRANSCRIPT, { performance: 3 });

  return { journal, entry };
}

describe("deleting an entry", () => {
  it("erases it from the stored syntheses at once", async () => {
    const { journal, entry } = await createJournalWithNervousEntry();
    await journal.requestSynthesis("week");
    await journal.fetchPage();
    expect(await readStoredSyntheses()).toContain(entry.id);

    await journal.client.delete(`/entries/${entry.id}`).expect(204);

    expect(await readStoredSyntheses()).not.toMatch(new RegExp(`${entry.id}|nerves`));
  });

  it("regenerates its finished week without it", async () => {
    const { journal, entry } = await createJournalWithNervousEntry();
    const [week] = (await journal.fetchPage()).syntheses;

    await journal.client.delete(`/entries/${entry.id}`).expect(204);

    expect((await journal.fetchPage()).syntheses).toMatchObject([{ id: week.id, entryCount: 4, drops: [] }]);
  });

  it("removes a finished week that is left with 2 entries", async () => {
    const journal = await createJournalClient(server);
    const [entry] = await journal.logDays("2027-02-22", 3);
    await journal.fetchPage();

    await journal.client.delete(`/entries/${entry.id}`).expect(204);

    expect(await readStoredSyntheses()).toBe("[]");
  });

  it("removes its citation from the following week", async () => {
    const journal = await createJournalClient(server);
    const sundayEntry = await journal.logEntry("2027-02-21", { soreness: 5 });
    const mondayEntry = await journal.logEntry("2027-02-22", { performance: 3 });
    await journal.logDays("2027-02-23", 4);
    expect((await journal.fetchPage()).syntheses[0].drops[0].entryIds).toContain(sundayEntry.id);

    await journal.client.delete(`/entries/${sundayEntry.id}`).expect(204);

    expect((await journal.fetchPage()).syntheses[0].drops[0].entryIds).toEqual([mondayEntry.id]);
  });

  it("removes it from the baseline of a week that ends 34 days later", async () => {
    const journal = await createJournalClient(server);
    const oldEntry = await journal.logEntry("2027-01-25");
    await journal.logDays("2027-02-22", 2);
    await journal.logEntry("2027-02-28", { performance: 3, sleepHours: 5 });
    expect((await journal.fetchPage()).syntheses[0].drops[0].cause).toContain("your usual 7.5 h");

    await journal.client.delete(`/entries/${oldEntry.id}`).expect(204);

    expect((await journal.fetchPage()).syntheses[0].drops[0].cause).toBe("Likely cause: 5 h of sleep.");
  });

  it("removes it from the patterns of a month that does not contain it", async () => {
    const journal = await createJournalClient(server);
    const [oldEntry] = await journal.logDays("2026-12-02", 6, { sleepHours: 6, performance: 4 });
    await journal.logDays("2027-02-20", 8);
    await journal.requestSynthesis("month");

    await journal.client.delete(`/entries/${oldEntry.id}`).expect(204);

    expect((await journal.fetchPage()).syntheses[0].patterns[0].text).toContain("4.0 (5 entries)");
  });
});

describe("editing a transcript", () => {
  it("removes its old topics before the new analysis has run", async () => {
    const { journal, entry } = await createJournalWithNervousEntry();
    expect((await journal.fetchPage()).syntheses[0].drops[0].cause).toContain("nerves");

    await journal.client.patch(`/entries/${entry.id}/transcript`).send({ transcript: "A flat day." }).expect(200);

    expect((await journal.fetchPage()).syntheses[0].drops[0].cause).toContain("No clear cause");
  });
});

describe("an entry that syncs late", () => {
  it.each([
    ["joins its finished week", 3],
    ["completes a finished week that had too few entries", 2],
  ])("%s", async (_behaviour, syncedEntryCount) => {
    const journal = await createJournalClient(server);
    await journal.logDays("2027-02-08", syncedEntryCount);
    await journal.fetchPage();

    await journal.logEntry("2027-02-14");

    expect((await journal.fetchPage()).syntheses).toMatchObject([
      { endDate: "2027-02-14", entryCount: syncedEntryCount + 1 },
    ]);
  });

  it("joins the current synthesis", async () => {
    const journal = await createJournalClient(server);
    await journal.logDays("2027-02-27", 3);
    await journal.requestSynthesis("week");

    await journal.logEntry("2027-02-24");

    expect(await journal.requestSynthesis("week")).toMatchObject({ entryCount: 4 });
  });
});

describe("an entry whose audio has not arrived", () => {
  async function createJournalWithUnfinishedUpload(uploadedEntryCount: number) {
    const journal = await createJournalClient(server);
    await journal.logDays("2027-02-23", uploadedEntryCount);
    const entry = await createRecordedEntry(server, journal.member, {
      recordedAt: "2027-02-28T09:00:00Z",
      performance: 1,
    });

    return { journal, entry };
  }

  it("is neither counted nor cited", async () => {
    const { journal } = await createJournalWithUnfinishedUpload(3);

    const synthesis = await journal.requestSynthesis("week");

    expect(synthesis).toMatchObject({ entryCount: 3, drops: [] });
  });

  it("does not complete a week that has too few entries", async () => {
    const { journal } = await createJournalWithUnfinishedUpload(1);

    await journal.logEntry("2027-02-25");

    expect(await readStoredSyntheses()).toBe("[]");
  });

  it("joins the synthesis with its audio", async () => {
    const { journal, entry } = await createJournalWithUnfinishedUpload(3);
    await journal.requestSynthesis("week");

    await uploadAudio(journal.member, entry.id).expect(200);

    expect(await journal.requestSynthesis("week")).toMatchObject({ entryCount: 4, drops: [{ entryIds: [entry.id] }] });
  });
});

describe("an entry flagged by the safety classifier", () => {
  it.each([{ showSupportLink: true }, { kind: "support" }, { kind: "medical" }])(
    "contributes its ratings but not its topics with %j",
    async (flag) => {
      const { journal, entry } = await createJournalWithNervousEntry();
      await server.database.update(insights).set(flag).where(eq(insights.entryId, entry.id));

      const synthesis = await journal.requestSynthesis("week");

      expect(synthesis.drops).toMatchObject([{ entryIds: [entry.id] }]);
      expect(JSON.stringify(synthesis)).not.toMatch(/nerv/);
    },
  );
});
