import { afterEach, describe, expect, it, vi } from "vitest";
import { OPUS_WEBM_FORMAT } from "../../dev/opusFormat.ts";
import { AAC_MP4_FORMAT } from "../../src/audio/formats.ts";
import { inspectAudio } from "../../src/audio/inspectAudio.ts";
import { BROWSER_RECORDING, generateAudio, SPOKEN_ENTRY } from "../fixtures/audioFixtures.ts";

const PRODUCTION_FORMATS = [AAC_MP4_FORMAT];
const DEVELOPMENT_FORMATS = [AAC_MP4_FORMAT, OPUS_WEBM_FORMAT];

afterEach(() => vi.unstubAllEnvs());

describe("inspectAudio", () => {
  it("accepts AAC in MP4 and measures its duration", async () => {
    const inspection = await inspectAudio(SPOKEN_ENTRY, PRODUCTION_FORMATS);

    expect(inspection).toEqual({ isValid: true, format: AAC_MP4_FORMAT, durationSec: expect.closeTo(8.3, 1) });
  });

  it("accepts the 64-bit media box size that Android writes", async () => {
    // ffmpeg reserves an 8-byte "free" box before "mdat", which is the room that a 64-bit size needs.
    const audio = Buffer.from(SPOKEN_ENTRY);
    const offset = audio.indexOf("free") - 4;
    const size = audio.readUInt32BE(offset + 8) + 8;
    audio.writeUInt32BE(1, offset);
    audio.write("mdat", offset + 4);
    audio.writeBigUInt64BE(BigInt(size), offset + 8);

    const inspection = await inspectAudio(audio, PRODUCTION_FORMATS);

    expect(inspection.isValid).toBe(true);
  });

  it.each([
    [2.3, { isValid: false, code: "audio_too_short" }],
    [2.5, { isValid: true }],
    [61.9, { isValid: true }],
    [62.2, { isValid: false, code: "audio_too_long" }],
    [300, { isValid: false, code: "audio_too_long" }],
  ])("gives a recording of %d s the result %j", async (durationSec, expected) => {
    const audio = generateAudio({ source: "anullsrc", durationSec });

    const inspection = await inspectAudio(audio, PRODUCTION_FORMATS);

    expect(inspection).toMatchObject(expected);
  });

  it.each([
    ["an empty body", () => Buffer.alloc(0)],
    ["text", () => Buffer.from("This is not a recording.")],
    ["WAV", () => generateAudio({ options: "-c:a pcm_s16le", extension: "wav" })],
    ["AAC without a container", () => generateAudio({ extension: "aac" })],
    ["ALAC in MP4", () => generateAudio({ options: "-c:a alac" })],
    [
      "video without audio",
      () => generateAudio({ source: "color=size=16x16", options: "-c:v mpeg4", extension: "mp4" }),
    ],
    ["corrupt AAC frames", () => Buffer.from(SPOKEN_ENTRY).fill(0x55, 5_000, 20_000)],
    ["a format that is not accepted", () => BROWSER_RECORDING],
  ])("refuses %s as invalid", async (_description, createAudio) => {
    const inspection = await inspectAudio(createAudio(), PRODUCTION_FORMATS);

    expect(inspection).toMatchObject({ isValid: false, code: "audio_invalid" });
  });

  it.each([
    ["end", () => SPOKEN_ENTRY],
    ["start", () => generateAudio({ options: "-c:a aac -b:a 32k -movflags faststart" })],
  ])("refuses every truncation of an MP4 with its index at the %s", async (_position, createAudio) => {
    const audio = createAudio();

    const codes = new Set();
    for (let byteCount = 0; byteCount < audio.length; byteCount += 1) {
      codes.add((await inspectAudio(audio.subarray(0, byteCount), PRODUCTION_FORMATS)).code);
    }

    expect([...codes]).toEqual(["audio_invalid"]);
  });

  it("accepts Chromium's recording when Opus is an accepted format", async () => {
    const inspection = await inspectAudio(BROWSER_RECORDING, DEVELOPMENT_FORMATS);

    expect(inspection).toMatchObject({ isValid: true, format: OPUS_WEBM_FORMAT });
  });

  it("measures a WebM stream whose header has no duration", async () => {
    const audio = generateAudio({ durationSec: 5, options: "-c:a libopus -live 1", extension: "webm" });

    const inspection = await inspectAudio(audio, DEVELOPMENT_FORMATS);

    expect(inspection).toMatchObject({ isValid: true, durationSec: expect.closeTo(5, 1) });
  });

  it("refuses a truncated WebM recording", async () => {
    const inspection = await inspectAudio(BROWSER_RECORDING.subarray(0, 20_000), DEVELOPMENT_FORMATS);

    expect(inspection).toMatchObject({ isValid: false, code: "audio_invalid" });
  });

  it("throws when ffmpeg is not installed", async () => {
    vi.stubEnv("PATH", "/nonexistent");

    const inspection = inspectAudio(SPOKEN_ENTRY, PRODUCTION_FORMATS);

    await expect(inspection).rejects.toThrow("ffmpeg did not complete: ENOENT");
  });
});
