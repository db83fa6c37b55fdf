import { execFileSync } from "node:child_process";

import { createApiEnvironment, startApiServer } from "../../../../e2e/support/api-server";

/** Runs the real server during the calling file's tests. The address is set before the first. */
export function setUpServer() {
  const address = { apiUrl: "", mailboxPath: "" };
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
  function createBackup() {
    const databaseUrl = environment.settings.DATABASE_URL;
    const dump = execFileSync("pg_dump", ["--format=custom", databaseUrl]);
    return async function restoreBackup() {
      await apiServer.stop();
      const options = ["--single-transaction", "--clean", "--dbname", databaseUrl];
      execFileSync("pg_restore", options, { input: dump });
      apiServer = await startApiServer(environment.settings, apiServer.port);
    };
  }

  return Object.assign(address, { createBackup });
}
