import { defineConfig } from "@playwright/test"

import { chromiumLaunchOptions } from "./test/browser/support/chromium"

export default defineConfig({
  testDir: "test/browser",
  testMatch: "**/*.spec.ts",
  outputDir: process.env.TEST_OUTPUT_DIR ?? "test-results",
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // Generous, since they only bound a hang: no test measures speed.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    // Otherwise every test would first save the whole app. The offline tests turn it on.
    serviceWorkers: "block",
    screenshot: "only-on-failure",
    launchOptions: chromiumLaunchOptions(),
  },
})
