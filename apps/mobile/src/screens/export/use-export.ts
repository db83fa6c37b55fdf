import { useToday } from "@/data/clock";
import { useSyncControls } from "@/data/sync/hooks";
import { type Download, useDownload } from "@/features/files/use-download";

type AccountExport = Pick<Download, "isRunning" | "progress" | "error"> & {
  startExport: () => void;
  cancelExport: () => void;
};

/** Downloads the account's archive and hands it to the share sheet. */
export function useExport(): AccountExport {
  const { syncNow } = useSyncControls();
  const fileName = `daybranch-${useToday()}.zip`;
  const { startDownload, cancelDownload, ...downloadState } = useDownload();

  function startExport(): void {
    // The server builds the archive, so it needs the changes that are still queued.
    startDownload({ path: "/export", fileName, mimeType: "application/zip", prepare: syncNow });
  }

  return { ...downloadState, startExport, cancelExport: cancelDownload };
}
