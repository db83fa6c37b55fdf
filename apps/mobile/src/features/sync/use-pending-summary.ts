import { useSyncStatus } from "@/data/hooks/sync";
import { useUploadCounts } from "@/data/hooks/uploads";
import { useTranslate } from "@/i18n";

/** Returns a text that counts the queued changes, or else the queued uploads; null without either. */
export function usePendingSummary(): string | null {
  const translate = useTranslate();
  const pendingCount = useSyncStatus("pendingCount");
  const { waitingUploadCount: count } = useUploadCounts();

  if (pendingCount > 0) {
    return translate("sync.pendingCount", { count: pendingCount });
  }
  return count > 0 ? translate("uploads.waitingCount", { count }) : null;
}
