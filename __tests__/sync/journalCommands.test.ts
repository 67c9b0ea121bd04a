import { describe, expect, it } from "@jest/globals";
import { countActiveDays } from "../../utils/activeDays";
import { METRICS } from "../support/entries";
import {
  createDraft,
  getEntries,
  getEntry,
  restartJournal,
  runTimers,
  saveEntry,
  startMemberJournal,
} from "../support/journal";
import { setAirplaneMode } from "../support/phone";

async function startWithAnalysedEntry() {
  const journal = await startMemberJournal();
  const id = await saveEntry(journal);
  await runTimers(1_000);
  return { journal, id };
}

describe("saveEntry", () => {
  it("counts an entry at 00:30 once, on its own date", async () => {
    const journal = await startMemberJournal();
    await saveEntry(journal, "2027-01-08T21:00:00+11:00");

    const id = await saveEntry(journal, "2027-01-09T00:30:00+11:00");

    expect(getEntry(journal, id).localDate).toBe("2027-01-09");
    expect(countActiveDays(getEntries(journal))).toBe(2);
  });

  it("keeps the date of a Sydney entry after a later entry in Los Angeles on the previous date", async () => {
    const journal = await startMemberJournal();
    const sydneyId = await saveEntry(journal, "2027-01-09T01:00:00+11:00");
    const losAngelesId = await saveEntry(journal, "2027-01-08T22:00:00-08:00");

    const restartedJournal = await restartJournal(journal);

    expect(getEntries(restartedJournal)).toMatchObject([
      { id: sydneyId, localDate: "2027-01-09" },
      { id: losAngelesId, localDate: "2027-01-08" },
    ]);
  });

  it("rejects and keeps the draft when the disk is full", async () => {
    const journal = await startMemberJournal();
    const draft = await createDraft(journal);
    journal.phone.keyValueStorage.isFull = true;

    await expect(journal.saveEntry(draft, METRICS)).rejects.toThrow("disk is full");

    expect(journal.journalStore.getState()).toMatchObject({ drafts: [draft], entries: [] });
  });
});

describe("editTranscript", () => {
  it("sends an offline edit after a restart", async () => {
    const { journal, id } = await startWithAnalysedEntry();
    setAirplaneMode(journal.phone, true);
    await journal.editTranscript(id, "Edited offline.");
    await restartJournal(journal);

    setAirplaneMode(journal.phone, false);
    await runTimers();

    expect(journal.fakeApi.member.getEntry(id).transcript).toBe("Edited offline.");
  });

  it("keeps a second edit made while the first is in flight", async () => {
    const { journal, id } = await startWithAnalysedEntry();
    journal.fakeApi.setFault({ type: "delay", delayMs: 1_000 }, "editTranscript");
    await journal.editTranscript(id, "First edit.");
    await runTimers(500);

    await journal.editTranscript(id, "Second edit.");
    await runTimers(5_000);

    expect(journal.fakeApi.member.getEntry(id).transcript).toBe("Second edit.");
    expect(getEntry(journal, id).transcript).toBe("Second edit.");
  });
});

describe("deleteEntry", () => {
  it.each([
    ["upload", "uploadAudio"],
    ["analysis", "listEntryChanges"],
  ])("leaves nothing after a deletion during %s and a restart", async (_stage, slowOperationId) => {
    const journal = await startMemberJournal();
    const { phone, fakeApi } = journal;
    fakeApi.setFault({ type: "delay", delayMs: 2_000 }, slowOperationId);
    const id = await saveEntry(journal);

    await journal.deleteEntry(getEntry(journal, id));
    const restartedJournal = await restartJournal(journal);
    await runTimers(60_000);

    expect(getEntries(restartedJournal)).toEqual([]);
    expect([...phone.keyValueStorage.values.keys(), ...phone.audioFileStore.files.keys()].join()).not.toContain(id);
    expect([...fakeApi.member.entries.keys(), ...fakeApi.member.audio.keys()]).toEqual([]);
  });

  it("deletes the local audio at once while offline", async () => {
    const { journal, id } = await startWithAnalysedEntry();
    setAirplaneMode(journal.phone, true);

    await journal.deleteEntry(getEntry(journal, id));

    expect(journal.phone.audioFileStore.files.size).toBe(0);
  });

  it("does not bring the entry back from the change feed while the deletion is unsent", async () => {
    const { journal, id } = await startWithAnalysedEntry();
    journal.fakeApi.setFault({ type: "offline" }, "deleteEntry");
    journal.fakeApi.member.updateEntry(id, { transcript: "Edited on another phone." });

    await journal.deleteEntry(getEntry(journal, id));
    await runTimers(600_000);

    expect(getEntries(journal)).toEqual([]);
  });

  it("sends a deletion whose retries ran out on the next launch", async () => {
    const { journal, id } = await startWithAnalysedEntry();
    journal.fakeApi.setFault({ type: "offline" }, "deleteEntry");
    await journal.deleteEntry(getEntry(journal, id));
    await runTimers(600_000);

    journal.fakeApi.setFault(null);
    await restartJournal(journal);

    expect(journal.fakeApi.member.entries.size).toBe(0);
  });
});
