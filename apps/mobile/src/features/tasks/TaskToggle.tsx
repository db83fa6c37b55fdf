import type { ReactElement } from "react";

import { useFrozenAction } from "@/components/lists/list-freeze";
import type { Task } from "@/domain/tables/rows";

import { TaskCheckbox, type TaskCheckboxProps } from "./TaskCheckbox";
import { useTaskActions } from "./use-task-actions";

type TaskToggleProps = Omit<TaskCheckboxProps, "task" | "onPress"> & { task: Task };

/**
 * The checkbox that completes or reopens `task`. It shows the result from the tap until the freeze
 * ends, which covers the save, and the moment in which a repeating task is already open again.
 */
export function TaskToggle({ task, ...checkboxProps }: TaskToggleProps): ReactElement {
  const { toggleTask } = useTaskActions();
  const frozenAction = useFrozenAction(task.id);
  const isDone =
    frozenAction === "complete" || (frozenAction !== "reopen" && task.status === "done");
  return (
    <TaskCheckbox
      {...checkboxProps}
      task={{ ...task, status: isDone ? "done" : "open" }}
      onPress={() => toggleTask(task)}
    />
  );
}
