import type { ServerResponse } from "node:http";
import { buffer } from "node:stream/consumers";
import { describe, expect, it } from "vitest";
import { createWhisperTranscriber } from "../../src/adapters/transcriber/whisperTranscriber.ts";
import { decodeRecordings, generateAudio, NEVER_ABORTED, SPOKEN_ENTRY } from "../fixtures/audioFixtures.ts";
import { startStubServer } from "../support/stubServer.ts";

const speech = { samples: await decodeRecordings(SPOKEN_ENTRY), vocabulary: ["tennis", "second serve"] };

/** Starts a stand-in for whisper.cpp that records each request and answers with `sendResponse`. */
async function startWhisperServer(sendResponse: (response: ServerResponse) => void, urlPath = "") {
  const paths: string[] = [];
  const forms: FormData[] = [];
  const origin = await startStubServer(async (request, response) => {
    const headers = { "content-type": request.headers["content-type"] ?? "" };
    forms.push(await new Response(await buffer(request), { headers }).formData());
    paths.push(request.url);
    sendResponse(response);
  });

  return { paths, forms, transcriber: createWhisperTranscriber({ url: origin + urlPath }) };
}

function respondWithText(text: string) {
  return (response: ServerResponse) => response.end(JSON.stringify({ text }));
}

describe("Whisper transcriber", () => {
  it.each([
    ["", "/v1/audio/transcriptions"],
    ["/v1", "/v1/audio/transcriptions"],
    ["/inference", "/inference"],
  ])("with the URL path %j posts to %s", async (urlPath, expectedPath) => {
    const { transcriber, paths } = await startWhisperServer(respondWithText("Fine."), urlPath);

    await transcriber.transcribeAudio(speech, NEVER_ABORTED);

    expect(paths).toEqual([expectedPath]);
  });

  it("sends every decoding option, with the sport's terms as the prompt", async () => {
    const { transcriber, forms } = await startWhisperServer(respondWithText("Fine."));

    await transcriber.transcribeAudio(speech, NEVER_ABORTED);

    expect(Object.fromEntries(forms[0])).toMatchObject({
      response_format: "json",
      language: "en",
      temperature: "0",
      prompt: "tennis, second serve",
    });
  });

  it("sends the samples as a 16 kHz WAV file", async () => {
    const { transcriber, forms } = await startWhisperServer(respondWithText("Fine."));

    await transcriber.transcribeAudio(speech, NEVER_ABORTED);

    const wav = Buffer.from(await forms[0].get("file").arrayBuffer());
    expect(wav.toString("latin1", 8, 12)).toBe("WAVE");
    expect(wav.readUInt32LE(24)).toBe(16_000);
    expect(wav.subarray(44).equals(Buffer.from(speech.samples.buffer))).toBe(true);
  });

  it.each([
    [" I slept badly.\n My serve held up.\n", "I slept badly. My serve held up."],
    [" (wind blowing) Good run. [BLANK_AUDIO]", "Good run."],
    [" Good run. Thank you.", "Good run. Thank you."],
    [" [BLANK_AUDIO]\n", ""],
    [" Thank you. Thanks for watching!", ""],
    [" Tennis, second serve.", ""],
  ])("turns the reply %j into the transcript %j", async (text, expected) => {
    const { transcriber } = await startWhisperServer(respondWithText(text));

    const transcript = await transcriber.transcribeAudio(speech, NEVER_ABORTED);

    expect(transcript).toBe(expected);
  });

  it.each([
    ["silence", "anullsrc"],
    ["white noise", "anoisesrc=color=white:seed=1"],
    ["rumble", "anoisesrc=color=brown:seed=1"],
  ])("returns an empty transcript for %s, whatever the server would invent", async (_description, source) => {
    const { transcriber } = await startWhisperServer(respondWithText("An invented sentence."));
    const samples = await decodeRecordings(generateAudio({ source }));

    const transcript = await transcriber.transcribeAudio({ ...speech, samples }, NEVER_ABORTED);

    expect(transcript).toBe("");
  });

  it("transcribes quiet speech over steady noise", async () => {
    const { transcriber } = await startWhisperServer(respondWithText("I slept badly."));
    const noise = await decodeRecordings(generateAudio({ source: "anoisesrc=color=pink:amplitude=0.01:seed=1" }));
    const samples = noise.map((sample, index) => sample + speech.samples[index] / 20);

    const transcript = await transcriber.transcribeAudio({ ...speech, samples }, NEVER_ABORTED);

    expect(transcript).toBe("I slept badly.");
  });

  it.each([
    [200, '{"error":"failed to read audio data"}', "Whisper server reported an error: failed to read audio data"],
    [500, "Internal Server Error", "Whisper server responded with HTTP 500"],
    [200, "I slept badly.", 'Whisper server response is not JSON with a "text" field'],
  ])("rejects HTTP %d with the body %s", async (status, body, expectedMessage) => {
    const { transcriber } = await startWhisperServer((response) => response.writeHead(status).end(body));

    const transcription = transcriber.transcribeAudio(speech, NEVER_ABORTED);

    await expect(transcription).rejects.toThrow(new Error(expectedMessage));
  });

  it.each([
    ["before its headers", () => undefined],
    ["inside its body", (response: ServerResponse) => response.write('{"text":')],
  ])("times out when the server hangs %s", async (_position, sendResponse) => {
    const { transcriber } = await startWhisperServer(sendResponse);

    const transcription = transcriber.transcribeAudio(speech, AbortSignal.timeout(300));

    await expect(transcription).rejects.toThrow("timeout");
  });
});
