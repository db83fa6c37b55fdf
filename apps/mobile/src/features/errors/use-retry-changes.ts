import { useAccount } from "@/data/account/account-context";
import { useSyncControls } from "@/data/hooks/sync";
import { getUserRow } from "@/data/store/local-store";
import { OpenTaskLimitError } from "@/domain/tasks/open-task-limit";
import { getOpenTaskCount } from "@/features/actions/open-task-count";
import { showTaskLimitPrompt } from "@/features/actions/task-limit-prompt";

/** Returns a function that sends rejected changes again, and offers Plan if the limit rejects one. */
export function useRetryChanges(): (changeIds: string[]) => Promise<void> {
  const { store, session } = useAccount();
  const { retryChanges } = useSyncControls();

  return async (changeIds) => {
    await retryChanges(changeIds);

    const state = store.state.getState();
    const { openTaskLimit } = getUserRow(state.tables, session.userId);
    const retriedIds = new Set(changeIds);
    const blockedChange = state.queue.find(
      ({ id, rejection }) => rejection?.reason === "open_task_limit" && retriedIds.has(id),
    );
    if (blockedChange && openTaskLimit !== null) {
      const openTaskCount = getOpenTaskCount(state, session.userId);
      const isCreate = blockedChange.kind === "create";
      showTaskLimitPrompt(new OpenTaskLimitError(openTaskCount, openTaskLimit, isCreate));
    }
  };
}
