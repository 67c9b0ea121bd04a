import { pickBy, times } from "lodash-es";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { jobs } from "../../src/database/schema/entries.ts";
import { SPOKEN_ENTRY } from "../fixtures/audioFixtures.ts";
import { createTestBucket, S3_ENDPOINT } from "../support/bucket.ts";
import { createMember, createRecordedEntry, fetchChanges, fetchEntry, uploadAudio } from "../support/factories.ts";
import { startPartialUpload } from "../support/partialUpload.ts";
import { createClient, runDueJobs, startTestServer, waitForEmptyQueue } from "../support/server.ts";
import { startServerProcess } from "../support/serverProcess.ts";
import { startStubServer } from "../support/stubServer.ts";
import { waitUntil } from "../support/waiting.ts";

const TRANSCRIPT = "My second serve felt solid today.";
const JOB_TIMEOUT_SEC = 3600;
const LEASE_DURATION_MS = (JOB_TIMEOUT_SEC + 10) * 1000;

// A busy machine takes a long time to start four processes from TypeScript source.
vi.setConfig({ testTimeout: 400_000 });

const server = await startTestServer();

// The child processes use the system clock.
beforeEach(() => server.clock.setNow(new Date()));

/** Starts a stand-in for a Whisper server that holds every request until `releaseRequests` is called. */
async function startBlockingWhisperServer() {
  let requestCount = 0;
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));

  const url = await startStubServer((request, response) => {
    requestCount += 1;
    request.resume().on("end", () => release.then(() => response.end(JSON.stringify({ text: TRANSCRIPT }))));
  });

  return {
    workerVariables: { PROCESS_ROLE: "worker", WHISPER_URL: url, WORKER_CONCURRENCY: 1, JOB_TIMEOUT_SEC },
    getRequestCount: () => requestCount,
    waitForRequests: (expectedCount: number) => waitUntil(() => requestCount >= expectedCount),
    releaseRequests,
  };
}

async function uploadSpokenEntry(member) {
  const { id } = await createRecordedEntry(server, member);
  await uploadAudio(member, id, SPOKEN_ENTRY).expect(200);

  return id;
}

/** Returns a worker process that is in the middle of transcribing an entry. */
async function startBusyWorker() {
  const member = await createMember(server);
  const entryId = await uploadSpokenEntry(member);
  const whisper = await startBlockingWhisperServer();
  const worker = await startServerProcess(server, whisper.workerVariables);
  await whisper.waitForRequests(1);

  return { worker, member, entryId };
}

/** Selects a new bucket when S3_ENDPOINT is set. Otherwise the processes share the test server's audio directory. */
async function createAudioStoreVariables() {
  if (!S3_ENDPOINT) return {};

  const awsVariables = pickBy(process.env, (_value, name) => name.startsWith("AWS_"));
  return { ...awsVariables, AUDIO_DIRECTORY: "", S3_ENDPOINT, S3_BUCKET: await createTestBucket() };
}

it("analyses the entry of a killed worker once its lease has ended", async () => {
  const { worker, member, entryId } = await startBusyWorker();

  await worker.stopProcess("SIGKILL");
  server.clock.setNow(new Date(Date.now() + LEASE_DURATION_MS));
  await runDueJobs(server);

  expect((await fetchEntry(member, entryId)).status).toBe("analysed");
});

it("runs every job once with two API and two worker processes", async () => {
  const storeVariables = await createAudioStoreVariables();
  const whisper = await startBlockingWhisperServer();
  const workerVariables = { ...storeVariables, ...whisper.workerVariables };
  const apis = await Promise.all(times(2, () => startServerProcess(server, storeVariables)));
  const workers = await Promise.all(times(2, () => startServerProcess(server, workerVariables)));
  const member = await createMember(server);

  const entryIds = [];
  for (const api of [...apis, ...apis, ...apis]) {
    entryIds.push(await uploadSpokenEntry({ client: createClient(api, member.sessionToken) }));
  }
  // A worker runs one job at a time, so two blocked requests show that both take part.
  await whisper.waitForRequests(2);
  whisper.releaseRequests();
  await waitForEmptyQueue(server);
  await Promise.all(workers.map((worker) => worker.stopProcess("SIGTERM")));

  const { entries } = await fetchChanges(member);
  expect(entries).toMatchObject(entryIds.map(() => ({ status: "analysed", transcript: TRANSCRIPT })));
  expect(whisper.getRequestCount()).toBe(entryIds.length);
});

describe("SIGTERM", () => {
  it("makes a worker return its running job to the queue before a clean exit", async () => {
    const { worker, entryId } = await startBusyWorker();

    const { exitCode } = await worker.stopProcess("SIGTERM");

    expect(exitCode).toBe(0);
    expect(await server.database.select().from(jobs)).toMatchObject([{ entryId, leaseToken: null, attemptCount: 0 }]);
  });

  it("makes the API finish a running upload before a clean exit", async () => {
    const member = await createMember(server);
    const { id } = await createRecordedEntry(server, member);
    const api = await startServerProcess(server);
    const upload = await startPartialUpload(api.url, member.sessionToken, id);

    const exit = api.stopProcess("SIGTERM");
    await waitUntil(() => api.logRecords.some(({ msg }) => msg === "server stopping"));
    const status = await upload.finishUpload();

    expect(status).toBe(200);
    expect((await exit).exitCode).toBe(0);
  });
});
