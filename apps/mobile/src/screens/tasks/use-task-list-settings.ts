import { xor } from "es-toolkit";

import { useDevicePreference } from "@/data/hooks/use-device-preference";
import type { ItemFilter } from "@/domain/filters/filters";
import { DEFAULT_LIST_OPTIONS, type TaskListOptions } from "@/domain/task-list/list-rows";
import { useItemFilter } from "@/features/filters/use-item-filter";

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

/** Returns the persisted settings of the Tasks screen. */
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
