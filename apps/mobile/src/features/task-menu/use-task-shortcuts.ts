import { useAccount } from "@/data/account/account-context";
import type { TaskBlock } from "@/domain/schedule/items";
import type { Task } from "@/domain/tables/rows";
import { isTaskOwner } from "@/domain/tasks/permissions";
import { findVisibleTask } from "@/domain/tasks/visible-tasks";
import { useTaskActions } from "@/features/tasks/use-task-actions";
import { useShortcut } from "@/platform/browser/use-shortcut";

import { useTaskCommands } from "./use-task-commands";

type TaskAction = (taskIds: string[]) => Promise<unknown>;

export type ShortcutTarget = { taskIds: string[]; block?: TaskBlock };

/**
 * Binds the keys that edit the tasks of `getTarget()`. Each key skips the tasks whose menu lacks its
 * action. `onFinish` runs after a key that can remove the tasks from their list; its `result`
 * resolves to false if the user cancels.
 */
export function useTaskShortcuts(
  getTarget: () => ShortcutTarget | null,
  onFinish: (result: Promise<unknown>) => void,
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

  function finishTasks(tasks: Task[], action: TaskAction): boolean {
    return runOnTasks(tasks, async (taskIds) => onFinish(action(taskIds)));
  }

  function toggleTasks(tasks: Task[]): Promise<boolean> {
    if (tasks.length === 1 && tasks[0]) {
      return toggleTask(tasks[0]);
    }
    const taskIds = tasks.map(({ id }) => id);
    return tasks.some(isOpen) ? completeTasks(taskIds) : reopenTasks(taskIds);
  }

  useShortcut("complete", () => finishTasks(listTasks(), () => toggleTasks(listTasks())));
  useShortcut("delete", () => finishTasks(listTasks().filter(isOwn), deleteTasks));
  useShortcut("tomorrow", () =>
    finishTasks(listTasks().filter(isOpen), (ids) => moveToTomorrow(ids, getTarget()?.block)),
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
function runOnTasks(tasks: Task[], action: TaskAction): boolean {
  if (tasks.length > 0) {
    void action(tasks.map(({ id }) => id));
  }
  return tasks.length > 0;
}

function isOpen(task: Task): boolean {
  return task.status !== "done";
}
