import { compact } from "es-toolkit";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ProgressBar } from "@/components/feedback/ProgressBar";
import { ListRow } from "@/components/lists/ListRow";
import { Avatar } from "@/components/primitives/Avatar";
import { Badge } from "@/components/primitives/Badge";
import { useRejection, useTableSelector } from "@/data/hooks/rows";
import {
  type AssignmentStatus,
  findDeclineReason,
  getAssignmentStatus,
} from "@/domain/assignment/assigned-tasks";
import type { Task } from "@/domain/tables/rows";
import { RejectionReason } from "@/features/errors/RejectionReason";
import { RetryButton } from "@/features/errors/RetryButton";
import { useIsPaneTask } from "@/features/navigation/task-pane";
import { useOpenTask } from "@/features/navigation/use-open-task";
import { MetadataLine } from "@/features/tasks/MetadataLine";
import { DueDateLine } from "@/features/team/DueDateLine";
import { useTeammateName } from "@/features/team/use-teammates";
import { useFormatters, useTranslate } from "@/i18n";
import { stripMarkdown } from "@/lib/markdown";
import type { CalendarDate } from "@/lib/time";
import { type ColorName, spacing } from "@/theme";

type AssignedTaskItemProps = {
  task: Task;
  /** The other side of the assignment. */
  teammateId: string | null;
  today: CalendarDate;
};

const COLORS_BY_STATUS: Record<AssignmentStatus, ColorName> = {
  declined: "error",
  assigned: "amber",
  accepted: "blue",
  done: "primary",
};
const PROGRESS_BAR_WIDTH = 72;

export const AssignedTaskItem = memo(function AssignedTaskItem({
  task,
  teammateId,
  today,
}: AssignedTaskItemProps): ReactElement {
  const translate = useTranslate();
  const { formatPercent, formatRelativeDateTime } = useFormatters();
  const openTask = useOpenTask();
  const isPaneTask = useIsPaneTask(task.id);
  const teammateName = useTeammateName(teammateId);
  const declineReason = useTableSelector((tables) => findDeclineReason(tables.comments, task));
  const rejectedChange = useRejection("tasks", task.id);

  const rowProps = {
    title: task.title,
    leading: <Avatar name={teammateName} />,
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
    : declineReason && translate("team.tasks.quote", { text: stripMarkdown(declineReason) });
  const progressLabel =
    task.percentDone > 0 && translate("tasks.metadata.percentDone", { percent: task.percentDone });

  return (
    <ListRow
      {...rowProps}
      aria-label={compact([task.title, teammateName, statusLabel, outcome ?? progressLabel]).join(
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
                <MetadataLine items={[{ text: formatPercent(task.percentDone) }]} />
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
