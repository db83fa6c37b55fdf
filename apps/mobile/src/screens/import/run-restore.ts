import { delay } from "es-toolkit";

import { type ApiClient, unwrapResponse } from "@/api/client";
import { ApiError } from "@/api/errors";
import type { Schemas } from "@/domain/tables/rows";

const POLL_INTERVAL_MS = 500;
const ROUTE = "/imports/restores/{restore_id}";

export type Restore = Schemas["RestoreRead"];

/**
 * Starts the import of a previewed Daybranch export, and polls until the server has finished it.
 * After a lost connection, another call follows the same import.
 */
export async function runRestore(
  api: ApiClient,
  restoreId: string,
  onProgress: (restore: Restore) => void,
): Promise<Schemas["ImportResult"]> {
  const options = { params: { path: { restore_id: restoreId } } };
  let restore = await unwrapResponse(api.POST(ROUTE, options));
  while (!restore.result) {
    if (restore.errorCode) {
      throw new ApiError(500, { code: restore.errorCode, detail: `restore ${restoreId} failed` });
    }
    onProgress(restore);
    await delay(POLL_INTERVAL_MS);
    restore = await unwrapResponse(api.GET(ROUTE, options));
  }
  return restore.result;
}
