import { and, eq, sql } from "drizzle-orm";
import { memoize } from "lodash-es";
import type { Database, Queryable } from "../../database/connection.ts";
import { entries, entryTombstones, insights, type EntryRow } from "../../database/schema/entries.ts";
import { ApiError } from "../../http/errors.ts";
import type { Entry } from "./schemas.ts";
import { serializeEntry } from "./serialization.ts";

/** An entry is always addressed together with its owner, so another user's id behaves like an unknown id. */
export type EntryKey = { userId: string; entryId: string };

const prepareEntryQuery = memoize((database: Database) =>
  database
    .select({ entry: entries, insight: insights })
    .from(entries)
    .leftJoin(insights, eq(insights.entryId, entries.id))
    .where(and(eq(entries.id, sql.placeholder("entryId")), eq(entries.userId, sql.placeholder("userId"))))
    .prepare(),
);

export async function getEntry(database: Database, key: EntryKey): Promise<Entry> {
  const [row] = await prepareEntryQuery(database).execute(key);
  if (!row) throw createNotFoundError(key);

  return serializeEntry(row.entry, row.insight);
}

export async function findEntryRow(database: Queryable, { userId, entryId }: EntryKey): Promise<EntryRow | undefined> {
  const [entry] = await database
    .select()
    .from(entries)
    .where(and(eq(entries.id, entryId), eq(entries.userId, userId)));

  return entry;
}

/** Returns the entry that a request is about to change. Rejects with 410 when it was deleted, otherwise with 404. */
export async function getWritableEntryRow(database: Queryable, key: EntryKey): Promise<EntryRow> {
  const entry = await findEntryRow(database, key);
  if (entry) return entry;

  await assertNotDeleted(database, key);
  throw createNotFoundError(key);
}

export async function hasTombstone(database: Queryable, { userId, entryId }: EntryKey): Promise<boolean> {
  const isTombstone = and(eq(entryTombstones.userId, userId), eq(entryTombstones.entryId, entryId));

  return (await database.$count(entryTombstones, isTombstone)) > 0;
}

export async function assertNotDeleted(database: Queryable, key: EntryKey): Promise<void> {
  if (await hasTombstone(database, key)) throw new ApiError("entry_deleted", `entry ${key.entryId} has been deleted`);
}

export function createNotFoundError({ entryId }: EntryKey): ApiError {
  return new ApiError("not_found", `entry ${entryId} does not exist`);
}
