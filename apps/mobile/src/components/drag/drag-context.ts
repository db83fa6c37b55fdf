import { createContext, type ReactNode, use } from "react";
import type { SharedValue } from "react-native-reanimated";

import { useRequiredContext } from "@/lib/use-required-context";

import type { Point } from "./grid-geometry";

/** `id` is a task id for "task", and a block key for "block" and "blockEnd". */
export type DragItem = { kind: "task" | "block" | "blockEnd"; id: string };

export type DragListener = {
  onDragStart: (item: DragItem, origin: Point) => void;
  /** `dropPoint` is null if the drag was cancelled. */
  onDragEnd?: (dropPoint: Point | null) => void;
};

/** All points are in window coordinates. */
export type DragController = {
  /** Written on the UI thread; null while nothing is dragged. */
  pointer: SharedValue<Point | null>;
  startDrag: (item: DragItem, origin: Point, card: ReactNode) => void;
  endDrag: (dropPoint: Point | null) => void;
  /** Sets `useIsDragging` for a drag that a list runs by itself, without a drop target. */
  setIsDragging: (isDragging: boolean) => void;
  /** Reports a drag in progress at once. Returns the function that removes `listener`. */
  addListener: (listener: DragListener) => () => void;
};

export const DragContext = createContext<DragController | null>(null);

export const IsDraggingContext = createContext(false);

export function useDragController(): DragController {
  return useRequiredContext(DragContext, "DragProvider");
}

export function useIsDragging(): boolean {
  return use(IsDraggingContext);
}
