import type { ReactElement } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";
import { useSyncStatus } from "@/data/hooks/sync";
import { usePendingSummary } from "@/features/sync/use-pending-summary";
import { useSyncProblem } from "@/features/sync/use-sync-problem";
import { useTranslate } from "@/i18n";

export function SyncHeadline(): ReactElement {
  const translate = useTranslate();
  const problem = useSyncProblem();
  const isOnline = useSyncStatus("isOnline");
  const pendingSummary = usePendingSummary();
  if (problem) {
    const { icon, color, title, message } = problem;
    return <EmptyState icon={icon} iconColor={color} title={title} message={message} />;
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        iconColor="textSecondary"
        title={translate("sync.offlineTitle")}
        message={translate("sync.pendingDetail")}
      />
    );
  }
  if (pendingSummary) {
    return (
      <EmptyState
        icon="cloud-upload-outline"
        title={pendingSummary}
        message={translate("sync.pendingDetail")}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-done-outline"
      title={translate("sync.upToDate")}
      message={translate("sync.upToDateDetail")}
    />
  );
}
