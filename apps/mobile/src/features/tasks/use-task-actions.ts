import { compact } from "es-toolkit";

import { useDialog } from "@/components/dialogs/use-dialog";
import { freezeRow, unfreezeRows } from "@/components/lists/list-freeze";
import { useAccount } from "@/data/account/account-context";
import type { RowChange } from "@/domain/changes/changes";
import { invertChanges } from "@/domain/changes/undo";
import { findLoggedEntry } from "@/domain/diary/automatic-entries";
import { getTaskOccurrenceDate } from "@/domain/recurrence/task-dates";
import type { Task } from "@/domain/tables/rows";
import * as progress from "@/domain/tasks/progress";
import * as trash from "@/domain/tasks/trash";
import { useRunAction } from "@/features/actions/use-run-action";
import { getEntryOpener } from "@/features/navigation/open-entry";
import { useFormatters, useTranslate } from "@/i18n";
import { type CalendarDate, getDateInZone } from "@/lib/time";
import { playHaptic } from "@/platform/haptics";
import { waitForNextFrame } from "@/platform/next-frame";

import { findRecentCompletion, recordCompletion } from "./recently-completed";
import { useSettleLongRun } from "./use-settle-long-run";

const MAX_NAMED_SUBTASK_COUNT = 6;

/** Each action resolves to whether it was saved. */
type TaskActions = {
  /** Prompts first if there are open subtasks. */
  completeTasks: (taskIds: readonly string[], occurrenceDate?: CalendarDate) => Promise<boolean>;
  reopenTasks: (taskIds: readonly string[]) => Promise<boolean>;
  skipOccurrence: (taskId: string) => Promise<boolean>;
  toggleTask: (task: Task) => Promise<boolean>;
  /** Prompts first if a done task has open subtasks, which a list of done tasks hides. */
  deleteTasks: (taskIds: readonly string[]) => Promise<boolean>;
  setPercentDone: (taskId: string, percentDone: number) => Promise<boolean>;
};

/** Returns the task actions with their dialogs, haptics and Undo. It subscribes to no rows. */
export function useTaskActions(): TaskActions {
  const { store } = useAccount();
  const runAction = useRunAction();
  const dialog = useDialog();
  const settleLongRun = useSettleLongRun();
  const translate = useTranslate();
  const { formatLoggedDuration, formatInlineDate } = useFormatters();

  /** Resolves to null if the user cancels. */
  async function promptForSubtasks(taskIds: readonly string[]): Promise<boolean | null> {
    const count = progress.listRemainingSubtasks(store.getActionContext(), taskIds).length;
    if (count === 0) {
      return false;
    }
    return dialog.choose({
      title: translate("tasks.subtaskPrompt.title"),
      message: translate("tasks.subtaskPrompt.message", { count }),
      options: [
        { value: true, label: translate("tasks.subtaskPrompt.completeAll") },
        { value: false, label: translate("tasks.subtaskPrompt.keepOpen") },
      ],
    });
  }

  function describeNextOccurrence(taskId: string): string | null {
    const { tables, user, nowMs } = store.getActionContext();
    const task = tables.tasks.get(taskId);
    const nextDate = task && task.status !== "done" && getTaskOccurrenceDate(task, user.timeZone);
    if (!nextDate) {
      return null;
    }
    const date = formatInlineDate(nextDate, getDateInZone(nowMs, user.timeZone));
    return translate("tasks.toast.nextOccurrence", { date });
  }

  function describeCompletion(changes: RowChange[]): string {
    const completedIds = changes
      .filter(({ fields }) => fields.source === "auto_complete")
      .map(({ fields }) => String(fields.taskId));
    const { minutes = 0, isEstimated = false } = findLoggedEntry(changes) ?? {};
    const duration = formatLoggedDuration(minutes, isEstimated);
    return compact([
      translate("tasks.toast.completed", { count: completedIds.length }),
      minutes > 0 && translate("tasks.toast.logged", { duration }),
      ...(completedIds.length === 1 ? completedIds.map(describeNextOccurrence) : []),
    ]).join(" · ");
  }

  async function completeTasks(
    taskIds: readonly string[],
    occurrenceDate?: CalendarDate,
  ): Promise<boolean> {
    const includeSubtasks = await promptForSubtasks(taskIds);
    const isTimed = taskIds.includes(store.getActionContext().user.timerTaskId ?? "");
    if (includeSubtasks === null || (isTimed && !(await settleLongRun()))) {
      return false;
    }

    playHaptic("complete");
    const savedChanges = await runAction(
      (context) => {
        const changes = progress.completeTasks(context, taskIds, {
          includeSubtasks,
          occurrenceDate,
        });
        // Marks the rows before saving, so that they are not removed from their list for one frame.
        recordCompletion({
          selectedIds: taskIds,
          doneIds: listDoneTaskIds(changes),
          inverseChanges: invertChanges(context.tables, changes),
          completedAtMs: context.nowMs,
        });
        return changes;
      },
      { undoMessage: describeCompletion, getToastPressHandler: getEntryOpener },
    );
    return savedChanges !== null;
  }

  async function reopenTasks(taskIds: readonly string[]): Promise<boolean> {
    const savedChanges = await runAction((context) => progress.reopenTasks(context, taskIds), {
      undoMessage: (changes) => translate("tasks.toast.reopened", { count: changes.length }),
    });
    return savedChanges !== null;
  }

  async function skipOccurrence(taskId: string): Promise<boolean> {
    const savedChanges = await runAction((context) => progress.skipOccurrence(context, taskId), {
      undoMessage: () =>
        compact([translate("tasks.toast.skipped"), describeNextOccurrence(taskId)]).join(" · "),
    });
    return savedChanges !== null;
  }

  async function confirmDeletion(taskIds: readonly string[]): Promise<boolean> {
    const subtasks = trash.listOpenSubtasksOfDoneTasks(
      store.getActionContext().tables.tasks,
      taskIds,
    );
    if (subtasks.length === 0) {
      return true;
    }
    const lines = subtasks.slice(0, MAX_NAMED_SUBTASK_COUNT).map(({ title }) => `• ${title}`);
    const unnamedCount = subtasks.length - lines.length;
    if (unnamedCount > 0) {
      lines.push(translate("tasks.andMore", { count: unnamedCount }));
    }
    return dialog.confirm({
      title: translate("tasks.deletePrompt.title", { count: subtasks.length }),
      message: lines.join("\n"),
      confirmLabel: translate("tasks.deletePrompt.confirm"),
      isDestructive: true,
    });
  }

  async function deleteTasks(taskIds: readonly string[]): Promise<boolean> {
    if (!(await confirmDeletion(taskIds))) {
      return false;
    }
    const deletedIds = trash
      .deleteTasks(store.getActionContext(), taskIds)
      .map(({ rowId }) => rowId);
    const savedChanges = await runAction((context) => trash.deleteTasks(context, deletedIds), {
      undoMessage: translate("tasks.toast.deleted", { count: taskIds.length }),
      undoAction: (context) => deletedIds.flatMap((taskId) => trash.restoreTask(context, taskId)),
    });
    return savedChanges !== null;
  }

  async function setPercentDone(taskId: string, percentDone: number): Promise<boolean> {
    const savedChanges = await runAction((context) =>
      progress.setPercentDone(context, taskId, percentDone),
    );
    return savedChanges !== null;
  }

  async function toggleTask(task: Task): Promise<boolean> {
    const isDone = task.status === "done";
    // A repeating task is open again at once, so a double tap would complete two occurrences.
    if (!freezeRow(task.id, isDone ? "reopen" : "complete")) {
      return false;
    }
    await waitForNextFrame();
    const isSaved = await (isDone ? uncheckTask(task) : completeTasks([task.id]));
    if (!isSaved) {
      unfreezeRows();
    }
    return isSaved;
  }

  async function uncheckTask(task: Task): Promise<boolean> {
    const completion = findRecentCompletion(task.id);
    if (!completion) {
      return reopenTasks([task.id]);
    }

    // Reopening after a mistaken tap would reset the progress and keep the logged time.
    const undoMessage = translate("tasks.toast.reopened", { count: 1 });
    return (await runAction(() => completion.inverseChanges, { undoMessage })) !== null;
  }

  return { completeTasks, reopenTasks, skipOccurrence, toggleTask, deleteTasks, setPercentDone };
}

function listDoneTaskIds(changes: RowChange[]): string[] {
  return changes.filter(({ fields }) => fields.status === "done").map(({ rowId }) => rowId);
}
