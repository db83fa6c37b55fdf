import type { IconName } from "@/components/primitives/Icon";
import { useMissingItems, useRecoveryOffer } from "@/data/hooks/recovery";
import { useSyncStatus } from "@/data/hooks/sync";
import { useUploadCounts } from "@/data/hooks/uploads";
import { useTranslate } from "@/i18n";

import { useNotesConflictCount } from "./use-notes-conflict-count";

type SyncProblem = {
  icon: IconName;
  color: "error" | "amber";
  title: string;
  message: string;
  /** Defaults to `title`. */
  bannerText?: string;
};

/** Returns the most urgent problem, which the banner names and Sync status explains. */
export function useSyncProblem(): SyncProblem | undefined {
  const translate = useTranslate();
  const failure = useSyncStatus("failure");
  const rejectedCount = useSyncStatus("rejectedCount");
  const { failedUploadCount } = useUploadCounts();
  const offerCount = useRecoveryOffer().count;
  const missingCount = useMissingItems().items.length;
  const conflictCount = useNotesConflictCount();

  if (failure === "server" || failure === "unexpected") {
    return {
      icon: "warning-outline",
      color: "error",
      title: translate(`sync.failures.${failure}.title`),
      message: translate(`sync.failures.${failure}.detail`),
      bannerText: translate(`sync.failures.${failure}.banner`),
    };
  }
  const restoreProblem = {
    icon: "server-outline",
    color: "amber",
    title: translate("restore.title"),
  } as const;
  if (offerCount > 0) {
    return {
      ...restoreProblem,
      message: translate("restore.offerMessage", { count: offerCount }),
      bannerText: translate("restore.offerBanner", { count: offerCount }),
    };
  }
  if (rejectedCount + failedUploadCount > 0) {
    return {
      icon: "alert-circle-outline",
      color: "error",
      title:
        rejectedCount > 0
          ? translate("sync.rejectedCount", { count: rejectedCount })
          : translate("uploads.failedCount", { count: failedUploadCount }),
      message: translate("sync.rejectedDetail"),
    };
  }
  if (missingCount > 0) {
    return {
      ...restoreProblem,
      message: translate("restore.missingMessage"),
      bannerText: translate("restore.missingBanner", { count: missingCount }),
    };
  }
  if (conflictCount > 0) {
    return {
      icon: "git-compare-outline",
      color: "amber",
      title: translate("notesConflicts.count", { count: conflictCount }),
      message: translate("notesConflicts.detail"),
    };
  }
  return undefined;
}
