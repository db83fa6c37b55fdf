import { useState } from "react";

import { useAccount } from "@/data/account/account-context";
import { useToday } from "@/data/hooks/clock";
import { useSyncControls } from "@/data/hooks/sync";
import { type Download, useDownload } from "@/features/files/use-download";
import { shareFile } from "@/platform/files/share-file";

import { findOmissions, type Omissions } from "./omissions";

type AccountExport = Pick<Download, "isRunning" | "progress" | "error"> & {
  /** What the last completed export lacks. Null before it. */
  omissions: Omissions | null;
  startExport: () => void;
  cancelExport: () => void;
};

/** Downloads the account's archive and passes it to the share sheet. */
export function useExport(): AccountExport {
  const account = useAccount();
  const [omissions, setOmissions] = useState<Omissions | null>(null);
  const { syncNow } = useSyncControls();
  const fileName = `daybranch-${useToday()}.zip`;
  const { startDownload, cancelDownload, ...downloadState } = useDownload();

  function startExport(): void {
    setOmissions(null);
    startDownload({
      getUri: async (controls) => {
        // The server builds the archive, so the queued changes are pushed first.
        await syncNow();
        const currentOmissions = await findOmissions(account);
        const uri = await account.fileClient.download("/export", fileName, controls);
        setOmissions(currentOmissions);
        return uri;
      },
      shareUri: (uri) => shareFile(uri, fileName, "application/zip"),
    });
  }

  return { ...downloadState, omissions, startExport, cancelExport: cancelDownload };
}
