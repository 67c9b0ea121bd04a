import { randomUUID } from "node:crypto";
import { readdir, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { HOUR_MS } from "../clock.ts";

const FILE_NAME_PREFIX = "warmdown-decode-";

/** Runs `task` with the path of a file that holds `audio`, and then deletes the file. */
export async function runWithTemporaryAudio<Result>(
  audio: Buffer,
  task: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const filePath = path.join(tmpdir(), `${FILE_NAME_PREFIX}${randomUUID()}`);
  try {
    await writeFile(filePath, audio, { flag: "wx", mode: 0o600 });
    return await task(filePath);
  } finally {
    await rm(filePath, { force: true });
  }
}

/** Deletes the temporary recordings that a killed process left on this machine. */
export async function deleteStaleTemporaryAudio(): Promise<void> {
  const fileNames = (await readdir(tmpdir())).filter((fileName) => fileName.startsWith(FILE_NAME_PREFIX));

  // A listed file may be gone already, or belong to another system user.
  await Promise.allSettled(fileNames.map((fileName) => deleteFileIfStale(path.join(tmpdir(), fileName))));
}

async function deleteFileIfStale(filePath: string): Promise<void> {
  const { mtimeMs } = await stat(filePath);

  if (Date.now() - mtimeMs > HOUR_MS) await rm(filePath);
}
