import type { AudioFileStore } from "../../services/audioFileStore";

export class MemoryAudioFileStore implements AudioFileStore {
  readonly files = new Map<string, Uint8Array<ArrayBuffer>>();

  async importRecording(sourceUri: string, path: string): Promise<number> {
    const audio = this.files.get(sourceUri);
    if (!audio) {
      throw new Error(`no file at sourceUri ${sourceUri}`);
    }

    this.files.delete(sourceUri);
    this.files.set(path, audio);
    return audio.length;
  }

  async readAudio(path: string): Promise<Uint8Array<ArrayBuffer> | null> {
    return this.files.get(path) ?? null;
  }

  async writeAudio(path: string, audio: Uint8Array<ArrayBuffer>): Promise<void> {
    this.files.set(path, audio);
  }

  async getPlaybackUri(path: string): Promise<string | null> {
    return this.files.has(path) ? `memory://${path}` : null;
  }

  async deleteAudio(path: string): Promise<void> {
    this.files.delete(path);
  }

  async deleteDirectory(directoryPath: string): Promise<void> {
    [...this.files.keys()]
      .filter((path) => path.startsWith(`${directoryPath}/`))
      .forEach((path) => this.files.delete(path));
  }
}
