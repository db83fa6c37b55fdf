import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { test } from "node:test";

import { buildSync } from "esbuild";

import { APP_DIRECTORY, MODULES_DIRECTORY } from "./prebuild.mjs";

const SDK_MODULES = createRequire(import.meta.url)("expo/bundledNativeModules.json");
/** The SDK lists these, but they do not work in Expo Go. */
const BUILD_ONLY_NAMES = ["expo-background-task", "expo-widgets"];

/** Returns the packages that `entryPath` and the routes import on `platform`. */
function listImportedPackages(entryPath, platform) {
  const { metafile } = buildSync({
    absWorkingDir: APP_DIRECTORY,
    entryPoints: [entryPath, "src/app/**/*.tsx"],
    // Metro's order. Unlike Jest, it prefers `name.ts` to `name.android.tsx`.
    resolveExtensions: [`.${platform}.ts`, ".ts", `.${platform}.tsx`, ".tsx"],
    loader: { ".png": "empty" },
    packages: "external",
    bundle: true,
    splitting: true,
    format: "esm",
    metafile: true,
    write: false,
    outdir: "unused",
    logLevel: "error",
  });
  const names = Object.values(metafile.outputs)
    .flatMap(({ imports }) => imports.filter(({ external }) => external))
    .map((entry) => /^(@[^/]+\/)?[^/]+/.exec(entry.path)[0]);
  return [...new Set(names)].sort();
}

function isMissingInExpoGo(name) {
  const hasNativeCode = existsSync(path.join(MODULES_DIRECTORY, name, "android"));
  const isInSdk = name === "expo" || name in SDK_MODULES;
  return hasNativeCode && (!isInSdk || BUILD_ONLY_NAMES.includes(name));
}

for (const [platform, expectedInRelease] of [
  ["android", ["expo-background-task", "react-native-android-widget", "react-native-permissions"]],
  ["ios", ["expo-background-task", "expo-widgets"]],
]) {
  test(`on ${platform}, only the release imports native code that Expo Go lacks`, () => {
    assert.deepEqual(listImportedPackages("dev/index.tsx", platform).filter(isMissingInExpoGo), []);
    assert.deepEqual(
      listImportedPackages("index.tsx", platform).filter(isMissingInExpoGo),
      expectedInRelease,
    );
  });
}
