import { useTableSelector } from "@/data/hooks/rows";
import { getSubtaskCounts, getTaskTree } from "@/domain/tasks/task-tree";

/** Returns the share of the subtasks of `taskId` that are done, from 0 to 1; 0 if it has none. */
export function useSubtaskProgress(taskId: string): number {
  return useTableSelector(({ tasks }) => {
    const { doneCount, totalCount } = getSubtaskCounts(getTaskTree(tasks), taskId);
    return totalCount > 0 ? doneCount / totalCount : 0;
  });
}
