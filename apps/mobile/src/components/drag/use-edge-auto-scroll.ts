import { type Component, useEffect } from "react";
import {
  type AnimatedRef,
  clamp,
  scrollTo,
  type SharedValue,
  useFrameCallback,
} from "react-native-reanimated";

import { useDragController } from "./drag-context";
import { getAutoScrollVelocity, type GridMeasurement } from "./grid-geometry";

type EdgeAutoScrollOptions<Scroller extends Component> = {
  /** Whether a dragged item is over the grid. */
  isActive: boolean;
  scrollRef: AnimatedRef<Scroller>;
  scrollY: SharedValue<number>;
  contentHeight: number;
  measurement: Pick<SharedValue<Pick<GridMeasurement, "frame" | "origin"> | null>, "get">;
};

/** A drag that starts near an edge must move this far before the grid scrolls. */
const MIN_DRAG_DISTANCE = 12;
/** Limits the jump after a dropped frame. */
const MAX_FRAME_MS = 50;

/** Scrolls a drop target, on the UI thread, while the pointer is near its top or bottom edge. */
export function useEdgeAutoScroll<Scroller extends Component>({
  isActive,
  scrollRef,
  scrollY,
  contentHeight,
  measurement,
}: EdgeAutoScrollOptions<Scroller>): void {
  const { pointer } = useDragController();

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    "worklet";
    const grid = measurement.get();
    const point = pointer.get();
    if (!grid || !point) {
      return;
    }
    if (Math.hypot(point.x - grid.origin.x, point.y - grid.origin.y) < MIN_DRAG_DISTANCE) {
      return;
    }

    const frameMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_MS);
    const distance = Math.round(getAutoScrollVelocity(grid.frame, point.y) * frameMs);
    if (distance === 0) {
      return;
    }
    const maxScrollY = Math.max(0, contentHeight - grid.frame.height);
    scrollTo(scrollRef, 0, clamp(scrollY.get() + distance, 0, maxScrollY), false);
  }, false);

  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
}
