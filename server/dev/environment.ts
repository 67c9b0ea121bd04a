import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { readEnvironment, type Environment } from "../src/config.ts";
import { hashSecret } from "../src/features/auth/tokens.ts";
import { DEFAULT_DATABASE_URL } from "./database.ts";

const STORAGE_DIRECTORY = path.join(import.meta.dirname, "../storage");
const MODELS_DIRECTORY = path.join(import.meta.dirname, "../models");

export function readDevEnvironment(): Environment & { AUDIO_DIRECTORY: string; DATABASE_URL: string } {
  return {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    AUDIO_DIRECTORY: path.join(STORAGE_DIRECTORY, "audio"),
    ...readEnvironment(),
  };
}

/** Returns the first unpacked Vosk model in server/models/. Every model has an `am` directory. */
export function findVoskModel(): string | undefined {
  if (!existsSync(MODELS_DIRECTORY)) return undefined;

  const candidates = [".", ...readdirSync(MODELS_DIRECTORY)].map((name) => path.join(MODELS_DIRECTORY, name));
  return candidates.find((directory) => existsSync(path.join(directory, "am")));
}

/** The file in which the development server of `databaseUrl` publishes its inbox's address while it runs. */
export function getInboxUrlPath(databaseUrl: string): string {
  return path.join(STORAGE_DIRECTORY, "inboxes", hashSecret(databaseUrl));
}
