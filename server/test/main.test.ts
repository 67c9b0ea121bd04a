import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { expect, it, onTestFinished } from "vitest";
import { getMailVariables } from "./support/operator.ts";
import { createClient, startTestServer } from "./support/server.ts";

const server = await startTestServer();

function spawnServer(variables = {}) {
  const child = spawn(process.execPath, ["--import", "tsx", "src/main.ts"], {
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
  onTestFinished(() => child.kill("SIGKILL"));

  return child;
}

async function waitForServerUrl(child) {
  const [firstLogLine] = await once(createInterface(child.stdout), "line");

  return `http://127.0.0.1:${JSON.parse(firstLogLine).port}`;
}

it("mails sign-in links with the configured PUBLIC_URL through SMTP_URL", async () => {
  const url = await waitForServerUrl(spawnServer());

  await createClient({ url }).post("/auth/email").send({ email: "athlete@example.com" }).expect(202);

  expect(server.inbox.listMail("athlete@example.com")[0].text).toContain("https://api.example.com/auth/link#token=");
});

it("exits with status 0 on SIGTERM", async () => {
  const child = spawnServer();
  await waitForServerUrl(child);

  child.kill("SIGTERM");

  expect(await once(child, "exit")).toEqual([0, null]);
});

it("exits with status 1 and names a missing variable", async () => {
  const child = spawnServer({ SMTP_URL: "" });

  const [stderr, [exitCode]] = await Promise.all([text(child.stderr), once(child, "exit")]);

  expect(stderr).toBe("SMTP_URL is not set.\n");
  expect(exitCode).toBe(1);
});
