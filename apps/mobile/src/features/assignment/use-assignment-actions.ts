import { compact } from "es-toolkit";

import { useDialog } from "@/components/dialogs/use-dialog";
import { useToast } from "@/components/toasts/use-toast";
import { useGetTables } from "@/data/hooks/rows";
import {
  acceptTask,
  assignTask,
  declineTask,
  isDelegated,
  listSubtasksToAssign,
  requestChanges,
  type SubtaskOptions,
  unassignTask,
} from "@/domain/assignment/actions";
import type { Action } from "@/domain/changes/changes";
import { MAX_COMMENT_LENGTH } from "@/domain/tables/field-limits";
import type { Teammate } from "@/domain/team/teammates";
import { useRunAction } from "@/features/actions/use-run-action";
import { useDrafts } from "@/features/forms/use-drafts";
import { usePrompt } from "@/features/forms/use-prompt";
import { useTranslate } from "@/i18n";

/** Each function resolves to whether anything was saved. */
type AssignmentActions = {
  assignTask: (taskId: string, teammate: Teammate) => Promise<boolean>;
  unassignTask: (taskId: string) => Promise<boolean>;
  acceptTask: (taskId: string) => Promise<boolean>;
  declineTask: (taskId: string) => Promise<boolean>;
  requestChanges: (taskId: string) => Promise<boolean>;
};

/** These actions offer no Undo, because each one messages a teammate. */
export function useAssignmentActions(): AssignmentActions {
  const translate = useTranslate();
  const dialog = useDialog();
  const promptForText = usePrompt();
  const drafts = useDrafts();
  const { showToast } = useToast();
  const getTables = useGetTables();
  const runAction = useRunAction();

  async function runActionWithToast(action: Action, message?: string): Promise<boolean> {
    const isSaved = Boolean((await runAction(action))?.length);
    if (isSaved && message) {
      showToast({ message });
    }
    return isSaved;
  }

  /** Resolves to null if the user cancels. */
  async function promptForSubtasks(
    taskId: string,
    assigneeId: string | null,
  ): Promise<SubtaskOptions | null> {
    const { tasks } = getTables();
    const task = tasks.get(taskId);
    const subtasks = task ? listSubtasksToAssign(tasks, task, assigneeId) : [];
    const delegatedCount = assigneeId ? subtasks.filter(isDelegated).length : 0;
    if (subtasks.length === 0) {
      return { includeSubtasks: false };
    }

    const hasDelegated = delegatedCount > 0;
    return dialog.choose<SubtaskOptions>({
      title: translate(assigneeId ? "assignment.assignSubtasks" : "assignment.takeBackSubtasks"),
      message: compact([
        translate("assignment.openSubtasks", { count: subtasks.length }),
        hasDelegated && translate("assignment.delegatedSubtasks", { count: delegatedCount }),
      ]).join(" "),
      options: compact([
        delegatedCount < subtasks.length && {
          value: { includeSubtasks: true },
          label: translate(
            hasDelegated ? "assignment.withFreeSubtasks" : "assignment.withSubtasks",
          ),
        },
        { value: { includeSubtasks: false }, label: translate("assignment.withoutSubtasks") },
        hasDelegated && {
          value: { includeSubtasks: true, includeDelegated: true },
          label: translate("assignment.withAllSubtasks"),
          isDestructive: true,
        },
      ]),
    });
  }

  return {
    assignTask: async (taskId, { userId, name }) => {
      const options = await promptForSubtasks(taskId, userId);
      if (!options) {
        return false;
      }
      return runActionWithToast(
        (context) => assignTask(context, taskId, userId, options),
        translate("assignment.toast.assigned", { name }),
      );
    },
    unassignTask: async (taskId) => {
      const options = await promptForSubtasks(taskId, null);
      if (!options) {
        return false;
      }
      return runActionWithToast(
        (context) => unassignTask(context, taskId, options),
        translate("assignment.toast.takenBack"),
      );
    },
    acceptTask: (taskId) =>
      runActionWithToast(
        (context) => acceptTask(context, taskId),
        translate("assignment.toast.accepted"),
      ),
    declineTask: async (taskId) => {
      const reason = await promptForText(`decline/${taskId}`, {
        title: translate("assignment.declineTitle"),
        label: translate("assignment.declineReason"),
        confirmLabel: translate("assignment.decline"),
        maxLength: MAX_COMMENT_LENGTH,
        isOptional: true,
      });
      if (reason === null) {
        return false;
      }
      return runActionWithToast(
        (context) => declineTask(context, taskId, reason),
        translate("assignment.toast.declined"),
      );
    },
    requestChanges: async (taskId) => {
      const comment = await promptForText(`changes/${taskId}`, {
        title: translate("assignment.askForChanges"),
        label: translate("assignment.changesLabel"),
        confirmLabel: translate("assignment.reopenAndSend"),
        maxLength: MAX_COMMENT_LENGTH,
      });
      if (comment === null) {
        return false;
      }
      const isSaved = await runActionWithToast(
        (context) => requestChanges(context, taskId, comment),
        translate("assignment.toast.changesRequested"),
      );
      if (!isSaved) {
        // The limit of open tasks can refuse the reopening.
        drafts.setDraft(`changes/${taskId}`, { text: comment });
      }
      return isSaved;
    },
  };
}
