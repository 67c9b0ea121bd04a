import { words } from "lodash-es";
import wavefile from "wavefile";
import { z } from "zod";
import { hasVoiceActivity } from "../../audio/voiceActivity.ts";
import { SAMPLE_RATE_HZ, type Transcriber } from "./transcriber.ts";
import wordLists from "./wordLists.json" with { type: "json" };

const DEFAULT_INFERENCE_PATH = "/v1/audio/transcriptions";

/** Whisper's captions for sounds: "[BLANK_AUDIO]", "(wind blowing)", "*sighs*", "♪". */
const SOUND_CAPTION_PATTERN = /\[[^\]]*\]|\([^)]*\)|\*[^*]*\*|♪/g;

const responseSchema = z.union([z.object({ text: z.string() }), z.object({ error: z.string() })]);

/** whisper.cpp keeps an omitted field's value from the previous request, so every field is always sent. */
function buildForm(samples: Int16Array, prompt: string): FormData {
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, SAMPLE_RATE_HZ, "16", samples);

  const form = new FormData();
  form.set("file", new Blob([new Uint8Array(wav.toBuffer())], { type: "audio/wav" }), "entry.wav");
  form.set("response_format", "json");
  form.set("language", "en");
  form.set("temperature", "0");
  form.set("prompt", prompt);
  return form;
}

async function readText(response: Response, signal: AbortSignal): Promise<string> {
  // A JSON syntax error quotes the body, which may be a transcript and must stay out of the logs.
  const body = responseSchema.safeParse(await response.json().catch(() => null));
  signal.throwIfAborted();

  if (!response.ok) throw new Error(`Whisper server responded with HTTP ${response.status}`);
  if (!body.success) throw new Error('Whisper server response is not JSON with a "text" field');
  // whisper.cpp 1.8.3 reports errors with HTTP 200.
  if ("error" in body.data) throw new Error(`Whisper server reported an error: ${body.data.error}`);

  return body.data.text;
}

function normalizeText(text: string): string {
  return words(text.toLowerCase()).join(" ");
}

/** Given sound without speech, Whisper tends to repeat its prompt or to produce the closing lines of a video. */
function isHallucination(transcript: string, prompt: string): boolean {
  const inventedSentences = [...wordLists.whisperHallucinations, normalizeText(prompt), ""];

  return transcript.split(/[.!?]/).every((sentence) => inventedSentences.includes(normalizeText(sentence)));
}

/** `url` is the address of a whisper.cpp server. Without a path of its own, it gets `DEFAULT_INFERENCE_PATH`. */
export function createWhisperTranscriber({ url }: { url: string }): Transcriber {
  const inferenceUrl = new URL(url);
  if (/^\/(v1\/?)?$/.test(inferenceUrl.pathname)) inferenceUrl.pathname = DEFAULT_INFERENCE_PATH;

  return {
    async transcribeAudio({ samples, vocabulary }, signal) {
      signal.throwIfAborted();
      if (!hasVoiceActivity(samples)) return "";

      const prompt = vocabulary.join(", ");
      const response = await fetch(inferenceUrl, {
        method: "POST",
        body: buildForm(samples, prompt),
        redirect: "error",
        signal,
      });
      const text = await readText(response, signal);

      const transcript = text.replace(SOUND_CAPTION_PATTERN, " ").replace(/\s+/g, " ").trim();
      return isHallucination(transcript, prompt) ? "" : transcript;
    },
  };
}
