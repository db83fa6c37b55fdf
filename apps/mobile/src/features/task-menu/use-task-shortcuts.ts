import { useAccount } from "@/data/account/account-context";
import type { TaskBlock } from "@/domain/schedule/items";
import type { Task } from "@/domain/tables/rows";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { findVisibleTask } from "@/domain/tasks/visible-tasks";
import { useTaskActions } from "@/features/tasks/use-task-actions";
import { useShortcut } from "@/platform/browser/use-shortcut";

import { useTaskCommands } from "./use-task-commands";

export type ShortcutTarget = { taskIds: string[]; block?: TaskBlock };

/**
 * Binds the keys that edit the tasks of `getTarget()`. Each key skips the tasks whose menu lacks its
 * action. `onFinish` runs when the tasks are completed or deleted.
 */
export function useTaskShortcuts(
  getTarget: () => ShortcutTarget | null,
  onFinish: () => void,
): void {
  const { store, session } = useAccount();
  const { completeTasks, reopenTasks, toggleTask, deleteTasks } = useTaskActions();
  const { moveToTomorrow, setPriority, toggleTimer } = useTaskCommands();
  const isOwn = (task: Task): boolean => isTaskOwner(task, session.userId);

  function listTasks(): Task[] {
    const { tasks } = store.getActionContext().tables;
    return (
      getTarget()?.taskIds.flatMap((id) => findVisibleTask(tasks, session.userId, id) ?? []) ?? []
    );
  }

  useShortcut("complete", () => {
    const tasks = listTasks();
    const openTasks = tasks.filter(isOpen);
    if (openTasks.length > 0) {
      onFinish();
    }
    if (tasks.length === 1 && tasks[0]) {
      return toggleTask(tasks[0]);
    }
    return runOnTasks(openTasks, completeTasks) || runOnTasks(tasks, reopenTasks);
  });
  useShortcut("delete", () =>
    runOnTasks(listTasks().filter(isOwn), (taskIds) => {
      onFinish();
      return deleteTasks(taskIds);
    }),
  );
  useShortcut("tomorrow", () =>
    runOnTasks(listTasks().filter(isOpen), (taskIds) =>
      moveToTomorrow(taskIds, getTarget()?.block),
    ),
  );
  useShortcut("priority", (digit) =>
    runOnTasks(listTasks().filter(isOpen).filter(isOwn), (taskIds) =>
      setPriority(taskIds, Number(digit)),
    ),
  );
  useShortcut("timer", () => {
    const task = listTasks().find(isOpen);
    return task !== undefined && toggleTimer(task);
  });
}

/** Returns false, without calling `action`, if `tasks` is empty. */
function runOnTasks(tasks: Task[], action: (taskIds: string[]) => Promise<unknown>): boolean {
  if (tasks.length > 0) {
    void action(tasks.map(({ id }) => id));
  }
  return tasks.length > 0;
}

function isOpen(task: Task): boolean {
  return task.status !== "done";
}
