import type { Server } from "node:http";
import { noop } from "lodash-es";
import {
  assertFfmpegInstalled,
  createAnalyser,
  createAudioStore,
  createIdentityVerifiers,
  createTranscriber,
} from "./adapters/fromConfig.ts";
import { createSmtpMailer } from "./adapters/mailer/smtpMailer.ts";
import { createApp, type AppDependencies } from "./app.ts";
import { AAC_MP4_FORMAT } from "./audio/formats.ts";
import { systemClock } from "./clock.ts";
import {
  parseServerConfig,
  readEnvironment,
  type ApiConfig,
  type TranscriberConfig,
  type WorkerConfig,
} from "./config.ts";
import { closeDatabase, openDatabase } from "./database/connection.ts";
import { assertDatabaseMigrated } from "./database/migrations.ts";
import { createRateLimiter } from "./http/rateLimiter.ts";
import { getListeningPort, startHttpServer, stopHttpServer } from "./http/server.ts";
import { createLogger } from "./logger.ts";
import { runMain, waitForShutdownSignal } from "./process.ts";
import { startWorker, type Worker } from "./worker/worker.ts";

type SharedDependencies = Pick<AppDependencies, "database" | "clock" | "logger" | "audioStore">;

async function runServer(): Promise<void> {
  const config = parseServerConfig(readEnvironment());
  const logger = createLogger();

  await assertFfmpegInstalled();
  const database = await openDatabase(config.databaseUrl);
  await assertDatabaseMigrated(database);

  const shared = { database, clock: systemClock, logger, audioStore: await createAudioStore(config.audioStore) };
  const worker = config.worker && (await startConfiguredWorker(shared, config.worker));
  const server = config.api && (await startApi(shared, config.api, worker?.wakeWorker ?? noop));

  const shutdownSignal = waitForShutdownSignal();
  logger.info({ port: server && getListeningPort(server), hasWorker: worker !== null }, "server started");
  await shutdownSignal;

  logger.info("server stopping");
  await Promise.all([server && stopHttpServer(server), worker?.stopWorker()]);
  await closeDatabase(database);
  logger.info("server stopped");
}

async function startConfiguredWorker(
  shared: SharedDependencies,
  config: WorkerConfig & { transcriber: TranscriberConfig },
): Promise<Worker> {
  const transcriber = await createTranscriber(config.transcriber);
  const analyser = createAnalyser(config.llm, shared.logger);

  return startWorker({ ...shared, transcriber, analyser, jobTimeoutMs: config.jobTimeoutMs }, config.concurrency);
}

function startApi(shared: SharedDependencies, config: ApiConfig, wakeWorker: () => void): Promise<Server> {
  const app = createApp({
    ...shared,
    rateLimiter: createRateLimiter(shared.database),
    mailer: createSmtpMailer(config.mail),
    identityVerifiers: createIdentityVerifiers(config, shared.clock, shared.logger),
    audioFormats: [AAC_MP4_FORMAT],
    wakeWorker,
    publicUrl: config.publicUrl,
    trustedProxyCount: config.trustedProxyCount,
  });

  return startHttpServer(app, config.port);
}

await runMain(runServer);
