import clamp from "lodash/clamp";
import { MAX_RECORDING_SEC } from "../../constants/limits";
import type { Recording } from "../../services/audioRecorder";
import type { MeterStore } from "../../stores/meterStore";

const SAMPLE_INTERVAL_MS = 100;
const NOISE_FLOOR_DB = -55;

/** Squared, because speech fills only the top of the decibel range and would otherwise draw a flat block. */
function toLevel(levelDb: number): number {
  return clamp(1 - levelDb / NOISE_FLOOR_DB, 0, 1) ** 2;
}

/**
 * Feeds `meterStore` until `stopSignal` aborts, the time limit is reached or the system interrupts the recording.
 * Resolves to the recorded duration in milliseconds.
 */
export function monitorRecording(
  recording: Recording,
  meterStore: MeterStore,
  stopSignal: AbortSignal,
): Promise<number> {
  return new Promise((resolve) => {
    const timer = setInterval(sampleStatus, SAMPLE_INTERVAL_MS);
    let durationMs = 0;

    function sampleStatus(): void {
      const status = recording.getStatus();
      // The recorder reports 0 once it has stopped by itself.
      durationMs = clamp(status.durationMs, durationMs, MAX_RECORDING_SEC * 1000);

      meterStore.setState(({ levels }) => ({
        levels: [...levels.slice(1), toLevel(status.levelDb)],
        elapsedSec: Math.floor(durationMs / 1000),
      }));

      if (stopSignal.aborted || !status.isRecording || durationMs === MAX_RECORDING_SEC * 1000) {
        clearInterval(timer);
        stopSignal.removeEventListener("abort", sampleStatus);
        resolve(durationMs);
      }
    }

    // Timers do not run in the background, so a stop cannot wait for the next sample.
    stopSignal.addEventListener("abort", sampleStatus);
  });
}
