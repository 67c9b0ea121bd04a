import { describe, expect, it } from "vitest";
import { SAMPLE_RATE_HZ } from "../../src/adapters/transcriber/transcriber.ts";
import { splitAtPause } from "../../src/audio/splitAtPause.ts";

describe("splitAtPause", () => {
  it("splits a long recording in the centre of a pause near its middle", () => {
    const samples = new Int16Array(40 * SAMPLE_RATE_HZ).fill(5_000);
    samples.fill(0, 5 * SAMPLE_RATE_HZ, 7 * SAMPLE_RATE_HZ).fill(0, 21.8 * SAMPLE_RATE_HZ, 22.2 * SAMPLE_RATE_HZ);

    const segments = splitAtPause(samples);

    expect(segments.map((segment) => segment.length / SAMPLE_RATE_HZ)).toEqual([22, 18]);
  });

  it("keeps a short recording whole", () => {
    const segments = splitAtPause(new Int16Array(10 * SAMPLE_RATE_HZ));

    expect(segments.map((segment) => segment.length / SAMPLE_RATE_HZ)).toEqual([10]);
  });
});
