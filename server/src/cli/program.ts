import { Command, CommanderError } from "commander";
import type { Clock } from "../clock.ts";
import { parseDatabaseUrl, type Environment } from "../config.ts";
import { closeDatabase, openDatabase } from "../database/connection.ts";
import { assertDatabaseMigrated } from "../database/migrations.ts";
import { UsageError } from "../process.ts";
import { registerApplicationCommands } from "./applicationCommands.ts";
import { registerCohortCommands } from "./cohortCommands.ts";
import type { ActionRunner } from "./command.ts";
import { registerMemberCommands } from "./memberCommands.ts";
import { formatJson } from "./output.ts";
import { registerRestoreCommands } from "./restoreCommands.ts";

type OutputStream = { write(text: string): void };

type OperatorDependencies = { environment: Environment; clock: Clock; stdout: OutputStream; stderr: OutputStream };

/** Runs one operator command and returns its exit code. */
export async function runOperatorCommand(
  commandArguments: string[],
  dependencies: OperatorDependencies,
): Promise<number> {
  try {
    await createProgram(dependencies).parseAsync(commandArguments, { from: "user" });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (!(error instanceof UsageError)) throw error;

    dependencies.stderr.write(`error: ${error.message}\n`);
    return 1;
  }
}

function createProgram({ environment, clock, stdout, stderr }: OperatorDependencies): Command {
  const program = new Command("operator")
    .description("Manage Warmdown's cohorts, invite codes and applications.")
    .option("--json", "print JSON instead of text")
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({ writeOut: (text) => stdout.write(text), writeErr: (text) => stderr.write(text) })
    .exitOverride();

  const runAction: ActionRunner = async (action) => {
    const database = await openDatabase(parseDatabaseUrl(environment));
    try {
      await assertDatabaseMigrated(database);
      const { json, text } = await action({ database, environment, now: clock.getNow() });
      stdout.write(`${program.getOptionValue("json") ? formatJson(json) : text}\n`);
    } finally {
      await closeDatabase(database);
    }
  };

  registerCohortCommands(program, runAction);
  registerApplicationCommands(program, runAction);
  registerMemberCommands(program, runAction);
  registerRestoreCommands(program, runAction);

  return program;
}
