import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after } from "node:test";

export const APP_DIRECTORY = path.resolve(import.meta.dirname, "../..");
export const MODULES_DIRECTORY = path.resolve(APP_DIRECTORY, "../../node_modules");
const INPUT_NAMES = [
  "app.config.ts",
  "assets",
  "locales",
  "package.json",
  "plugins",
  "privacy-manifest.json",
];

export const SERVER_HOST = "daybranch.example.com";

/** Generates the project of `platform` in a temporary copy of the app, and returns that directory. */
export function runPrebuild(platform) {
  const directory = mkdtempSync(path.join(tmpdir(), "daybranch-prebuild-"));
  after(() => rmSync(directory, { recursive: true }));
  for (const name of INPUT_NAMES) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(MODULES_DIRECTORY, path.join(directory, "node_modules"), "junction");

  const cliPath = path.join(MODULES_DIRECTORY, "expo/bin/cli");
  execFileSync(process.execPath, [cliPath, "prebuild", "--no-install", "--platform", platform], {
    cwd: directory,
    env: { ...process.env, CI: "1", EXPO_PUBLIC_API_URL: `https://${SERVER_HOST}/api` },
  });
  return directory;
}
