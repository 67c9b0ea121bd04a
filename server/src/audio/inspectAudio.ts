import { availableParallelism } from "node:os";
import PQueue from "p-queue";
import { SAMPLE_RATE_HZ } from "../adapters/transcriber/transcriber.ts";
import { AudioDecodingError, decodeAudio } from "./decodeAudio.ts";
import type { AudioFormat } from "./formats.ts";

const MIN_DURATION_SEC = 2.5;
const MAX_DURATION_SEC = 62;
const INSPECTION_TIMEOUT_MS = 10_000;

/** Unbounded, a burst of uploads would start enough ffmpeg processes to slow every other request. */
const inspectionQueue = new PQueue({ concurrency: Math.ceil(availableParallelism() / 2) });

const REJECTION_MESSAGES = {
  audio_invalid: "That recording is damaged or in a format we can't read.",
  audio_too_short: "That recording is shorter than 3 seconds.",
  audio_too_long: "That recording is longer than a minute.",
};

type RejectionCode = keyof typeof REJECTION_MESSAGES;

type AudioInspection =
  | { isValid: true; format: AudioFormat; durationSec: number }
  | { isValid: false; code: RejectionCode; message: string };

function createRejection(code: RejectionCode): AudioInspection {
  return { isValid: false, code, message: REJECTION_MESSAGES[code] };
}

/** Returns the duration of the decoded samples, or 0 when `audio` cannot be decoded with `codec`. */
async function measureDurationSec(audio: Buffer, codec: string): Promise<number> {
  try {
    const samples = await decodeAudio(audio, AbortSignal.timeout(INSPECTION_TIMEOUT_MS), codec);
    return samples.length / SAMPLE_RATE_HZ;
  } catch (error) {
    if (error instanceof AudioDecodingError) return 0;
    throw error;
  }
}

/** Validates an upload by its bytes. Rejects only on a server fault, such as a missing or hung ffmpeg. */
export async function inspectAudio(audio: Buffer, acceptedFormats: readonly AudioFormat[]): Promise<AudioInspection> {
  const format = acceptedFormats.find((candidate) => candidate.matchesContainer(audio));
  if (!format) return createRejection("audio_invalid");

  const durationSec = await inspectionQueue.add(() => measureDurationSec(audio, format.codec));
  if (durationSec === 0) return createRejection("audio_invalid");
  if (durationSec < MIN_DURATION_SEC) return createRejection("audio_too_short");
  if (durationSec > MAX_DURATION_SEC) return createRejection("audio_too_long");

  return { isValid: true, format, durationSec };
}
