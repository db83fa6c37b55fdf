import { ConnectionError, HttpError, isGatewayStatus } from "@/api/errors";

/**
 * - `unreachable`: no network, a timeout, a captive portal, or HTTP 502 to 504.
 * - `server`: any other error status.
 * - `unexpected`: any other exception, which indicates a bug.
 */
export type SyncFailure = "unreachable" | "server" | "unexpected";

export function classifyError(error: unknown): SyncFailure {
  if (error instanceof HttpError) {
    return isGatewayStatus(error.status) ? "unreachable" : "server";
  }
  return error instanceof ConnectionError ? "unreachable" : "unexpected";
}

export function logUnexpectedError(error: unknown): void {
  if (classifyError(error) === "unexpected") {
    console.error("Sync failed with an unexpected error", error);
  }
}
