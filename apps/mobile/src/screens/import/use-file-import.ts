import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";

import { ApiError } from "@/api/errors";
import { useSyncControls } from "@/data/hooks/sync";
import { useFileClient } from "@/data/hooks/use-file-client";
import type { Schemas } from "@/domain/tables/rows";
import type { LocalFile, TransferProgress } from "@/platform/files/types";

const MAX_IMPORT_BYTES = 20 * 1024 ** 2;

export type ImportResult = Schemas["ImportResult"];

type FileImport = {
  preview: UseQueryResult<ImportResult>;
  commit: UseMutationResult<ImportResult, Error, void>;
  /** Null once the server has received the whole file. */
  uploadProgress: TransferProgress | null;
};

/** Previews `file` at once, and imports it on `commit.mutate()`. */
export function useFileImport(file: LocalFile): FileImport {
  const fileClient = useFileClient();
  const { syncNow } = useSyncControls();
  const [uploadProgress, setUploadProgress] = useState<TransferProgress | null>(null);

  async function sendFile(isDryRun: boolean, signal?: AbortSignal): Promise<ImportResult> {
    // The server closes the connection to an oversized upload, which looks like a network error.
    if (file.sizeBytes > MAX_IMPORT_BYTES) {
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

  const preview = useQuery({
    queryKey: ["importPreview", file.uri],
    queryFn: ({ signal }) => sendFile(true, signal),
    staleTime: Infinity,
    gcTime: 0,
  });
  const commit = useMutation({
    mutationFn: () => sendFile(false),
    onSuccess: syncNow,
  });
  return { preview, commit, uploadProgress };
}
