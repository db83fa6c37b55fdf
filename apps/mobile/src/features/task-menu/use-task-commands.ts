import { useAccount } from "@/data/account/account-context";
import { isTaskRunning } from "@/domain/planning/block-status";
import type { TaskBlock } from "@/domain/schedule/items";
import type { Task } from "@/domain/tables/rows";
import { editTask } from "@/domain/tasks/edit";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTimerActions } from "@/features/diary/use-timer-actions";
import { useDescribePriority } from "@/features/pickers/use-describe-priority";
import { useDayMoves } from "@/features/planning/use-day-moves";
import { useTranslate } from "@/i18n";
import { addDays, getDateInZone } from "@/lib/time";

type TaskCommands = {
  moveToTomorrow: (taskIds: string[], block?: TaskBlock) => Promise<void>;
  setPriority: (taskIds: string[], priority: number) => Promise<unknown>;
  getPriorityLabel: (priority: number) => string;
  toggleTimer: (task: Task) => Promise<void>;
};

/** Returns the actions that the task menu shares with hover buttons and keyboard shortcuts. */
export function useTaskCommands(): TaskCommands {
  const translate = useTranslate();
  const describePriority = useDescribePriority();
  const { store } = useAccount();
  const runAction = useRunAction();
  const { moveTasks } = useDayMoves();
  const { startTimer, stopTimer } = useTimerActions();

  function moveToTomorrow(taskIds: string[], block?: TaskBlock): Promise<void> {
    const { user, nowMs } = store.getActionContext();
    const tomorrow = addDays(getDateInZone(nowMs, user.timeZone), 1);
    return moveTasks(taskIds, tomorrow, { blocks: block && [block] });
  }

  function getPriorityLabel(priority: number): string {
    return `${translate("pickers.priority.title")}: ${describePriority(priority)}`;
  }

  function setPriority(taskIds: string[], priority: number): Promise<unknown> {
    return runAction((context) => taskIds.flatMap((id) => editTask(context, id, { priority })), {
      undoMessage: getPriorityLabel(priority),
    });
  }

  function toggleTimer(task: Task): Promise<void> {
    return isTaskRunning(task, store.getActionContext().user)
      ? stopTimer()
      : startTimer(task.id, { undoMessage: translate("taskMenu.timerStarted") });
  }

  return { moveToTomorrow, setPriority, getPriorityLabel, toggleTimer };
}
