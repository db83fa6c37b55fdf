import { setNotesBase } from "@/domain/changes/notes";
import { editTask, type TaskEdit } from "@/domain/tasks/edit";
import { useRunAction } from "@/features/actions/use-run-action";

/** Returns a function that saves an edit at once, and resolves to false if that failed. */
export function useEditTask(taskId: string): (edit: TaskEdit) => Promise<boolean> {
  const runAction = useRunAction();
  return async (edit) => (await runAction((context) => editTask(context, taskId, edit))) !== null;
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
