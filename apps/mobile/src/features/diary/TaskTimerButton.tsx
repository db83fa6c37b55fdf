import type { ReactElement } from "react";

import { Chip } from "@/components/buttons/Chip";
import { IconButton } from "@/components/buttons/IconButton";
import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser } from "@/data/hooks/rows";
import type { Task } from "@/domain/tables/rows";
import { useTranslate } from "@/i18n";
import { MS_PER_SECOND } from "@/lib/time";

import { formatElapsedTime } from "./format-elapsed-time";
import { useTimerActions } from "./use-timer-actions";

/** Starts the timer for `task`, and then shows the elapsed time and stops it. */
export function TaskTimerButton({ task }: { task: Task }): ReactElement | null {
  const translate = useTranslate();
  const { startTimer } = useTimerActions();
  const { timerTaskId, timerStartedAt } = useCurrentUser();
  if (timerStartedAt && timerTaskId === task.id) {
    return <StopButton startMs={Date.parse(timerStartedAt)} />;
  }
  if (task.status === "done") {
    return null;
  }
  return (
    <IconButton
      icon="play-circle-outline"
      label={translate("diary.timer.start")}
      onPress={() => startTimer(task.id)}
    />
  );
}

function StopButton({ startMs }: { startMs: number }): ReactElement {
  const translate = useTranslate();
  const { stopTimer } = useTimerActions();
  const elapsedMs = useNowMs(MS_PER_SECOND) - startMs;
  return (
    <Chip
      isSuggested
      icon="stop"
      label={formatElapsedTime(elapsedMs)}
      aria-label={translate("diary.timer.stop")}
      onPress={stopTimer}
    />
  );
}
