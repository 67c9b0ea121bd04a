import { setTimeout } from "node:timers/promises";
import { beforeEach, describe, expect, it } from "vitest";
import { SAMPLE_RATE_HZ, type Transcriber } from "../../src/adapters/transcriber/transcriber.ts";
import { createVoskTranscriber } from "../../src/adapters/transcriber/voskTranscriber.ts";
import {
  decodeRecordings,
  generateAudio,
  NEVER_ABORTED,
  SECOND_SPEAKER,
  SPOKEN_ENTRY,
} from "../fixtures/audioFixtures.ts";

const TENNIS_TRANSCRIPT =
  "I slept badly last night. I felt very nervous before the tennis match and I rushed my second serve.";
const SWIMMING_TRANSCRIPT = "We went swimming early this morning. Breathing was easy and the water was warm.";

const modelDirectory = process.env.VOSK_MODEL_DIRECTORY ?? "";
let transcriber: Transcriber;

function transcribeSamples(samples: Int16Array, signal = NEVER_ABORTED) {
  return transcriber.transcribeAudio({ samples, vocabulary: [] }, signal);
}

beforeEach(async ({ skip }) => {
  skip(modelDirectory === "", "VOSK_MODEL_DIRECTORY is not set");
  transcriber ??= await createVoskTranscriber({ modelDirectory });
});

describe("Vosk transcriber", () => {
  it("transcribes speech as sentences", async () => {
    const samples = await decodeRecordings(SPOKEN_ENTRY);

    const transcript = await transcribeSamples(samples);

    expect(transcript).toBe(TENNIS_TRANSCRIPT);
  });

  it("keeps the order of a recording that is decoded in two halves", async () => {
    const samples = await decodeRecordings(SPOKEN_ENTRY, SPOKEN_ENTRY, SECOND_SPEAKER, SECOND_SPEAKER);

    const transcript = await transcribeSamples(samples);

    expect(transcript.match(/nervous|morning/g)).toEqual(["nervous", "nervous", "morning", "morning"]);
  });

  it.each([
    ["silence", "anullsrc"],
    ["white noise", "anoisesrc=color=white:seed=1"],
    ["rumble", "anoisesrc=color=brown:seed=1"],
  ])("returns an empty transcript for %s", async (_description, source) => {
    const samples = await decodeRecordings(generateAudio({ source }));

    const transcript = await transcribeSamples(samples);

    expect(transcript).toBe("");
  });

  it("gives each concurrent call its own transcript", async () => {
    const tennis = await decodeRecordings(SPOKEN_ENTRY);
    const swimming = await decodeRecordings(SECOND_SPEAKER);

    const transcripts = await Promise.all(
      [tennis, swimming, tennis, swimming].map((samples) => transcribeSamples(samples)),
    );

    expect(transcripts).toEqual([TENNIS_TRANSCRIPT, SWIMMING_TRANSCRIPT, TENNIS_TRANSCRIPT, SWIMMING_TRANSCRIPT]);
  });

  it("carries no words over from recordings that end mid-sentence", async () => {
    const unfinished = (await decodeRecordings(SPOKEN_ENTRY)).subarray(0, 5 * SAMPLE_RATE_HZ);
    await Promise.all([transcribeSamples(unfinished), transcribeSamples(unfinished)]);

    const transcript = await transcribeSamples(await decodeRecordings(SECOND_SPEAKER));

    expect(transcript).toBe(SWIMMING_TRANSCRIPT);
  });

  it("carries no words over from an aborted transcription", async () => {
    const controller = new AbortController();
    const aborted = transcribeSamples(await decodeRecordings(...Array(7).fill(SPOKEN_ENTRY)), controller.signal);
    await setTimeout(50);
    controller.abort();
    await expect(aborted).rejects.toThrow("aborted");

    const transcript = await transcribeSamples(await decodeRecordings(SECOND_SPEAKER));

    expect(transcript).toBe(SWIMMING_TRANSCRIPT);
  });

  it("names the setting when the directory holds no model", async () => {
    const creation = createVoskTranscriber({ modelDirectory: import.meta.dirname });

    await expect(creation).rejects.toThrow("VOSK_MODEL_DIRECTORY");
  });
});
