import { createStore, del, delMany, get, keys, set } from "idb-keyval";
import type { AudioFileStore } from "../../services/audioFileStore";

const database = createStore("warmdown-audio", "files");

async function readAudio(path: string): Promise<Uint8Array<ArrayBuffer> | null> {
  return (await get<Uint8Array<ArrayBuffer>>(path, database)) ?? null;
}

export const browserAudioFileStore: AudioFileStore = {
  readAudio,
  async importRecording(sourceUri, path) {
    const response = await fetch(sourceUri);
    const audio = new Uint8Array(await response.arrayBuffer());
    await set(path, audio, database);
    return audio.length;
  },
  writeAudio: (path, audio) => set(path, audio, database),
  async getPlaybackUri(path) {
    const audio = await readAudio(path);
    return audio && URL.createObjectURL(new Blob([audio]));
  },
  deleteAudio: (path) => del(path, database),
  async deleteDirectory(directoryPath) {
    const paths = await keys<string>(database);
    await delMany(
      paths.filter((path) => path.startsWith(`${directoryPath}/`)),
      database,
    );
  },
};
