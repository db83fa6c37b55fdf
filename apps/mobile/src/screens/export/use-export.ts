import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { useToday } from "@/data/clock";
import { useSyncControls } from "@/data/sync/hooks";
import { useFileClient } from "@/data/use-file-client";
import type { TransferProgress } from "@/lib/files/types";
import { shareFile } from "@/lib/share-file";

type AccountExport = {
  isRunning: boolean;
  progress: TransferProgress | null;
  error: Error | null;
  startExport: () => void;
  cancelExport: () => void;
};

/** Downloads the account's archive and hands it to the share sheet. */
export function useExport(): AccountExport {
  const fileClient = useFileClient();
  const { syncNow } = useSyncControls();
  const fileName = `daybranch-${useToday()}.zip`;
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  const abortController = useRef<AbortController | null>(null);

  const download = useMutation({
    mutationFn: async (signal: AbortSignal) => {
      // The server builds the archive, so it needs the changes that are still queued.
      await syncNow();
      const uri = await fileClient.download("/export", fileName, {
        signal,
        onProgress: setProgress,
      });
      await shareFile(uri, fileName, "application/zip");
    },
  });

  // Otherwise the share sheet would open over whichever screen the user has moved on to.
  useEffect(() => (): void => abortController.current?.abort(), []);

  return {
    isRunning: download.isPending,
    progress,
    error: download.error,
    startExport: () => {
      abortController.current = new AbortController();
      setProgress(null);
      download.mutate(abortController.current.signal);
    },
    cancelExport: () => {
      download.reset();
      abortController.current?.abort();
    },
  };
}
