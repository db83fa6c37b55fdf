import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ProgressBar } from "@/components/feedback/ProgressBar";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser, useRow } from "@/data/hooks/rows";
import { getTaskLoggedTime } from "@/domain/reports/logged-time";
import { useFormatters, useTranslate } from "@/i18n";
import { MS_PER_SECOND } from "@/lib/time";
import { spacing } from "@/theme";

import { EstimateNotice } from "./EstimateNotice";
import { formatElapsedTime } from "./format-elapsed-time";
import { useTimeTables } from "./use-time-tables";
import { useTimerActions } from "./use-timer-actions";

/** The time logged for a task and its subtasks against its estimate, with the task's timer. */
export function TaskTimeSection({ taskId }: { taskId: string }): ReactElement {
  const translate = useTranslate();
  const { formatDuration, formatLoggedDuration } = useFormatters();
  const { startTimer } = useTimerActions();
  const { timerTaskId, timerStartedAt } = useCurrentUser();
  const task = useRow("tasks", taskId);
  const logged = getTaskLoggedTime(useTimeTables(), taskId);
  // The estimate of a repeating task is for one occurrence, and its logged time for all of them.
  const targetMinutes = task?.recurrenceRule === null ? (task.estimatedMinutes ?? 0) : 0;

  function getTitle(): string {
    if (logged.minutes === 0) {
      return translate("diary.taskTime.title");
    }
    const duration = formatLoggedDuration(
      logged.minutes,
      logged.estimatedMinutes === logged.minutes,
    );
    return targetMinutes > 0
      ? translate("diary.taskTime.ofEstimate", {
          duration,
          estimate: formatDuration(targetMinutes),
        })
      : translate("diary.taskTime.logged", { duration });
  }

  const title = getTitle();
  const startAction = {
    label: translate("diary.timer.start"),
    onPress: (): void => void startTimer(taskId),
  };
  return (
    <>
      {timerStartedAt && timerTaskId === taskId ? (
        <RunningTimerHeader title={title} startMs={Date.parse(timerStartedAt)} />
      ) : (
        <SectionHeader title={title} action={task?.status === "done" ? undefined : startAction} />
      )}
      {logged.minutes > 0 && targetMinutes > 0 && (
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

function RunningTimerHeader({ title, startMs }: { title: string; startMs: number }): ReactElement {
  const translate = useTranslate();
  const { stopTimer } = useTimerActions();
  const elapsed = formatElapsedTime(useNowMs(MS_PER_SECOND) - startMs);
  return (
    <SectionHeader
      title={title}
      action={{
        label: translate("diary.timer.stopAfter", { elapsed }),
        "aria-label": translate("diary.timer.stop"),
        onPress: stopTimer,
      }}
    />
  );
}

const styles = StyleSheet.create({ progress: { marginHorizontal: spacing.screen } });
