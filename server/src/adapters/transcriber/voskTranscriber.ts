import { readFile } from "node:fs/promises";
import { noop, times } from "lodash-es";
import PQueue from "p-queue";
import { decodeAudio } from "../../audio/decodeAudio.ts";
import { splitAtPause } from "../../audio/splitAtPause.ts";
import { formatSentences } from "./formatSentences.ts";
import { SAMPLE_RATE_HZ, type Transcriber } from "./transcriber.ts";
import { loadVoskModel, type VoskRecognizer } from "./voskLibrary.ts";

/** One per half of a recording. It leaves two of libuv's four threads for file access, DNS and cryptography. */
const RECOGNIZER_COUNT = 2;

/** A recognizer caches the decoding graph as it goes, which makes reuse fast. Replacing it bounds that cache. */
const MAX_SAMPLES_PER_RECOGNIZER = 10 * 60 * SAMPLE_RATE_HZ;

/** Synthetic speech that fills a new recognizer's cache with common words before an athlete waits on it. */
const WARM_UP_AUDIO_URL = new URL("../../../assets/warm-up.m4a", import.meta.url);
const WARM_UP_TIMEOUT_MS = 120_000;

type PooledRecognizer = { recognizer: VoskRecognizer; sampleCount: number };

/** Decodes the two halves of a recording in parallel. Concurrent calls are served in order of arrival. */
export async function createVoskTranscriber({ modelDirectory }: { modelDirectory: string }): Promise<Transcriber> {
  const model = await loadVoskModel(modelDirectory);
  const warmUpSamples = await decodeAudio(await readFile(WARM_UP_AUDIO_URL), AbortSignal.timeout(WARM_UP_TIMEOUT_MS));
  const queue = new PQueue({ concurrency: RECOGNIZER_COUNT });
  const idleRecognizers: PooledRecognizer[] = [];

  async function addWarmRecognizer(): Promise<void> {
    const recognizer = await model.createRecognizer();
    await recognizer.recognizeUtterances(warmUpSamples, AbortSignal.timeout(WARM_UP_TIMEOUT_MS));
    idleRecognizers.push({ recognizer, sampleCount: warmUpSamples.length });
  }

  async function recognizeSegment(segment: Int16Array, signal: AbortSignal): Promise<string[]> {
    const pooled = idleRecognizers.shift() ?? { recognizer: await model.createRecognizer(), sampleCount: 0 };
    let isReusable = false;

    try {
      const utterances = await pooled.recognizer.recognizeUtterances(segment, signal);
      pooled.sampleCount += segment.length;
      // An abort releases the queue slot early, so a replacement for this recognizer may exist already.
      isReusable = !signal.aborted && pooled.sampleCount < MAX_SAMPLES_PER_RECOGNIZER;
      return utterances;
    } finally {
      // If the replacement fails, the next segment creates a recognizer itself and reports the error.
      if (pooled.sampleCount >= MAX_SAMPLES_PER_RECOGNIZER && !signal.aborted)
        queue.add(addWarmRecognizer, { priority: 1 }).catch(noop);

      if (isReusable) idleRecognizers.push(pooled);
      else await pooled.recognizer.free();
    }
  }

  await Promise.all(times(RECOGNIZER_COUNT, addWarmRecognizer));

  return {
    async transcribeAudio({ samples }, signal) {
      const tasks = splitAtPause(samples).map((segment) => () => recognizeSegment(segment, signal));
      const utterancesBySegment = await queue.addAll(tasks, { signal });

      return formatSentences(utterancesBySegment.flat());
    },
  };
}
