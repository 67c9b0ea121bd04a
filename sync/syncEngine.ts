import { Mutex } from "async-mutex";
import noop from "lodash/noop";
import { RequestError } from "../api/requestError";
import type { NetworkMonitor } from "../services/networkMonitor";
import { isAwaitingAnalysis } from "../utils/entryStatus";
import { pullNextPage } from "./changeFeed";
import type { JournalDependencies } from "./dependencies";
import { evictOldAudio } from "./localAudio";
import { getNextDueTime, resumeQueue, sendNextItem } from "./uploadQueue";

const FAST_POLL_INTERVAL_MS = 300;
const FAST_POLL_COUNT = 50;
const SLOW_POLL_INTERVAL_MS = 3_000;
const FAILURE_POLL_INTERVAL_MS = 15_000;

export type SyncEngine = {
  start(): void;
  stop(): void;
  /** Sends the items that are due and pulls the server's changes. Never rejects: failures go to the status store. */
  sync(): Promise<void>;
  /** Like `sync`, after giving items that wait for a retry or failed on the network new attempts. */
  resume(): Promise<void>;
};

/** Runs the queue and the change feed one request at a time, so that responses are applied in the server's order. */
export function createSyncEngine(dependencies: JournalDependencies, networkMonitor: NetworkMonitor): SyncEngine {
  const { journalStore, syncStatusStore } = dependencies;
  const mutex = new Mutex();
  let isRunning = false;
  let pollCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromNetwork: (() => void) | undefined;

  function canSend(): boolean {
    return isRunning && syncStatusStore.getState().isOnline;
  }

  async function exchangeChanges(): Promise<void> {
    while (canSend()) {
      const hasMoreWork = (await sendNextItem(dependencies)) || (await pullNextPage(dependencies));
      if (!hasMoreWork) {
        syncStatusStore.setState({ failure: null, hasCaughtUp: true });
        return;
      }
    }
  }

  function getPollIntervalMs(): number {
    if (!journalStore.getState().entries.some(isAwaitingAnalysis)) {
      return Infinity;
    }

    return pollCount < FAST_POLL_COUNT ? FAST_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS;
  }

  function getPassDelayMs(): number {
    const { failure } = syncStatusStore.getState();
    // After a storage error the item is still due, so following the queue's schedule would loop without a pause.
    if (failure === "storage") {
      return FAILURE_POLL_INTERVAL_MS;
    }

    const pollIntervalMs = failure === "server" ? FAILURE_POLL_INTERVAL_MS : getPollIntervalMs();
    return Math.min(pollIntervalMs, getNextDueTime(dependencies) - Date.now());
  }

  function scheduleNextPass(): void {
    const delayMs = getPassDelayMs();
    if (canSend() && delayMs !== Infinity) {
      pollCount += 1;
      timer = setTimeout(() => runPass(exchangeChanges), delayMs);
    }
  }

  function runPass(task: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      clearTimeout(timer);
      await task().catch((error: unknown) => {
        syncStatusStore.setState({ failure: error instanceof RequestError ? "server" : "storage" });
      });
      scheduleNextPass();
    });
  }

  /** iOS reports no network change that happens in the background. Rejects when the phone really is offline. */
  async function detectMissedReconnect(): Promise<void> {
    if (isRunning && !syncStatusStore.getState().isOnline) {
      await pullNextPage(dependencies);
      syncStatusStore.setState({ isOnline: true });
    }
  }

  function resumeSync(): Promise<void> {
    pollCount = 0;
    return runPass(async () => {
      if (canSend()) {
        await resumeQueue(dependencies);
        await exchangeChanges();
        await evictOldAudio(dependencies);
      }
    });
  }

  return {
    start() {
      isRunning = true;
      unsubscribeFromNetwork = networkMonitor.subscribe((isOnline) => {
        syncStatusStore.setState({ isOnline });
        void resumeSync();
      });
    },
    stop() {
      isRunning = false;
      clearTimeout(timer);
      unsubscribeFromNetwork?.();
    },
    sync() {
      pollCount = 0;
      return runPass(exchangeChanges);
    },
    async resume() {
      await mutex.runExclusive(detectMissedReconnect).catch(noop);
      await resumeSync();
    },
  };
}
