import type { ReactElement } from "react";

import { useHeldAction } from "@/components/lists/row-hold";
import type { Task } from "@/domain/tables/rows";

import { TaskCheckbox, type TaskCheckboxProps } from "./TaskCheckbox";
import { useTaskActions } from "./use-task-actions";

type TaskToggleProps = Omit<TaskCheckboxProps, "task" | "onPress"> & { task: Task };

/**
 * The checkbox that completes or reopens `task`. It is checked from the tap until the hold ends,
 * which covers the save, and the moment in which a repeating task is already open again.
 */
export function TaskToggle({ task, ...checkboxProps }: TaskToggleProps): ReactElement {
  const { toggleTask } = useTaskActions();
  const isCompleting = useHeldAction(task.id) === "complete";
  return (
    <TaskCheckbox
      {...checkboxProps}
      task={isCompleting ? { ...task, status: "done" } : task}
      onPress={() => toggleTask(task)}
    />
  );
}
