import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { freezeRow } from "@/components/lists/list-freeze";
import { RemovableRow } from "@/components/lists/RemovableRow";
import { Icon } from "@/components/primitives/Icon";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useCurrentUser, useRow } from "@/data/hooks/rows";
import type { RowBlock } from "@/domain/planning/block-status";
import { getTaskFollowUpDate } from "@/domain/planning/working-hours";
import { useDayMoves } from "@/features/planning/use-day-moves";
import { useFormatDayName } from "@/features/planning/use-format-day-name";
import { openTaskMenu } from "@/features/tasks/task-menu-request";
import { TaskListItem } from "@/features/tasks/TaskListItem";
import { useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { createThemedStyles, radius, sizes, spacing } from "@/theme";

type LeftoverTaskItemProps = { taskId: string; today: CalendarDate; block: RowBlock | undefined };

/** An open task of the day. Its button postpones it, and the arrow opens its menu. */
export const LeftoverTaskItem = memo(function LeftoverTaskItem({
  taskId,
  today,
  block,
}: LeftoverTaskItemProps): ReactElement | null {
  const translate = useTranslate();
  const formatDayName = useFormatDayName();
  const styles = useStyles();
  const { moveTasks } = useDayMoves();
  const user = useCurrentUser();
  const task = useRow("tasks", taskId);
  if (!task) {
    return null;
  }

  const { title } = task;
  const nextDate = getTaskFollowUpDate(user, task, today);
  const day = formatDayName(nextDate, today);

  function moveTask(): void {
    if (freezeRow(taskId, "remove")) {
      void moveTasks([taskId], nextDate);
    }
  }

  const buttons = (
    <View style={styles.buttons}>
      <View style={styles.pill} />
      <Touchable
        aria-label={translate("closeDay.moveTask", { day, title })}
        onPress={moveTask}
        style={styles.moveButton}
      >
        <Text variant="label" weight="semibold" color="primary">
          {day}
        </Text>
      </Touchable>
      <View style={styles.divider} />
      <Touchable
        aria-label={translate("closeDay.otherChoices", { title })}
        onPress={() => openTaskMenu({ taskId })}
        style={styles.menuButton}
      >
        <Icon name="chevron-down" size={sizes.iconTiny} color="primary" />
      </Touchable>
    </View>
  );
  return (
    <RemovableRow rowId={taskId}>
      <TaskListItem taskId={taskId} listDate={today} block={block} showParent trailing={buttons} />
    </RemovableRow>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  buttons: { flexDirection: "row", alignItems: "center", marginLeft: spacing.sm },
  // The pill is drawn behind the buttons, whose touch targets are larger than it.
  pill: {
    position: "absolute",
    left: 0,
    right: spacing.screen,
    height: sizes.chip,
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
  },
  moveButton: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  divider: { width: sizes.hairline, height: sizes.chip, backgroundColor: colors.background },
  menuButton: {
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    paddingLeft: spacing.xs + spacing.xxs,
  },
}));
