import { createEntry, deleteEntry, requestAnalysis, updateTranscript, uploadAudio } from "../api/entries";
import { hasErrorCode, RequestError } from "../api/requestError";
import type { Entry } from "../api/types";
import type { Deletion, LocalEntry } from "../types/journal";
import type { JournalDependencies } from "./dependencies";
import { removeRecordsWithAudio } from "./localAudio";
import { createEntryFromServer } from "./localEntries";

async function uploadEntry({ api, audioFileStore }: JournalDependencies, entry: LocalEntry): Promise<Entry> {
  const { type, sportId, recordedAt, durationSec } = entry;
  const { sleepQuality, sleepHours, soreness, nutrition, mentalEnergy, performance } = entry;
  const metrics = { sleepQuality, sleepHours, soreness, nutrition, mentalEnergy, performance };

  const storedEntry = await createEntry(api, entry.id, { type, sportId, recordedAt, durationSec, ...metrics });
  if (storedEntry.audioRemotePath !== null) {
    return storedEntry;
  }

  const audio = entry.audioLocalPath === null ? null : await audioFileStore.readAudio(entry.audioLocalPath);
  if (audio === null) {
    throw new RequestError("audio_missing");
  }
  return uploadAudio(api, entry.id, audio);
}

function sendPendingOperation(dependencies: JournalDependencies, entry: LocalEntry): Promise<Entry> {
  switch (entry.pendingOperation) {
    case "upload":
      return uploadEntry(dependencies, entry);
    case "editTranscript":
      return updateTranscript(dependencies.api, entry.id, entry.transcript ?? "");
    default:
      return requestAnalysis(dependencies.api, entry.id);
  }
}

export async function sendEntry(dependencies: JournalDependencies, sentEntry: LocalEntry): Promise<void> {
  try {
    const serverEntry = await sendPendingOperation(dependencies, sentEntry);

    await dependencies.journalStore.updateEntry(sentEntry.id, (entry) => {
      const wasEditedMeanwhile = entry.transcript !== sentEntry.transcript;
      return wasEditedMeanwhile ? entry : createEntryFromServer(serverEntry, entry.audioLocalPath);
    });
  } catch (error) {
    if (!hasErrorCode(error, "entry_deleted")) {
      throw error;
    }
    await removeRecordsWithAudio(dependencies, [sentEntry]);
  }
}

export async function sendDeletion(dependencies: JournalDependencies, deletion: Deletion): Promise<void> {
  await deleteEntry(dependencies.api, deletion.id);
  await removeRecordsWithAudio(dependencies, [deletion]);
}
