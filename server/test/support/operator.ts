import { DEV_MAIL_FROM } from "../../dev/smtpInbox.ts";
import { runOperatorCommand } from "../../src/cli/program.ts";
import type { TestServer } from "./server.ts";

/** Runs an operator command against the test server's database. Only DATABASE_URL is set unless `variables` adds more. */
export async function runOperator(server: TestServer, commandLine: string, variables = {}) {
  const output = { stdout: "", stderr: "" };
  const exitCode = await runOperatorCommand(commandLine.split(" "), {
    environment: { DATABASE_URL: server.databaseUrl, ...variables },
    clock: server.clock,
    stdout: { write: (text) => (output.stdout += text) },
    stderr: { write: (text) => (output.stderr += text) },
  });

  return { exitCode, ...output };
}

export async function readOperatorJson(server: TestServer, commandLine: string, variables = {}) {
  const { exitCode, stdout, stderr } = await runOperator(server, `${commandLine} --json`, variables);
  if (exitCode !== 0) throw new Error(`"${commandLine}" exited with code ${exitCode}: ${stderr}`);

  return JSON.parse(stdout);
}

export function getMailVariables(server: TestServer) {
  return { SMTP_URL: server.inbox.url, MAIL_FROM: DEV_MAIL_FROM };
}
