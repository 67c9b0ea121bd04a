import { expect, it } from "@jest/globals";
import times from "lodash/times";
import { FakeApi } from "../../dev/fakeApi/FakeApi";
import { addServerEntry } from "../support/entries";
import { getEntries, getEntry, runTimers, saveEntry, startMemberJournal } from "../support/journal";
import { setAirplaneMode } from "../support/phone";

async function startTwoPhones() {
  const fakeApi = new FakeApi();
  const { id } = addServerEntry(fakeApi);
  return {
    id,
    fakeApi,
    firstJournal: await startMemberJournal(fakeApi),
    secondJournal: await startMemberJournal(fakeApi),
  };
}

it("restores a journal of several pages on a new phone, newest first", async () => {
  const fakeApi = new FakeApi();
  const expectedIds = times(150, (daysAgo) => addServerEntry(fakeApi, { daysAgo }).id);

  const journal = await startMemberJournal(fakeApi);

  expect(getEntries(journal).map((entry) => entry.id)).toEqual(expectedIds);
});

it("brings an edit to the other phone", async () => {
  const { id, firstJournal, secondJournal } = await startTwoPhones();
  await firstJournal.editTranscript(id, "Edited on the first phone.");
  await runTimers();

  await secondJournal.syncEngine.sync();

  expect(getEntry(secondJournal, id).transcript).toBe("Edited on the first phone.");
});

it("removes an entry and its audio after a deletion on the other phone", async () => {
  const { firstJournal, secondJournal } = await startTwoPhones();
  const id = await saveEntry(secondJournal);
  await firstJournal.syncEngine.sync();
  await firstJournal.deleteEntry(getEntry(firstJournal, id));
  await runTimers();

  await secondJournal.syncEngine.sync();

  expect(getEntry(secondJournal, id)).toBeUndefined();
  expect(secondJournal.phone.audioFileStore.files.size).toBe(0);
});

it("lets a deletion win over the other phone's unsent edit", async () => {
  const { id, fakeApi, secondJournal } = await startTwoPhones();
  setAirplaneMode(secondJournal.phone, true);
  await secondJournal.editTranscript(id, "Edited offline.");
  fakeApi.member.deleteEntry(id);

  setAirplaneMode(secondJournal.phone, false);
  await runTimers();

  expect(getEntries(secondJournal)).toEqual([]);
});

it("does not list another phone's entry before its audio has arrived", async () => {
  const { fakeApi, firstJournal, secondJournal } = await startTwoPhones();
  fakeApi.setFault({ type: "offline" }, "uploadAudio");
  const id = await saveEntry(firstJournal);

  await secondJournal.syncEngine.sync();

  expect(getEntry(secondJournal, id)).toBeUndefined();
});

it("stops polling once every entry is analysed", async () => {
  const journal = await startMemberJournal();
  await saveEntry(journal);
  await runTimers(1_000);
  const requestCount = journal.fakeApi.requestLog.length;

  await runTimers(600_000);

  expect(journal.fakeApi.requestLog).toHaveLength(requestCount);
});
