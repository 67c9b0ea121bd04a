import { createPrivateKey } from "node:crypto";
import { existsSync } from "node:fs";
import { compact, mapValues, pickBy } from "lodash-es";
import { z } from "zod";
import type { AppleSettings } from "./adapters/identityVerifier/appleVerifier.ts";
import { UsageError } from "./process.ts";

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

export type Environment = Record<string, string | undefined>;

type MailConfig = { url: string; from: string };

export type AudioStoreConfig = { directory: string } | { bucket: string; endpoint?: string };

export type TranscriberConfig = { modelDirectory: string } | { url: string };

export type LlmConfig = { url: string; model: string };

export type ApiConfig = {
  port: number;
  publicUrl: string;
  trustedProxyCount: number;
  mail: MailConfig;
  apple: AppleSettings | null;
  googleClientIds: string[];
};

export type WorkerConfig = { concurrency: number; jobTimeoutMs: number; llm: LlmConfig | null };

type ServerConfig = {
  databaseUrl: string;
  audioStore: AudioStoreConfig;
  /** Null when PROCESS_ROLE leaves that part to other processes. */
  api: ApiConfig | null;
  worker: (WorkerConfig & { transcriber: TranscriberConfig }) | null;
};

const numberSchema = z.coerce.number({ error: "must be a number" });

const httpUrlSchema = createUrlSchema(/^https?$/, "https://HOST");

export const portSchema = numberSchema.pipe(z.int().min(0).max(65_535)).default(4000);

const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll("\\n", "\n"));
  } catch {
    context.addIssue("must be the PEM text of a .p8 key file");
    return z.NEVER;
  }
});

/** Returns the process's variables, with `.env` in the working directory as defaults. A blank variable counts as unset. */
export function readEnvironment(): Environment {
  if (existsSync(".env")) process.loadEnvFile();

  return pickBy(mapValues(process.env, (value) => value?.trim()));
}

/** Throws a UsageError that names each invalid variable. Values are never quoted, because they may be secrets. */
export function parseVariables<Variables>(environment: Environment, schema: z.ZodType<Variables>): Variables {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return environment[name] === undefined ? `${name} is not set.` : `${name} is invalid: ${message}.`;
  });
  throw new UsageError(lines.join("\n"));
}

export function parseServerConfig(environment: Environment): ServerConfig {
  const { PROCESS_ROLE } = parseVariables(
    environment,
    z.object({ PROCESS_ROLE: z.enum(["all", "api", "worker"]).default("all") }),
  );

  return {
    databaseUrl: parseDatabaseUrl(environment),
    audioStore: parseAudioStoreConfig(environment),
    api: PROCESS_ROLE === "worker" ? null : parseApiConfig(environment),
    worker:
      PROCESS_ROLE === "api"
        ? null
        : { ...parseWorkerConfig(environment), transcriber: parseTranscriberConfig(environment) },
  };
}

export function parseDatabaseUrl(environment: Environment): string {
  const urlSchema = createUrlSchema(/^mysql$/, "mysql://USER:PASSWORD@HOST:3306/DATABASE").refine(
    (url) => new URL(url).pathname.length > 1,
    "must end with a database name",
  );

  return parseVariables(environment, z.object({ DATABASE_URL: urlSchema })).DATABASE_URL;
}

export function parseMailConfig(environment: Environment): MailConfig {
  const { SMTP_URL, MAIL_FROM } = parseVariables(
    environment,
    z.object({
      SMTP_URL: createUrlSchema(/^smtps?$/, "smtps://USER:PASSWORD@HOST:465"),
      MAIL_FROM: z.string().includes("@", "must contain an email address"),
    }),
  );

  return { url: SMTP_URL, from: MAIL_FROM };
}

export function parseTranscriberConfig(environment: Environment): TranscriberConfig {
  const { VOSK_MODEL_DIRECTORY, WHISPER_URL } = parseVariables(
    environment,
    z.object({ VOSK_MODEL_DIRECTORY: z.string(), WHISPER_URL: httpUrlSchema }).partial(),
  );
  if (VOSK_MODEL_DIRECTORY && !WHISPER_URL) return { modelDirectory: VOSK_MODEL_DIRECTORY };
  if (WHISPER_URL && !VOSK_MODEL_DIRECTORY) return { url: WHISPER_URL };

  throw new UsageError("Set exactly one of VOSK_MODEL_DIRECTORY and WHISPER_URL.");
}

export function parseWorkerConfig(environment: Environment): WorkerConfig {
  const { WORKER_CONCURRENCY, JOB_TIMEOUT_SEC } = parseVariables(
    environment,
    z.object({
      WORKER_CONCURRENCY: numberSchema.pipe(z.int().min(1).max(32)).default(2),
      JOB_TIMEOUT_SEC: numberSchema.pipe(z.int().min(1).max(3600)).default(120),
    }),
  );
  const llm = parseOptionalGroup(environment, z.object({ LLM_URL: httpUrlSchema, LLM_MODEL: z.string() }));

  return {
    concurrency: WORKER_CONCURRENCY,
    jobTimeoutMs: JOB_TIMEOUT_SEC * 1000,
    llm: llm && { url: llm.LLM_URL, model: llm.LLM_MODEL },
  };
}

function parseAudioStoreConfig(environment: Environment): AudioStoreConfig {
  const { AUDIO_DIRECTORY, S3_BUCKET } = environment;
  if (AUDIO_DIRECTORY && !S3_BUCKET) return { directory: AUDIO_DIRECTORY };
  if (AUDIO_DIRECTORY || !S3_BUCKET) throw new UsageError("Set exactly one of AUDIO_DIRECTORY and S3_BUCKET.");

  // The AWS SDK reads AWS_REGION itself, but would report its absence only at the first upload.
  const { S3_ENDPOINT } = parseVariables(
    environment,
    z.object({ S3_ENDPOINT: httpUrlSchema.optional(), AWS_REGION: z.string() }),
  );
  return { bucket: S3_BUCKET, endpoint: S3_ENDPOINT };
}

function parseApiConfig(environment: Environment): ApiConfig {
  const variables = parseVariables(
    environment,
    z.object({
      PORT: portSchema,
      PUBLIC_URL: httpUrlSchema.refine(isSecureUrl, "must use https unless its host is a loopback address"),
      // A count instead of `true`, which would let any client choose the IP address that rate limits see.
      TRUST_PROXY: numberSchema.pipe(z.int().min(0).max(10)).default(0),
      GOOGLE_CLIENT_IDS: z.string().default(""),
    }),
  );

  return {
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ""),
    trustedProxyCount: variables.TRUST_PROXY,
    mail: parseMailConfig(environment),
    apple: parseAppleSettings(environment),
    googleClientIds: compact(variables.GOOGLE_CLIENT_IDS.split(/[\s,]+/)),
  };
}

function parseAppleSettings(environment: Environment): AppleSettings | null {
  const variables = parseOptionalGroup(
    environment,
    z.object({
      APPLE_CLIENT_ID: z.string(),
      APPLE_TEAM_ID: z.string(),
      APPLE_KEY_ID: z.string(),
      APPLE_PRIVATE_KEY: privateKeySchema,
    }),
  );
  if (!variables) return null;

  return {
    clientId: variables.APPLE_CLIENT_ID,
    teamId: variables.APPLE_TEAM_ID,
    keyId: variables.APPLE_KEY_ID,
    privateKey: variables.APPLE_PRIVATE_KEY,
  };
}

/** Returns null when none of the schema's variables is set. Otherwise all of them are required. */
function parseOptionalGroup<Shape extends z.ZodRawShape>(
  environment: Environment,
  schema: z.ZodObject<Shape>,
): z.output<typeof schema> | null {
  const isConfigured = Object.keys(schema.shape).some((name) => environment[name] !== undefined);

  return isConfigured ? parseVariables(environment, schema) : null;
}

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, abort: true, error: `must have the form ${example}` });
}

function isSecureUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);

  return protocol === "https:" || LOOPBACK_HOSTNAMES.includes(hostname);
}
