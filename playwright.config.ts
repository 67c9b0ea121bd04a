import { defineConfig } from "@playwright/test";
import which from "which";
import {
  MICROPHONE_INPUT_PATH,
  SERVER_DIRECTORY,
  SERVER_ENVIRONMENT,
  SERVER_URL,
  WEB_PORT,
  WEB_URL,
} from "./e2e/support/environment";

const START_TIMEOUT_MS = 600_000;

/** Without either, Playwright uses the browser from `npx playwright install chromium`. */
const chromiumPath = process.env.CHROMIUM_PATH ?? which.sync("chromium", { nothrow: true }) ?? undefined;

export default defineConfig({
  testDir: "e2e",
  globalSetup: require.resolve("./e2e/support/globalSetup"),
  reporter: "list",
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    permissions: ["microphone"],
    storageState: {
      cookies: [],
      origins: [{ origin: WEB_URL, localStorage: [{ name: "serverUrl", value: SERVER_URL }] }],
    },
    launchOptions: {
      executablePath: chromiumPath,
      args: ["--use-fake-device-for-media-stream", `--use-file-for-fake-audio-capture=${MICROPHONE_INPUT_PATH}`],
    },
  },
  webServer: [
    {
      command: "npx tsx dev/dropDatabase.ts && npm run dev",
      cwd: SERVER_DIRECTORY,
      env: SERVER_ENVIRONMENT,
      url: `${SERVER_URL}/health`,
      timeout: START_TIMEOUT_MS,
    },
    {
      command: `npx expo export --platform web --output-dir dist dev && npx sirv dev/dist --single --port ${WEB_PORT}`,
      cwd: __dirname,
      env: { EXPO_OFFLINE: "1" },
      url: WEB_URL,
      timeout: START_TIMEOUT_MS,
    },
  ],
});
