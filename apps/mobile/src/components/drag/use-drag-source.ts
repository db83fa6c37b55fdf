import { type ReactNode, useEffect, useState } from "react";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { playHaptic } from "@/platform/haptics";

import { type DragItem, useDragController } from "./drag-context";
import type { Point } from "./grid-geometry";

type DragSourceOptions = {
  /** A worklet that returns the item to drag when a pan activates. */
  getItem: () => DragItem | null;
  /** The content of the card that follows the pointer. Without it, only the drop preview moves. */
  card?: ReactNode;
  /** Called instead of a drop if the drag of `item` ends where it started. */
  onReleaseInPlace?: (item: DragItem) => void;
};

type DragSource = {
  isDragging: boolean;
  createLongPressPan: () => PanGesture;
  /** This pan activates as soon as the pointer moves, so the view under it cannot scroll. */
  createImmediatePan: () => PanGesture;
};

const LONG_PRESS_MS = 280;
/** Less than a scroll view's activation distance on both iOS and Android. */
const IMMEDIATE_ACTIVATION_DISTANCE = 4;
const RELEASE_IN_PLACE_DISTANCE = 8;

/** Returns the gestures that report a drag to the nearest `DragProvider`. */
export function useDragSource({ getItem, card, onReleaseInPlace }: DragSourceOptions): DragSource {
  const { pointer, startDrag, endDrag } = useDragController();
  const [isDragging, setIsDragging] = useState(false);
  const activeDrag = useSharedValue<{ item: DragItem; origin: Point; hasMoved: boolean } | null>(
    null,
  );

  // A sync can unmount the source in mid-drag, and its gesture then never ends.
  useEffect(
    () => (): void => {
      if (activeDrag.get()) {
        endDrag(null);
      }
    },
    [activeDrag, endDrag],
  );

  const handleDragStart = (item: DragItem, point: Point): void => {
    playHaptic("dragStart");
    setIsDragging(true);
    startDrag(item, point, card);
  };

  const handleRelease = (item: DragItem, dropPoint: Point | null, hasMoved: boolean): void => {
    setIsDragging(false);
    endDrag(hasMoved ? dropPoint : null);
    if (dropPoint && !hasMoved) {
      onReleaseInPlace?.(item);
    }
  };

  const createPan = (): PanGesture =>
    Gesture.Pan()
      .maxPointers(1)
      .onStart(({ absoluteX: x, absoluteY: y }) => {
        "worklet";
        const item = getItem();
        const isOtherItemDragged = pointer.get() !== null;
        if (!item || isOtherItemDragged) {
          return;
        }
        activeDrag.set({ item, origin: { x, y }, hasMoved: false });
        pointer.set({ x, y });
        scheduleOnRN(handleDragStart, item, { x, y });
      })
      .onUpdate(({ absoluteX: x, absoluteY: y }) => {
        "worklet";
        const drag = activeDrag.get();
        if (!drag) {
          return;
        }
        pointer.set({ x, y });
        const { item, origin, hasMoved } = drag;
        if (!hasMoved && Math.hypot(x - origin.x, y - origin.y) >= RELEASE_IN_PLACE_DISTANCE) {
          activeDrag.set({ item, origin, hasMoved: true });
        }
      })
      .onEnd(({ absoluteX: x, absoluteY: y }, isReleased) => {
        "worklet";
        const drag = activeDrag.get();
        if (!drag) {
          return;
        }
        activeDrag.set(null);
        scheduleOnRN(handleRelease, drag.item, isReleased ? { x, y } : null, drag.hasMoved);
      });

  return {
    isDragging,
    createLongPressPan: () => createPan().activateAfterLongPress(LONG_PRESS_MS),
    createImmediatePan: () => createPan().minDistance(IMMEDIATE_ACTIVATION_DISTANCE),
  };
}
