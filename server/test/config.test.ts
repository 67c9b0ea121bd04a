import { generateKeyPairSync } from "node:crypto";
import { expect, it } from "vitest";
import { parseServerConfig } from "../src/config.ts";

const ENVIRONMENT = {
  DATABASE_URL: "mysql://warmdown:secret@db.example.com/warmdown",
  PUBLIC_URL: "https://api.example.com/",
  SMTP_URL: "smtps://mail.example.com",
  MAIL_FROM: "Warmdown <hello@example.com>",
  AUDIO_DIRECTORY: "audio",
  VOSK_MODEL_DIRECTORY: "model",
};

const APPLE_IDS = { APPLE_CLIENT_ID: "com.example.warmdown", APPLE_TEAM_ID: "TEAM", APPLE_KEY_ID: "KEY" };

it("runs the API and the worker with the providers disabled by default", () => {
  const config = parseServerConfig(ENVIRONMENT);

  expect(config).toMatchObject({
    api: { port: 4000, publicUrl: "https://api.example.com", trustedProxyCount: 0, apple: null, googleClientIds: [] },
    worker: { concurrency: 2, transcriber: { modelDirectory: "model" }, llm: null },
  });
});

it.each(Object.keys(ENVIRONMENT))("names %s when it is missing", (name) => {
  expect(() => parseServerConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

it.each([
  [{ DATABASE_URL: "postgres://db.example.com/warmdown" }, "DATABASE_URL is invalid"],
  [{ DATABASE_URL: "mysql://db.example.com" }, "DATABASE_URL is invalid: must end with a database name"],
  [{ PUBLIC_URL: "api.example.com" }, "PUBLIC_URL is invalid"],
  [{ PUBLIC_URL: "http://api.example.com" }, "PUBLIC_URL is invalid: must use https"],
  [{ PORT: "70000" }, "PORT is invalid"],
  [{ TRUST_PROXY: "true" }, "TRUST_PROXY is invalid"],
  [{ PROCESS_ROLE: "web" }, "PROCESS_ROLE is invalid"],
  [{ WORKER_CONCURRENCY: "0" }, "WORKER_CONCURRENCY is invalid"],
  [{ S3_BUCKET: "audio" }, "Set exactly one of AUDIO_DIRECTORY and S3_BUCKET"],
  [{ S3_BUCKET: "audio", AUDIO_DIRECTORY: undefined }, "AWS_REGION is not set"],
  [{ WHISPER_URL: "http://whisper:8080" }, "Set exactly one of VOSK_MODEL_DIRECTORY and WHISPER_URL"],
  [{ LLM_URL: "http://llm:8080" }, "LLM_MODEL is not set"],
  [APPLE_IDS, "APPLE_PRIVATE_KEY is not set"],
  [{ ...APPLE_IDS, APPLE_PRIVATE_KEY: "key.p8" }, "APPLE_PRIVATE_KEY is invalid"],
])("refuses %j", (variables, expectedMessage) => {
  expect(() => parseServerConfig({ ...ENVIRONMENT, ...variables })).toThrow(expectedMessage);
});

it.each(["http://localhost:4000", "http://127.0.0.1:4000", "http://[::1]:4000"])("accepts PUBLIC_URL=%s", (url) => {
  expect(parseServerConfig({ ...ENVIRONMENT, PUBLIC_URL: url }).api.publicUrl).toBe(url);
});

it("needs no speech engine for the api role", () => {
  const config = parseServerConfig({ ...ENVIRONMENT, PROCESS_ROLE: "api", VOSK_MODEL_DIRECTORY: undefined });

  expect(config.worker).toBeNull();
});

it("needs no mail settings for the worker role", () => {
  const config = parseServerConfig({ ...ENVIRONMENT, PROCESS_ROLE: "worker", SMTP_URL: undefined });

  expect(config.api).toBeNull();
});

it("splits GOOGLE_CLIENT_IDS at commas and spaces", () => {
  const config = parseServerConfig({ ...ENVIRONMENT, GOOGLE_CLIENT_IDS: "ios-id, web-id," });

  expect(config.api.googleClientIds).toEqual(["ios-id", "web-id"]);
});

it("reads an Apple key whose line breaks are written as \\n", () => {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const pem = privateKey.export({ type: "pkcs8", format: "pem" }).replaceAll("\n", "\\n");

  const config = parseServerConfig({ ...ENVIRONMENT, ...APPLE_IDS, APPLE_PRIVATE_KEY: pem });

  expect(config.api.apple.privateKey.equals(privateKey)).toBe(true);
});
