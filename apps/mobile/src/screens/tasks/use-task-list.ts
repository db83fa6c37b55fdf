import { xor } from "es-toolkit";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";

import { useToday } from "@/data/clock";
import { useDevicePreference } from "@/data/device-preference";
import { useCurrentUser, useTable } from "@/data/store/hooks";
import { EMPTY_FILTER, type ItemFilter } from "@/domain/filters";
import {
  areRowsEqual,
  DEFAULT_LIST_OPTIONS,
  listTaskRows,
  type TaskListOptions,
  type TaskListRow,
} from "@/domain/tasks/list-rows";
import { useItemFilter } from "@/features/filters/use-item-filter";
import { useRecentlyCompletedIds } from "@/features/tasks/recently-completed";

export type TaskListSettings = {
  options: TaskListOptions;
  updateOptions: (changes: Partial<TaskListOptions>) => void;
  showOpenTasks: () => void;
  filter: ItemFilter;
  setFilter: (filter: ItemFilter) => void;
  collapsedIds: string[];
  setCollapsedIds: (taskIds: string[]) => void;
  toggleCollapsed: (taskId: string) => void;
};

const NO_IDS: string[] = [];

/** Returns the settings of the Tasks screen, which survive a restart. */
export function useTaskListSettings(): TaskListSettings {
  const [filter, setFilter] = useItemFilter("tasks");
  const [options, setOptions] = useDevicePreference("tasks.options", DEFAULT_LIST_OPTIONS);
  const [collapsedIds, setCollapsedIds] = useDevicePreference("tasks.collapsedIds", NO_IDS);
  return {
    options,
    updateOptions: (changes) => setOptions({ ...options, ...changes }),
    showOpenTasks: () => setOptions({ ...options, status: "open", gtdList: null }),
    filter,
    setFilter,
    collapsedIds,
    setCollapsedIds,
    toggleCollapsed: (taskId) => setCollapsedIds(xor(collapsedIds, [taskId])),
  };
}

/** Shows the open tasks of the route's `contextId`, then clears it so that the filter can change. */
export function useContextParameter({ setFilter, showOpenTasks }: TaskListSettings): void {
  const { contextId } = useLocalSearchParams<{ contextId?: string }>();
  const showContext = useEffectEvent((id: string) => {
    setFilter({ ...EMPTY_FILTER, contextIds: [id] });
    showOpenTasks();
    router.setParams({ contextId: undefined });
  });

  useEffect(() => {
    if (contextId) showContext(contextId);
  }, [contextId]);
}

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
  if (!areRowsEqual(rows, stableRows)) setStableRows(rows);
  return stableRows;
}
