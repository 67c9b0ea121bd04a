import { quantile } from "simple-statistics";
import { SAMPLE_RATE_HZ } from "../adapters/transcriber/transcriber.ts";
import { computeFrameLevels } from "./levels.ts";

const FRAME_SAMPLE_COUNT = 0.1 * SAMPLE_RATE_HZ;
const MIN_ACTIVE_FRAME_COUNT = 4;
const NOISE_FLOOR_QUANTILE = 0.1;

/** 3.5 dB. Low, because missing real speech loses an entry's words while passing noise only costs a request. */
const MIN_SIGNAL_TO_NOISE_RATIO = 1.5;

/** About -70 dBFS. */
const MIN_ACTIVE_LEVEL = 10;

/** Returns false for silence and steady noise, whose level never rises above its own floor. */
export function hasVoiceActivity(samples: Int16Array): boolean {
  const frameCount = Math.floor(samples.length / FRAME_SAMPLE_COUNT);
  if (frameCount < MIN_ACTIVE_FRAME_COUNT) return false;

  // The first difference is a high-pass filter. It removes wind rumble, whose level varies as much as speech does.
  const filteredSamples = samples.map((sample, index) => (sample - (samples[index - 1] ?? sample)) / 2);
  const levels = computeFrameLevels(filteredSamples, frameCount);
  const threshold = Math.max(MIN_ACTIVE_LEVEL, quantile(levels, NOISE_FLOOR_QUANTILE) * MIN_SIGNAL_TO_NOISE_RATIO);

  return levels.filter((level) => level > threshold).length >= MIN_ACTIVE_FRAME_COUNT;
}
