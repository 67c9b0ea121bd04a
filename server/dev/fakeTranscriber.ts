import type { Transcriber } from "../src/adapters/transcriber/transcriber.ts";

export const SAMPLE_TRANSCRIPT =
  "This is a sample transcript, because no speech model is set up. I felt sharp in the warm-up, but I lost focus near the end.";

export class FakeTranscriber implements Transcriber {
  transcribeAudio(): Promise<string> {
    return Promise.resolve(SAMPLE_TRANSCRIPT);
  }
}
