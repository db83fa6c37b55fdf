import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon } from "@/components/primitives/Icon";
import { Touchable } from "@/components/primitives/Touchable";
import type { Task } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import { applyOpacity, getPriorityColor, radius, sizes, useTheme } from "@/theme";

type TaskCheckboxProps = {
  task: Pick<Task, "title" | "priority" | "status">;
  /** Without it the circle is a decoration, with no touch target around it. */
  onPress?: () => void;
  /** The style of the touch target. */
  style?: StyleProp<ViewStyle>;
};

const FILL_OPACITY = 0.08;

export function TaskCheckbox({ task, onPress, style }: TaskCheckboxProps): ReactElement {
  const translate = useTranslate();
  const { colors } = useTheme();
  const isDone = task.status === "done";
  const color = isDone ? colors.primary : getPriorityColor(colors, task.priority);
  const backgroundColor = isDone ? color : applyOpacity(color, FILL_OPACITY);

  const circle = (
    <View style={[styles.circle, { borderColor: color, backgroundColor }]}>
      {isDone && <Icon name="checkmark" size={sizes.iconSmall} color="onPrimary" />}
    </View>
  );
  if (!onPress) {
    return circle;
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      aria-label={translate(isDone ? "tasks.reopenTask" : "tasks.completeTask", {
        title: task.title,
      })}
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
    width: sizes.checkbox,
    height: sizes.checkbox,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    borderWidth: 2,
  },
});
