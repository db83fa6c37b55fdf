import { useIsFocused } from "expo-router";
import { useEffectEvent, useLayoutEffect } from "react";

import { unfreezeRows } from "@/components/lists/list-freeze";
import { type MoveStep, resolveMoveStep } from "@/domain/task-list/drop-target";
import type { TaskListRow } from "@/domain/task-list/list-rows";
import { extendSelection } from "@/domain/task-list/selection-range";
import { useTaskShortcuts } from "@/features/task-menu/use-task-shortcuts";
import {
  focusAdjacentRow,
  getFocusedTaskId,
  subscribeToSelectionClick,
} from "@/platform/browser/row-focus";
import { useShortcut } from "@/platform/browser/use-shortcut";

import type { ListShortcutOptions } from "./use-list-shortcuts";

export function useListShortcuts({
  rows,
  listedIds,
  settings,
  selection,
  onMove,
}: ListShortcutOptions): void {
  const { selectedIds, setSelectedIds, toggleSelected } = selection;
  const isFocused = useIsFocused();

  /** Returns whether one of `listedIds` has the focus. */
  function runOnFocusedTask(action: (taskId: string) => void): boolean {
    const focusedId = getFocusedTaskId();
    const isListed = focusedId !== undefined && listedIds.includes(focusedId);
    if (isListed) {
      action(focusedId);
    }
    return isListed;
  }

  /** Returns whether one of `rows` has the focus. */
  function runOnFocusedRow(action: (row: TaskListRow) => void): boolean {
    const focusedId = getFocusedTaskId();
    const row = rows.find(({ taskId }) => taskId === focusedId);
    if (row) {
      action(row);
    }
    return row !== undefined;
  }

  function selectRange(fromId: string, toId: string): void {
    setSelectedIds(extendSelection(listedIds, Array.from(selectedIds ?? []), fromId, toId));
  }

  function selectAdjacentRow(offset: 1 | -1): boolean {
    return runOnFocusedTask((taskId) =>
      selectRange(taskId, focusAdjacentRow(offset)?.dataset.taskId ?? taskId),
    );
  }

  function toggleRowInState(expectedState: TaskListRow["childState"]): boolean {
    return runOnFocusedRow(({ taskId, childState }) => {
      if (childState === expectedState) {
        settings.toggleCollapsed(taskId);
      }
    });
  }

  function moveRow(step: MoveStep): boolean {
    return runOnFocusedRow(({ taskId, isOwn }) => {
      const position = resolveMoveStep(rows, taskId, step);
      if (position && isOwn && settings.options.view === "tree" && !selectedIds) {
        unfreezeRows();
        void onMove([taskId], position);
      }
    });
  }

  async function endSelectionUnlessCanceled(result: Promise<unknown>): Promise<void> {
    if ((await result) !== false) {
      setSelectedIds(null);
    }
  }

  useShortcut("select", () => runOnFocusedTask(toggleSelected));
  useShortcut("selectPrevious", () => selectAdjacentRow(-1));
  useShortcut("selectNext", () => selectAdjacentRow(1));
  useShortcut("collapse", () => toggleRowInState("expanded"));
  useShortcut("expand", () => toggleRowInState("collapsed"));
  useShortcut("outdent", () => moveRow("outdent"));
  useShortcut("indent", () => moveRow("indent"));
  useShortcut("moveUp", () => moveRow("up"));
  useShortcut("moveDown", () => moveRow("down"));
  useTaskShortcuts(
    () => selectedIds && { taskIds: Array.from(selectedIds) },
    endSelectionUnlessCanceled,
  );

  const handleClick = useEffectEvent((taskId: string, rangeStartId: string | undefined) =>
    rangeStartId ? selectRange(rangeStartId, taskId) : toggleSelected(taskId),
  );
  useLayoutEffect(
    () => (isFocused ? subscribeToSelectionClick((...ids) => handleClick(...ids)) : undefined),
    [isFocused],
  );
}
