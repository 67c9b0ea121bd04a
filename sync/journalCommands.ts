import { REQUIRED_ACTIVE_DAYS } from "../constants/limits";
import type { Draft, LocalEntry, Metrics } from "../types/journal";
import { countActiveDays } from "../utils/activeDays";
import { getAudioPath } from "../utils/audioPaths";
import type { JournalDependencies } from "./dependencies";
import { removeRecordsWithAudio } from "./localAudio";
import { createEntryFromDraft, requeueEntry } from "./localEntries";
import type { SyncEngine } from "./syncEngine";
import { resetRetries } from "./uploadQueue";

/** Each command resolves once its change is stored on the phone, and rejects when storage fails. */
export type JournalCommands = {
  saveDraft(draft: Draft): Promise<void>;
  discardDraft(draft: Draft): Promise<void>;
  saveEntry(draft: Draft, metrics: Metrics): Promise<void>;
  editTranscript(entryId: string, transcript: string): Promise<void>;
  retryEntry(entryId: string): Promise<void>;
  deleteEntry(entry: LocalEntry): Promise<void>;
};

export function createJournalCommands(dependencies: JournalDependencies, syncEngine: SyncEngine): JournalCommands {
  const { userId, journalStore, audioFileStore } = dependencies;

  function sendChange(recordId: string): void {
    resetRetries(dependencies, recordId);
    void syncEngine.sync();
  }

  return {
    saveDraft: (draft) => journalStore.commit(() => ({ write: [draft] })),

    discardDraft: (draft) => removeRecordsWithAudio(dependencies, [draft]),

    async saveEntry(draft, metrics) {
      const entry = createEntryFromDraft(draft, metrics);

      await journalStore.commit(({ entries, metadata }) => {
        const unlocksSpace = !metadata.isSpaceUnlocked && countActiveDays([entry, ...entries]) >= REQUIRED_ACTIVE_DAYS;
        return { write: [entry], metadata: unlocksSpace ? { isSpaceUnlocked: true } : undefined };
      });
      sendChange(entry.id);
    },

    async editTranscript(entryId, transcript) {
      await journalStore.updateEntry(entryId, () => ({
        transcript,
        transcriptEdited: true,
        status: "transcribed",
        pendingOperation: "editTranscript",
        failReason: null,
      }));
      sendChange(entryId);
    },

    async retryEntry(entryId) {
      await journalStore.updateEntry(entryId, requeueEntry);
      sendChange(entryId);
    },

    async deleteEntry({ id, recordedAt }) {
      await journalStore.commit(() => ({
        write: [{ kind: "deletion", id, recordedAt }],
        metadata: { syntheses: {} },
      }));
      sendChange(id);
      await audioFileStore.deleteAudio(getAudioPath(userId, id));
    },
  };
}
