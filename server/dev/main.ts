import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { noop } from "lodash-es";
import { z } from "zod";
import {
  assertFfmpegInstalled,
  createAnalyser,
  createAudioStore,
  createTranscriber,
} from "../src/adapters/fromConfig.ts";
import { createSmtpMailer } from "../src/adapters/mailer/smtpMailer.ts";
import type { Transcriber } from "../src/adapters/transcriber/transcriber.ts";
import type { AppDependencies } from "../src/app.ts";
import { AAC_MP4_FORMAT } from "../src/audio/formats.ts";
import { systemClock } from "../src/clock.ts";
import {
  parseDatabaseUrl,
  parseTranscriberConfig,
  parseVariables,
  parseWorkerConfig,
  portSchema,
  type Environment,
} from "../src/config.ts";
import { closeDatabase, type Database } from "../src/database/connection.ts";
import { createRateLimiter } from "../src/http/rateLimiter.ts";
import { getListeningPort, startHttpServer, stopHttpServer } from "../src/http/server.ts";
import { createLogger } from "../src/logger.ts";
import { runMain, waitForShutdownSignal } from "../src/process.ts";
import { startWorker } from "../src/worker/worker.ts";
import { createDevApp } from "./app.ts";
import { printMail, printStartup } from "./console.ts";
import { prepareDatabase } from "./database.ts";
import { findVoskModel, getInboxUrlPath, readDevEnvironment } from "./environment.ts";
import { FakeIdentityVerifier } from "./fakeIdentityVerifier.ts";
import { FakeTranscriber } from "./fakeTranscriber.ts";
import { OPUS_WEBM_FORMAT } from "./opusFormat.ts";
import { getUnusedInviteCode } from "./seed/inviteCode.ts";
import { seedDatabase } from "./seed/seedDatabase.ts";
import { DEV_MAIL_FROM, startSmtpInbox } from "./smtpInbox.ts";

async function runDevServer(): Promise<void> {
  const environment = readDevEnvironment();
  const databaseUrl = parseDatabaseUrl(environment);
  const { concurrency, jobTimeoutMs, llm } = parseWorkerConfig(environment);
  const { PORT: port } = parseVariables(environment, z.object({ PORT: portSchema }));

  await assertFfmpegInstalled();
  const database = await prepareDatabase(databaseUrl);
  const inbox = await startSmtpInbox(printMail);
  const dependencies = await createDependencies(database, {
    port,
    inboxUrl: inbox.url,
    audioDirectory: environment.AUDIO_DIRECTORY,
  });
  const [{ transcriber, transcriberName }] = await Promise.all([
    chooseTranscriber(environment),
    seedDatabase(dependencies),
  ]);
  const inviteCode = await getUnusedInviteCode(database, systemClock.getNow());

  const analyser = createAnalyser(llm, dependencies.logger);
  const { wakeWorker, stopWorker } = startWorker({ ...dependencies, transcriber, analyser, jobTimeoutMs }, concurrency);
  const server = await startHttpServer(createDevApp({ ...dependencies, wakeWorker }, inbox), port);
  const shutdownSignal = waitForShutdownSignal();

  const inboxUrlPath = getInboxUrlPath(databaseUrl);
  await mkdir(path.dirname(inboxUrlPath), { recursive: true });
  await writeFile(inboxUrlPath, inbox.url);
  printStartup({ port: getListeningPort(server), transcriberName, analyserName: llm?.model ?? "built-in", inviteCode });

  await shutdownSignal;
  await Promise.all([stopHttpServer(server), stopWorker(), rm(inboxUrlPath, { force: true })]);
  await Promise.all([inbox.closeInbox(), closeDatabase(database)]);
}

async function createDependencies(
  database: Database,
  { port, inboxUrl, audioDirectory }: { port: number; inboxUrl: string; audioDirectory: string },
): Promise<AppDependencies> {
  return {
    database,
    clock: systemClock,
    // Request logs would push Expo's QR code and the sign-in links off the shared terminal.
    logger: createLogger().child({}, { level: "warn" }),
    rateLimiter: createRateLimiter(database),
    mailer: createSmtpMailer({ url: inboxUrl, from: DEV_MAIL_FROM }),
    identityVerifiers: { apple: new FakeIdentityVerifier(), google: new FakeIdentityVerifier() },
    audioStore: await createAudioStore({ directory: audioDirectory }),
    audioFormats: [AAC_MP4_FORMAT, OPUS_WEBM_FORMAT],
    wakeWorker: noop,
    publicUrl: `http://localhost:${port}`,
    trustedProxyCount: 0,
  };
}

async function chooseTranscriber(
  environment: Environment,
): Promise<{ transcriber: Transcriber; transcriberName: string }> {
  const { WHISPER_URL, VOSK_MODEL_DIRECTORY = findVoskModel() } = environment;

  if (WHISPER_URL) {
    const transcriber = await createTranscriber(parseTranscriberConfig({ WHISPER_URL }));
    return { transcriber, transcriberName: `Whisper (${WHISPER_URL})` };
  }

  if (VOSK_MODEL_DIRECTORY) {
    const transcriber = await createTranscriber({ modelDirectory: VOSK_MODEL_DIRECTORY });
    return { transcriber, transcriberName: `Vosk (${path.basename(VOSK_MODEL_DIRECTORY)})` };
  }

  return {
    transcriber: new FakeTranscriber(),
    transcriberName: "sample text only (for real transcripts, unpack a Vosk model into server/models/)",
  };
}

await runMain(runDevServer);
