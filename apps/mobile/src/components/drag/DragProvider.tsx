import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import {
  DragContext,
  type DragController,
  type DragItem,
  type DragListener,
  IsDraggingContext,
} from "./drag-context";
import { FloatingCard } from "./FloatingCard";
import type { Frame, Point } from "./grid-geometry";
import { measureFrame } from "./measure-frame";
import { installDragGuards } from "./pointer-input";

/** Connects the draggable views and drop grids inside it, and draws the floating card over them. */
export function DragProvider({ children }: { children: ReactNode }): ReactElement {
  const containerRef = useRef<View>(null);
  const listenersRef = useRef(new Set<DragListener>());
  const startRef = useRef<{ item: DragItem; origin: Point }>(null);
  const pointer = useSharedValue<Point | null>(null);
  const containerFrame = useSharedValue<Frame | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  const [floatingContent, setFloatingContent] = useState<ReactNode>(null);

  const [controller] = useState<DragController>(() => ({
    pointer,
    setIsDragging,
    startDrag(item, origin, card) {
      measureFrame(containerRef.current, (frame) => containerFrame.set(frame));
      startRef.current = { item, origin };
      setIsDragging(true);
      setFloatingContent(card);
      listenersRef.current.forEach((listener) => listener.onDragStart(item, origin));
    },
    endDrag(dropPoint) {
      pointer.set(null);
      startRef.current = null;
      setIsDragging(false);
      setFloatingContent(null);
      listenersRef.current.forEach((listener) => listener.onDragEnd?.(dropPoint));
    },
    addListener(listener) {
      listenersRef.current.add(listener);
      if (startRef.current) {
        listener.onDragStart(startRef.current.item, startRef.current.origin);
      }
      return () => listenersRef.current.delete(listener);
    },
  }));

  useEffect(() => installDragGuards(() => pointer.get() !== null), [pointer]);

  return (
    <DragContext value={controller}>
      <IsDraggingContext value={isDragging}>
        <View ref={containerRef} collapsable={false} style={styles.container}>
          {children}
          {floatingContent ? (
            <FloatingCard pointer={pointer} containerFrame={containerFrame}>
              {floatingContent}
            </FloatingCard>
          ) : null}
        </View>
      </IsDraggingContext>
    </DragContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
