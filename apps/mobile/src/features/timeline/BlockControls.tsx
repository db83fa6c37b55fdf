import type { ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import type { Task } from "@/domain/tables/rows";
import { BlockTimerButton } from "@/features/planning/BlockTimerButton";
import { TaskToggle } from "@/features/tasks/TaskToggle";
import { BLOCK_MARGIN, SHORT_BLOCK_HEIGHT } from "@/features/time-grid/timeline-metrics";
import { useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

type BlockControlsProps = {
  task: Task;
  /** The position of the block. */
  bounds: ViewStyle;
  height: number;
  color: string;
  hasTimerButton: boolean;
};

/** The width that a control takes from the label of its block. */
export const CONTROL_WIDTH = spacing.xl + spacing.xs;

/** The checkbox and timer button of a task block. They lie over it, because buttons cannot nest. */
export function BlockControls({
  task,
  bounds,
  height,
  color,
  hasTimerButton,
}: BlockControlsProps): ReactElement {
  const translate = useTranslate();
  const isShort = height < SHORT_BLOCK_HEIGHT;
  const targetHeight = Math.min(height, sizes.touchTarget);
  // The padding keeps the icon on the first line of the label.
  const targetStyle = {
    width: CONTROL_WIDTH,
    height: targetHeight,
    paddingBottom: Math.max(0, targetHeight - SHORT_BLOCK_HEIGHT),
  };

  return (
    <View style={[bounds, styles.controls]}>
      <TaskToggle
        task={task}
        label={translate("schedule.markDone", { title: task.title })}
        size={isShort ? spacing.md : sizes.iconSmall}
        style={targetStyle}
      />
      {hasTimerButton && (
        <BlockTimerButton
          task={task}
          color={color}
          size={isShort ? sizes.iconTiny : sizes.icon}
          style={targetStyle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    flexDirection: "row",
    justifyContent: "space-between",
    marginHorizontal: BLOCK_MARGIN,
    pointerEvents: "box-none",
  },
});
