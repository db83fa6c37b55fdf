import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { TaskCheckbox } from "@/components/tasks/TaskCheckbox";
import { Text } from "@/components/ui/Text";
import type { Task } from "@/domain/rows";

import { Draggable } from "./Draggable";

type DraggableTaskProps = Omit<ComponentProps<typeof Draggable>, "item" | "card"> & { task: Task };

export function DraggableTask({ task, ...draggableProps }: DraggableTaskProps): ReactElement {
  return (
    <Draggable
      {...draggableProps}
      item={{ kind: "task", id: task.id }}
      card={
        <>
          <TaskCheckbox task={task} />
          <Text weight="medium" numberOfLines={1} style={styles.title}>
            {task.title}
          </Text>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
