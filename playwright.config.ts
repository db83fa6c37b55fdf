import { availableParallelism } from "node:os";

import { defineConfig, type LaunchOptions } from "@playwright/test";
import { clamp } from "es-toolkit";

import { getLaunchOptions, PHONE_OPTIONS } from "./e2e/support/browser";

function getTestLaunchOptions(preferredCommand?: string): LaunchOptions {
  const { executablePath, args } = getLaunchOptions(preferredCommand);
  // A test's page closes before optimized code has repaid the time to compile it.
  return { executablePath, args: [...args, "--js-flags=--no-turbofan"] };
}

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/global-setup.ts",
  fullyParallel: true,
  // All workers share one API process.
  workers: clamp(availableParallelism(), 2, 4),
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    ...PHONE_OPTIONS,
    actionTimeout: 30_000,
    // Without a GPU, each frame of an animation costs CPU time. The gesture tests turn motion on.
    reducedMotion: "reduce",
    screenshot: "only-on-failure",
    // Each test has a new profile, in which a worker would download the app a second time.
    serviceWorkers: "block",
  },
  projects: [
    {
      // The headless shell opens a profile at half the cost, because it has no browser interface.
      name: "headless-shell",
      grepInvert: /@notifications/,
      use: { launchOptions: getTestLaunchOptions("chromium-headless-shell") },
    },
    {
      // Only the full browser shows notifications, which it does through a service worker.
      name: "chromium",
      grep: /@notifications/,
      use: { launchOptions: getTestLaunchOptions(), serviceWorkers: "allow" },
    },
  ],
});
