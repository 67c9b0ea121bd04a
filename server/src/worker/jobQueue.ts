import { randomUUID } from "node:crypto";
import { eq, lte } from "drizzle-orm";
import { addMilliseconds } from "../clock.ts";
import type { Database, Transaction } from "../database/connection.ts";
import { jobs } from "../database/schema/entries.ts";
import { lockUserIfExists } from "../features/accounts/userLock.ts";
import type { EntryKey } from "../features/entries/queries.ts";

export type LeasedJob = EntryKey & { leaseToken: string; attemptCount: number };

/** Replaces the entry's pending job, which revokes the lease of a worker that is processing the previous state. */
export async function enqueueJob(transaction: Transaction, { userId, entryId }: EntryKey, now: Date): Promise<void> {
  const schedule = { runAt: now, leaseToken: null, attemptCount: 0 };

  await transaction
    .insert(jobs)
    .values({ userId, entryId, ...schedule })
    .onDuplicateKeyUpdate({ set: schedule });
}

/** Leases the job that has been due longest. If its worker dies, the job is due again after `leaseDurationMs`. */
export function claimJob(database: Database, now: Date, leaseDurationMs: number): Promise<LeasedJob | null> {
  return database.transaction(async (transaction) => {
    const [job] = await transaction
      .select()
      // A table scan, which MySQL prefers for a short queue, would lock every due job.
      .from(jobs, { forceIndex: "jobs_run_at" })
      .where(lte(jobs.runAt, now))
      .orderBy(jobs.runAt)
      .limit(1)
      .for("update", { skipLocked: true });
    if (!job) return null;

    const { userId, entryId } = job;
    const lease = { leaseToken: randomUUID(), attemptCount: job.attemptCount + 1 };
    await transaction
      .update(jobs)
      .set({ ...lease, runAt: addMilliseconds(now, leaseDurationMs) })
      .where(eq(jobs.entryId, entryId));

    return { userId, entryId, ...lease };
  });
}

/**
 * Runs `write` in a transaction if `job` still holds its lease, and returns whether it did.
 * The lease is lost when the entry is edited or deleted, or when another worker claims the expired job.
 */
export function writeUnderLease(
  database: Database,
  job: LeasedJob,
  write: (transaction: Transaction) => Promise<void>,
): Promise<boolean> {
  return database.transaction(async (transaction) => {
    await lockUserIfExists(transaction, job.userId);
    const [stored] = await transaction.select().from(jobs).where(eq(jobs.entryId, job.entryId)).for("update");
    if (stored?.leaseToken !== job.leaseToken) return false;

    await write(transaction);
    return true;
  });
}

export async function rescheduleJob(
  database: Database,
  job: LeasedJob,
  schedule: { runAt: Date; attemptCount: number },
): Promise<void> {
  await writeUnderLease(database, job, async (transaction) => {
    await transaction
      .update(jobs)
      .set({ ...schedule, leaseToken: null })
      .where(eq(jobs.entryId, job.entryId));
  });
}

export async function deleteJob(transaction: Transaction, entryId: string): Promise<void> {
  await transaction.delete(jobs).where(eq(jobs.entryId, entryId));
}
