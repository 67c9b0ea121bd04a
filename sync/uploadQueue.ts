import { isTransientCode, RequestError } from "../api/requestError";
import type { Deletion, LocalEntry } from "../types/journal";
import type { JournalDependencies } from "./dependencies";
import { requeueEntry } from "./localEntries";
import { sendDeletion, sendEntry } from "./queueOperations";
import { getNextAttemptTime } from "./retryPolicy";

type QueueItem = { record: LocalEntry | Deletion; dueAt: number };

/** Oldest first. */
function listQueueItems({ journalStore, syncStatusStore }: JournalDependencies): QueueItem[] {
  const { entries, deletions } = journalStore.getState();
  const { retries } = syncStatusStore.getState();
  const pendingEntries = entries.filter((entry) => entry.pendingOperation !== null && entry.status !== "failed");

  return [...pendingEntries, ...deletions]
    .sort((left, right) => Date.parse(left.recordedAt) - Date.parse(right.recordedAt))
    .map((record) => ({ record, dueAt: retries[record.id]?.nextAttemptAt ?? 0 }));
}

export function resetRetries({ syncStatusStore }: JournalDependencies, recordId: string): void {
  syncStatusStore.setState(({ retries }) => ({
    retries: Object.fromEntries(Object.entries(retries).filter(([id]) => id !== recordId)),
  }));
}

async function recordFailure(dependencies: JournalDependencies, recordId: string, error: RequestError): Promise<void> {
  const { journalStore, syncStatusStore } = dependencies;
  const { retries } = syncStatusStore.getState();
  const failureCount = (retries[recordId]?.failureCount ?? 0) + 1;
  const nextAttemptAt = isTransientCode(error.code) ? getNextAttemptTime(failureCount) : Infinity;

  syncStatusStore.setState({ retries: { ...retries, [recordId]: { failureCount, nextAttemptAt } } });

  if (nextAttemptAt === Infinity) {
    await journalStore.updateEntry(recordId, () => ({ status: "failed", failReason: error.code }));
  }
}

/** Sends the oldest item that is due. Resolves to false when there is none. */
export async function sendNextItem(dependencies: JournalDependencies): Promise<boolean> {
  const record = listQueueItems(dependencies).find((item) => item.dueAt <= Date.now())?.record;
  if (!record) {
    return false;
  }

  try {
    await (record.kind === "deletion" ? sendDeletion(dependencies, record) : sendEntry(dependencies, record));
    resetRetries(dependencies, record.id);
  } catch (error) {
    // A storage error or an expired session pauses the whole queue and uses none of this item's attempts.
    if (!(error instanceof RequestError) || error.code === "unauthenticated") {
      throw error;
    }

    // An edit or a deletion during the request replaces the item, and the failure does not apply to the new one.
    const isStillQueued = listQueueItems(dependencies).some((item) => item.record === record);
    if (isStillQueued && dependencies.syncStatusStore.getState().isOnline) {
      await recordFailure(dependencies, record.id, error);
    }
  }
  return true;
}

/** Returns the time of the next attempt in epoch milliseconds, or Infinity when none is planned. */
export function getNextDueTime(dependencies: JournalDependencies): number {
  return Math.min(...listQueueItems(dependencies).map((item) => item.dueAt));
}

/** Gives every item that was not refused a new set of attempts, starting now. */
export async function resumeQueue({ journalStore, syncStatusStore }: JournalDependencies): Promise<void> {
  syncStatusStore.setState({ retries: {} });

  await journalStore.commit(({ entries }) => ({
    write: entries.filter((entry) => isTransientCode(entry.failReason)).map(requeueEntry),
  }));
}
