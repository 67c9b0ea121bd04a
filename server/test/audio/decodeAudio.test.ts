import { readdir } from "node:fs/promises";
import { describe, expect, it, vi } from "vitest";
import { AudioDecodingError, decodeAudio } from "../../src/audio/decodeAudio.ts";
import { generateAudio, NEVER_ABORTED, SPOKEN_ENTRY } from "../fixtures/audioFixtures.ts";
import { createTemporaryDirectory } from "../support/files.ts";
import { isProcessRunning, stubHungFfmpeg } from "../support/hungFfmpeg.ts";

describe("decodeAudio", () => {
  it("converts 44.1 kHz stereo to 16 kHz mono", async () => {
    const audio = generateAudio({ durationSec: 4, options: "-c:a aac -ac 2 -ar 44100" });

    const samples = await decodeAudio(audio, NEVER_ABORTED);

    expect(samples.length / 16_000).toBeCloseTo(4, 1);
  });

  it("rejects input that is not audio with AudioDecodingError", async () => {
    const decoding = decodeAudio(Buffer.from("not audio"), NEVER_ABORTED);

    await expect(decoding).rejects.toThrow(AudioDecodingError);
  });

  it.each([
    ["success", SPOKEN_ENTRY, "fulfilled"],
    ["failure", Buffer.from("not audio"), "rejected"],
  ])("leaves no temporary file after a %s", async (_outcome, audio, expectedStatus) => {
    const directory = await createTemporaryDirectory();
    vi.stubEnv("TMPDIR", directory);

    const [result] = await Promise.allSettled([decodeAudio(audio, NEVER_ABORTED)]);

    expect(result.status).toBe(expectedStatus);
    expect(await readdir(directory)).toEqual([]);
  });

  it("kills a hung ffmpeg when the signal aborts", async () => {
    const ffmpeg = await stubHungFfmpeg();
    const controller = new AbortController();
    const decoding = decodeAudio(SPOKEN_ENTRY, controller.signal);
    const pid = await ffmpeg.waitForPid();

    controller.abort();

    await expect(decoding).rejects.toThrow("SIGKILL");
    expect(isProcessRunning(pid)).toBe(false);
  });
});
