import type { SwipeAction } from "@/components/drag/SwipeActions";
import type { Task } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";

import { useTaskActions } from "./use-task-actions";

/** Returns a function that builds the swipe action that completes or reopens a task. */
export function useGetToggleAction(): (task: Task) => SwipeAction {
  const translate = useTranslate();
  const { toggleTask } = useTaskActions();
  return (task) => ({
    label: translate(task.status === "done" ? "tasks.reopen" : "tasks.complete"),
    icon: task.status === "done" ? "arrow-undo-outline" : "checkmark",
    color: "primary",
    onPress: () => toggleTask(task),
  });
}
