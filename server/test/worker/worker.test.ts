import { noop, times } from "lodash-es";
import { expect, it, onTestFinished, vi } from "vitest";
import { jobs } from "../../src/database/schema/entries.ts";
import { startWorker } from "../../src/worker/worker.ts";
import { createMember, createUploadedEntry, fetchEntry } from "../support/factories.ts";
import { startTestServer, waitForEmptyQueue } from "../support/server.ts";
import { waitUntil } from "../support/waiting.ts";

const server = await startTestServer();

function startTestWorker(concurrency = 1) {
  const worker = startWorker(server, concurrency);
  onTestFinished(worker.stopWorker);

  return worker;
}

/** Starts a worker and waits until its first claim has found the queue empty. */
async function startIdleWorker() {
  const transaction = vi.spyOn(server.database, "transaction");
  const worker = startTestWorker();
  await transaction.mock.results[0].value;

  return worker;
}

it("finds a job that another process enqueued by polling", async () => {
  const member = await createMember(server);
  await startIdleWorker();

  const { id } = await createUploadedEntry(server, member);
  await waitForEmptyQueue(server);

  expect((await fetchEntry(member, id)).status).toBe("analysed");
});

it("runs a job without polling when it is woken", async () => {
  const member = await createMember(server);
  vi.spyOn(globalThis, "setInterval").mockImplementationOnce(noop);
  const worker = await startIdleWorker();
  const { id } = await createUploadedEntry(server, member);

  worker.wakeWorker();
  await waitForEmptyQueue(server);

  expect((await fetchEntry(member, id)).status).toBe("analysed");
});

it("runs each job once across two workers", async () => {
  const member = await createMember(server);
  await Promise.all(times(10, () => createUploadedEntry(server, member)));
  const transcribeAudio = vi.spyOn(server.transcriber, "transcribeAudio");

  startTestWorker(2);
  startTestWorker(2);
  await waitForEmptyQueue(server);

  expect(transcribeAudio).toHaveBeenCalledTimes(10);
});

it("keeps running after a database error", async () => {
  const member = await createMember(server);
  const { id } = await createUploadedEntry(server, member);
  vi.spyOn(server.database, "transaction").mockRejectedValueOnce(new Error("connection lost"));

  startTestWorker();
  await waitForEmptyQueue(server);

  expect((await fetchEntry(member, id)).status).toBe("analysed");
});

it("aborts its running job at shutdown and returns it to the queue", async () => {
  await createUploadedEntry(server, await createMember(server));
  const transcribeAudio = vi.spyOn(server.transcriber, "transcribeAudio").mockReturnValue(new Promise(noop));
  const worker = startTestWorker();
  const [, signal] = await waitUntil(() => transcribeAudio.mock.lastCall);

  await worker.stopWorker();

  expect(signal.aborted).toBe(true);
  expect(await server.database.select().from(jobs)).toMatchObject([
    { runAt: server.clock.getNow(), leaseToken: null, attemptCount: 0 },
  ]);
});
