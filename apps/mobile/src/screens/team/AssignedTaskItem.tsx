import { compact } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { MetadataLine } from "@/components/tasks/MetadataLine";
import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { ListRow } from "@/components/ui/ListRow";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { useRejection, useTableSelector } from "@/data/store/hooks";
import type { Task } from "@/domain/rows";
import {
  type AssignmentStatus,
  findDeclineReason,
  getAssignmentStatus,
} from "@/domain/team/assigned-tasks";
import { RejectionReason } from "@/features/errors/RejectionReason";
import { RetryButton } from "@/features/errors/RetryButton";
import { useIsPaneTask } from "@/features/tasks/task-pane";
import { useOpenTask } from "@/features/tasks/use-open-task";
import { DueDateLine } from "@/features/team/DueDateLine";
import { useTeammateName } from "@/features/team/use-teammates";
import { useFormatters, useTranslate } from "@/i18n";
import type { CalendarDate } from "@/lib/time";
import { type ColorName, spacing } from "@/theme";

type AssignedTaskItemProps = { task: Task; today: CalendarDate };

const COLORS_BY_STATUS: Record<AssignmentStatus, ColorName> = {
  declined: "error",
  assigned: "amber",
  accepted: "blue",
  done: "primary",
};
const PROGRESS_BAR_WIDTH = 72;

export const AssignedTaskItem = memo(function AssignedTaskItem({
  task,
  today,
}: AssignedTaskItemProps): ReactElement {
  const translate = useTranslate();
  const { formatRelativeDateTime } = useFormatters();
  const openTask = useOpenTask();
  const isPaneTask = useIsPaneTask(task.id);
  const assigneeName = useTeammateName(task.assigneeId);
  const declineReason = useTableSelector((tables) => findDeclineReason(tables.comments, task));
  const rejectedChange = useRejection("tasks", task.id);

  const rowProps = {
    title: task.title,
    leading: <Avatar name={assigneeName} />,
    isMarked: isPaneTask,
    onPress: (): void => openTask(task.id),
  };
  if (rejectedChange) {
    return (
      <ListRow
        {...rowProps}
        subtitle={<RejectionReason change={rejectedChange} />}
        trailing={<RetryButton change={rejectedChange} />}
      />
    );
  }

  const status = getAssignmentStatus(task);
  const statusLabel = translate(`team.statuses.${status}`);
  const outcome = task.completedAt
    ? formatRelativeDateTime(Date.parse(task.completedAt), today)
    : declineReason && translate("team.tasks.quote", { text: declineReason });
  const progressLabel =
    task.percentDone > 0 && translate("tasks.metadata.percentDone", { percent: task.percentDone });

  return (
    <ListRow
      {...rowProps}
      aria-label={compact([task.title, assigneeName, statusLabel, outcome ?? progressLabel]).join(
        ", ",
      )}
      subtitle={
        outcome ?? (
          <View style={styles.details}>
            {progressLabel && (
              <View style={styles.progress}>
                <ProgressBar
                  progress={task.percentDone / 100}
                  label={progressLabel}
                  color="blue"
                  style={styles.bar}
                />
                <MetadataLine items={[{ text: `${task.percentDone}%` }]} />
              </View>
            )}
            <DueDateLine dueDate={task.dueDate} today={today} />
          </View>
        )
      }
      accessory={<Badge label={statusLabel} color={COLORS_BY_STATUS[status]} />}
    />
  );
});

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
  progress: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  bar: { width: PROGRESS_BAR_WIDTH },
});
