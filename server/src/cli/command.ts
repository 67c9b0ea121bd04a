import { InvalidArgumentError, Option } from "commander";
import type { Environment } from "../config.ts";
import type { Database } from "../database/connection.ts";

export type CommandContext = { database: Database; environment: Environment; now: Date };

/** `json` is printed with --json, and `text` otherwise. */
export type CommandOutput = { json: unknown; text: string };

/** Opens the database, runs `action` and prints its output. */
export type ActionRunner = (action: (context: CommandContext) => Promise<CommandOutput>) => Promise<void>;

export function parsePositiveInteger(value: string): number {
  if (!/^0*[1-9]\d{0,8}$/.test(value.trim())) throw new InvalidArgumentError("Expected a whole number from 1 up.");

  return Number(value);
}

export function createCohortOption(): Option {
  return new Option("--cohort <number>", "cohort number, from list-cohorts").argParser(parsePositiveInteger);
}
