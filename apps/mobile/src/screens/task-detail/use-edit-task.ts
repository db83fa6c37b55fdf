import { editTask, type TaskEdit } from "@/domain/tasks/edit";
import { useRunAction } from "@/features/actions/use-run-action";

/** Returns a function that saves an edit at once, and resolves to false if that failed. */
export function useEditTask(taskId: string): (edit: TaskEdit) => Promise<boolean> {
  const runAction = useRunAction();
  return async (edit) => (await runAction((context) => editTask(context, taskId, edit))) !== null;
}
