import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { retry } from "es-toolkit";
import getPort from "get-port";

import { startMailServer } from "./mail-server";
import { API_DIRECTORY, requirePythonPath } from "../../scripts/python.cjs";

// Each test signs up users, and a production password hash takes about 0.1 s of CPU time.
const APP_FACTORY = "tests.support.fast_hashing_app:create_app";

type Settings = Record<string, string>;

async function createDatabase() {
  const child = spawn(requirePythonPath(), ["-m", "dev.temporary_database"], {
    cwd: API_DIRECTORY,
    stdio: ["pipe", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  const [output] = await Promise.race([once(child.stdout, "data"), exited]);
  if (child.exitCode !== null) {
    throw new Error(`dev.temporary_database exited with code ${child.exitCode}`);
  }

  async function dropDatabase() {
    child.stdin.end();
    await exited;
  }
  return { url: output.toString().trim(), drop: dropDatabase };
}

/** Creates what an API process needs: a migrated database, a file directory and an SMTP server. */
export async function createApiEnvironment(publicUrl = "http://127.0.0.1") {
  const database = await createDatabase();
  const directory = mkdtempSync(path.join(tmpdir(), "daybranch-"));
  const mailboxPath = path.join(directory, "mailbox.jsonl");
  const mailServer = await startMailServer(mailboxPath);
  const settings = {
    DATABASE_URL: database.url,
    SECRET_KEY: randomBytes(32).toString("hex"),
    PUBLIC_URL: publicUrl,
    SMTP_HOST: "127.0.0.1",
    SMTP_PORT: String(mailServer.port),
    SMTP_SECURITY: "none",
    MAIL_FROM: "daybranch@example.com",
    FILE_STORAGE_URL: path.join(directory, "files"),
    SELF_SERVICE_UPGRADE: "true",
    SIGNUP_RATE_LIMIT: "100000/hour",
    SUBSCRIPTION_ALLOWED_NETWORKS: "127.0.0.1",
  };

  async function removeEnvironment() {
    mailServer.stop();
    await database.drop();
    rmSync(directory, { recursive: true });
  }
  return { settings, mailboxPath, remove: removeEnvironment };
}

/** Starts the production server, and resolves once `/health` responds. */
export async function startApiServer(settings: Settings, requestedPort?: number) {
  const port = requestedPort ?? (await getPort({ host: "127.0.0.1" }));
  const url = `http://127.0.0.1:${port}`;
  const uvicornArgs = [APP_FACTORY, "--factory", "--log-level", "warning"];
  const child = spawn(requirePythonPath(), ["-m", "uvicorn", ...uvicornArgs, "--port", `${port}`], {
    cwd: API_DIRECTORY,
    // A client whose event loop is blocked past the default 5 s would reuse a closed connection.
    env: { ...process.env, ...settings, UVICORN_TIMEOUT_KEEP_ALIVE: "600" },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const exited = once(child, "exit");

  async function stopServer(signal: NodeJS.Signals = "SIGTERM") {
    child.kill(signal);
    await exited;
  }

  try {
    await retry(() => fetch(`${url}/health`), { retries: 600, delay: 100 });
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { url, port, stop: stopServer };
}
