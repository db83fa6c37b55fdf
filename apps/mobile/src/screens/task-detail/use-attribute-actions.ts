import { useDialog } from "@/components/ui/use-dialog";
import { NO_REMINDER } from "@/domain/reminders/reminder-fields";
import type { Task } from "@/domain/rows";
import { unscheduleTask } from "@/domain/schedule/actions";
import { editTask, type TaskEdit } from "@/domain/tasks/edit";
import { DEFAULT_PRIORITY } from "@/domain/tasks/priority";
import { useRunAction } from "@/features/actions/use-run-action";
import { useAssignmentActions } from "@/features/assignment/use-assignment-actions";
import { useTranslate } from "@/i18n";

import type { TaskAttribute } from "./use-task-chips";

type AttributeActions = {
  /** With the `label` of its chip, the removal offers Undo. Resolves to whether it was saved. */
  removeAttribute: (attribute: TaskAttribute, label?: string) => Promise<boolean>;
  /** Resolves to whether `attribute` may be set, after offering to remove one that excludes it. */
  resolveConflict: (attribute: TaskAttribute) => Promise<boolean>;
};

const EMPTY_VALUES: Record<Exclude<TaskAttribute, "schedule" | "assignee">, TaskEdit> = {
  dueDate: { dueDate: null },
  priority: { priority: DEFAULT_PRIORITY },
  context: { contextId: null },
  contact: { contactId: null, contactRole: null },
  recurrence: { recurrenceRule: null },
  reminder: NO_REMINDER,
  deferDate: { deferUntilDate: null },
  someday: { isSomeday: false },
  estimate: { estimatedMinutes: null },
};

export function useAttributeActions(task: Task): AttributeActions {
  const translate = useTranslate();
  const dialog = useDialog();
  const runAction = useRunAction();
  const { unassignTask } = useAssignmentActions();

  async function removeAttribute(attribute: TaskAttribute, label?: string): Promise<boolean> {
    if (attribute === "assignee") return unassignTask(task.id);
    const changes = await runAction(
      (context) =>
        attribute === "schedule"
          ? unscheduleTask(context, task.id)
          : editTask(context, task.id, EMPTY_VALUES[attribute]),
      { undoMessage: label && translate("taskDetail.removed", { label }) },
    );
    return changes !== null;
  }

  async function confirmRemoval(attribute: "assignee" | "recurrence"): Promise<boolean> {
    const isConfirmed = await dialog.confirm({
      title: translate("assignment.conflict.title"),
      message: translate("assignment.conflict.message"),
      confirmLabel: translate(
        attribute === "assignee" ? "assignment.takeBack" : "assignment.conflict.stopRepeating",
      ),
    });
    return isConfirmed && removeAttribute(attribute);
  }

  async function resolveConflict(attribute: TaskAttribute): Promise<boolean> {
    if (attribute === "assignee" && task.recurrenceRule) return confirmRemoval("recurrence");
    if (attribute === "recurrence" && task.assigneeId) return confirmRemoval("assignee");
    return true;
  }

  return { removeAttribute, resolveConflict };
}
