import pTimeout from "p-timeout";
import { addMilliseconds } from "../clock.ts";
import { getWritableEntryRow } from "../features/entries/queries.ts";
import { updateEntry } from "../features/entries/revisions.ts";
import type { WorkerDependencies } from "./dependencies.ts";
import { claimJob, deleteJob, rescheduleJob, writeUnderLease, type LeasedJob } from "./jobQueue.ts";
import { processEntry } from "./processEntry.ts";

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const MAX_ATTEMPT_COUNT = RETRY_DELAYS_MS.length + 1;

/** The lease outlasts the timeout, so a live worker records its own failure before another can claim the job. */
const LEASE_MARGIN_MS = 10_000;

/** Makes one attempt at the next due job. Returns false when no job is due. */
export async function runNextJob(dependencies: WorkerDependencies, shutdownSignal: AbortSignal): Promise<boolean> {
  const { database, clock, logger, jobTimeoutMs } = dependencies;
  const job = await claimJob(database, clock.getNow(), jobTimeoutMs + LEASE_MARGIN_MS);
  if (!job) return false;

  const { entryId, attemptCount } = job;
  try {
    // An attempt that kills its process records no failure, so the limit is also checked before starting.
    if (attemptCount > MAX_ATTEMPT_COUNT) throw new Error(`attempt ${MAX_ATTEMPT_COUNT} ended without a result`);

    await processWithTimeout(dependencies, job, shutdownSignal);
    logger.info({ entryId, attemptCount }, "job finished");
  } catch (error) {
    if (shutdownSignal.aborted) {
      await rescheduleJob(database, job, { runAt: clock.getNow(), attemptCount: attemptCount - 1 });
    } else {
      logger.error({ err: error, entryId, attemptCount }, "job attempt failed");
      await recordFailure(dependencies, job);
    }
  }

  return true;
}

/** Rejects at the timeout or shutdown even if a stage ignores its signal. The lease check discards its late result. */
async function processWithTimeout(
  dependencies: WorkerDependencies,
  job: LeasedJob,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const controller = new AbortController();

  try {
    await pTimeout(processEntry(dependencies, job, controller.signal), {
      milliseconds: dependencies.jobTimeoutMs,
      signal: shutdownSignal,
    });
  } finally {
    controller.abort();
  }
}

async function recordFailure({ database, clock }: WorkerDependencies, job: LeasedJob): Promise<void> {
  const { attemptCount } = job;
  const now = clock.getNow();

  const retryDelayMs = RETRY_DELAYS_MS[attemptCount - 1];
  if (retryDelayMs !== undefined) {
    return rescheduleJob(database, job, { runAt: addMilliseconds(now, retryDelayMs), attemptCount });
  }

  await writeUnderLease(database, job, async (transaction) => {
    const { transcript } = await getWritableEntryRow(transaction, job);
    const failReason = transcript === null ? "transcription_failed" : "analysis_failed";

    await updateEntry(transaction, job, { status: "failed", failReason }, now);
    await deleteJob(transaction, job.entryId);
  });
}
