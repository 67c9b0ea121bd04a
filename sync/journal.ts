import type { ApiClient } from "../api/client";
import type { Services } from "../services/services";
import { createJournalStorage } from "../stores/journalStorage";
import { createJournalStore } from "../stores/journalStore";
import { createSyncStatusStore } from "../stores/syncStatusStore";
import type { JournalDependencies } from "./dependencies";
import { createJournalCommands, type JournalCommands } from "./journalCommands";
import { createSyncEngine, type SyncEngine } from "./syncEngine";

type JournalServices = Pick<Services, "audioFileStore" | "keyValueStorage" | "networkMonitor">;

export type Journal = JournalDependencies & JournalCommands & { syncEngine: SyncEngine };

/** Assembles one user's journal. Nothing is read or sent until its store is loaded and its engine started. */
export function createJournal(services: JournalServices, api: ApiClient, userId: string): Journal {
  const dependencies: JournalDependencies = {
    userId,
    api,
    audioFileStore: services.audioFileStore,
    journalStore: createJournalStore(createJournalStorage(services.keyValueStorage, userId)),
    syncStatusStore: createSyncStatusStore(),
  };
  const syncEngine = createSyncEngine(dependencies, services.networkMonitor);

  return { ...dependencies, ...createJournalCommands(dependencies, syncEngine), syncEngine };
}
