import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ProgressBar } from "@/components/feedback/ProgressBar";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useRow } from "@/data/hooks/rows";
import { getTaskLoggedTime } from "@/domain/reports/logged-time";
import { useFormatters, useTranslate } from "@/i18n";
import { spacing } from "@/theme";

import { EstimateNotice } from "./EstimateNotice";
import { useTimeTables } from "./use-time-tables";

/** The time logged for a task and its subtasks against its estimate, and its estimated part. */
export function TaskTimeSection({ taskId }: { taskId: string }): ReactElement | null {
  const translate = useTranslate();
  const { formatDuration, formatLoggedDuration } = useFormatters();
  const task = useRow("tasks", taskId);
  const logged = getTaskLoggedTime(useTimeTables(), taskId);
  // The estimate of a repeating task is for one occurrence, and its logged time for all of them.
  const targetMinutes = task?.recurrenceRule === null ? (task.estimatedMinutes ?? 0) : 0;
  if (logged.minutes === 0 || (targetMinutes === 0 && logged.estimatedMinutes === 0)) {
    return null;
  }

  const duration = formatLoggedDuration(logged.minutes, logged.estimatedMinutes > 0);
  const title =
    targetMinutes > 0
      ? translate("diary.taskTime.ofEstimate", {
          duration,
          estimate: formatDuration(targetMinutes),
        })
      : translate("diary.taskTime.title");
  return (
    <>
      <SectionHeader title={title} />
      {targetMinutes > 0 && (
        <ProgressBar
          progress={logged.minutes / targetMinutes}
          label={title}
          color={logged.minutes > targetMinutes ? "warning" : "primary"}
          style={styles.progress}
        />
      )}
      <EstimateNotice period={logged} />
    </>
  );
}

const styles = StyleSheet.create({ progress: { marginHorizontal: spacing.screen } });
