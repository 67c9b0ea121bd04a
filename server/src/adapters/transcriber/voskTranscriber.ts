import PQueue from "p-queue";
import { splitAtPause } from "../../audio/splitAtPause.ts";
import { formatSentences } from "./formatSentences.ts";
import { SAMPLE_RATE_HZ, type Transcriber } from "./transcriber.ts";
import { loadVoskModel, type VoskRecognizer } from "./voskLibrary.ts";

/** One per half of a recording. It leaves two of libuv's four threads for file access, DNS and cryptography. */
const RECOGNIZER_COUNT = 2;

/** A recognizer caches the decoding graph as it goes, which makes reuse fast. Replacing it bounds that cache. */
const MAX_SAMPLES_PER_RECOGNIZER = 15 * 60 * SAMPLE_RATE_HZ;

type PooledRecognizer = { recognizer: VoskRecognizer; sampleCount: number };

/** Decodes the two halves of a recording in parallel. Concurrent calls are served in order of arrival. */
export async function createVoskTranscriber({ modelDirectory }: { modelDirectory: string }): Promise<Transcriber> {
  const model = await loadVoskModel(modelDirectory);
  const queue = new PQueue({ concurrency: RECOGNIZER_COUNT });
  const idleRecognizers: PooledRecognizer[] = [];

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
      if (isReusable) idleRecognizers.push(pooled);
      else await pooled.recognizer.free();
    }
  }

  return {
    async transcribeAudio({ samples }, signal) {
      const tasks = splitAtPause(samples).map((segment) => () => recognizeSegment(segment, signal));
      const utterancesBySegment = await queue.addAll(tasks, { signal });

      return formatSentences(utterancesBySegment.flat());
    },
  };
}
