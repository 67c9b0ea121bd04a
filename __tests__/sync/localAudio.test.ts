import { expect, it } from "@jest/globals";
import times from "lodash/times";
import { addServerEntry } from "../support/entries";
import { restartJournal, saveEntry, startMemberJournal } from "../support/journal";

const OLD_RECORDING_TIME = "2026-01-01T09:00:00+00:00";

async function restartWithNewerEntries(journal, entryCount) {
  times(entryCount, () => addServerEntry(journal.fakeApi));
  await restartJournal(journal);
}

it.each([
  [199, 1],
  [200, 0],
])("with %i newer entries, an uploaded recording has %i local copies", async (newerEntryCount, expectedFileCount) => {
  const journal = await startMemberJournal();
  await saveEntry(journal, OLD_RECORDING_TIME);

  await restartWithNewerEntries(journal, newerEntryCount);

  expect(journal.phone.audioFileStore.files.size).toBe(expectedFileCount);
});

it("never evicts a recording that the server does not hold", async () => {
  const journal = await startMemberJournal();
  journal.fakeApi.setFault({ type: "offline" }, "uploadAudio");
  await saveEntry(journal, OLD_RECORDING_TIME);

  await restartWithNewerEntries(journal, 200);

  expect(journal.phone.audioFileStore.files.size).toBe(1);
});
