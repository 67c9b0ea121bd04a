import { systemClock } from "../clock.ts";
import { readEnvironment } from "../config.ts";
import { runOperatorCommand } from "./program.ts";

process.exitCode = await runOperatorCommand(process.argv.slice(2), {
  environment: readEnvironment(),
  clock: systemClock,
  stdout: process.stdout,
  stderr: process.stderr,
});
