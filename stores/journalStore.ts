import { Mutex } from "async-mutex";
import chunk from "lodash/chunk";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { JournalMetadata, JournalRecord, LocalEntry } from "../types/journal";
import type { JournalStorage } from "./journalStorage";
import { groupRecords, updateRecordLists, type RecordLists } from "./recordLists";

const READ_BATCH_SIZE = 200;

const INITIAL_METADATA: JournalMetadata = { revision: 0, isSpaceUnlocked: false, syntheses: {} };

export type JournalState = RecordLists & {
  /** While `loading`, the lists may already hold the newest records. */
  status: "loading" | "ready" | "failed" | "closed";
  metadata: JournalMetadata;
};

type JournalChange = { write?: JournalRecord[]; remove?: JournalRecord[]; metadata?: Partial<JournalMetadata> };

export type JournalStore = StoreApi<JournalState> & {
  load(): Promise<void>;
  /** Stores a change and then publishes it. Rejects, leaving the state as it was, when storage fails. */
  commit(getChange: (state: JournalState) => JournalChange): Promise<void>;
  /** Does nothing when the entry no longer exists, so a late update cannot bring back a deleted entry. */
  updateEntry(id: string, getChanges: (entry: LocalEntry) => Partial<LocalEntry>): Promise<void>;
  /** Waits for commits in progress and rejects all later ones. */
  close(): Promise<void>;
};

export function findEntry(state: JournalState, id: string): LocalEntry | undefined {
  return state.entries.find((entry) => entry.id === id);
}

export function createJournalStore(storage: JournalStorage): JournalStore {
  const store = createStore<JournalState>(() => ({
    ...groupRecords([]),
    status: "loading",
    metadata: INITIAL_METADATA,
  }));
  const mutex = new Mutex();

  async function readJournal(): Promise<void> {
    const [newestKeys = [], ...olderBatches] = chunk(await storage.listRecordKeys(), READ_BATCH_SIZE);
    const metadata = (await storage.readMetadata()) ?? INITIAL_METADATA;

    // Publishing the newest batch first keeps the time to the first screen independent of the journal's size.
    const records = await storage.readRecords(newestKeys);
    store.setState({ ...groupRecords(records), metadata });

    for (const keys of olderBatches) {
      records.push(...(await storage.readRecords(keys)));
    }
    store.setState({ ...groupRecords(records), status: "ready" });
  }

  async function loadJournal(): Promise<void> {
    store.setState({ status: "loading" });
    await readJournal().catch(() => store.setState({ status: "failed" }));
  }

  async function applyChange({ write = [], remove = [], metadata: metadataChanges }: JournalChange): Promise<void> {
    const state = store.getState();
    if (state.status !== "ready") {
      throw new Error(`cannot commit while the journal status is ${state.status}`);
    }

    await storage.writeRecords(write);
    await storage.removeRecords(remove);

    // Written last, so that the change feed's cursor never passes a record that was not stored.
    const metadata = metadataChanges ? { ...state.metadata, ...metadataChanges } : state.metadata;
    if (metadataChanges) {
      await storage.writeMetadata(metadata);
    }

    store.setState({ ...updateRecordLists(state, write, remove), metadata });
  }

  const commit: JournalStore["commit"] = (getChange) =>
    mutex.runExclusive(() => applyChange(getChange(store.getState())));

  return {
    ...store,
    commit,
    load: () => mutex.runExclusive(loadJournal),
    close: () => mutex.runExclusive(() => store.setState({ status: "closed" })),
    updateEntry: (id, getChanges) =>
      commit((state) => {
        const entry = findEntry(state, id);
        return { write: entry ? [{ ...entry, ...getChanges(entry) }] : [] };
      }),
  };
}
