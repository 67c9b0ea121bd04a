import type { KeyValueStorage } from "../services/keyValueStorage";
import type { JournalMetadata, JournalRecord } from "../types/journal";
import { getMetadataKey, getRecordKey, getRecordPrefix, getUserPrefix } from "./storageKeys";

export type JournalStorage = {
  /** Newest first. */
  listRecordKeys(): Promise<string[]>;
  readRecords(keys: string[]): Promise<JournalRecord[]>;
  writeRecords(records: JournalRecord[]): Promise<void>;
  removeRecords(records: JournalRecord[]): Promise<void>;
  readMetadata(): Promise<JournalMetadata | null>;
  writeMetadata(metadata: JournalMetadata): Promise<void>;
  removeAll(): Promise<void>;
};

/** One user's journal in key-value storage. Empty batches are skipped, because AsyncStorage rejects them. */
export function createJournalStorage(storage: KeyValueStorage, userId: string): JournalStorage {
  async function listKeys(prefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  async function removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      await storage.multiRemove(keys);
    }
  }

  return {
    async listRecordKeys() {
      const keys = await listKeys(getRecordPrefix(userId));
      return keys.sort().reverse();
    },
    async readRecords(keys) {
      const pairs = await storage.multiGet(keys);
      return pairs.flatMap(([, json]): JournalRecord[] => (json === null ? [] : [JSON.parse(json)]));
    },
    async writeRecords(records) {
      if (records.length > 0) {
        await storage.multiSet(records.map((record) => [getRecordKey(userId, record), JSON.stringify(record)]));
      }
    },
    removeRecords: (records) => removeKeys(records.map((record) => getRecordKey(userId, record))),
    async readMetadata() {
      const json = await storage.getItem(getMetadataKey(userId));
      return json === null ? null : JSON.parse(json);
    },
    writeMetadata: (metadata) => storage.setItem(getMetadataKey(userId), JSON.stringify(metadata)),
    removeAll: async () => removeKeys(await listKeys(getUserPrefix(userId))),
  };
}
