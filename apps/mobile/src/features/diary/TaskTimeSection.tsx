import type { ReactElement } from "react";

import { SectionHeader } from "@/components/lists/SectionHeader";
import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser, useRow, useTable } from "@/data/hooks/rows";
import { getTaskLoggedMinutes } from "@/domain/reports/logged-time";
import { useFormatters, useTranslate } from "@/i18n";
import { MS_PER_SECOND } from "@/lib/time";

import { formatElapsedTime } from "./format-elapsed-time";
import { useTimerActions } from "./use-timer-actions";

/** The time logged for a task and its subtasks, with the task's timer. */
export function TaskTimeSection({ taskId }: { taskId: string }): ReactElement {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  const { startTimer } = useTimerActions();
  const { timerTaskId, timerStartedAt } = useCurrentUser();
  const isDone = useRow("tasks", taskId)?.status === "done";
  const minutes = getTaskLoggedMinutes(useTable("diaryEntries"), useTable("tasks"), taskId);
  const title =
    minutes > 0
      ? translate("diary.taskTime.logged", { duration: formatDuration(minutes) })
      : translate("diary.taskTime.title");

  if (timerStartedAt && timerTaskId === taskId) {
    return <RunningTimerHeader title={title} startMs={Date.parse(timerStartedAt)} />;
  }
  const startAction = {
    label: translate("diary.timer.start"),
    onPress: (): void => startTimer(taskId),
  };
  return <SectionHeader title={title} action={isDone ? undefined : startAction} />;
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
