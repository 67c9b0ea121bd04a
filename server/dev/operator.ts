import { existsSync, readFileSync } from "node:fs";
import { runOperatorCommand } from "../src/cli/program.ts";
import { systemClock } from "../src/clock.ts";
import { getInboxUrlPath, readDevEnvironment } from "./environment.ts";
import { DEV_MAIL_FROM } from "./smtpInbox.ts";

const environment = readDevEnvironment();

// Only a database with a running development server gets mail defaults, so a real invite never ends in the inbox.
const inboxUrlPath = getInboxUrlPath(environment.DATABASE_URL);
const mailDefaults = existsSync(inboxUrlPath)
  ? { SMTP_URL: readFileSync(inboxUrlPath, "utf8"), MAIL_FROM: DEV_MAIL_FROM }
  : {};

process.exitCode = await runOperatorCommand(process.argv.slice(2), {
  environment: { ...mailDefaults, ...environment },
  clock: systemClock,
  stdout: process.stdout,
  stderr: process.stderr,
});
