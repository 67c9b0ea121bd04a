import { and, eq } from "drizzle-orm";
import type { AppDependencies } from "../../app.ts";
import type { Transaction } from "../../database/connection.ts";
import { isDuplicateKeyError } from "../../database/errors.ts";
import { entries } from "../../database/schema/entries.ts";
import { ApiError } from "../../http/errors.ts";
import { lockUser } from "../accounts/userLock.ts";
import { assertNotDeleted, createNotFoundError, findEntryRow, getEntry, type EntryKey } from "./queries.ts";
import { allocateRevision } from "./revisions.ts";
import type { Entry, EntryInput } from "./schemas.ts";

const MAX_ENTRIES_PER_DATE = 50;

export async function createEntry(
  { database, clock, rateLimiter }: AppDependencies,
  key: EntryKey,
  input: EntryInput,
): Promise<Entry> {
  if (await findEntryRow(database, key)) return getEntry(database, key);

  await rateLimiter.consumePoint("newEntries", key.userId);
  try {
    await database.transaction((transaction) => insertEntry(transaction, key, input, clock.getNow()));
  } catch (error) {
    // This user has no entry with the id, so the conflicting row is another user's.
    throw isDuplicateKeyError(error) ? createNotFoundError(key) : error;
  }

  return getEntry(database, key);
}

async function insertEntry(transaction: Transaction, key: EntryKey, input: EntryInput, now: Date): Promise<void> {
  const { userId, entryId } = key;
  const localDate = input.recordedAt.slice(0, "YYYY-MM-DD".length);

  await lockUser(transaction, userId);
  if (await findEntryRow(transaction, key)) return;

  await assertNotDeleted(transaction, key);
  await assertBelowDateLimit(transaction, userId, localDate);

  await transaction.insert(entries).values({
    ...input,
    id: entryId,
    userId,
    localDate,
    recordedAtUtc: new Date(input.recordedAt),
    status: "recorded",
    revision: await allocateRevision(transaction, userId),
    createdAt: now,
    updatedAt: now,
  });
}

async function assertBelowDateLimit(transaction: Transaction, userId: string, localDate: string): Promise<void> {
  const entryCount = await transaction.$count(
    entries,
    and(eq(entries.userId, userId), eq(entries.localDate, localDate)),
  );

  if (entryCount >= MAX_ENTRIES_PER_DATE) {
    throw new ApiError("entry_limit_reached", `${localDate} already has the limit of ${MAX_ENTRIES_PER_DATE} entries`);
  }
}
