import createClient, { type Client } from "openapi-fetch";

import { ConnectionError, createResponseError } from "./errors";
import type { paths } from "./schema.generated";

export const REQUEST_TIMEOUT_MS = 20_000;
/** The server may download a calendar for 20 s and parse it for 55 s before it answers. */
const SUBSCRIPTION_TIMEOUT_MS = 90_000;

export type ApiClient = Client<paths>;

/** The API's address and the transports that reach it. */
export type ServerConnection = {
  url: string;
  fetch: (request: Request, options: RequestInit) => Promise<Response>;
  createSocket: (url: string) => WebSocket;
};

type Authentication = { token: string; onUnauthorized: () => void };

export function createApiClient(server: ServerConnection, auth?: Authentication): ApiClient {
  return createClient<paths>({
    baseUrl: server.url,
    headers: auth && { Authorization: `Bearer ${auth.token}` },
    fetch: async (request) => {
      const response = await fetchCompleteResponse(server, request);
      if (response.status === 401) {
        auth?.onUnauthorized();
      }
      if (response.ok && response.headers.get("Content-Type")?.startsWith("text/html")) {
        // The API sends no HTML, so this is a captive portal or a proxy's maintenance page.
        throw new ConnectionError(`${request.method} ${request.url} got an HTML page`);
      }
      return response;
    },
  });
}

/** Reads the whole body before it resolves, so that the timeout also covers a stalled download. */
async function fetchCompleteResponse(
  server: ServerConnection,
  request: Request,
): Promise<Response> {
  const controller = new AbortController();
  const timeoutMs = request.url.includes("/calendar-subscriptions")
    ? SUBSCRIPTION_TIMEOUT_MS
    : REQUEST_TIMEOUT_MS;
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await server.fetch(request, { signal: controller.signal });
    const { status, headers } = response;
    // The constructor throws for a 204 with any body other than `null`.
    return new Response((await response.text()) || null, { status, headers });
  } catch (cause) {
    throw new ConnectionError(`${request.method} ${request.url} got no response`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

type ApiResult<Data> = { data?: Data; error?: unknown; response: Response };

/** Returns the body of a 2xx response. Throws `HttpError` or `ConnectionError` otherwise. */
export async function unwrapResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw createResponseError(response.status, error, response.headers);
  }
  return data as Data;
}
