import { expect, it } from "vitest";
import { createClient, startTestServer } from "./support/server.ts";
import { spawnServerProcess, startServerProcess } from "./support/serverProcess.ts";

const server = await startTestServer();

it("mails sign-in links with the configured PUBLIC_URL through SMTP_URL", async () => {
  const api = await startServerProcess(server);

  await createClient(api).post("/auth/email").send({ email: "athlete@example.com" }).expect(202);

  expect(server.inbox.listMail("athlete@example.com")[0].text).toContain("https://api.example.com/auth/link#token=");
});

it("exits with status 1 and names a missing variable", async () => {
  const { exit } = spawnServerProcess(server, { SMTP_URL: "" });

  expect(await exit).toEqual({ exitCode: 1, stderr: "SMTP_URL is not set.\n" });
});
