import { downloadAudio } from "../api/entries";
import { findEntry } from "../stores/journalStore";
import type { JournalRecord, LocalEntry } from "../types/journal";
import { getAudioPath } from "../utils/audioPaths";
import type { JournalDependencies } from "./dependencies";

/** At most about 50 MB. Older recordings download again when played. */
const RETAINED_RECORDING_COUNT = 200;

type LocalStores = Pick<JournalDependencies, "userId" | "audioFileStore" | "journalStore">;

/** Deletes the audio first: after an interruption the record still exists, so the file is never orphaned. */
export async function removeRecordsWithAudio(
  { userId, audioFileStore, journalStore }: LocalStores,
  records: JournalRecord[],
): Promise<void> {
  // An iOS backup restores the files but not the records, so a file can exist although `audioLocalPath` is null.
  for (const { id } of records) {
    await audioFileStore.deleteAudio(getAudioPath(userId, id));
  }

  await journalStore.commit(() => ({ remove: records }));
}

/** Deletes the local copies of older recordings that the server holds. */
export async function evictOldAudio({ audioFileStore, journalStore }: LocalStores): Promise<void> {
  const olderEntries = journalStore.getState().entries.slice(RETAINED_RECORDING_COUNT);

  for (const { id, audioLocalPath, audioRemotePath } of olderEntries) {
    if (audioLocalPath !== null && audioRemotePath !== null) {
      await audioFileStore.deleteAudio(audioLocalPath);
      await journalStore.updateEntry(id, () => ({ audioLocalPath: null }));
    }
  }
}

/** Resolves to a local URI, downloading the audio first if necessary, or to null if the entry was removed meanwhile. */
export async function prepareAudio(
  { userId, api, audioFileStore, journalStore }: JournalDependencies,
  entry: LocalEntry,
): Promise<string | null> {
  const path = getAudioPath(userId, entry.id);
  const localUri = await audioFileStore.getPlaybackUri(path);
  if (localUri !== null) {
    return localUri;
  }

  const audio = await downloadAudio(api, entry.id);
  await journalStore.updateEntry(entry.id, () => ({ audioLocalPath: path }));
  if (!findEntry(journalStore.getState(), entry.id)) {
    return null;
  }

  await audioFileStore.writeAudio(path, audio);
  return audioFileStore.getPlaybackUri(path);
}
