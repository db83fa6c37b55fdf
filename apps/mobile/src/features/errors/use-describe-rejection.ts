import { useCurrentUser } from "@/data/store/hooks";
import type { Rejection } from "@/data/store/pending-change";
import { useTranslate } from "@/i18n";

/** Returns a function that gives the user-facing text for a change that the server rejected. */
export function useDescribeRejection(): (rejection: Rejection) => string {
  const translate = useTranslate();
  const limit = useCurrentUser().openTaskLimit;

  return function describeRejection(rejection) {
    const reason =
      rejection.reason === "open_task_limit" && limit !== null
        ? translate("sync.openTasksAlready", { limit })
        : translate(`sync.reasons.${rejection.reason}`);
    return translate("sync.notSaved", { reason });
  };
}
