import type { Services } from "../services/services";
import { createJournalStorage } from "../stores/journalStorage";
import { createJournalStore } from "../stores/journalStore";
import { getAudioDirectory, RECORDER_DIRECTORIES } from "../utils/audioPaths";
import { removeRecordsWithAudio } from "./localAudio";

async function removeTemporaryData({ audioFileStore, reminderScheduler, fileSharer }: Services): Promise<void> {
  await reminderScheduler.cancel();
  await fileSharer.deleteSharedFile();
  await Promise.all(RECORDER_DIRECTORIES.map((path) => audioFileStore.deleteDirectory(path)));
}

/** Removes what the server can restore. The queue and the drafts stay for the user's next sign-in. */
export async function removeSyncedData(services: Services, userId: string): Promise<void> {
  const journalStore = createJournalStore(createJournalStorage(services.keyValueStorage, userId));
  await journalStore.load();

  // The cursor is reset first, so that an interruption ends in a full restore and not in missing entries.
  await journalStore.commit(() => ({ metadata: { revision: 0, syntheses: {} } }));

  const syncedEntries = journalStore.getState().entries.filter((entry) => entry.pendingOperation === null);
  await removeRecordsWithAudio({ userId, audioFileStore: services.audioFileStore, journalStore }, syncedEntries);
  await removeTemporaryData(services);
}

export async function removeAllData(services: Services, userId: string): Promise<void> {
  await services.audioFileStore.deleteDirectory(getAudioDirectory(userId));
  await createJournalStorage(services.keyValueStorage, userId).removeAll();
  await removeTemporaryData(services);
}
