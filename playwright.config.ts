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
      // Without --clear, Metro's cache keeps an earlier EXPO_PUBLIC_API_URL.
      command: `npx expo export --clear --platform web --output-dir dist dev && npx sirv dev/dist --single --port ${WEB_PORT}`,
      cwd: __dirname,
      env: { EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: SERVER_URL },
      url: WEB_URL,
      timeout: START_TIMEOUT_MS,
    },
  ],
});
