import type { Logger } from "pino";
import type { AudioStore } from "../adapters/audioStore/audioStore.ts";
import type { Transcriber } from "../adapters/transcriber/transcriber.ts";
import type { Clock } from "../clock.ts";
import type { Database } from "../database/connection.ts";
import type { Analyser } from "../features/analysis/analyser.ts";

export type WorkerDependencies = {
  database: Database;
  clock: Clock;
  logger: Logger;
  audioStore: AudioStore;
  transcriber: Transcriber;
  analyser: Analyser;
  /** The time allowed for one attempt at a job. */
  jobTimeoutMs: number;
};
