import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";

import { retry } from "es-toolkit";
import getPort from "get-port";

const CADDYFILE_PATH = path.resolve(import.meta.dirname, "../../../../infra/Caddyfile");

/** Starts Caddy with `settings` for the duration of the test, and requests `fileName`. */
async function fetchWellKnownFile(context, fileName, settings) {
  const url = `http://127.0.0.1:${await getPort({ host: "127.0.0.1" })}`;
  const stateDirectory = mkdtempSync(path.join(tmpdir(), "daybranch-caddy-"));
  const child = spawn("caddy", ["run", "--config", CADDYFILE_PATH], {
    env: {
      ...settings,
      PATH: process.env.PATH,
      HOME: stateDirectory,
      PUBLIC_URL: url,
      API_UPSTREAMS: new URL(url).host,
      CADDY_GLOBAL_OPTIONS: "auto_https off\ndefault_bind 127.0.0.1",
    },
    stdio: "ignore",
  });
  const exited = once(child, "exit");
  context.after(async () => {
    child.kill();
    await exited;
    rmSync(stateDirectory, { recursive: true });
  });
  return retry(() => fetch(`${url}/.well-known/${fileName}`), { retries: 100, delay: 100 });
}

test("gives the iOS app every link except those of the API", async (context) => {
  const settings = { IOS_APP_ID: "ABCDE12345.app.daybranch" };

  const response = await fetchWellKnownFile(context, "apple-app-site-association", settings);

  assert.equal(response.headers.get("Content-Type"), "application/json");
  assert.deepEqual((await response.json()).applinks.details, [
    {
      appIDs: [settings.IOS_APP_ID],
      components: [{ "/": "/api/*", exclude: true }, { "/": "/*" }],
    },
  ]);
});

test("names the Android app and its certificate", async (context) => {
  const settings = { ANDROID_PACKAGE: "com.example.tasks", ANDROID_CERTIFICATE_SHA256: "14:6D:E9" };

  const response = await fetchWellKnownFile(context, "assetlinks.json", settings);

  assert.equal(response.headers.get("Content-Type"), "application/json");
  assert.deepEqual((await response.json())[0].target, {
    namespace: "android_app",
    package_name: "com.example.tasks",
    sha256_cert_fingerprints: ["14:6D:E9"],
  });
});

for (const fileName of ["apple-app-site-association", "assetlinks.json"]) {
  test(`has no ${fileName} without its settings`, async (context) => {
    assert.equal((await fetchWellKnownFile(context, fileName, {})).status, 404);
  });
}
