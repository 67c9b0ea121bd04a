import { randomUUID } from "node:crypto";
import type { AppDependencies } from "../../app.ts";
import type { AudioFormat } from "../../audio/formats.ts";
import { inspectAudio } from "../../audio/inspectAudio.ts";
import { addMilliseconds, HOUR_MS } from "../../clock.ts";
import type { Transaction } from "../../database/connection.ts";
import { ApiError, awaitService } from "../../http/errors.ts";
import { enqueueJob } from "../../worker/jobQueue.ts";
import { lockUserIfExists } from "../accounts/userLock.ts";
import { refreshActiveDay } from "../membership/activeDays.ts";
import { invalidateSyntheses } from "../syntheses/invalidation.ts";
import { markAudioOrphaned, purgeAudio, unmarkAudioOrphaned } from "./orphanedAudio.ts";
import { findEntryRow, getEntry, getWritableEntryRow, assertNotDeleted, type EntryKey } from "./queries.ts";
import { updateEntry } from "./revisions.ts";
import type { Entry } from "./schemas.ts";

/** Far longer than an upload can take between writing its object and committing the reference to it. */
const UPLOAD_GRACE_PERIOD_MS = HOUR_MS;

export type AudioFile = { bytes: Buffer; mediaType: string };

export async function uploadAudio(dependencies: AppDependencies, key: EntryKey, bytes: Buffer): Promise<Entry> {
  const { database, audioFormats, wakeWorker } = dependencies;

  const entry = await getWritableEntryRow(database, key);
  if (entry.audioKey !== null) return getEntry(database, key);

  const inspection = await awaitService("audio decoder", inspectAudio(bytes, audioFormats));
  if (!inspection.isValid) throw new ApiError(inspection.code, inspection.message);

  await storeAudio(dependencies, key, bytes, inspection.format);
  wakeWorker();

  return getEntry(database, key);
}

/** Stores validated audio, counts the entry's active day and enqueues its analysis. */
export async function storeAudio(
  dependencies: AppDependencies,
  key: EntryKey,
  bytes: Buffer,
  format: AudioFormat,
): Promise<void> {
  const { database, clock, audioStore } = dependencies;
  const now = clock.getNow();
  // Each attempt has its own key, so a concurrent repeat cannot overwrite or delete the stored object.
  const audioKey = `${key.userId}/${key.entryId}.${randomUUID()}.${format.extension}`;

  await markAudioOrphaned(database, audioKey, addMilliseconds(now, UPLOAD_GRACE_PERIOD_MS));
  await awaitService("audio store", audioStore.putAudio(audioKey, bytes));

  const isAttached = await database.transaction((transaction) =>
    attachAudio(transaction, key, { audioKey, audioMediaType: format.contentType }, now),
  );
  if (isAttached) return;

  await purgeAudio(dependencies, audioKey);
  await assertNotDeleted(database, key);
}

/** Returns false when the entry was deleted, or received other audio, during the upload. */
async function attachAudio(
  transaction: Transaction,
  key: EntryKey,
  audio: { audioKey: string; audioMediaType: string },
  now: Date,
): Promise<boolean> {
  await lockUserIfExists(transaction, key.userId);
  const entry = await findEntryRow(transaction, key);
  if (!entry || entry.audioKey !== null) return false;

  await updateEntry(transaction, key, { ...audio, audioReceivedAt: now, status: "uploaded" }, now);
  await unmarkAudioOrphaned(transaction, audio.audioKey);
  await refreshActiveDay(transaction, key.userId, entry.localDate);
  await invalidateSyntheses(transaction, key.userId, entry.localDate);
  await enqueueJob(transaction, key, now);

  return true;
}

export async function downloadAudio({ database, audioStore }: AppDependencies, key: EntryKey): Promise<AudioFile> {
  const { audioKey, audioMediaType } = (await findEntryRow(database, key)) ?? {};
  const bytes = audioKey ? await awaitService("audio store", audioStore.getAudio(audioKey)) : null;
  if (!bytes || !audioMediaType) throw new ApiError("not_found", `entry ${key.entryId} has no audio`);

  return { bytes, mediaType: audioMediaType };
}
