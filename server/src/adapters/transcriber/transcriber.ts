export const SAMPLE_RATE_HZ = 16_000;

type TranscriptionInput = {
  /** Mono PCM at `SAMPLE_RATE_HZ`. */
  samples: Int16Array;
  /** Terms of the entry's sport, for engines that accept a vocabulary hint. */
  vocabulary: string[];
};

export interface Transcriber {
  /** Resolves to the recognised text, which is empty when there is no intelligible speech. Rejects when `signal` aborts. */
  transcribeAudio(input: TranscriptionInput, signal: AbortSignal): Promise<string>;
}
