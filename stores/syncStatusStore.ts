import { createStore, type StoreApi } from "zustand/vanilla";

export type RetryState = { failureCount: number; nextAttemptAt: number };

export type SyncStatus = {
  isOnline: boolean;
  /** What stopped the last sync pass. */
  failure: "server" | "storage" | null;
  /** True once the change feed has been read to its end since launch. */
  hasCaughtUp: boolean;
  /** By record id. Kept in memory only, because a launch starts every item's retries afresh. */
  retries: Record<string, RetryState>;
};

export type SyncStatusStore = StoreApi<SyncStatus>;

export function isSyncAvailable({ isOnline, failure }: SyncStatus): boolean {
  return isOnline && failure === null;
}

export function createSyncStatusStore(): SyncStatusStore {
  return createStore<SyncStatus>(() => ({ isOnline: true, failure: null, hasCaughtUp: false, retries: {} }));
}
