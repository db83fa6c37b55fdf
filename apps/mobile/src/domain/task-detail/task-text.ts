import type { RowMap, Task } from "@/domain/tables/rows";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { filterVisibleNodes } from "@/domain/tasks/visible-tasks";
import { findNode, listSubtreeNodes } from "@/domain/tree/tree";

type TaskTextOptions = { userId: string; describeDates: (task: Task) => string };

/** Returns the title and notes of `taskId`, followed by its subtasks as a Markdown checklist. */
export function formatTaskText(
  tasks: RowMap<Task>,
  taskId: string,
  { userId, describeDates }: TaskTextOptions,
): string {
  const tree = getTaskTree(tasks);
  const root = findNode(tree, taskId);
  if (!root) {
    return "";
  }

  function formatTitle(task: Task): string {
    const dates = describeDates(task);
    return dates === "" ? task.title : `${task.title} (${dates})`;
  }

  const subtaskNodes = filterVisibleNodes(listSubtreeNodes(tree, root).slice(1), userId);
  const checklistLines = subtaskNodes.map(({ row, depth }) => {
    const indent = "  ".repeat(depth - root.depth - 1);
    return `${indent}- [${row.status === "done" ? "x" : " "}] ${formatTitle(row)}`;
  });
  return [formatTitle(root.row), root.row.notes.trim(), checklistLines.join("\n")]
    .filter(Boolean)
    .join("\n\n");
}
