import { useStore } from "zustand";

import { useAccount } from "@/data/account-context";
import type { LocalState } from "@/data/store/local-store";
import { countOpenTasks } from "@/domain/tasks/open-task-limit";
import { findActiveTask } from "@/domain/tasks/task-tree";

/** Counts the tasks that are open only on this device, because the server's limit rejected them. */
export function countRejectedOpenTasks({ tables, queue }: LocalState): number {
  return queue
    .filter((change) => change.rejection?.reason === "open_task_limit")
    .flatMap((change) => findActiveTask(tables.tasks, change.rowId) ?? [])
    .filter((task) => task.status !== "done").length;
}

/** Returns the number of tasks that use up the limit of `userId`. */
export function getOpenTaskCount(state: LocalState, userId: string): number {
  return countOpenTasks(state.tables.tasks, userId) - countRejectedOpenTasks(state);
}

export function useOpenTaskCount(): number {
  const { store, session } = useAccount();
  return useStore(store.state, (state) => getOpenTaskCount(state, session.userId));
}
