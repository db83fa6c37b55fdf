import { weakMapMemoize } from "reselect";

import type { RowMap, Task } from "../rows";
import { isTaskOwner } from "./permissions";
import { getTaskTree } from "./task-tree";

export const MAX_TASK_TITLE_LENGTH = 200;

/** Counts the tasks that use up the open-task limit. Those assigned by others do not. */
export const countOpenTasks = weakMapMemoize(
  (tasks: RowMap<Task>, userId: string): number =>
    getTaskTree(tasks).rows.filter((task) => task.status !== "done" && isTaskOwner(task, userId))
      .length,
);
