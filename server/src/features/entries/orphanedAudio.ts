/*
 * The database and the audio store share no transaction. So a key is recorded in `orphaned_audio` whenever its object
 * may exist without an entry that references it, and the record is removed only after the object. The cleanup deletes
 * recorded keys alone: a server that is pointed at the wrong database destroys no audio.
 */
import { and, eq, isNotNull, like, lte, sql } from "drizzle-orm";
import { chunk } from "lodash-es";
import type { Logger } from "pino";
import type { AudioStore } from "../../adapters/audioStore/audioStore.ts";
import type { AppDependencies } from "../../app.ts";
import type { Queryable, Transaction } from "../../database/connection.ts";
import { entries, orphanedAudio } from "../../database/schema/entries.ts";

const DELETE_CONCURRENCY = 32;

type Dependencies = Pick<AppDependencies, "database" | "clock" | "audioStore" | "logger">;

export async function markAudioOrphaned(database: Queryable, audioKey: string, deleteAt: Date): Promise<void> {
  await database.insert(orphanedAudio).values({ audioKey, deleteAt });
}

export async function markUserAudioOrphaned(transaction: Transaction, userId: string, deleteAt: Date): Promise<void> {
  await transaction.insert(orphanedAudio).select(
    transaction
      .select({ audioKey: entries.audioKey, deleteAt: sql`${deleteAt}`.as("delete_at") })
      .from(entries)
      .where(and(eq(entries.userId, userId), isNotNull(entries.audioKey))),
  );
}

export async function unmarkAudioOrphaned(database: Queryable, audioKey: string): Promise<void> {
  await database.delete(orphanedAudio).where(eq(orphanedAudio.audioKey, audioKey));
}

export function purgeAudio({ database, audioStore, logger }: Dependencies, audioKey: string): Promise<void> {
  return attemptDeletion(logger, async () => {
    await audioStore.deleteAudio(audioKey);
    await unmarkAudioOrphaned(database, audioKey);
  });
}

/** Deletes every object of a deleted user, recorded or not. */
export function purgeUserAudio({ database, audioStore, logger }: Dependencies, userId: string): Promise<void> {
  return attemptDeletion(logger, async () => {
    await deleteAudioByPrefix(audioStore, `${userId}/`);
    await database.delete(orphanedAudio).where(like(orphanedAudio.audioKey, `${userId}/%`));
  });
}

/** Deletes the objects that an interrupted upload or deletion left behind. */
export async function purgeDueAudio({ database, clock, audioStore, logger }: Dependencies): Promise<void> {
  const dueRows = await database.select().from(orphanedAudio).where(lte(orphanedAudio.deleteAt, clock.getNow()));

  for (const { audioKey } of dueRows) {
    await attemptDeletion(logger, async () => {
      // The prefix also matches the temporary file of an interrupted write to disk.
      await deleteAudioByPrefix(audioStore, audioKey);
      await unmarkAudioOrphaned(database, audioKey);
    });
  }
}

/** A failure is only logged: the keys stay in `orphaned_audio`, so the next cleanup tries again. */
async function attemptDeletion(logger: Logger, deleteObjects: () => Promise<void>): Promise<void> {
  try {
    await deleteObjects();
  } catch (error) {
    logger.warn({ err: error }, "audio deletion deferred to the next cleanup");
  }
}

async function deleteAudioByPrefix(audioStore: AudioStore, keyPrefix: string): Promise<void> {
  const userId = keyPrefix.slice(0, keyPrefix.indexOf("/"));
  const audioKeys = (await audioStore.listAudioKeys(userId)).filter((audioKey) => audioKey.startsWith(keyPrefix));

  for (const batch of chunk(audioKeys, DELETE_CONCURRENCY)) {
    await Promise.all(batch.map((audioKey) => audioStore.deleteAudio(audioKey)));
  }
}
