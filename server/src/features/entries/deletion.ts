import { and, eq, ne } from "drizzle-orm";
import type { AppDependencies } from "../../app.ts";
import type { Database, Transaction } from "../../database/connection.ts";
import { entries, entryTombstones, type EntryRow } from "../../database/schema/entries.ts";
import { lockUser } from "../accounts/userLock.ts";
import { refreshActiveDay } from "../membership/activeDays.ts";
import { invalidateSyntheses } from "../syntheses/invalidation.ts";
import { markAudioOrphaned, purgeAudio } from "./orphanedAudio.ts";
import { createNotFoundError, findEntryRow, hasTombstone, type EntryKey } from "./queries.ts";
import { allocateRevision } from "./revisions.ts";

/** The `finish-restore` command repeats the deletions that were logged with this message. */
export const ENTRY_DELETED_MESSAGE = "entry deleted";

export async function deleteEntry(dependencies: AppDependencies, key: EntryKey): Promise<void> {
  const { database, clock, logger } = dependencies;

  const deletedEntry = await deleteEntryRows(database, key, clock.getNow());
  logger.info(key, ENTRY_DELETED_MESSAGE);

  if (deletedEntry?.audioKey) await purgeAudio(dependencies, deletedEntry.audioKey);
}

/**
 * Replaces the entry with a tombstone, marks its audio as orphaned and returns the deleted row.
 * An id that the server has never seen gets a tombstone too, so a delayed request cannot create the entry.
 */
export function deleteEntryRows(database: Database, key: EntryKey, now: Date): Promise<EntryRow | undefined> {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, key.userId);
    if (await hasTombstone(transaction, key)) return undefined;

    await assertNotOwnedByOtherUser(transaction, key);
    const revision = await allocateRevision(transaction, key.userId);
    await transaction.insert(entryTombstones).values({ ...key, revision });

    const entry = await findEntryRow(transaction, key);
    if (entry) await deleteStoredEntry(transaction, entry, now);

    return entry;
  });
}

async function assertNotOwnedByOtherUser(transaction: Transaction, key: EntryKey): Promise<void> {
  const isOwnedByOtherUser = and(eq(entries.id, key.entryId), ne(entries.userId, key.userId));

  if ((await transaction.$count(entries, isOwnedByOtherUser)) > 0) throw createNotFoundError(key);
}

/** The entry's insight and job cascade. */
async function deleteStoredEntry(transaction: Transaction, entry: EntryRow, now: Date): Promise<void> {
  await transaction.delete(entries).where(eq(entries.id, entry.id));
  await refreshActiveDay(transaction, entry.userId, entry.localDate);
  await invalidateSyntheses(transaction, entry.userId, entry.localDate);

  if (entry.audioKey !== null) await markAudioOrphaned(transaction, entry.audioKey, now);
}
