import { useEffect, useRef, useState } from "react";
import { Gesture, type PanGesture, State } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import type { ReorderableListProps } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";

import { useDragController } from "@/components/drag/drag-context";
import { getDragWindowSize } from "@/components/lists/long-list";
import { collapseRow, type DropTarget, resolveDropTarget } from "@/domain/task-list/drop-target";
import type { TaskListRow } from "@/domain/task-list/list-rows";
import { playHaptic } from "@/platform/haptics";

import type { MoveHandler } from "./use-move-tasks";

/**
 * The horizontal distances that change the target depth by one level. The indent distance is
 * shorter, because the handle is close to the right edge of the screen.
 */
const OUTDENT_STEP_WIDTH = 32;
const INDENT_STEP_WIDTH = 14;
/** A lower bound, reached with tall rows on a small screen. */
const MIN_ROWS_PER_SCREEN = 4;
/** Well above the duration of the drop animation. */
const REORDER_TIMEOUT_MS = 400;

type Drag = {
  row: TaskListRow;
  /** A snapshot with `row` collapsed, so that a sync cannot shift the indexes during the drag. */
  rows: TaskListRow[];
  fromIndex: number;
  toIndex: number;
  depthOffset: number;
  /** The height of the list's content before `row` was collapsed. */
  contentHeight: number;
};

type DragProps = Pick<
  ReorderableListProps<TaskListRow>,
  "keyExtractor" | "onDragStart" | "onIndexChange" | "onDragEnd" | "onReorder" | "windowSize"
>;

type TreeDrag = {
  displayedRows: TaskListRow[];
  /** The dragged task and its drop target. */
  preview: { taskId: string; target: DropTarget } | null;
  /** Keeps a list that is scrolled to its end from jumping when the dragged row collapses. */
  minContentHeight: number | undefined;
  setContentHeight: (height: number) => void;
  panGesture: PanGesture;
  dragProps: DragProps;
};

function getDropTarget({ row, rows, toIndex, depthOffset }: Drag): DropTarget {
  const otherRows = rows.filter(({ taskId }) => taskId !== row.taskId);
  return resolveDropTarget(otherRows, toIndex, row.depth + depthOffset);
}

/** Adds re-parenting to a reorderable list: the y-axis selects the index, the x-axis the depth. */
export function useTreeDrag(rows: TaskListRow[], onMove: MoveHandler): TreeDrag {
  const [drag, setDrag] = useState<Drag | null>(null);
  const [remountCount, setRemountCount] = useState(0);
  const reorderListenerRef = useRef<() => void>(null);
  const contentHeightRef = useRef(0);
  const isDragging = useSharedValue(false);
  const startX = useSharedValue(0);
  const depthOffset = useSharedValue(0);

  // Every drag handle depends on `onDragStart`, so it must not change with `rows`.
  const latestRowsRef = useRef(rows);
  useEffect(() => {
    latestRowsRef.current = rows;
  }, [rows]);

  const { setIsDragging } = useDragController();
  const hasDrag = drag !== null;
  useEffect(() => {
    setIsDragging(hasDrag);
    return (): void => setIsDragging(false);
  }, [hasDrag, setIsDragging]);

  function startDrag(index: number): void {
    const row = latestRowsRef.current[index];
    if (!row) {
      return;
    }
    playHaptic("dragStart");
    const snapshot = collapseRow(latestRowsRef.current, index);
    setDrag({
      row,
      rows: snapshot,
      fromIndex: index,
      toIndex: index,
      depthOffset: 0,
      contentHeight: contentHeightRef.current,
    });
  }

  function updateDrag(changes: Partial<Drag>): void {
    playHaptic("selection");
    setDrag((current) => current && { ...current, ...changes });
  }

  /**
   * Resolves to whether the list reported the reorder, which it does after the drop animation. It
   * skips both if the row is released exactly at its target offset, and then does not reset its
   * cells.
   */
  function waitForReorder(): Promise<boolean> {
    return new Promise((resolve) => {
      reorderListenerRef.current = (): void => resolve(true);
      setTimeout(() => resolve(false), REORDER_TIMEOUT_MS);
    });
  }

  async function finishDrag(toIndex: number): Promise<void> {
    if (drag) {
      playHaptic("drop");
      const target = getDropTarget({ ...drag, toIndex, depthOffset: depthOffset.get() });
      const hasNewIndex = toIndex !== drag.fromIndex;
      const needsRemount = hasNewIndex && !(await waitForReorder());
      if (hasNewIndex || target.depth !== drag.row.depth) {
        await onMove([drag.row.taskId], target.position);
      }
      if (needsRemount) {
        setRemountCount((count) => count + 1);
      }
    }
    setDrag(null);
  }

  // The pan is inactive until a handle starts a drag, so it never conflicts with a swipe, a scroll
  // or pull-to-refresh. The list replaces its begin, update and end handlers. It is stored in state
  // because every row receives it, and a new instance would re-render them all.
  const [panGesture] = useState(() =>
    Gesture.Pan()
      .withTestId("task-list-pan")
      .manualActivation(true)
      .onTouchesDown(({ allTouches }) => startX.set(allTouches[0]?.absoluteX ?? 0))
      .onTouchesMove((event, stateManager) => {
        if (isDragging.get() && event.state !== State.ACTIVE) {
          stateManager.activate();
        }
      })
      .onChange(({ absoluteX }) => {
        // `translationX` would omit the distance moved before the activation.
        const offsetX = absoluteX - startX.get();
        const nextOffset = Math.trunc(
          offsetX / (offsetX > 0 ? INDENT_STEP_WIDTH : OUTDENT_STEP_WIDTH),
        );
        if (nextOffset === depthOffset.get()) {
          return;
        }
        depthOffset.set(nextOffset);
        scheduleOnRN(updateDrag, { depthOffset: nextOffset });
      }),
  );

  const draggedRowCount = drag ? Math.abs(drag.toIndex - drag.fromIndex) : 0;
  const dragProps: DragProps = {
    // The dragged cell keeps its old index, which must stay in the window while the list scrolls.
    windowSize: getDragWindowSize(Math.floor(draggedRowCount / MIN_ROWS_PER_SCREEN)),
    keyExtractor: (row) => `${row.taskId}:${remountCount}`,
    onDragStart: ({ index }) => {
      "worklet";
      isDragging.set(true);
      depthOffset.set(0);
      scheduleOnRN(startDrag, index);
    },
    onIndexChange: ({ index }) => {
      "worklet";
      scheduleOnRN(updateDrag, { toIndex: index });
    },
    onDragEnd: ({ to }) => {
      "worklet";
      isDragging.set(false);
      scheduleOnRN(finishDrag, to);
    },
    onReorder: () => reorderListenerRef.current?.(),
  };

  return {
    displayedRows: drag?.rows ?? rows,
    preview: drag && { taskId: drag.row.taskId, target: getDropTarget(drag) },
    minContentHeight: drag?.contentHeight,
    setContentHeight: (height) => {
      contentHeightRef.current = height;
    },
    panGesture,
    dragProps,
  };
}
