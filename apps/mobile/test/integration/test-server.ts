// Jest loads this before each integration file or suite, so the files of a suite share one server.
import { execFileSync } from "node:child_process";

import { createApiEnvironment, startApiServer } from "../../../../e2e/support/api-server";

/** The address of the real server. It is set before the first test. */
export const address = { apiUrl: "", mailboxPath: "" };

let environment: Awaited<ReturnType<typeof createApiEnvironment>>;
let apiServer: Awaited<ReturnType<typeof startApiServer>>;

beforeAll(async () => {
  environment = await createApiEnvironment();
  apiServer = await startApiServer(environment.settings);
  Object.assign(address, { apiUrl: apiServer.url, mailboxPath: environment.mailboxPath });
});

afterAll(async () => {
  await apiServer.stop();
  await environment.remove();
});

/** Dumps the database, and returns a function that restores the dump without `renew-epoch`. */
export function createBackup() {
  const databaseUrl = environment.settings.DATABASE_URL;
  const dump = execFileSync("pg_dump", ["--format=custom", databaseUrl], { maxBuffer: Infinity });
  return async function restoreBackup() {
    await apiServer.stop();
    const options = ["--single-transaction", "--clean", "--dbname", databaseUrl];
    execFileSync("pg_restore", options, { input: dump });
    apiServer = await startApiServer(environment.settings, apiServer.port);
  };
}
