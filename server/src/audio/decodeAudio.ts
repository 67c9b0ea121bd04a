import { execFile } from "node:child_process";
import { SAMPLE_RATE_HZ } from "../adapters/transcriber/transcriber.ts";
import { runWithTemporaryAudio } from "./temporaryAudio.ts";

/** Just above the longest accepted recording, so that an hour of highly compressed audio costs no more than a minute. */
const MAX_DECODED_SEC = 63;
const MAX_OUTPUT_BYTES = (MAX_DECODED_SEC + 1) * SAMPLE_RATE_HZ * Int16Array.BYTES_PER_ELEMENT;

/** Exit codes that say nothing about the input: a missing shared library, and a handled SIGINT or SIGTERM. */
const ENVIRONMENT_EXIT_CODES = [127, 255];

/** The Matroska demuxer logs this and still exits with code 0. */
const TRUNCATION_MESSAGE = "File ended prematurely";

/** ffmpeg ran and rejected the input. */
export class AudioDecodingError extends Error {
  override name = "AudioDecodingError";
}

function buildArguments(inputPath: string, codec: string | undefined): string[] {
  return [
    ["-nostdin", "-xerror", "-v", "error"],
    ["-protocol_whitelist", "file", "-format_whitelist", "mov,matroska"],
    codec ? ["-codec_whitelist", codec] : [],
    ["-i", inputPath, "-vn"],
    // Timestamps are renumbered so that the duration limit counts samples, whatever the container claims.
    ["-af", "asetpts=N/SR/TB", "-t", String(MAX_DECODED_SEC)],
    ["-ac", "1", "-ar", String(SAMPLE_RATE_HZ), "-f", "s16le", "pipe:1"],
  ].flat();
}

function runFfmpeg(ffmpegArguments: string[], signal: AbortSignal): Promise<Buffer> {
  signal.throwIfAborted();

  return new Promise((resolve, reject) => {
    const options = { encoding: "buffer", maxBuffer: MAX_OUTPUT_BYTES, killSignal: "SIGKILL" } as const;
    const ffmpeg = execFile("ffmpeg", ffmpegArguments, options, (error, stdout, stderr) => {
      signal.removeEventListener("abort", killFfmpeg);

      if (stderr.includes(TRUNCATION_MESSAGE)) {
        reject(new AudioDecodingError("ffmpeg found the input truncated"));
      } else if (!error) {
        resolve(stdout);
      } else if (typeof error.code === "number" && !ENVIRONMENT_EXIT_CODES.includes(error.code)) {
        reject(new AudioDecodingError(`ffmpeg exited with code ${error.code}: ${stderr.toString().trim()}`));
      } else {
        reject(new Error(`ffmpeg did not complete: ${error.code ?? error.signal}`, { cause: signal.reason ?? error }));
      }
    });

    // execFile's own `signal` option sends SIGTERM whatever `killSignal` is, and a hung ffmpeg ignores SIGTERM.
    function killFfmpeg(): void {
      ffmpeg.kill("SIGKILL");
    }
    signal.addEventListener("abort", killFfmpeg);
  });
}

/**
 * Decodes up to `MAX_DECODED_SEC` of `audio` to mono PCM at `SAMPLE_RATE_HZ`.
 * Rejects with `AudioDecodingError` when `audio` is corrupt, or is not encoded with `codec` if one is given.
 */
export async function decodeAudio(audio: Buffer, signal: AbortSignal, codec?: string): Promise<Int16Array> {
  // A phone writes the MP4 index at the end of the file, so ffmpeg needs a seekable input and not a pipe.
  const pcm = await runWithTemporaryAudio(audio, (inputPath) => runFfmpeg(buildArguments(inputPath, codec), signal));

  return new Int16Array(new Uint8Array(pcm).buffer);
}
