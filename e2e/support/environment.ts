import path from "node:path";

const databaseUrl = new URL(process.env.DATABASE_URL ?? "mysql://root@127.0.0.1:3306");
databaseUrl.pathname = "/warmdown_browser_test";

const SERVER_PORT = 4100;
export const WEB_PORT = 8181;
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const WEB_URL = `http://localhost:${WEB_PORT}`;

export const SERVER_DIRECTORY = path.resolve(__dirname, "../../server");
export const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../test-results");
export const SPOKEN_ENTRY_PATH = path.join(SERVER_DIRECTORY, "test/fixtures/spoken-entry.m4a");
export const MICROPHONE_INPUT_PATH = path.join(OUTPUT_DIRECTORY, "microphone.wav");

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  PORT: String(SERVER_PORT),
  AUDIO_DIRECTORY: path.join(OUTPUT_DIRECTORY, "audio"),
};
