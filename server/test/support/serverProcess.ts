import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { onTestFinished } from "vitest";
import { getMailVariables } from "./operator.ts";
import type { TestServer } from "./server.ts";

/** Runs the production entry point on the test server's database, audio directory and inbox, until the test ends. */
export function spawnServerProcess(server: TestServer, variables = {}) {
  const child = spawn(process.execPath, ["--import", "tsx", "main.ts"], {
    // Outside the package root, where a developer's .env would add settings.
    cwd: new URL("../../src", import.meta.url),
    env: {
      PATH: process.env.PATH,
      PROCESS_ROLE: "api",
      PORT: "0",
      DATABASE_URL: server.databaseUrl,
      PUBLIC_URL: "https://api.example.com",
      AUDIO_DIRECTORY: server.audioDirectory,
      ...getMailVariables(server),
      ...variables,
    },
  });
  const stderr = text(child.stderr);
  const exit = once(child, "close").then(async ([exitCode]) => ({ exitCode, stderr: await stderr }));

  onTestFinished(async () => {
    child.kill("SIGKILL");
    await exit;
  });

  return { child, exit };
}

/** Resolves once the process has logged its start. */
export async function startServerProcess(server: TestServer, variables = {}) {
  const { child, exit } = spawnServerProcess(server, variables);
  const logRecords = [];

  const { port } = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      const record = JSON.parse(line);
      logRecords.push(record);
      if (record.msg === "server started") resolve(record);
    });
    exit.then(({ exitCode, stderr }) => reject(new Error(`server exited with code ${exitCode}: ${stderr}`)));
  });

  function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    return exit;
  }

  return { url: `http://127.0.0.1:${port}`, logRecords, stopProcess };
}
