import { expect, it } from "@jest/globals";
import times from "lodash/times";
import { MemoryKeyValueStorage } from "../../dev/standIns/MemoryKeyValueStorage";
import { createJournalStorage } from "../../stores/journalStorage";
import { createJournalStore } from "../../stores/journalStore";
import { createEntryFromDraft } from "../../sync/localEntries";
import { addDays } from "../../utils/dates";
import { TODAY } from "../support/clock";
import { METRICS } from "../support/entries";
import storageVersion1 from "./storageVersion1.json";

/** Two entries a day, newest first. */
function createEntries(entryCount) {
  return times(entryCount, (index) => {
    const recordedAt = `${addDays(TODAY, -Math.floor(index / 2))}T${index % 2 === 0 ? "18" : "07"}:00:00+01:00`;
    const draft = { id: `entry-${index}`, type: "training", sportId: "tennis", recordedAt, durationSec: 60 };
    return { ...createEntryFromDraft(draft, METRICS), transcript: "word ".repeat(180) };
  });
}

async function loadStore(storage, userId = "member") {
  const store = createJournalStore(createJournalStorage(storage, userId));
  await store.load();
  return store;
}

async function createStorageWith(entries) {
  const storage = new MemoryKeyValueStorage();
  await createJournalStorage(storage, "member").writeRecords(entries);
  return storage;
}

it("reloads 5,000 entries whole and in order", async () => {
  const entries = createEntries(5_000);
  const storage = await createStorageWith(entries);

  const store = await loadStore(storage);

  expect(store.getState().entries).toEqual(entries);
});

it("keeps every stored value far below Android's 2 MB row limit at 5,000 entries", async () => {
  const storage = await createStorageWith(createEntries(5_000));

  const longestValueLength = Math.max(...[...storage.values.values()].map((value) => value.length));

  expect(longestValueLength).toBeLessThan(10_000);
});

it("publishes the newest entries before the older ones are read", async () => {
  const entries = createEntries(500);
  const store = createJournalStore(createJournalStorage(await createStorageWith(entries), "member"));
  const publishedStates = [];
  store.subscribe((state) => publishedStates.push(state));

  await store.load();

  expect(publishedStates.at(-2)).toMatchObject({ status: "loading", entries: entries.slice(0, 200) });
});

it("inserts a written entry at its position in time", async () => {
  const [newest, middle, oldest] = createEntries(3);
  const store = await loadStore(await createStorageWith([newest, oldest]));

  await store.commit(() => ({ write: [middle] }));

  expect(store.getState().entries).toEqual([newest, middle, oldest]);
});

it("does not read another user's entries", async () => {
  const storage = await createStorageWith(createEntries(1));

  const store = await loadStore(storage, "other-member");

  expect(store.getState().entries).toEqual([]);
});

it("writes nothing after a failed read", async () => {
  const storage = await createStorageWith(createEntries(3));
  const storedValues = new Map(storage.values);
  storage.isUnreadable = true;
  const store = await loadStore(storage);

  await expect(store.commit(() => ({ metadata: { revision: 9 } }))).rejects.toThrow("status is failed");

  expect(storage.values).toEqual(storedValues);
});

it("opens a journal stored in format version 1", async () => {
  const storage = new MemoryKeyValueStorage();
  await storage.multiSet(Object.entries(storageVersion1).map(([key, value]) => [key, JSON.stringify(value)]));
  const [metadata, draft, entry, deletion] = Object.values(storageVersion1);

  const store = await loadStore(storage);

  expect(store.getState()).toEqual({
    status: "ready",
    metadata,
    drafts: [draft],
    entries: [entry],
    deletions: [deletion],
  });
});
