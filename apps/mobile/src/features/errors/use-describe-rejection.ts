import { useAccount } from "@/data/account/account-context";
import { useCurrentUser } from "@/data/hooks/rows";
import {
  getRejectionReason,
  type RejectedChange,
  STORAGE_LIMIT_REASONS,
} from "@/data/queue/pending-change";
import { findTeammate } from "@/domain/team/teammates";
import { useFormatters, useTranslate } from "@/i18n";

/** Returns a function that returns the user-facing text for a change that the server rejected. */
export function useDescribeRejection(): (change: RejectedChange) => string {
  const translate = useTranslate();
  const { store } = useAccount();
  const { formatBytes, formatNumber } = useFormatters();
  const { id: userId, openTaskLimit: limit, rowLimit, textLimitBytes } = useCurrentUser();

  return function describeRejection(change) {
    const reasonCode = getRejectionReason(store.queue, change);
    if (reasonCode === "database_restored") {
      return translate("restore.rowNotice");
    }
    const { tasks, teamMembers } = store.state.getState().tables;
    const owner = findTeammate(teamMembers, userId, tasks.get(change.rowId)?.ownerId);
    if (reasonCode === "open_task_limit" && owner) {
      const reason = translate("assignment.ownerAtLimit", { name: owner.name });
      return translate("sync.notSaved", { reason });
    }
    // A cache of release 1.0.0 lacks the storage limits until the next pull.
    if (STORAGE_LIMIT_REASONS.includes(reasonCode) && !rowLimit) {
      return translate("sync.notSaved", { reason: translate("sync.storageFull") });
    }
    const reason =
      reasonCode === "open_task_limit" && limit !== null
        ? translate("sync.openTasksAlready", { limit })
        : translate(`sync.reasons.${reasonCode}`, {
            rowLimit: formatNumber(rowLimit),
            textLimit: formatBytes(textLimitBytes),
          });
    return translate("sync.notSaved", { reason });
  };
}
