import { unwrapResponse } from "@/api/client";
import type { Account } from "@/data/account/account";
import type { Schemas } from "@/domain/tables/rows";

/** The data that the app shows but the server cannot export. */
export type Omissions = {
  /** Null if the request for them failed. */
  missingFiles: Schemas["MissingFile"][] | null;
  pendingUploadNames: string[];
  unsavedChangeCount: number;
};

export async function findOmissions({ api, store, uploadQueue }: Account): Promise<Omissions> {
  return {
    // A failed check must not prevent the export, whose archive lists the same files.
    missingFiles: await unwrapResponse(api.GET("/export/missing-files")).catch(() => null),
    pendingUploadNames: uploadQueue.state.getState().uploads.map(({ name }) => name),
    unsavedChangeCount: store.queue.length,
  };
}
