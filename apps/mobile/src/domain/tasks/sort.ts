import type { Task } from "@/domain/tables/rows";
import { sortByKey } from "@/lib/sort-by-key";

/** Sorts after every date. */
const NO_DUE_DATE = "none";

/** A stable sort that puts undated tasks last. */
export function sortByDueDate(tasks: readonly Task[]): Task[] {
  return sortByKey(tasks, (task) => task.dueDate ?? NO_DUE_DATE);
}

/** A stable sort that puts urgent tasks first. */
export function sortByPriority(tasks: readonly Task[]): Task[] {
  return sortByKey(tasks, (task) => String(task.priority));
}
