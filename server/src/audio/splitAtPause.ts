import { range, sum } from "lodash-es";
import { SAMPLE_RATE_HZ } from "../adapters/transcriber/transcriber.ts";
import { computeFrameLevels } from "./levels.ts";

/** A recognizer needs several seconds to adapt to a voice, so short halves would cost accuracy for little speed. */
const MIN_SPLIT_SAMPLE_COUNT = 20 * SAMPLE_RATE_HZ;

const FRAMES_PER_SEC = 50;
const FRAME_SAMPLE_COUNT = SAMPLE_RATE_HZ / FRAMES_PER_SEC;
const SEARCH_FRAME_COUNT = 6 * FRAMES_PER_SEC;
const PAUSE_FRAME_COUNT = 0.4 * FRAMES_PER_SEC;

/** Splits a long recording in two at the quietest moment near its middle. A short one is returned whole. */
export function splitAtPause(samples: Int16Array): Int16Array[] {
  if (samples.length < MIN_SPLIT_SAMPLE_COUNT) return [samples];

  const searchLength = SEARCH_FRAME_COUNT * FRAME_SAMPLE_COUNT;
  const searchOffset = Math.floor((samples.length - searchLength) / 2);
  const levels = computeFrameLevels(samples.subarray(searchOffset, searchOffset + searchLength), SEARCH_FRAME_COUNT);

  const windowLevels = range(SEARCH_FRAME_COUNT - PAUSE_FRAME_COUNT + 1).map((frameIndex) =>
    sum(levels.slice(frameIndex, frameIndex + PAUSE_FRAME_COUNT)),
  );
  const pauseFrameIndex = windowLevels.indexOf(Math.min(...windowLevels));
  const splitOffset = searchOffset + (pauseFrameIndex + PAUSE_FRAME_COUNT / 2) * FRAME_SAMPLE_COUNT;

  return [samples.subarray(0, splitOffset), samples.subarray(splitOffset)];
}
