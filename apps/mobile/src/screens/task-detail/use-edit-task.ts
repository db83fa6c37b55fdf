import { useAccount } from "@/data/account/account-context";
import { setNotesBase } from "@/domain/changes/notes";
import { editTask, type TaskEdit } from "@/domain/tasks/edit";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTranslate } from "@/i18n";

/** Returns a function that saves an edit at once, and resolves to false if that failed. */
export function useEditTask(taskId: string): (edit: TaskEdit) => Promise<boolean> {
  const runAction = useRunAction();
  const translate = useTranslate();
  const { store } = useAccount();
  return async (edit) => {
    const changes = editTask(store.getActionContext(), taskId, edit);
    // A new context or contact also reaches subtasks, which may not be on the screen.
    const count = changes.filter(({ rowId }) => rowId !== taskId).length;
    const undoMessage = count > 0 ? translate("tasks.toast.subtasksChanged", { count }) : undefined;
    return (
      (await runAction((context) => editTask(context, taskId, edit), { undoMessage })) !== null
    );
  };
}

/** Like `useEditTask`, for `notes` that were typed over `baseText`. */
export function useSaveNotes(
  taskId: string,
): (notes: string, baseText: string) => Promise<boolean> {
  const runAction = useRunAction();
  return async (notes, baseText) => {
    const changes = await runAction((context) =>
      setNotesBase(editTask(context, taskId, { notes }), baseText),
    );
    return changes !== null;
  };
}
