import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { AudioDecodingError, decodeAudio } from "../../src/audio/decodeAudio.ts";
import { generateAudio, NEVER_ABORTED, SPOKEN_ENTRY } from "../fixtures/audioFixtures.ts";

let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "warmdown-test-"));
});

afterEach(async () => {
  vi.unstubAllEnvs();
  await rm(directory, { recursive: true });
});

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
    vi.stubEnv("TMPDIR", directory);

    const [result] = await Promise.allSettled([decodeAudio(audio, NEVER_ABORTED)]);

    expect(result.status).toBe(expectedStatus);
    expect(await readdir(directory)).toEqual([]);
  });

  it("kills a hung ffmpeg when the signal aborts", async () => {
    const pidPath = path.join(directory, "pid");
    const script = `#!/bin/sh\ntrap '' TERM\necho $$ > "${pidPath}.tmp"\nmv "${pidPath}.tmp" "${pidPath}"\nexec sleep 120\n`;
    await writeFile(path.join(directory, "ffmpeg"), script, { mode: 0o700 });
    vi.stubEnv("PATH", `${directory}${path.delimiter}${process.env.PATH}`);
    const controller = new AbortController();
    const decoding = decodeAudio(SPOKEN_ENTRY, controller.signal);
    const pid = Number(await vi.waitFor(() => readFile(pidPath, "utf8"), { timeout: 10_000 }));

    controller.abort();

    await expect(decoding).rejects.toThrow("SIGKILL");
    expect(() => process.kill(pid, 0)).toThrow("ESRCH");
  });
});
