import { execFile } from "node:child_process";
import { access, constants, mkdir } from "node:fs/promises";
import { promisify } from "node:util";
import type { Logger } from "pino";
import type { Clock } from "../clock.ts";
import type { ApiConfig, AudioStoreConfig, LlmConfig, TranscriberConfig } from "../config.ts";
import type { Analyser } from "../features/analysis/analyser.ts";
import { createBuiltInAnalyser } from "../features/analysis/builtInAnalyser.ts";
import { createLlmAnalyser } from "../features/analysis/llm/llmAnalyser.ts";
import { describeCause, UsageError } from "../process.ts";
import type { AudioStore } from "./audioStore/audioStore.ts";
import { createDiskAudioStore } from "./audioStore/diskAudioStore.ts";
import { createS3AudioStore } from "./audioStore/s3AudioStore.ts";
import { APPLE_ID_URL, createAppleVerifier } from "./identityVerifier/appleVerifier.ts";
import { createGoogleVerifier, GOOGLE_KEY_SET_URL } from "./identityVerifier/googleVerifier.ts";
import type { IdentityVerifiers } from "./identityVerifier/identityVerifier.ts";
import type { Transcriber } from "./transcriber/transcriber.ts";
import { createVoskTranscriber } from "./transcriber/voskTranscriber.ts";
import { createWhisperTranscriber } from "./transcriber/whisperTranscriber.ts";

export async function assertFfmpegInstalled(): Promise<void> {
  try {
    await promisify(execFile)("ffmpeg", ["-version"]);
  } catch (cause) {
    throw new UsageError(`Cannot run ffmpeg (${describeCause(cause)}). Install it and check PATH.`);
  }
}

export async function createAudioStore(config: AudioStoreConfig): Promise<AudioStore> {
  if ("bucket" in config) return createS3AudioStore(config);

  try {
    await mkdir(config.directory, { recursive: true, mode: 0o700 });
    await access(config.directory, constants.W_OK);
  } catch (cause) {
    throw new UsageError(`AUDIO_DIRECTORY is not writable: ${describeCause(cause)}`);
  }

  return createDiskAudioStore(config.directory);
}

export async function createTranscriber(config: TranscriberConfig): Promise<Transcriber> {
  if ("url" in config) return createWhisperTranscriber(config);

  try {
    return await createVoskTranscriber(config);
  } catch (cause) {
    throw new UsageError(`Cannot load the model in VOSK_MODEL_DIRECTORY: ${describeCause(cause)}`);
  }
}

export function createAnalyser(llm: LlmConfig | null, logger: Logger): Analyser {
  const builtInAnalyser = createBuiltInAnalyser();

  return llm ? createLlmAnalyser({ ...llm, fallback: builtInAnalyser, logger }) : builtInAnalyser;
}

export function createIdentityVerifiers(config: ApiConfig, clock: Clock, logger: Logger): IdentityVerifiers {
  const { apple, googleClientIds: clientIds } = config;

  return {
    apple: apple ? createAppleVerifier({ ...apple, apiUrl: APPLE_ID_URL, clock, logger }) : undefined,
    google:
      clientIds.length > 0 ? createGoogleVerifier({ keySetUrl: GOOGLE_KEY_SET_URL, clientIds, clock }) : undefined,
  };
}
