import { defineConfig } from "@playwright/test";

import testConfig from "./playwright.config.mjs";

export default defineConfig(testConfig, {
  testMatch: "*.screenshots.mjs",
  // These tests mostly wait for animations.
  workers: "100%",
  timeout: 600_000,
  metadata: { shouldSeed: true },
  // The demo photos are dated in this machine's time zone.
  use: { deviceScaleFactor: 2, timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone },
});
