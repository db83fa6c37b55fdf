import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import type { DragItem } from "./drag-context";
import { findFrameAt, type Frame } from "./grid-geometry";
import { hasTouchInput } from "./pointer-input";
import { useDragSource } from "./use-drag-source";

/** A part of a `DragArea`, in its coordinates, in which a drag of `item` can start. */
export type DragTarget = Frame & { item: DragItem; needsLongPress: boolean };

type DragAreaProps = {
  /** Of overlapping targets, the first takes precedence. */
  targets: DragTarget[];
  onReleaseInPlace: (item: DragItem) => void;
  testId?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Makes many items draggable with one detector, which costs more to mount than an item does. */
export function DragArea({
  targets,
  onReleaseInPlace,
  testId = "drag-area",
  style,
  children,
}: DragAreaProps): ReactElement {
  const touchedItem = useSharedValue<DragItem | null>(null);
  const getItem = (): DragItem | null => {
    "worklet";
    return touchedItem.get();
  };
  const { createLongPressPan, createImmediatePan } = useDragSource({ getItem, onReleaseInPlace });

  const limitToTargets = (pan: PanGesture, includesLongPressTargets: boolean): PanGesture =>
    pan.onTouchesDown(({ changedTouches }, stateManager) => {
      "worklet";
      const touch = changedTouches[0];
      const target = touch && findFrameAt(targets, touch);
      touchedItem.set(target ? target.item : null);
      if (!target || (target.needsLongPress && !includesLongPressTargets)) {
        stateManager.fail();
      }
    });

  const gesture = Gesture.Race(
    limitToTargets(createLongPressPan().withTestId(testId), true),
    limitToTargets(createImmediatePan(), !hasTouchInput()),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
