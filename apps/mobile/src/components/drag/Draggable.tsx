import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { playHaptic } from "@/lib/haptics";

import { type DragItem, useDragController } from "./drag-context";
import type { Point } from "./grid-geometry";
import { hasTouchInput } from "./pointer-input";

type DraggableProps = {
  item: DragItem;
  /** The content of the card that follows the pointer. Without it, only the drop preview moves. */
  card?: ReactNode;
  /** A handle starts the drag as soon as it moves, and so cannot be used to scroll. */
  isHandle?: boolean;
  isEnabled?: boolean;
  /** Called instead of a drop if the item is picked up and released without moving. */
  onReleaseInPlace?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

const LONG_PRESS_MS = 280;
/** Below the distance at which a scroll view takes the touch, on both platforms. */
const HANDLE_ACTIVATION_DISTANCE = 4;
const RELEASE_IN_PLACE_DISTANCE = 8;

export function Draggable({
  item,
  card,
  isHandle = false,
  isEnabled = true,
  onReleaseInPlace,
  style,
  children,
}: DraggableProps): ReactElement {
  const { pointer, startDrag, endDrag } = useDragController();
  const [isDragging, setIsDragging] = useState(false);
  const origin = useSharedValue<Point | null>(null);
  const hasMoved = useSharedValue(false);

  // A sync can unmount the item in mid-drag, and its gesture then never ends.
  useEffect(
    () => (): void => {
      if (origin.get()) {
        endDrag(null);
      }
    },
    [origin, endDrag],
  );

  const handlePickUp = (point: Point): void => {
    playHaptic("pickUp");
    setIsDragging(true);
    startDrag(item, point, card);
  };

  const handleRelease = (dropPoint: Point | null, isInPlace: boolean): void => {
    setIsDragging(false);
    endDrag(isInPlace ? null : dropPoint);
    if (dropPoint && isInPlace) {
      onReleaseInPlace?.();
    }
  };

  const createPan = (): PanGesture =>
    Gesture.Pan()
      .enabled(isEnabled)
      .maxPointers(1)
      .onStart(({ absoluteX: x, absoluteY: y }) => {
        "worklet";
        const isOtherItemDragged = pointer.get() !== null;
        if (isOtherItemDragged) {
          return;
        }
        origin.set({ x, y });
        pointer.set({ x, y });
        hasMoved.set(false);
        scheduleOnRN(handlePickUp, { x, y });
      })
      .onUpdate(({ absoluteX: x, absoluteY: y }) => {
        "worklet";
        const start = origin.get();
        if (!start) {
          return;
        }
        pointer.set({ x, y });
        if (Math.hypot(x - start.x, y - start.y) >= RELEASE_IN_PLACE_DISTANCE) {
          hasMoved.set(true);
        }
      })
      .onEnd(({ absoluteX: x, absoluteY: y }, isReleased) => {
        "worklet";
        if (!origin.get()) {
          return;
        }
        origin.set(null);
        scheduleOnRN(handleRelease, isReleased ? { x, y } : null, !hasMoved.get());
      });

  const longPressPan = createPan()
    .activateAfterLongPress(LONG_PRESS_MS)
    .withTestId(`drag-${item.kind}-${item.id}`);
  const gesture =
    isHandle || !hasTouchInput()
      ? Gesture.Race(longPressPan, createPan().minDistance(HANDLE_ACTIVATION_DISTANCE))
      : longPressPan;

  return (
    <GestureDetector gesture={gesture} touchAction={isHandle ? "none" : "manipulation"}>
      <View collapsable={false} style={[style, isDragging && styles.dragged]}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dragged: { opacity: 0.3 },
});
