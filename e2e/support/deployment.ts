import getPort from "get-port";

import { createApiEnvironment, startApiServer } from "./api-server";
import { startCaddy } from "./caddy";
import { startWebServer } from "./web-server";

/** Starts the production server and the production web build on loopback. */
export async function startDeployment() {
  const port = await getPort({ host: "127.0.0.1" });
  const url = `http://127.0.0.1:${port}`;
  const environment = await createApiEnvironment(url);
  const apiServer = await startApiServer(environment.settings);
  // The default server needs no system package; Caddy adds the production headers.
  const startServer = process.env.E2E_WEB_SERVER === "caddy" ? startCaddy : startWebServer;
  const webServer = await startServer(port, apiServer.url);

  async function stopDeployment() {
    await webServer.stop();
    await apiServer.stop();
    await environment.remove();
  }
  return {
    url,
    apiUrl: apiServer.url,
    settings: environment.settings,
    mailboxPath: environment.mailboxPath,
    stop: stopDeployment,
  };
}
