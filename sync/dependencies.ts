import type { ApiClient } from "../api/client";
import type { AudioFileStore } from "../services/audioFileStore";
import type { JournalStore } from "../stores/journalStore";
import type { SyncStatusStore } from "../stores/syncStatusStore";

export type JournalDependencies = {
  userId: string;
  api: ApiClient;
  audioFileStore: AudioFileStore;
  journalStore: JournalStore;
  syncStatusStore: SyncStatusStore;
};
