import { Directory, File, Paths } from "expo-file-system";

/** Paths are relative to the document directory, whose absolute location changes when iOS updates the app. */
export interface AudioFileStore {
  /** Moves the recorder's output to `path` and resolves to its size in bytes. */
  importRecording(sourceUri: string, path: string): Promise<number>;
  /** Resolves to null when `path` does not exist. */
  readAudio(path: string): Promise<Uint8Array<ArrayBuffer> | null>;
  writeAudio(path: string, audio: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves to null when `path` does not exist. */
  getPlaybackUri(path: string): Promise<string | null>;
  deleteAudio(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
}

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfExists(target: File | Directory): void {
  if (target.exists) {
    target.delete();
  }
}

export const deviceAudioFileStore: AudioFileStore = {
  async importRecording(sourceUri, path) {
    await new File(sourceUri).move(prepareFile(path));
    return getFile(path).size;
  },
  async readAudio(path) {
    const file = getFile(path);
    return file.exists ? file.bytes() : null;
  },
  async writeAudio(path, audio) {
    prepareFile(path).write(audio);
  },
  async getPlaybackUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },
  async deleteAudio(path) {
    deleteIfExists(getFile(path));
  },
  async deleteDirectory(path) {
    deleteIfExists(new Directory(Paths.document, path));
  },
};
