import { useDialog } from "@/components/dialogs/use-dialog";
import { useAccount } from "@/data/account/account-context";
import type { Task } from "@/domain/tables/rows";
import { listDatedSubtasks, shiftSubtaskDates } from "@/domain/task-detail/subtask-dates";
import { editTask } from "@/domain/tasks/edit";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTranslate } from "@/i18n";
import { type CalendarDate, countDaysBetween } from "@/lib/time";

/** Returns a function that sets the due date, and asks whether dated subtasks move with it. */
export function useSetDueDate(task: Task): (dueDate: CalendarDate) => Promise<void> {
  const { store } = useAccount();
  const dialog = useDialog();
  const runAction = useRunAction();
  const translate = useTranslate();

  /** Resolves to null if the user cancels. */
  function promptForSubtasks(count: number): Promise<boolean | null> {
    return dialog.choose({
      title: translate("taskDetail.subtaskDates.title"),
      message: translate("taskDetail.subtaskDates.message", { count }),
      options: [
        { value: true, label: translate("assignment.withSubtasks") },
        { value: false, label: translate("assignment.withoutSubtasks") },
      ],
    });
  }

  return async (dueDate) => {
    const dayCount = countDaysBetween(task.dueDate ?? dueDate, dueDate);
    const count = dayCount === 0 ? 0 : listDatedSubtasks(store.getActionContext(), task.id).length;
    const movesSubtasks = count > 0 && (await promptForSubtasks(count));
    if (movesSubtasks === null) {
      return;
    }
    await runAction(
      (context) => [
        ...editTask(context, task.id, { dueDate }),
        ...(movesSubtasks ? shiftSubtaskDates(context, task.id, dayCount) : []),
      ],
      {
        undoMessage: movesSubtasks
          ? translate("tasks.toast.subtasksChanged", { count })
          : undefined,
      },
    );
  };
}
