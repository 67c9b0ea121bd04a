import { eq } from "drizzle-orm";
import type { AppDependencies } from "../../app.ts";
import type { Transaction } from "../../database/connection.ts";
import { insights, type EntryRow } from "../../database/schema/entries.ts";
import { ApiError } from "../../http/errors.ts";
import { enqueueJob } from "../../worker/jobQueue.ts";
import { lockUser } from "../accounts/userLock.ts";
import { invalidateSyntheses } from "../syntheses/invalidation.ts";
import { getEntry, getWritableEntryRow, type EntryKey } from "./queries.ts";
import { updateEntry } from "./revisions.ts";
import type { Entry } from "./schemas.ts";

/** The stored transcript is reused, and the stored insight stays until the new one replaces it. */
export async function requestAnalysis({ database, clock, wakeWorker }: AppDependencies, key: EntryKey): Promise<Entry> {
  const now = clock.getNow();

  await database.transaction(async (transaction) => {
    const entry = await lockEntryWithAudio(transaction, key);
    const isPending = entry.status === "uploaded" || entry.status === "transcribed";
    if (isPending) return;

    const status = entry.transcript === null ? "uploaded" : "transcribed";
    await updateEntry(transaction, key, { status, failReason: null }, now);
    await enqueueJob(transaction, key, now);
  });
  wakeWorker();

  return getEntry(database, key);
}

/** Repeating the same edit changes nothing, so a retried request is analysed once. */
export async function editTranscript(
  { database, clock, wakeWorker }: AppDependencies,
  key: EntryKey,
  transcript: string,
): Promise<Entry> {
  const now = clock.getNow();

  await database.transaction(async (transaction) => {
    const entry = await lockEntryWithAudio(transaction, key);
    if (entry.transcriptEdited && entry.transcript === transcript) return;

    // The summary, insight and syntheses may quote words that the edit removed.
    await updateEntry(
      transaction,
      key,
      { transcript, transcriptEdited: true, status: "transcribed", failReason: null, summary: null },
      now,
    );
    await transaction.delete(insights).where(eq(insights.entryId, key.entryId));
    await invalidateSyntheses(transaction, key.userId, entry.localDate);
    await enqueueJob(transaction, key, now);
  });
  wakeWorker();

  return getEntry(database, key);
}

async function lockEntryWithAudio(transaction: Transaction, key: EntryKey): Promise<EntryRow> {
  await lockUser(transaction, key.userId);

  const entry = await getWritableEntryRow(transaction, key);
  if (entry.audioKey === null) throw new ApiError("audio_missing", `entry ${key.entryId} has no audio yet`);

  return entry;
}
