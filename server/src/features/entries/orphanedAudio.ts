/*
 * The database and the audio store share no transaction. So a key is recorded in `orphaned_audio` whenever its object
 * may exist without an entry that references it, and the record is removed only after the object. The cleanup deletes
 * recorded keys alone: a server that is pointed at the wrong database destroys no audio.
 */
import { and, eq, isNotNull, like, lte, sql } from "drizzle-orm";
import { chunk } from "lodash-es";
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

/** Deletes one orphaned object. A failure is only logged, because the periodic cleanup tries again. */
export async function purgeAudio({ database, audioStore, logger }: Dependencies, audioKey: string): Promise<void> {
  try {
    await audioStore.deleteAudio(audioKey);
    await unmarkAudioOrphaned(database, audioKey);
  } catch (error) {
    logger.warn({ err: error }, "audio deletion deferred to the periodic cleanup");
  }
}

/** Deletes every object of a deleted user, recorded or not. A failure is only logged, as in `purgeAudio`. */
export async function purgeUserAudio(dependencies: Dependencies, userId: string): Promise<void> {
  try {
    await deleteAudioByPrefix(dependencies, `${userId}/`);
    await dependencies.database.delete(orphanedAudio).where(like(orphanedAudio.audioKey, `${userId}/%`));
  } catch (error) {
    dependencies.logger.warn({ err: error }, "audio deletion deferred to the periodic cleanup");
  }
}

/** Deletes the objects that an interrupted upload or deletion left behind. */
export async function purgeDueAudio(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const dueRows = await database.select().from(orphanedAudio).where(lte(orphanedAudio.deleteAt, clock.getNow()));

  for (const { audioKey } of dueRows) {
    // The prefix also matches the temporary file of an interrupted write to disk.
    await deleteAudioByPrefix(dependencies, audioKey);
    await unmarkAudioOrphaned(database, audioKey);
  }
}

async function deleteAudioByPrefix({ audioStore }: Dependencies, keyPrefix: string): Promise<void> {
  const userId = keyPrefix.slice(0, keyPrefix.indexOf("/"));
  const audioKeys: string[] = [];
  for await (const { key } of audioStore.listAudio(userId)) {
    if (key.startsWith(keyPrefix)) audioKeys.push(key);
  }

  for (const batch of chunk(audioKeys, DELETE_CONCURRENCY)) {
    await Promise.all(batch.map((audioKey) => audioStore.deleteAudio(audioKey)));
  }
}
