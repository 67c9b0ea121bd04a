import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";
import { z } from "zod";
import { SAMPLE_RATE_HZ } from "./transcriber.ts";

/** The `vosk` package supplies these libraries. Its own binding does not build on Node 20, so koffi loads them. */
const LIBRARY_PATHS: Record<string, string> = {
  "linux-x64": "lib/linux-x86_64/libvosk.so",
  "darwin-x64": "lib/osx-universal/libvosk.dylib",
  "darwin-arm64": "lib/osx-universal/libvosk.dylib",
  "win32-x64": "lib/win-x86_64/libvosk.dll",
};

const ERROR_LOG_LEVEL = -2;

/** Vosk decodes in steps of 0.2 s, and looks for the end of an utterance once per call. */
const CHUNK_SAMPLE_COUNT = 0.2 * SAMPLE_RATE_HZ;

const resultSchema = z.object({ text: z.string() });

export type VoskRecognizer = {
  /** Returns the lowercase utterances of `samples`. Not reentrant; after a rejection the recognizer must be freed. */
  recognizeUtterances(samples: Int16Array, signal: AbortSignal): Promise<string[]>;
  free(): Promise<void>;
};

export type VoskModel = { createRecognizer(): Promise<VoskRecognizer> };

type Pointer = bigint;

/** The functions of vosk_api.h that are used. Each call runs on the libuv thread pool. */
type VoskApi = {
  setLogLevel(level: number): Promise<void>;
  createModel(modelDirectory: string): Promise<Pointer | null>;
  createRecognizer(model: Pointer, sampleRateHz: number): Promise<Pointer | null>;
  /** Resolves to 1 at the end of an utterance, 0 inside one, and -1 on failure. */
  acceptWaveform(recognizer: Pointer, samples: Int16Array, sampleCount: number): Promise<number>;
  getResult(recognizer: Pointer): Promise<string>;
  getFinalResult(recognizer: Pointer): Promise<string>;
  freeRecognizer(recognizer: Pointer): Promise<void>;
};

async function loadApi(): Promise<VoskApi> {
  const platform = `${process.platform}-${process.arch}`;
  const libraryPath = LIBRARY_PATHS[platform];
  if (!libraryPath) throw new Error(`Vosk has no library for ${platform}; set WHISPER_URL instead`);

  // Imported on demand so that a server without Vosk loads no native code.
  const { default: koffi } = await import("koffi");
  const packageDirectory = path.dirname(createRequire(import.meta.url).resolve("vosk"));
  const library = koffi.load(path.join(packageDirectory, libraryPath));

  function bindFunction<Result>(prototype: string): (...parameters: unknown[]) => Promise<Result> {
    return promisify<Result>(library.func(prototype).async);
  }

  return {
    setLogLevel: bindFunction("void vosk_set_log_level(int)"),
    createModel: bindFunction("void *vosk_model_new(const char *)"),
    createRecognizer: bindFunction("void *vosk_recognizer_new(void *, float)"),
    acceptWaveform: bindFunction("int vosk_recognizer_accept_waveform_s(void *, const int16_t *, int)"),
    getResult: bindFunction("const char *vosk_recognizer_result(void *)"),
    getFinalResult: bindFunction("const char *vosk_recognizer_final_result(void *)"),
    freeRecognizer: bindFunction("void vosk_recognizer_free(void *)"),
  };
}

async function recognizeUtterances(
  api: VoskApi,
  recognizer: Pointer,
  samples: Int16Array,
  signal: AbortSignal,
): Promise<string[]> {
  const results: string[] = [];

  for (let offset = 0; offset < samples.length; offset += CHUNK_SAMPLE_COUNT) {
    signal.throwIfAborted();
    const chunk = samples.subarray(offset, offset + CHUNK_SAMPLE_COUNT);
    const status = await api.acceptWaveform(recognizer, chunk, chunk.length);
    if (status < 0) throw new Error(`Vosk failed to decode the chunk at sample offset ${offset}`);

    // The final result discards the buffered audio and the speaker adaptation, but it does nothing directly after
    // `getResult`. The last chunk therefore always takes the final result, or its state would reach the next recording.
    if (offset + chunk.length === samples.length) {
      results.push(await api.getFinalResult(recognizer));
    } else if (status === 1) {
      results.push(await api.getResult(recognizer));
    }
  }

  return results.map((result) => resultSchema.parse(JSON.parse(result)).text).filter((text) => text !== "");
}

/** Loads the model in `modelDirectory`, which stays in memory until the process exits. */
export async function loadVoskModel(modelDirectory: string): Promise<VoskModel> {
  const api = await loadApi();
  await api.setLogLevel(ERROR_LOG_LEVEL);

  const model = await api.createModel(modelDirectory);
  if (!model) throw new Error(`VOSK_MODEL_DIRECTORY "${modelDirectory}" does not contain a Vosk model`);

  return {
    async createRecognizer() {
      const recognizer = await api.createRecognizer(model, SAMPLE_RATE_HZ);
      if (!recognizer) throw new Error(`Vosk failed to create a recognizer for the model in "${modelDirectory}"`);

      return {
        recognizeUtterances: (samples, signal) => recognizeUtterances(api, recognizer, samples, signal),
        free: () => api.freeRecognizer(recognizer),
      };
    },
  };
}
