import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/primitives/Text";
import { useRow } from "@/data/hooks/rows";
import type { RowBlock } from "@/domain/planning/block-status";
import type { ProjectRow } from "@/domain/planning/day-rows";
import { BlockTimerButton } from "@/features/planning/BlockTimerButton";
import { DayTaskRow } from "@/features/planning/DayTaskRow";
import { CollapseButton } from "@/features/tasks/CollapseButton";
import { DurationLabel } from "@/features/tasks/DurationLabel";
import { useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { spacing } from "@/theme";

export type DayListProps = { listDate: CalendarDate; today: CalendarDate; isCompact: boolean };

type DayTaskItemProps = DayListProps & { taskId: string; block: RowBlock | undefined };

function hasTimerButton(
  block: RowBlock | undefined,
  { listDate, today, isCompact }: DayListProps,
): boolean {
  return (
    block?.status === "current" || (block?.status === "slipped" && listDate === today && !isCompact)
  );
}

export const DayTaskItem = memo(function DayTaskItem({
  taskId,
  block,
  ...listProps
}: DayTaskItemProps): ReactElement | null {
  const task = useRow("tasks", taskId);
  if (!task) {
    return null;
  }

  const { isCompact } = listProps;
  return (
    <DayTaskRow
      {...listProps}
      task={task}
      block={block}
      hasCountdown={!block && !isCompact}
      trailing={
        hasTimerButton(block, listProps) ? (
          <BlockTimerButton task={task} style={isCompact ? styles.compactButton : styles.button} />
        ) : (
          !isCompact && <DurationLabel task={task} block={block} />
        )
      }
    />
  );
});

type DayProjectItemProps = DayListProps & {
  row: ProjectRow;
  block: RowBlock | undefined;
  onToggle: (taskId: string) => void;
};

/** Heads a project's undated subtasks, and names the first of them while they are folded. */
export function DayProjectItem({
  row,
  block,
  onToggle,
  ...listProps
}: DayProjectItemProps): ReactElement | null {
  const translate = useTranslate();
  const { taskId, isFolded, subtaskCount, previewTitles } = row;
  const task = useRow("tasks", taskId);
  if (!task) {
    return null;
  }

  const { isCompact } = listProps;
  const buttonStyle = isCompact ? styles.compactButton : styles.button;
  const count = subtaskCount - previewTitles.length;
  const suffix = count > 0 ? ` ${translate("tasks.andMore", { count })}` : "";
  const preview = (
    <Text variant="caption" color="textSecondary" numberOfLines={2}>
      {previewTitles.join(", ") + suffix}
    </Text>
  );
  return (
    <DayTaskRow
      {...listProps}
      task={task}
      block={block}
      hasCountdown={!block && !isCompact}
      isEmphasized
      caption={isFolded ? preview : undefined}
      trailing={
        <>
          {/* A compact row has room for one button, and the timeline beside it has the timer. */}
          {!isCompact && hasTimerButton(block, listProps) && (
            <BlockTimerButton task={task} style={buttonStyle} />
          )}
          <CollapseButton
            title={task.title}
            isCollapsed={isFolded}
            onPress={() => onToggle(taskId)}
            style={buttonStyle}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "center", marginRight: spacing.xs },
  compactButton: { marginLeft: -spacing.md },
});
