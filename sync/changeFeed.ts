import { getEntryChanges } from "../api/entries";
import type { Entry } from "../api/types";
import type { JournalState } from "../stores/journalStore";
import type { LocalEntry } from "../types/journal";
import type { JournalDependencies } from "./dependencies";
import { removeRecordsWithAudio } from "./localAudio";
import { createEntryFromServer } from "./localEntries";

function mergeServerEntries({ entries, deletions }: JournalState, serverEntries: Entry[]): LocalEntry[] {
  const audioPaths = new Map(entries.map((entry) => [entry.id, entry.audioLocalPath]));

  // A queued record keeps its local state. The response to its operation brings the server's.
  const queuedRecords = [...entries.filter((entry) => entry.pendingOperation !== null), ...deletions];
  const queuedIds = new Set(queuedRecords.map((record) => record.id));

  // An entry without audio is another phone's unfinished upload. The feed reports it again when the audio arrives.
  return serverEntries
    .filter((entry) => !queuedIds.has(entry.id) && entry.audioRemotePath !== null)
    .map((entry) => createEntryFromServer(entry, audioPaths.get(entry.id) ?? null));
}

/** Applies one page of the change feed. Resolves to true when more pages follow. */
export async function pullNextPage(dependencies: JournalDependencies): Promise<boolean> {
  const { api, journalStore } = dependencies;
  const sinceRevision = journalStore.getState().metadata.revision;

  const { entries, deletedIds, revision, hasMore } = await getEntryChanges(api, sinceRevision);
  if (revision === sinceRevision) {
    return false;
  }

  const deletedEntries = journalStore.getState().entries.filter((entry) => deletedIds.includes(entry.id));
  if (deletedEntries.length > 0) {
    await journalStore.commit(() => ({ metadata: { syntheses: {} } }));
    await removeRecordsWithAudio(dependencies, deletedEntries);
  }

  await journalStore.commit((state) => ({ write: mergeServerEntries(state, entries), metadata: { revision } }));
  return hasMore;
}
