import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";

import { ApiError, hasErrorCode } from "@/api/errors";
import { useAccount } from "@/data/account/account-context";
import { useCurrentUser } from "@/data/hooks/rows";
import { useSyncControls } from "@/data/hooks/sync";
import type { Schemas } from "@/domain/tables/rows";
import type { LocalFile, TransferProgress } from "@/platform/files/types";

import { type Restore, runRestore } from "./run-restore";

/** Applies to every file other than a Daybranch export. */
const MAX_IMPORT_BYTES = 20 * 1024 ** 2;

export type ImportResult = Schemas["ImportResult"];

type FileImport = {
  /** Whether the file is a ZIP over the export limit of the user's plan. It is not uploaded. */
  isTooLarge: boolean;
  preview: UseQueryResult<ImportResult>;
  commit: UseMutationResult<ImportResult, Error, void>;
  /** Null once the server has received the whole file. */
  uploadProgress: TransferProgress | null;
  /** The server's progress while it imports a Daybranch export. */
  restore: Restore | null;
};

/** Previews `file` at once, and imports it on `commit.mutate()`. */
export function useFileImport(file: LocalFile): FileImport {
  const { api, fileClient } = useAccount();
  const { maxExportBytes } = useCurrentUser();
  const { syncNow } = useSyncControls();
  const [uploadProgress, setUploadProgress] = useState<TransferProgress | null>(null);
  const [restore, setRestore] = useState<Restore | null>(null);
  const isZip = /\.zip$/i.test(file.name) || file.mimeType.includes("zip");
  const isTooLarge = isZip && file.sizeBytes > maxExportBytes;

  async function sendFile(isDryRun: boolean, signal?: AbortSignal): Promise<ImportResult> {
    // The server closes the connection to an oversized upload, which looks like a network error.
    if (!isZip && file.sizeBytes > MAX_IMPORT_BYTES) {
      const detail = `sizeBytes ${file.sizeBytes} exceeds ${MAX_IMPORT_BYTES}`;
      throw new ApiError(413, { code: "import_too_large", detail });
    }
    // The server's duplicate and limit checks must see the changes that are still queued.
    await syncNow();
    return fileClient.upload<ImportResult>(`/imports?dryRun=${isDryRun}`, file, {
      signal,
      onProgress: (progress) =>
        setUploadProgress(progress.transferredBytes === progress.totalBytes ? null : progress),
    });
  }

  async function commitImport(restoreId?: string | null): Promise<ImportResult> {
    if (!restoreId) {
      return sendFile(false);
    }
    await syncNow();
    try {
      return await runRestore(api, restoreId, setRestore);
    } catch (error) {
      if (!hasErrorCode(error, "not_found")) {
        throw error;
      }
    }
    // The server keeps a previewed export for an hour.
    const result = await sendFile(true);
    return result.restoreId ? runRestore(api, result.restoreId, setRestore) : result;
  }

  const preview = useQuery({
    queryKey: ["importPreview", file.uri],
    queryFn: ({ signal }) => sendFile(true, signal),
    enabled: !isTooLarge,
    staleTime: Infinity,
    gcTime: 0,
  });
  const commit = useMutation({
    mutationFn: () => commitImport(preview.data?.restoreId),
    onMutate: () => setRestore(null),
    onSuccess: syncNow,
  });
  return { isTooLarge, preview, commit, uploadProgress, restore };
}
