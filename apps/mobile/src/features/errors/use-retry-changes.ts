import { router } from "expo-router";

import { useToast } from "@/components/toasts/use-toast";
import { useAccount } from "@/data/account/account-context";
import { useSyncControls } from "@/data/hooks/sync";
import { isRejected, STORAGE_LIMIT_REASONS } from "@/data/queue/pending-change";
import { getUserRow } from "@/data/store/local-store";
import { OpenTaskLimitError } from "@/domain/tasks/open-task-limit";
import { getOpenTaskCount } from "@/features/actions/open-task-count";
import { showTaskLimitPrompt } from "@/features/actions/task-limit-prompt";
import { useTranslate } from "@/i18n";

import { useDescribeRejection } from "./use-describe-rejection";

/** Returns a function that sends rejected changes again, and offers Plan if a limit rejects one. */
export function useRetryChanges(): (changeIds: string[]) => Promise<void> {
  const translate = useTranslate();
  const describeRejection = useDescribeRejection();
  const { showToast } = useToast();
  const { store, session } = useAccount();
  const { retryChanges } = useSyncControls();

  return async (changeIds) => {
    await retryChanges(changeIds);

    const state = store.state.getState();
    const { openTaskLimit, tier } = getUserRow(state.tables, session.userId);
    const retriedIds = new Set(changeIds);
    const rejectedChanges = state.queue.filter(isRejected).filter(({ id }) => retriedIds.has(id));
    const isOverTaskLimit = rejectedChanges.some(
      ({ rejection }) => rejection.reason === "open_task_limit",
    );
    const storageLimitChange = rejectedChanges.find(({ rejection }) =>
      STORAGE_LIMIT_REASONS.includes(rejection.reason),
    );
    if (isOverTaskLimit && openTaskLimit !== null) {
      const openTaskCount = getOpenTaskCount(state, session.userId);
      showTaskLimitPrompt(new OpenTaskLimitError(openTaskCount, openTaskLimit));
    } else if (storageLimitChange && tier === "free") {
      showToast({
        message: describeRejection(storageLimitChange),
        actions: [{ label: translate("more.rows.plan"), onPress: () => router.navigate("/plan") }],
      });
    }
  };
}
