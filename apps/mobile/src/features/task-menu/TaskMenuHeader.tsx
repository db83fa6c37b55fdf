import { compact, upperFirst } from "es-toolkit";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/buttons/Button";
import { Text } from "@/components/primitives/Text";
import { Touchable } from "@/components/primitives/Touchable";
import { useToday } from "@/data/hooks/clock";
import type { Task } from "@/domain/tables/rows";
import { useOpenTask } from "@/features/navigation/use-open-task";
import { runMenuAction } from "@/features/tasks/task-menu-request";
import { TaskCheckbox } from "@/features/tasks/TaskCheckbox";
import { useSubtaskProgress } from "@/features/tasks/use-subtask-progress";
import { useTaskActions } from "@/features/tasks/use-task-actions";
import { useFormatters, useTranslate } from "@/i18n";
import type { TimeRange } from "@/lib/time";
import { sizes, spacing } from "@/theme";

type TaskMenuHeaderProps = { task: Task; block: TimeRange | null; onSelect?: () => void };

/** The task's checkbox, and its title and dates, which open it. */
export function TaskMenuHeader({ task, block, onSelect }: TaskMenuHeaderProps): ReactElement {
  const translate = useTranslate();
  const progress = useSubtaskProgress(task.id);
  const { formatInlineDate, formatRelativeDateTime, formatTime } = useFormatters();
  const { toggleTask } = useTaskActions();
  const openTask = useOpenTask();
  const today = useToday();
  const dates = compact([
    block && `${formatRelativeDateTime(block.startMs, today)} – ${formatTime(block.endMs)}`,
    task.dueDate &&
      translate("tasks.metadata.due", { date: formatInlineDate(task.dueDate, today) }),
  ]);

  return (
    <View style={styles.header}>
      <TaskCheckbox
        task={task}
        progress={progress}
        onPress={() => runMenuAction(() => toggleTask(task))}
      />
      <Touchable onPress={() => runMenuAction(() => openTask(task.id))} style={styles.texts}>
        <Text variant="headline" numberOfLines={2}>
          {task.title}
        </Text>
        {dates.length > 0 && (
          <Text variant="label" color="textSecondary">
            {upperFirst(dates.join(" · "))}
          </Text>
        )}
      </Touchable>
      {onSelect && (
        <Button
          variant="plain"
          size="small"
          label={translate("taskList.selection.start")}
          onPress={() => runMenuAction(onSelect)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs + spacing.xxs,
    paddingRight: spacing.sm,
  },
  texts: {
    flex: 1,
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingRight: spacing.sm,
  },
});
