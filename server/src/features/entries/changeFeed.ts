import { and, between, eq } from "drizzle-orm";
import { sortBy } from "lodash-es";
import type { Database } from "../../database/connection.ts";
import { users } from "../../database/schema/accounts.ts";
import { entries, entryTombstones, insights } from "../../database/schema/entries.ts";
import type { Entry, EntryChanges } from "./schemas.ts";
import { serializeEntry } from "./serialization.ts";

const PAGE_SIZE = 200;

/** Both bounds are inclusive. */
type RevisionRange = { userId: string; first: number; last: number };

export async function listEntryChanges(
  database: Database,
  userId: string,
  sinceRevision: number,
): Promise<EntryChanges> {
  // Without a common upper bound, a change committed between the two queries below could be skipped for good.
  const [user] = await database.select({ revision: users.revision }).from(users).where(eq(users.id, userId));
  const range = { userId, first: sinceRevision + 1, last: user?.revision ?? sinceRevision };
  if (range.first > range.last) return { entries: [], deletedIds: [], revision: range.last, hasMore: false };

  const changedEntries = await listChangedEntries(database, range);
  const tombstones = await listTombstones(database, range);

  const changes = sortBy([...changedEntries, ...tombstones], "revision");
  const revision = changes[PAGE_SIZE - 1]?.revision ?? range.last;

  return {
    entries: changedEntries.filter((entry) => entry.revision <= revision),
    deletedIds: tombstones.filter((tombstone) => tombstone.revision <= revision).map(({ entryId }) => entryId),
    revision,
    hasMore: revision < range.last,
  };
}

async function listChangedEntries(database: Database, { userId, first, last }: RevisionRange): Promise<Entry[]> {
  const rows = await database
    .select({ entry: entries, insight: insights })
    .from(entries, { forceIndex: "entries_user_revision" })
    .leftJoin(insights, eq(insights.entryId, entries.id))
    .where(and(eq(entries.userId, userId), between(entries.revision, first, last)))
    .orderBy(entries.revision)
    .limit(PAGE_SIZE);

  return rows.map(({ entry, insight }) => serializeEntry(entry, insight));
}

function listTombstones(
  database: Database,
  { userId, first, last }: RevisionRange,
): Promise<{ entryId: string; revision: number }[]> {
  return database
    .select()
    .from(entryTombstones)
    .where(and(eq(entryTombstones.userId, userId), between(entryTombstones.revision, first, last)))
    .orderBy(entryTombstones.revision)
    .limit(PAGE_SIZE);
}
