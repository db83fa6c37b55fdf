import { DOUBLE_TAP_INTERVAL_MS } from "@/components/buttons/use-double-tap-guard";
import { useAccount } from "@/data/account/account-context";
import type { RowChange } from "@/domain/changes/changes";
import { findLoggedEntry } from "@/domain/diary/automatic-entries";
import * as timer from "@/domain/diary/timer";
import type { DiaryEntry } from "@/domain/tables/rows";
import { type RunActionOptions, useRunAction } from "@/features/actions/use-run-action";
import { getEntryOpener } from "@/features/navigation/open-entry";
import { useSettleLongRun } from "@/features/tasks/use-settle-long-run";
import { useFormatters, useTranslate } from "@/i18n";
import { playHaptic } from "@/platform/haptics";

type TimerActions = {
  /** `options` apply unless a running timer is logged, which has its own confirmation. */
  startTimer: (taskId: string | null, options?: RunActionOptions) => Promise<void>;
  continueEntry: (entry: DiaryEntry) => Promise<void>;
  stopTimer: () => Promise<void>;
};

export function useTimerActions(): TimerActions {
  const translate = useTranslate();
  const { formatDuration } = useFormatters();
  const { store } = useAccount();
  const runAction = useRunAction();
  const settleLongRun = useSettleLongRun();

  function describeStop(changes: RowChange[]): string {
    const entry = findLoggedEntry(changes);
    return entry
      ? translate("diary.logged", { duration: formatDuration(entry.minutes) })
      : translate("diary.timer.tooShort");
  }

  const confirmation: RunActionOptions = {
    undoMessage: describeStop,
    getToastPressHandler: getEntryOpener,
  };

  async function startRun(
    taskId: string | null,
    sourceEntryId: string | null,
    options?: RunActionOptions,
  ): Promise<void> {
    if (await settleLongRun()) {
      const isRunning = store.getActionContext().user.timerStartedAt !== null;
      playHaptic("selection");
      await runAction(
        (context) => timer.startTimer(context, taskId, sourceEntryId),
        isRunning ? confirmation : options,
      );
    }
  }

  async function stopTimer(): Promise<void> {
    const { user, nowMs } = store.getActionContext();
    const elapsedMs = nowMs - Date.parse(user.timerStartedAt ?? "");
    // Stop replaces Start, so it receives the second tap of a double tap.
    const isDoubleTap = elapsedMs >= 0 && elapsedMs < DOUBLE_TAP_INTERVAL_MS;
    if (!isDoubleTap && (await settleLongRun())) {
      playHaptic("complete");
      await runAction(timer.stopTimer, confirmation);
    }
  }

  return {
    startTimer: (taskId, options) => startRun(taskId, null, options),
    continueEntry: (entry) => startRun(entry.taskId, entry.id),
    stopTimer,
  };
}
