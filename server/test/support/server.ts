import { mkdir, mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import supertest from "supertest";
import { afterAll, beforeEach, vi } from "vitest";
import { FakeAnalyser } from "../../dev/fakeAnalyser.ts";
import { FakeTranscriber } from "../../dev/fakeTranscriber.ts";
import { DEV_MAIL_FROM, startSmtpInbox } from "../../dev/smtpInbox.ts";
import { createDiskAudioStore } from "../../src/adapters/audioStore/diskAudioStore.ts";
import { createSmtpMailer } from "../../src/adapters/mailer/smtpMailer.ts";
import { createApp, type AppDependencies } from "../../src/app.ts";
import { AAC_MP4_FORMAT } from "../../src/audio/formats.ts";
import { HOUR_MS } from "../../src/clock.ts";
import { jobs } from "../../src/database/schema/entries.ts";
import { createRateLimiter } from "../../src/http/rateLimiter.ts";
import { getListeningPort, startHttpServer, stopHttpServer } from "../../src/http/server.ts";
import { createLogger } from "../../src/logger.ts";
import type { WorkerDependencies } from "../../src/worker/dependencies.ts";
import { runNextJob } from "../../src/worker/runJob.ts";
import { DEFAULT_NOW, TestClock } from "./clock.ts";
import { createTestDatabase, deleteAllRows, generateDatabaseUrl } from "./database.ts";
import { waitUntil } from "./waiting.ts";

/**
 * Starts the API for one test file, on its own database, audio directory and SMTP inbox. Call it at the top level.
 * Each test starts with no rows, audio or spies, at `DEFAULT_NOW`. No worker runs: tests call `runDueJobs`.
 */
export async function startTestServer(
  overrides: Partial<AppDependencies & WorkerDependencies> = {},
  databaseUrl = generateDatabaseUrl(),
) {
  const database = await createTestDatabase(databaseUrl);
  const audioDirectory = await mkdtemp(path.join(tmpdir(), "warmdown-test-"));
  const inbox = await startSmtpInbox();
  const logLines: string[] = [];

  const dependencies = {
    database,
    clock: new TestClock(),
    logger: createLogger({ write: (line) => logLines.push(line) }),
    rateLimiter: createRateLimiter(database),
    mailer: createSmtpMailer({ url: inbox.url, from: DEV_MAIL_FROM }),
    identityVerifiers: {},
    audioStore: createDiskAudioStore(audioDirectory),
    audioFormats: [AAC_MP4_FORMAT],
    transcriber: new FakeTranscriber(),
    analyser: new FakeAnalyser(),
    jobTimeoutMs: 60_000,
    wakeWorker: vi.fn(),
    publicUrl: "https://api.warmdown.test",
    trustedProxyCount: 0,
    ...overrides,
  };
  const httpServer = await startHttpServer(createApp(dependencies), 0);

  beforeEach(async () => {
    vi.restoreAllMocks();
    vi.resetAllMocks();
    dependencies.clock.setNow(DEFAULT_NOW);
    logLines.length = 0;
    await deleteAllRows(database);
    await rm(audioDirectory, { recursive: true, force: true });
    await mkdir(audioDirectory);
  });

  afterAll(async () => {
    await stopHttpServer(httpServer);
    await inbox.closeInbox();
    await rm(audioDirectory, { recursive: true, force: true });
  });

  return {
    ...dependencies,
    url: `http://127.0.0.1:${getListeningPort(httpServer)}`,
    databaseUrl,
    audioDirectory,
    inbox,
    logLines,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export function createClient(server: { url: string }, sessionToken?: string) {
  const client = supertest.agent(server.url);

  return sessionToken ? client.auth(sessionToken, { type: "bearer" }) : client;
}

export async function runDueJobs(server: WorkerDependencies) {
  while (await runNextJob(server, new AbortController().signal));
}

/** Runs the jobs, and moves the clock past each retry delay, until none is left. */
export async function runAllAttempts(server: TestServer) {
  while ((await server.database.$count(jobs)) > 0) {
    await runDueJobs(server);
    server.clock.advanceTime(HOUR_MS);
  }
}

export function waitForEmptyQueue(server: TestServer) {
  return waitUntil(async () => (await server.database.$count(jobs)) === 0);
}

/** Lists the objects of all users. */
export async function listAudioKeys(server: TestServer) {
  const userIds = await readdir(server.audioDirectory);
  const keysByUser = await Promise.all(userIds.map((userId) => server.audioStore.listAudioKeys(userId)));

  return keysByUser.flat();
}
