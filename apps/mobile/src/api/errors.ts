import type { components } from "./schema.generated";

type ErrorBody = components["schemas"]["ErrorBody"];

/** The response has an error `status`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    detail: string,
  ) {
    super(`HTTP ${status} ${detail}`);
  }
}

/** The response has an API error body. Screens translate `code`; `message` is for developers. */
export class ApiError extends HttpError {
  readonly code: ErrorBody["code"];
  /** Values from the user's input that belong with the message, such as a table's headings. */
  readonly foundValues: string[];
  /** The `Retry-After` header of a rate-limited request. */
  readonly retryAfterSeconds: number | null;

  constructor(status: number, body: ErrorBody, headers?: Headers) {
    super(status, `${body.code}: ${body.detail}`);
    this.code = body.code;
    this.foundValues = body.foundValues ?? [];
    this.retryAfterSeconds = Number(headers?.get("Retry-After")) || null;
  }
}

/** The API did not answer: a network failure, a timeout, a captive portal, or HTTP 502 to 504. */
export class ConnectionError extends Error {}

export function hasErrorCode(error: unknown, code: ApiError["code"]): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isGatewayStatus(status: number): boolean {
  return status >= 502 && status <= 504;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === "object" && body !== null && "code" in body && "detail" in body;
}

/** Returns the error for a response whose `status` is not 2xx. `body` is its parsed content. */
export function createResponseError(
  status: number,
  body: unknown,
  headers?: Headers,
): HttpError | ConnectionError {
  if (isErrorBody(body)) {
    return new ApiError(status, body, headers);
  }
  return isGatewayStatus(status)
    ? new ConnectionError(`HTTP ${status} from a proxy`)
    : new HttpError(status, "without an API error body");
}
