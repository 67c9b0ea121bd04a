import { randomUUID } from "node:crypto";
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import path from "node:path";
import type { AudioStore, StoredAudio } from "./audioStore.ts";

/** Resolves to null when `operation` fails because its path does not exist. */
async function ignoreMissingPath<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === "ENOENT") return null;
    throw error;
  }
}

/** Stores each recording as a file under `directory`, readable by the server's system user only. */
export function createDiskAudioStore(directory: string): AudioStore {
  const rootDirectory = path.resolve(directory);

  function resolveKey(key: string): string {
    const filePath = path.resolve(rootDirectory, key);
    if (!filePath.startsWith(rootDirectory + path.sep)) {
      throw new Error(`audio key "${key}" resolves outside the audio directory`);
    }
    return filePath;
  }

  async function* listFiles(parentDirectory: string): AsyncIterable<StoredAudio> {
    for (const name of (await ignoreMissingPath(readdir(parentDirectory))) ?? []) {
      const childPath = path.join(parentDirectory, name);
      const stats = await ignoreMissingPath(stat(childPath));

      if (stats?.isDirectory()) {
        yield* listFiles(childPath);
      } else if (stats) {
        yield { key: path.relative(rootDirectory, childPath).replaceAll(path.sep, "/"), modifiedAt: stats.mtime };
      }
    }
  }

  return {
    async putAudio(key, audio) {
      const filePath = resolveKey(key);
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
      await rm(resolveKey(key), { force: true });
    },

    listAudio(userId) {
      return listFiles(userId === undefined ? rootDirectory : resolveKey(userId));
    },
  };
}
