import { defineConfig } from "@playwright/test";

import { getChromiumPath } from "../dev/scripts/chromium.mjs";

export default defineConfig({
  testMatch: "*.spec.mjs",
  outputDir: "../test-results",
  globalSetup: "./support/startServers.mjs",
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  // Long enough for the scheduler to dispatch a job whose first dispatch was lost.
  expect: { timeout: 60_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: "America/Los_Angeles",
    permissions: ["clipboard-read", "clipboard-write"],
    actionTimeout: 60_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: getChromiumPath() },
  },
});
