import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import type { View } from "react-native";
import { type SharedValue, useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { playHaptic } from "@/platform/haptics";

import { type DragItem, useDragController } from "./drag-context";
import {
  findGridCell,
  type GridCell,
  type GridMeasurement,
  isSameCell,
  type Point,
} from "./grid-geometry";
import { measureFrame } from "./measure-frame";

export type GridDrop = { item: DragItem; cell: GridCell };

type DropGridOptions = {
  columnCount: number;
  rowCount: number;
  /** By default the rows share the height of the view. */
  rowHeight?: number;
  gutterWidth?: number;
  topInset?: number;
  scrollY?: SharedValue<number>;
  /** If it returns a promise, `hover` stays set until that settles. */
  onDrop: (drop: GridDrop) => unknown;
};

type DropGrid = {
  /** For the view that bounds the grid. It needs `collapsable={false}`. */
  gridRef: RefObject<View | null>;
  /** Where the dragged item would drop. It changes only when the cell does. */
  hover: GridDrop | null;
  /** Null while nothing is dragged. */
  measurement: SharedValue<GridMeasurement | null>;
};

/** Makes a view a drop target that is divided into equal cells. */
export function useDropGrid(options: DropGridOptions): DropGrid {
  const { columnCount, rowCount, rowHeight, gutterWidth = 0, topInset = 0 } = options;
  const fixedScrollY = useSharedValue(0);
  const scrollY = options.scrollY ?? fixedScrollY;
  const { pointer, addListener } = useDragController();
  const gridRef = useRef<View>(null);
  const activeDragRef = useRef<{ item: DragItem; grid: GridMeasurement } | null>(null);
  const measurement = useSharedValue<GridMeasurement | null>(null);
  const [hover, setHover] = useState<GridDrop | null>(null);

  const handleDragStart = useEffectEvent((item: DragItem, origin: Point) => {
    setHover(null);
    measureFrame(gridRef.current, (frame) => {
      const grid = {
        frame,
        gutterWidth,
        topInset,
        columnCount,
        rowCount,
        rowHeight: rowHeight ?? frame.height / rowCount,
        origin,
        originScrollY: scrollY.get(),
        isItemExternal: item.kind === "task",
      };
      activeDragRef.current = { item, grid };
      measurement.set(grid);
    });
  });

  const handleDragEnd = useEffectEvent((dropPoint: Point | null) => {
    const drag = activeDragRef.current;
    activeDragRef.current = null;
    measurement.set(null);
    const cell = drag && dropPoint && findGridCell(drag.grid, dropPoint, scrollY.get());
    if (!cell) {
      return setHover(null);
    }

    playHaptic("drop");
    void Promise.resolve(options.onDrop({ item: drag.item, cell })).finally(() => {
      const hasNextDragStarted = activeDragRef.current !== null;
      if (!hasNextDragStarted) {
        setHover(null);
      }
    });
  });

  useEffect(
    () =>
      addListener({
        onDragStart: (item, origin) => handleDragStart(item, origin),
        onDragEnd: (dropPoint) => handleDragEnd(dropPoint),
      }),
    [addListener],
  );

  const handleCellChange = (cell: GridCell | null): void => {
    const drag = activeDragRef.current;
    if (!drag) {
      return;
    }
    if (cell) {
      playHaptic("selection");
    }
    setHover(cell && { item: drag.item, cell });
  };

  useAnimatedReaction(
    () => {
      const grid = measurement.get();
      const point = pointer.get();
      return grid && point ? findGridCell(grid, point, scrollY.get()) : null;
    },
    (cell, previousCell) => {
      if (!isSameCell(cell, previousCell)) {
        scheduleOnRN(handleCellChange, cell);
      }
    },
  );

  return { gridRef, hover, measurement };
}
