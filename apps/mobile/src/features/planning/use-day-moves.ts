import { useToast } from "@/components/toasts/use-toast";
import { useAccount } from "@/data/account/account-context";
import type { Action, ActionContext, RowChange } from "@/domain/changes/changes";
import {
  causesOverlap,
  type DayMoveOptions,
  listWrittenRanges,
  moveTasksToDay,
  scheduleTaskOnDate,
  type TimedBlock,
  writeDayMove,
} from "@/domain/planning/move-to-day";
import { addPostponements } from "@/domain/planning/postponements";
import { useRunAction } from "@/features/actions/use-run-action";
import { useFormatters, useLocaleSettings, useTranslate } from "@/i18n";
import { type CalendarDate, getDateInZone } from "@/lib/time";
import { playHaptic } from "@/platform/haptics";

import { usePostponements } from "./use-postponements";

type DayMoves = {
  moveTasks: (
    taskIds: readonly string[],
    date: CalendarDate,
    options?: DayMoveOptions,
  ) => Promise<void>;
  moveTaskGroups: (taskIdsByDate: Record<CalendarDate, string[]>) => Promise<void>;
  /** Moves a task to the day of `timedBlock`, with that block. */
  moveTaskToTime: (timedBlock: TimedBlock) => Promise<void>;
  /** Gives a task a block on `date`, and keeps its due date. */
  scheduleTask: (taskId: string, date: CalendarDate) => Promise<void>;
};

/** Returns the moves to a day, each with one Undo. It subscribes to no rows. */
export function useDayMoves(): DayMoves {
  const { store } = useAccount();
  const { timeZone } = useLocaleSettings();
  const { formatRelativeDate, formatRelativeDateTime } = useFormatters();
  const { showToast } = useToast();
  const translate = useTranslate();
  const runAction = useRunAction();
  const { getPostponements, setPostponements } = usePostponements();

  async function runMove(
    action: Action,
    dates: CalendarDate[],
    count: number,
    messageName: "moved" | "scheduled" = "moved",
  ): Promise<void> {
    const today = getDateInZone(store.getNowMs(), timeZone);
    let hasOverlap = false;

    function buildChanges(context: ActionContext): RowChange[] {
      const changes = action(context);
      hasOverlap = causesOverlap(context, changes);
      return changes;
    }

    function describeMove(changes: RowChange[]): string {
      const [range] = listWrittenRanges(changes);
      const when =
        count === 1 && range
          ? formatRelativeDateTime(range.startMs, today)
          : dates.map((date) => formatRelativeDate(date, today)).join(", ");
      const suffix = hasOverlap ? "WithOverlap" : "";
      return translate(`taskMenu.${messageName}${suffix}`, { count, when });
    }

    playHaptic("drop");
    const changes = await runAction(buildChanges, { undoMessage: describeMove });
    if (changes?.length === 0) {
      showToast({ message: translate("taskMenu.alreadyOnDay") });
    } else if (changes) {
      setPostponements(addPostponements(getPostponements(), changes, today));
    }
  }

  return {
    moveTasks: (taskIds, date, options) =>
      runMove((context) => moveTasksToDay(context, taskIds, date, options), [date], taskIds.length),
    moveTaskGroups: (taskIdsByDate) =>
      runMove(
        (context) =>
          Object.entries(taskIdsByDate).flatMap(([date, taskIds]) =>
            moveTasksToDay(context, taskIds, date),
          ),
        Object.keys(taskIdsByDate).sort(),
        Object.values(taskIdsByDate).flat().length,
      ),
    moveTaskToTime: (timedBlock) => {
      const date = getDateInZone(timedBlock.startMs, timeZone);
      return runMove(
        (context) => writeDayMove(context, timedBlock.task, date, [timedBlock]),
        [date],
        1,
      );
    },
    scheduleTask: (taskId, date) =>
      runMove((context) => scheduleTaskOnDate(context, taskId, date), [date], 1, "scheduled"),
  };
}
