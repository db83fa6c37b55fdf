import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { useReorderableDrag } from "react-native-reorderable-list";
import { scheduleOnRN } from "react-native-worklets";

import { Icon } from "@/components/primitives/Icon";
import { Touchable } from "@/components/primitives/Touchable";
import type { Task } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import { sizes } from "@/theme";

type DragHandleProps = {
  task: Task;
  /** The list's gesture, which moves the row once the handle has started the drag. */
  listGesture: PanGesture;
  onPress?: () => void;
};

/** Below the distance at which a scroll or a swipe starts, and above the jitter of a tap. */
const ACTIVATION_DISTANCE = 4;

export function DragHandle(props: DragHandleProps): ReactElement {
  const startDrag = useReorderableDrag();

  // `startDrag` changes with the row's index, so one insertion would rebuild every row's gesture.
  const startDragRef = useRef(startDrag);
  useEffect(() => {
    startDragRef.current = startDrag;
  }, [startDrag]);

  return <HandleButton {...props} onDragStart={() => startDragRef.current()} />;
}

function HandleButton({
  task,
  listGesture,
  onPress,
  onDragStart,
}: DragHandleProps & { onDragStart: () => void }): ReactElement {
  const translate = useTranslate();
  const isPanActive = useSharedValue(false);

  // A flick can end before the JavaScript thread runs this. The list would never end that drag.
  function startDragIfActive(): void {
    if (isPanActive.get()) {
      onDragStart();
    }
  }

  const gesture = Gesture.Pan()
    .withTestId(`drag-handle-${task.id}`)
    .minDistance(ACTIVATION_DISTANCE)
    .simultaneousWithExternalGesture(listGesture)
    .onStart(() => {
      "worklet";
      isPanActive.set(true);
      scheduleOnRN(startDragIfActive);
    })
    .onFinalize(() => {
      "worklet";
      isPanActive.set(false);
    });

  return (
    <GestureDetector gesture={gesture} touchAction="none">
      <Touchable
        aria-label={translate("taskList.move.handle", { title: task.title })}
        onPress={onPress}
        style={styles.handle}
      >
        <Icon name="reorder-two-outline" color="outline" />
      </Touchable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { width: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
});
