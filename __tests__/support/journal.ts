import { jest } from "@jest/globals";
import { randomUUID } from "node:crypto";
import { findEntry } from "../../stores/journalStore";
import { createSession } from "../../sync/session";
import { getAudioPath } from "../../utils/audioPaths";
import { TODAY } from "./clock";
import { AUDIO, METRICS } from "./entries";
import { createSignedInPhone } from "./phone";

/** Runs the timers and promises that are due within `durationMs`, outside React. */
export async function runTimers(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Does what the app does at launch, without any screen. */
export async function startJournal(phone) {
  const session = createSession(phone);
  await session.restore();

  const journal = session.activeJournalStore.getState();
  await journal.journalStore.load();
  journal.syncEngine.start();
  await runTimers();

  return { ...journal, session, phone, fakeApi: phone.fakeApi };
}

export async function startMemberJournal(fakeApi?) {
  return startJournal(await createSignedInPhone({ fakeApi }));
}

export async function restartJournal(journal) {
  journal.syncEngine.stop();
  await journal.journalStore.close();
  return startJournal(journal.phone);
}

export async function createDraft(journal, recordedAt = `${TODAY}T17:40:00+00:00`) {
  const id = randomUUID();
  const audioLocalPath = getAudioPath(journal.userId, id);
  const draft = { kind: "draft", id, type: "training", sportId: "tennis", recordedAt, durationSec: 20, audioLocalPath };

  await journal.audioFileStore.writeAudio(audioLocalPath, AUDIO);
  await journal.saveDraft(draft);
  return draft;
}

/** Saves a new entry, lets the first upload attempt run, and resolves to the entry's id. */
export async function saveEntry(journal, recordedAt?) {
  const draft = await createDraft(journal, recordedAt);
  await journal.saveEntry(draft, METRICS);
  await runTimers();
  return draft.id;
}

export function getEntries(journal) {
  return journal.journalStore.getState().entries;
}

export function getEntry(journal, id) {
  return findEntry(journal.journalStore.getState(), id);
}

export function countRequests(fakeApi, operationId) {
  return fakeApi.requestLog.filter((loggedId) => loggedId === operationId).length;
}
