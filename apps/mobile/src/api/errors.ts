import type { components } from "./schema.generated";

type ErrorBody = components["schemas"]["ErrorBody"];

/** The server refused the request. Screens translate `code`; `message` is for developers. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorBody["code"];

  constructor(status: number, body: ErrorBody) {
    super(`HTTP ${status} ${body.code}: ${body.detail}`);
    this.status = status;
    this.code = body.code;
  }
}

/** The API did not answer: a network failure, a timeout, or an error page from a proxy. */
export class ConnectionError extends Error {}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === "object" && body !== null && "code" in body && "detail" in body;
}

/** Returns the error for a response whose `status` is not 2xx. `body` is its parsed content. */
export function createResponseError(status: number, body: unknown): ApiError | ConnectionError {
  return isErrorBody(body)
    ? new ApiError(status, body)
    : new ConnectionError(`HTTP ${status} without an API error body`);
}
