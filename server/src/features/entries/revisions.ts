import { eq, lt } from "drizzle-orm";
import type { Database, Transaction } from "../../database/connection.ts";
import { users } from "../../database/schema/accounts.ts";
import { entries, type EntryRow } from "../../database/schema/entries.ts";
import { lockUser } from "../accounts/userLock.ts";
import type { EntryKey } from "./queries.ts";

/** Increments and returns the user's change counter. */
export async function allocateRevision(transaction: Transaction, userId: string): Promise<number> {
  const user = await lockUser(transaction, userId);
  const revision = user.revision + 1;
  await transaction.update(users).set({ revision }).where(eq(users.id, userId));

  return revision;
}

/**
 * Moves every user's change counter past any value issued so far. After a restore, a phone's `sinceRevision` can be
 * ahead of the counter, and it would miss the next changes. A counter grows by far less than 1 per millisecond.
 */
export async function advanceAllRevisions(database: Database, now: Date): Promise<void> {
  const revision = now.getTime();

  await database.update(users).set({ revision }).where(lt(users.revision, revision));
}

/** The only way to change an entry: it assigns a new revision, which publishes the change to the change feed. */
export async function updateEntry(
  transaction: Transaction,
  { userId, entryId }: EntryKey,
  changes: Partial<EntryRow>,
  now: Date,
): Promise<void> {
  const revision = await allocateRevision(transaction, userId);

  await transaction
    .update(entries)
    .set({ ...changes, revision, updatedAt: now })
    .where(eq(entries.id, entryId));
}
