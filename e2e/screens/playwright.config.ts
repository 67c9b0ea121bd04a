import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: __dirname,
  testMatch: "*.screens.ts",
  timeout: 300_000,
  reportSlowTests: null,
  use: { ...baseConfig.use, actionTimeout: 30_000, reducedMotion: "reduce" },
});
