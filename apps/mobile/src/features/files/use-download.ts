import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { useFileClient } from "@/data/use-file-client";
import type { TransferProgress } from "@/lib/files/types";
import { shareFile } from "@/lib/share-file";

type DownloadSource = {
  /** An API route. */
  path: string;
  fileName: string;
  mimeType: string;
  /** Runs before the request, as part of the download. */
  prepare?: () => Promise<void>;
};

export type Download = {
  isRunning: boolean;
  progress: TransferProgress | null;
  error: Error | null;
  /** Replaces a download that is still running. */
  startDownload: (source: DownloadSource) => void;
  cancelDownload: () => void;
};

/** Downloads one file at a time and hands it to the share sheet. */
export function useDownload(onError?: (error: Error) => void): Download {
  const fileClient = useFileClient();
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  const download = useMutation({
    mutationFn: async (request: DownloadSource & { signal: AbortSignal }) => {
      const { path, fileName, mimeType, prepare, signal } = request;
      await prepare?.();
      const uri = await fileClient.download(path, fileName, { signal, onProgress: setProgress });
      await shareFile(uri, fileName, mimeType);
    },
  });

  // Otherwise the share sheet would open over whichever screen the user has moved on to.
  useEffect(() => (): void => abortControllerRef.current?.abort(), []);

  function cancelDownload(): void {
    download.reset();
    abortControllerRef.current?.abort();
  }

  function startDownload(source: DownloadSource): void {
    cancelDownload();
    abortControllerRef.current = new AbortController();
    setProgress(null);
    download.mutate({ ...source, signal: abortControllerRef.current.signal }, { onError });
  }

  const { isPending: isRunning, error } = download;
  return { isRunning, progress, error, startDownload, cancelDownload };
}
