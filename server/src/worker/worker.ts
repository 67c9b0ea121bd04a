import { EventEmitter, once, setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { noop, times } from "lodash-es";
import { MINUTE_MS } from "../clock.ts";
import { runCleanup } from "./cleanup.ts";
import type { WorkerDependencies } from "./dependencies.ts";
import { runNextJob } from "./runJob.ts";

/** Bounds the delay for jobs that another process enqueues, and for retries that become due. */
const POLL_INTERVAL_MS = 500;
const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;

export type Worker = {
  /** Looks for due jobs now instead of at the next poll. */
  wakeWorker: () => void;
  /** Aborts the running jobs and returns them to the queue without counting the attempt. */
  stopWorker: () => Promise<void>;
};

export function startWorker(dependencies: WorkerDependencies, concurrency: number): Worker {
  const { logger } = dependencies;
  const shutdown = new AbortController();
  const events = new EventEmitter();
  setMaxListeners(concurrency + 1, shutdown.signal, events);
  let wakeCount = 0;

  function wakeWorker(): void {
    wakeCount += 1;
    events.emit("wake");
  }

  async function runJobLoop(): Promise<void> {
    while (!shutdown.signal.aborted) {
      const initialWakeCount = wakeCount;
      const hasRunJob = await runNextJob(dependencies, shutdown.signal).catch((error: unknown) => {
        logger.error({ err: error }, "job queue is unavailable");
        return false;
      });

      // A wake-up during the claim may announce a job that the claim did not see.
      if (!hasRunJob && wakeCount === initialWakeCount) await once(events, "wake");
    }
  }

  async function runCleanupLoop(): Promise<void> {
    while (!shutdown.signal.aborted) {
      await runCleanup(dependencies).catch((error: unknown) => logger.error({ err: error }, "cleanup failed"));
      await sleep(CLEANUP_INTERVAL_MS, undefined, { signal: shutdown.signal }).catch(noop);
    }
  }

  const pollTimer = setInterval(wakeWorker, POLL_INTERVAL_MS);
  const loops = [...times(concurrency, runJobLoop), runCleanupLoop()];

  async function stopWorker(): Promise<void> {
    clearInterval(pollTimer);
    shutdown.abort();
    wakeWorker();
    await Promise.all(loops);
  }

  return { wakeWorker, stopWorker };
}
