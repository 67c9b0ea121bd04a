import { computeFrameLevels } from "./levels.ts";

const BAR_COUNT = 40;
const MAX_BAR_HEIGHT = 100;

/** About -40 dBFS. Keeps the hiss of a silent recording from being scaled up to full height. */
const MIN_PEAK_LEVEL = 300;

/** Returns `BAR_COUNT` integers from 0 to `MAX_BAR_HEIGHT`, scaled to the loudest part of `samples`. */
export function computeWaveform(samples: Int16Array): number[] {
  const levels = computeFrameLevels(samples, BAR_COUNT);
  const peakLevel = Math.max(MIN_PEAK_LEVEL, ...levels);

  return levels.map((level) => Math.round((level / peakLevel) * MAX_BAR_HEIGHT));
}
