import { compact, upperFirst } from "es-toolkit";
import type { ReactElement } from "react";

import { Text } from "@/components/primitives/Text";
import { getTaskLoggedTime } from "@/domain/reports/logged-time";
import type { Task } from "@/domain/tables/rows";
import type { SubtaskCounts } from "@/domain/tasks/task-tree";
import { useTimeTables } from "@/features/diary/use-time-tables";
import { useFormatters, useTranslate } from "@/i18n";
import { preventLineBreaks } from "@/lib/text";

type TaskSummaryProps = { task: Task; subtaskCounts: SubtaskCounts };

/** "Open · 2 of 5 done · 10 h 55 min logged" */
export function TaskSummary({ task, subtaskCounts }: TaskSummaryProps): ReactElement {
  const translate = useTranslate();
  const { formatLoggedDuration } = useFormatters();
  const { minutes, estimatedMinutes } = getTaskLoggedTime(useTimeTables(), task.id);
  const duration = formatLoggedDuration(minutes, estimatedMinutes > 0);
  return (
    <Text variant="label" color="textSecondary">
      {compact([
        upperFirst(translate(`tasks.status.${task.status}`)),
        subtaskCounts.totalCount > 0 && translate("taskDetail.subtasks.progress", subtaskCounts),
        minutes > 0 && translate("taskDetail.logged", { duration }),
      ])
        .map(preventLineBreaks)
        .join(" · ")}
    </Text>
  );
}
