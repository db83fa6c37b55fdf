import { useState } from "react";

import { useToday } from "@/data/clock";
import { useCurrentUser, useTable } from "@/data/store/hooks";
import { areRowsEqual, listTaskRows, type TaskListRow } from "@/domain/tasks/list-rows";
import { useRecentlyCompletedIds } from "@/features/tasks/recently-completed";

import type { TaskListSettings } from "./use-task-list-settings";

export function useTaskListRows({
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
  const rows = listTaskRows({ tasks, contexts, contacts }, query);

  // Most edits change no row, and the same array then spares the list a render.
  const [stableRows, setStableRows] = useState(rows);
  if (!areRowsEqual(rows, stableRows)) {
    setStableRows(rows);
  }
  return stableRows;
}
