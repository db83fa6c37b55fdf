import { xor } from "es-toolkit";

import { useDevicePreference } from "@/data/hooks/use-device-preference";
import type { ItemFilter } from "@/domain/filters/filters";
import { DEFAULT_LIST_OPTIONS, type TaskListOptions } from "@/domain/task-list/list-rows";
import type { ListTab } from "@/domain/task-list/list-tabs";
import { GTD_LISTS } from "@/domain/tasks/gtd-lists";
import { useItemFilter } from "@/features/filters/use-item-filter";

export type TaskListSettings = {
  options: TaskListOptions;
  updateOptions: (changes: Partial<TaskListOptions>) => void;
  tab: ListTab;
  selectTab: (tab: ListTab) => void;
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
  const [isUpcoming, setIsUpcoming] = useDevicePreference("tasks.isUpcoming", false);

  function selectTab(tab: ListTab): void {
    setIsUpcoming(tab === "upcoming");
    setOptions({
      ...options,
      status: "open",
      gtdList: GTD_LISTS.find((list) => list === tab) ?? null,
    });
  }

  return {
    options,
    updateOptions: (changes) => setOptions({ ...options, ...changes }),
    tab: isUpcoming ? "upcoming" : (options.gtdList ?? "all"),
    selectTab,
    showOpenTasks: () => selectTab("all"),
    filter,
    setFilter,
    collapsedIds,
    setCollapsedIds,
    // Every row receives this function, so it must not change with `collapsedIds`.
    toggleCollapsed: (taskId) => setCollapsedIds((taskIds) => xor(taskIds, [taskId])),
  };
}
