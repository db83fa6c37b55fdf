import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import type { DragItem } from "@/components/drag/drag-context";
import { hasTouchInput } from "@/components/drag/pointer-input";
import { useDragSource } from "@/components/drag/use-drag-source";
import { Text } from "@/components/primitives/Text";
import type { Task } from "@/domain/tables/rows";
import { opacities } from "@/theme";

import { TaskCheckbox } from "./TaskCheckbox";

type DraggableTaskProps = {
  task: Task;
  /** Identifies the drag in a list that can show `task` twice. The default is its id. */
  dragId?: string;
  isEnabled?: boolean;
  /** Called instead of a drop if the task is picked up and released without moving. */
  onReleaseInPlace?: () => void;
  children: ReactNode;
};

export function DraggableTask({
  task,
  dragId,
  isEnabled = true,
  onReleaseInPlace,
  children,
}: DraggableTaskProps): ReactElement {
  const id = dragId ?? task.id;
  const getItem = (): DragItem => {
    "worklet";
    return { kind: "task", id };
  };
  const { isDragging, createLongPressPan, createImmediatePan } = useDragSource({
    getItem,
    card: (
      <>
        <TaskCheckbox task={task} />
        <Text weight="medium" numberOfLines={1} style={styles.title}>
          {task.title}
        </Text>
      </>
    ),
    onReleaseInPlace,
  });

  const longPressPan = createLongPressPan().enabled(isEnabled).withTestId(`drag-task-${id}`);
  const gesture = hasTouchInput()
    ? longPressPan
    : Gesture.Race(longPressPan, createImmediatePan().enabled(isEnabled));

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={isDragging && styles.dragged}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  dragged: { opacity: opacities.dragged },
});
