import type { TaskListRow } from "@/domain/task-list/list-rows";

import type { MoveHandler } from "./use-move-tasks";
import type { Selection } from "./use-selection";
import type { TaskListSettings } from "./use-task-list-settings";

export type ListShortcutOptions = {
  /** Empty in Upcoming, which has no tree. */
  rows: TaskListRow[];
  /** The task of each displayed row, in order. */
  listedIds: string[];
  settings: TaskListSettings;
  selection: Selection;
  onMove: MoveHandler;
};

/** In a browser, binds the keys and clicks that select `listedIds`, and collapse and move `rows`. */
export function useListShortcuts(_options: ListShortcutOptions): void {}
