import type { AudioRecorder, Recording } from "../../services/audioRecorder";
import { FakePermission } from "./FakePermission";
import type { MemoryAudioFileStore } from "./MemoryAudioFileStore";

const OUTPUT_PATH = "recorder-output.m4a";

export class FakeAudioRecorder extends FakePermission implements AudioRecorder {
  /** Set to false during a recording to simulate a phone call. */
  isRecording = false;
  levelDb = -20;
  output = new Uint8Array([1, 2, 3]);
  private readonly fileStore: MemoryAudioFileStore;

  constructor(fileStore: MemoryAudioFileStore) {
    super();
    this.fileStore = fileStore;
  }

  async startRecording(): Promise<Recording> {
    const startTime = Date.now();
    this.isRecording = true;

    return {
      getStatus: () => ({ isRecording: this.isRecording, durationMs: Date.now() - startTime, levelDb: this.levelDb }),
      stop: async () => {
        this.isRecording = false;
        await this.fileStore.writeAudio(OUTPUT_PATH, this.output);
        return OUTPUT_PATH;
      },
    };
  }
}
