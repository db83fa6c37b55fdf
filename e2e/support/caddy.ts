import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { retry } from "es-toolkit";
import which from "which";

import { WEB_BUILD_DIRECTORY } from "./web-server";

const CADDYFILE_PATH = path.resolve(__dirname, "../../infra/Caddyfile");

/** Serves the web build and `apiUrl` on `port` with the production Caddyfile, over plain HTTP. */
export async function startCaddy(port: number, apiUrl: string) {
  const executablePath = await which("caddy");
  const url = `http://127.0.0.1:${port}`;
  const stateDirectory = mkdtempSync(path.join(tmpdir(), "daybranch-caddy-"));
  const child = spawn(executablePath, ["run", "--config", CADDYFILE_PATH], {
    env: {
      PUBLIC_URL: url,
      API_UPSTREAMS: new URL(apiUrl).host,
      WEB_ROOT: WEB_BUILD_DIRECTORY,
      CADDY_GLOBAL_OPTIONS: "auto_https off\ndefault_bind 127.0.0.1",
      HOME: stateDirectory,
    },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const exited = once(child, "exit");

  async function stopCaddy() {
    child.kill();
    await exited;
    rmSync(stateDirectory, { recursive: true });
  }

  try {
    await retry(() => fetch(url, { method: "HEAD" }), { retries: 300, delay: 100 });
  } catch (error) {
    await stopCaddy();
    throw error;
  }
  return { stop: stopCaddy };
}
