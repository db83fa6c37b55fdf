import { useToday } from "@/data/hooks/clock";
import { useCurrentUser, useTable } from "@/data/hooks/rows";
import { areRowsEqual, listTaskRows, type TaskListRow } from "@/domain/task-list/list-rows";
import { useRecentlyCompletedIds } from "@/features/tasks/recently-completed";
import { useStableValue } from "@/lib/use-stable-value";

import type { TaskListSettings } from "./use-task-list-settings";

export function useTaskListRows({
  tab,
  options,
  filter,
  collapsedIds,
}: TaskListSettings): TaskListRow[] {
  const tasks = useTable("tasks");
  const contexts = useTable("contexts");
  const contacts = useTable("contacts");
  const userId = useCurrentUser().id;
  const today = useToday();
  const recentlyCompletedIds = useRecentlyCompletedIds();
  const query = { ...options, userId, today, filter, collapsedIds, recentlyCompletedIds };
  const rows = tab === "upcoming" ? [] : listTaskRows({ tasks, contexts, contacts }, query);
  return useStableValue(rows, areRowsEqual);
}
