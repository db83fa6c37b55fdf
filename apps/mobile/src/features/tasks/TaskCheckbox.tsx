import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { ProgressPie } from "@/components/feedback/ProgressPie";
import { Touchable } from "@/components/primitives/Touchable";
import type { Task } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import { applyOpacity, getPriorityColor, radius, sizes, useTheme } from "@/theme";

import { CheckMark } from "./CheckMark";

export type TaskCheckboxProps = {
  task: Pick<Task, "title" | "priority" | "status">;
  /** The share of the subtasks that are done, from 0 to 1, which fills an open circle. */
  progress?: number;
  size?: number;
  /** Replaces the accessible name. */
  label?: string;
  /** Without it the circle is a decoration, with no touch target around it. */
  onPress?: () => void;
  /** The style of the touch target. */
  style?: StyleProp<ViewStyle>;
};

const FILL_OPACITY = 0.08;
const BORDER_WIDTH = 2;
const DEFAULT_SIZE: number = sizes.checkbox;

export function TaskCheckbox({
  task,
  progress = 0,
  size = DEFAULT_SIZE,
  label,
  onPress,
  style,
}: TaskCheckboxProps): ReactElement {
  const translate = useTranslate();
  const { colors } = useTheme();
  const isDone = task.status === "done";
  const color = isDone ? colors.primary : getPriorityColor(colors, task.priority);
  const backgroundColor = applyOpacity(color, FILL_OPACITY);

  const circle = (
    <View
      style={[styles.circle, { width: size, height: size, borderColor: color, backgroundColor }]}
    >
      {!isDone && progress > 0 && (
        <ProgressPie progress={progress} size={size - 4 * BORDER_WIDTH} color={color} />
      )}
      <CheckMark isChecked={isDone} size={size} />
    </View>
  );
  if (!onPress) {
    return circle;
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={
        label ??
        translate(isDone ? "tasks.reopenTask" : "tasks.completeTask", {
          title: task.title,
        })
      }
      onPress={onPress}
      style={[styles.touchTarget, style]}
    >
      {circle}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    borderWidth: BORDER_WIDTH,
  },
});
