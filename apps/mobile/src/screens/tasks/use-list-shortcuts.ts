import type { TaskListRow } from "@/domain/task-list/list-rows";

import type { MoveHandler } from "./use-move-tasks";
import type { Selection } from "./use-selection";
import type { TaskListSettings } from "./use-task-list-settings";

export type ListShortcutOptions = {
  rows: TaskListRow[];
  settings: TaskListSettings;
  selection: Selection;
  onMove: MoveHandler;
};

/** In a browser, binds the keys and clicks that select, collapse and move `rows`. */
export function useListShortcuts(_options: ListShortcutOptions): void {}
