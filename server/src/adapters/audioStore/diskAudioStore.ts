import { randomUUID } from "node:crypto";
import { access, mkdir, readdir, readFile, rename, rm, unlink, writeFile } from "node:fs/promises";
import path from "node:path";
import type { AudioStore } from "./audioStore.ts";

/**
 * Stores each recording as a file under `directory`, readable by the server's system user only.
 * Every operation rejects while `directory` is missing, as it is when its volume is not mounted.
 */
export function createDiskAudioStore(directory: string): AudioStore {
  const rootDirectory = path.resolve(directory);

  function resolveKey(key: string): string {
    const filePath = path.resolve(rootDirectory, key);
    if (!filePath.startsWith(rootDirectory + path.sep)) {
      throw new Error(`audio key "${key}" resolves outside the audio directory`);
    }
    return filePath;
  }

  /** Resolves to null when `operation` fails because its path does not exist inside `rootDirectory`. */
  async function ignoreMissingPath<Result>(operation: Promise<Result>): Promise<Result | null> {
    try {
      return await operation;
    } catch (error) {
      const isMissingPath = error instanceof Error && "code" in error && error.code === "ENOENT";
      if (!isMissingPath) throw error;

      await access(rootDirectory);
      return null;
    }
  }

  return {
    async putAudio(key, audio) {
      const filePath = resolveKey(key);
      await access(rootDirectory);
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });

      // The temporary file is in its owner's directory, so account deletion and orphan removal find it after a crash.
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      try {
        await writeFile(temporaryPath, audio, { mode: 0o600, flush: true });
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async getAudio(key) {
      return ignoreMissingPath(readFile(resolveKey(key)));
    },

    async deleteAudio(key) {
      await ignoreMissingPath(unlink(resolveKey(key)));
    },

    async listAudioKeys(userId) {
      const fileNames = (await ignoreMissingPath(readdir(resolveKey(userId)))) ?? [];

      return fileNames.map((fileName) => `${userId}/${fileName}`);
    },
  };
}
