import { useDialog } from "@/components/dialogs/use-dialog";
import type { Task } from "@/domain/tables/rows";
import { editTask } from "@/domain/tasks/edit";
import { useRunAction } from "@/features/actions/use-run-action";
import { useAssignmentActions } from "@/features/assignment/use-assignment-actions";
import { useTranslate } from "@/i18n";

import type { TaskAttribute } from "./use-task-chips";

/** Resolves to whether `attribute` may be set, after prompting to remove a conflicting one. */
type ResolveConflict = (attribute: TaskAttribute) => Promise<boolean>;

export function useResolveConflict(task: Task): ResolveConflict {
  const translate = useTranslate();
  const dialog = useDialog();
  const runAction = useRunAction();
  const { unassignTask } = useAssignmentActions();

  function confirmRemoval(confirmLabel: string): Promise<boolean> {
    return dialog.confirm({
      title: translate("assignment.conflict.title"),
      message: translate("assignment.conflict.message"),
      confirmLabel,
    });
  }

  async function removeRecurrence(): Promise<boolean> {
    const changes = await runAction((context) =>
      editTask(context, task.id, { recurrenceRule: null }),
    );
    return changes !== null;
  }

  return async function resolveConflict(attribute) {
    if (attribute === "assignee" && task.recurrenceRule) {
      const isConfirmed = await confirmRemoval(translate("assignment.conflict.stopRepeating"));
      return isConfirmed && removeRecurrence();
    }
    if (attribute === "recurrence" && task.assigneeId) {
      const isConfirmed = await confirmRemoval(translate("assignment.takeBack"));
      return isConfirmed && unassignTask(task.id);
    }
    return true;
  };
}
