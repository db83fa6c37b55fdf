import { useAccount } from "@/data/account-context";
import { getUserRow } from "@/data/store/local-store";
import { useSyncControls } from "@/data/sync/hooks";
import { OpenTaskLimitError } from "@/domain/tasks/open-task-limit";
import { showTaskLimitPrompt } from "@/features/actions/task-limit-prompt";
import { getOpenTaskCount } from "@/features/tasks/open-task-count";

/** Returns a function that sends rejected changes again, and offers Plan if the limit rejects one. */
export function useRetryChanges(): (changeIds: string[]) => Promise<void> {
  const { store, session } = useAccount();
  const { retryChanges } = useSyncControls();

  return async (changeIds) => {
    await retryChanges(changeIds);

    const state = store.state.getState();
    const { openTaskLimit } = getUserRow(state.tables, session.userId);
    const blockedChange = state.queue.find(
      ({ id, rejection }) => rejection?.reason === "open_task_limit" && changeIds.includes(id),
    );
    if (blockedChange && openTaskLimit !== null) {
      const openTaskCount = getOpenTaskCount(state, session.userId);
      const isCreate = blockedChange.kind === "create";
      showTaskLimitPrompt(new OpenTaskLimitError(openTaskCount, openTaskLimit, isCreate));
    }
  };
}
