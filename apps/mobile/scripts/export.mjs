// Runs `expo export` with this script's arguments, then adds the service worker to a web build.
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { parseArgs } from "node:util";

import { generateSW } from "workbox-build";

const MAX_PRECACHED_FILE_BYTES = 32 * 1024 * 1024;

async function generateServiceWorker(outputDirectory) {
  const { count, warnings } = await generateSW({
    swDest: path.join(outputDirectory, "service-worker.js"),
    globDirectory: outputDirectory,
    globPatterns: ["**/*.{html,js,css,ttf,png,ico}", "manifest.json"],
    globIgnores: ["_expo/static/js/{android,ios}/**", "*-worker.js"],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    // These files have a content hash in their names.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/api\//, /^\/\.well-known\//],
    // A release takes over only once all of its files are cached. An open page is unaffected,
    // because its code is one bundle that has already loaded.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: "production",
  });
  if (warnings.length > 0) {
    throw new Error(`The precache of ${outputDirectory} is incomplete: ${warnings.join(" ")}`);
  }
  console.log(`service-worker.js precaches ${count} files`);
}

const exportArguments = process.argv.slice(2);
const expoPath = createRequire(import.meta.url).resolve("expo/bin/cli");
const { status } = spawnSync(process.execPath, [expoPath, "export", ...exportArguments], {
  stdio: "inherit",
});
if (status !== 0) {
  process.exit(status ?? 1);
}

const { values } = parseArgs({
  options: { "output-dir": { type: "string", default: "dist" } },
  strict: false,
});
const outputDirectory = values["output-dir"];
if (existsSync(path.join(outputDirectory, "index.html"))) {
  await generateServiceWorker(outputDirectory);
}
