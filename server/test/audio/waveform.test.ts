import { describe, expect, it } from "vitest";
import { computeWaveform } from "../../src/audio/waveform.ts";

describe("computeWaveform", () => {
  it("scales 40 bars to the loudest part of the recording", () => {
    const samples = new Int16Array(4_000).fill(-8_000, 0, 2_000).fill(2_000, 2_000);

    const waveform = computeWaveform(samples);

    expect(waveform).toEqual([...Array(20).fill(100), ...Array(20).fill(25)]);
  });

  it.each([
    ["no samples", new Int16Array(0)],
    ["silence", new Int16Array(4_000)],
    ["faint hiss", new Int16Array(4_000).fill(1)],
  ])("is flat for %s", (_description, samples) => {
    expect(computeWaveform(samples)).toEqual(Array(40).fill(0));
  });
});
