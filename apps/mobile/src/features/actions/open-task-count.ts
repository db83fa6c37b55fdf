import { useAccount } from "@/data/account/account-context";
import { isRejected } from "@/data/queue/pending-change";
import type { LocalState } from "@/data/store/local-store";
import { countOpenTasks } from "@/domain/tasks/open-task-limit";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { findActiveTask } from "@/domain/tasks/task-tree";
import { usePausableStore } from "@/lib/pausable-store";

/** Counts the tasks that are open only on this device, because the server rejected them. */
export function countRejectedOpenTasks({ tables, queue }: LocalState, userId: string): number {
  return queue
    .filter(isRejected)
    .filter(({ kind, rejection }) => kind === "create" || rejection.reason === "open_task_limit")
    .flatMap((change) => findActiveTask(tables.tasks, change.rowId) ?? [])
    .filter((task) => task.status !== "done" && isTaskOwner(task, userId)).length;
}

/** Returns the number of tasks that count toward the open-task limit of `userId`. */
export function getOpenTaskCount(state: LocalState, userId: string): number {
  return countOpenTasks(state.tables.tasks, userId) - countRejectedOpenTasks(state, userId);
}

export function useOpenTaskCount(): number {
  const { store, session } = useAccount();
  return usePausableStore(store.state, (state) => getOpenTaskCount(state, session.userId));
}
