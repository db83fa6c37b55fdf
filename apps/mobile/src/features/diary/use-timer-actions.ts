import { useCurrentUser } from "@/data/hooks/rows";
import { findLoggedEntry } from "@/domain/diary/automatic-entries";
import { startTimer, stopTimer } from "@/domain/diary/timer";
import { type RunActionOptions, useRunAction } from "@/features/actions/use-run-action";
import { getEntryOpener } from "@/features/navigation/open-entry";
import { useFormatters, useTranslate } from "@/i18n";
import { playHaptic } from "@/platform/haptics";

type TimerActions = { startTimer: (taskId: string | null) => void; stopTimer: () => void };

export function useTimerActions(): TimerActions {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  const runAction = useRunAction();
  const isRunning = useCurrentUser().timerStartedAt !== null;

  const confirmation: RunActionOptions = {
    undoMessage: (changes) =>
      translate("diary.logged", {
        duration: formatDuration(findLoggedEntry(changes)?.minutes ?? 0),
      }),
    getToastPressHandler: getEntryOpener,
  };

  return {
    startTimer: (taskId) => {
      playHaptic("selection");
      void runAction((context) => startTimer(context, taskId), isRunning ? confirmation : {});
    },
    stopTimer: () => {
      playHaptic("complete");
      void runAction(stopTimer, confirmation);
    },
  };
}
