import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import type { View } from "react-native";
import {
  clamp,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { playHaptic } from "@/platform/haptics";

import { type DragItem, useDragController } from "./drag-context";
import { findFrameAt, type Frame, type Point } from "./grid-geometry";
import { measureFrame } from "./measure-frame";

/** The frame of a row, with `y` as it is when the list is scrolled to its top. */
type Zone = Frame & { zoneId: string };

type ListMeasurement = { item: DragItem; frame: Frame; origin: Point; startScrollY: number };

type DropListOptions = {
  scrollY: SharedValue<number>;
  onDrop: (item: DragItem, zoneId: string) => void;
};

type DropList = {
  /** For the view that bounds the list. It needs `collapsable={false}`. */
  viewportRef: RefObject<View | null>;
  /** For each `DropZone` of the list. */
  addZone: (zoneId: string, frame: Frame) => void;
  hoveredZoneId: string | null;
  /** How far the list has scrolled during the drag, in screenfuls and rounded up. */
  scrolledScreenCount: number;
  /** Null while nothing is dragged. */
  measurement: SharedValue<ListMeasurement | null>;
};

/** A pointer above or below `viewport` is over the row at that edge. */
function findZoneId(
  zones: Zone[],
  viewport: Frame,
  { x, y }: Point,
  scrollY: number,
): string | null {
  "worklet";
  const visibleY = clamp(y, viewport.y, viewport.y + viewport.height);
  return findFrameAt(zones, { x, y: visibleY + scrollY })?.zoneId ?? null;
}

/** Makes a scrolling list a drop target whose rows, of any height, each belong to a zone. */
export function useDropList({ scrollY, onDrop }: DropListOptions): DropList {
  const { pointer, addListener } = useDragController();
  const viewportRef = useRef<View>(null);
  const measuredZonesRef = useRef<Zone[]>([]);
  const zones = useSharedValue<Zone[]>([]);
  const measurement = useSharedValue<ListMeasurement | null>(null);
  const [hoveredZoneId, setHoveredZoneId] = useState<string | null>(null);
  const [scrolledScreenCount, setScrolledScreenCount] = useState(0);

  function addZone(zoneId: string, frame: Frame): void {
    const zone = { ...frame, y: frame.y + scrollY.get(), zoneId };
    // A write to a shared value is asynchronous, so `zones` itself could lack the previous zone.
    measuredZonesRef.current = [zone, ...measuredZonesRef.current];
    zones.set(measuredZonesRef.current);
  }

  const handleDragEnd = useEffectEvent((dropPoint: Point | null) => {
    const list = measurement.get();
    const zoneId =
      list &&
      dropPoint &&
      findZoneId(measuredZonesRef.current, list.frame, dropPoint, scrollY.get());
    measuredZonesRef.current = [];
    measurement.set(null);
    if (list && zoneId) {
      playHaptic("drop");
      onDrop(list.item, zoneId);
    }
  });

  useEffect(
    () =>
      addListener({
        onDragStart: (item, origin) =>
          measureFrame(viewportRef.current, (frame) =>
            measurement.set({ item, frame, origin, startScrollY: scrollY.get() }),
          ),
        onDragEnd: (dropPoint) => handleDragEnd(dropPoint),
      }),
    [addListener, measurement, scrollY],
  );

  useAnimatedReaction(
    () => {
      const list = measurement.get();
      const point = pointer.get();
      return list && point ? findZoneId(zones.get(), list.frame, point, scrollY.get()) : null;
    },
    (zoneId, previousZoneId) => {
      if (zoneId !== previousZoneId) {
        scheduleOnRN(setHoveredZoneId, zoneId);
      }
    },
  );

  useAnimatedReaction(
    () => {
      const list = measurement.get();
      return list ? Math.ceil(Math.abs(scrollY.get() - list.startScrollY) / list.frame.height) : 0;
    },
    (screenCount, previousScreenCount) => {
      if (screenCount !== previousScreenCount) {
        scheduleOnRN(setScrolledScreenCount, screenCount);
      }
    },
  );

  return { viewportRef, addZone, hoveredZoneId, scrolledScreenCount, measurement };
}
