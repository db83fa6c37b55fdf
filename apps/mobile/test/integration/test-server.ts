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

  return address;
}
