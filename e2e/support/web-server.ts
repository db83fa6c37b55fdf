import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";

import httpProxy from "http-proxy";
import sirv from "sirv";

export const WEB_BUILD_DIRECTORY = path.resolve(__dirname, "../../apps/mobile/dist");

/** Serves `buildDirectory` on `port` and proxies `/api` to `apiUrl`, as a deployment does. */
export async function startWebServer(
  port: number,
  apiUrl: string,
  buildDirectory = WEB_BUILD_DIRECTORY,
) {
  const serveFile = sirv(buildDirectory, { single: true, dev: true });
  const proxy = httpProxy.createProxyServer({ target: apiUrl });
  proxy.on("error", (_error, request) => request.socket.destroy());

  const server = createServer((request, response) => {
    if (request.url.startsWith("/api/")) {
      proxy.web(removeApiPrefix(request), response);
    } else {
      serveFile(request, response);
    }
  });
  server.on("upgrade", (request, socket, head) => proxy.ws(removeApiPrefix(request), socket, head));
  await once(server.listen(port, "127.0.0.1"), "listening");

  return { stop: () => server.close().closeAllConnections() };
}

function removeApiPrefix(request) {
  request.url = request.url.slice("/api".length);
  return request;
}
