import { defineConfig } from "@playwright/test";

import { getLaunchOptions, PHONE_OPTIONS } from "./e2e/support/browser";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/global-setup.ts",
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    ...PHONE_OPTIONS,
    launchOptions: getLaunchOptions(),
    screenshot: "only-on-failure",
    // Each test has a new profile, in which a worker would download the app a second time.
    serviceWorkers: "block",
  },
});
