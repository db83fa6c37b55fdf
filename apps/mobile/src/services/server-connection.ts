import type { ServerConnection } from "@/api/client";

/** `url` must be absolute, because the socket's address is derived from it. */
export function createServerConnection(url: string): ServerConnection {
  return {
    url: url.replace(/\/$/, ""),
    fetch: (request, options) => fetch(request, options),
    createSocket: (socketUrl) => new WebSocket(socketUrl),
  };
}
