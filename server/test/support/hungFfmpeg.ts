import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { attempt } from "lodash-es";
import { vi } from "vitest";
import { createTemporaryDirectory } from "./files.ts";
import { waitUntil } from "./waiting.ts";

/** Puts an `ffmpeg` on PATH that produces nothing and ignores SIGTERM, until `vi.unstubAllEnvs` or the test's end. */
export async function stubHungFfmpeg() {
  const directory = await createTemporaryDirectory();
  const pidPath = path.join(directory, "pid");
  const script = `#!/bin/sh\ntrap '' TERM\necho $$ > "${pidPath}"\nexec sleep 300\n`;

  await writeFile(pidPath, "");
  await writeFile(path.join(directory, "ffmpeg"), script, { mode: 0o700 });
  vi.stubEnv("PATH", `${directory}${path.delimiter}${process.env.PATH}`);

  return { waitForPid: () => waitUntil(async () => Number(await readFile(pidPath, "utf8"))) };
}

export function isProcessRunning(pid: number) {
  return attempt(() => process.kill(pid, 0)) === true;
}
