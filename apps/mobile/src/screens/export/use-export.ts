import { useToday } from "@/data/hooks/clock";
import { useSyncControls } from "@/data/hooks/sync";
import { useFileClient } from "@/data/hooks/use-file-client";
import { type Download, useDownload } from "@/features/files/use-download";
import { shareFile } from "@/platform/files/share-file";

type AccountExport = Pick<Download, "isRunning" | "progress" | "error"> & {
  startExport: () => void;
  cancelExport: () => void;
};

/** Downloads the account's archive and passes it to the share sheet. */
export function useExport(): AccountExport {
  const { syncNow } = useSyncControls();
  const fileClient = useFileClient();
  const fileName = `daybranch-${useToday()}.zip`;
  const { startDownload, cancelDownload, ...downloadState } = useDownload();

  function startExport(): void {
    startDownload({
      getUri: async (controls) => {
        // The server builds the archive, so the queued changes are pushed first.
        await syncNow();
        return fileClient.download("/export", fileName, controls);
      },
      shareUri: (uri) => shareFile(uri, fileName, "application/zip"),
    });
  }

  return { ...downloadState, startExport, cancelExport: cancelDownload };
}
