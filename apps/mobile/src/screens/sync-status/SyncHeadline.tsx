import type { ReactElement } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";
import { useSyncStatus } from "@/data/hooks/sync";
import { useUploadCounts } from "@/data/hooks/uploads";
import { useTranslate } from "@/i18n";

export function SyncHeadline(): ReactElement {
  const translate = useTranslate();
  const failure = useSyncStatus("failure");
  const pendingCount = useSyncStatus("pendingCount");
  const rejectedCount = useSyncStatus("rejectedCount");
  const { waitingUploadCount, failedUploadCount } = useUploadCounts();
  if (failure === "server" || failure === "unexpected") {
    return (
      <EmptyState
        icon="warning-outline"
        iconColor="error"
        title={translate(`sync.failures.${failure}.title`)}
        message={translate(`sync.failures.${failure}.detail`)}
      />
    );
  }
  if (rejectedCount + failedUploadCount > 0) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        iconColor="error"
        title={
          rejectedCount > 0
            ? translate("sync.rejectedCount", { count: rejectedCount })
            : translate("uploads.failedCount", { count: failedUploadCount })
        }
        message={translate("sync.rejectedDetail")}
      />
    );
  }
  if (failure === "unreachable") {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        iconColor="textSecondary"
        title={translate("sync.offlineTitle")}
        message={translate("sync.pendingDetail")}
      />
    );
  }
  if (pendingCount + waitingUploadCount > 0) {
    return (
      <EmptyState
        icon="cloud-upload-outline"
        title={
          pendingCount > 0
            ? translate("sync.pendingCount", { count: pendingCount })
            : translate("uploads.waitingCount", { count: waitingUploadCount })
        }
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
