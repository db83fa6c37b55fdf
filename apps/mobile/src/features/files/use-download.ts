import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import type { TransferControls, TransferProgress } from "@/platform/files/types";

type DownloadSource = {
  getUri: (controls: TransferControls) => Promise<string>;
  shareUri: (uri: string) => Promise<void>;
};

export type Download = {
  isRunning: boolean;
  progress: TransferProgress | null;
  error: Error | null;
  /** Replaces a download that is still running. */
  startDownload: (source: DownloadSource) => void;
  cancelDownload: () => void;
};

/** Downloads one file at a time and passes it to the share sheet. */
export function useDownload(onError?: (error: Error) => void): Download {
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  const download = useMutation({
    mutationFn: async ({ getUri, shareUri, signal }: DownloadSource & { signal: AbortSignal }) => {
      const uri = await getUri({ signal, onProgress: setProgress });
      if (!signal.aborted) {
        await shareUri(uri);
      }
    },
  });

  // Aborts on unmount; otherwise the share sheet would open over another screen.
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
