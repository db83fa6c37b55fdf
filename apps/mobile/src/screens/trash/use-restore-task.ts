import { freezeRow, unfreezeRows } from "@/components/lists/list-freeze";
import { useGetTables } from "@/data/hooks/rows";
import { useDevicePreference } from "@/data/hooks/use-device-preference";
import {
  deleteTasks,
  type FormerParentIds,
  restoreAndReattachTask,
  updateFormerParentIds,
} from "@/domain/tasks/trash";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTranslate } from "@/i18n";

const NO_FORMER_PARENTS: FormerParentIds = {};

/** Returns the function that restores a task. A subtask and its parent reunite in either order. */
export function useRestoreTask(): (taskId: string) => Promise<void> {
  const translate = useTranslate();
  const runAction = useRunAction();
  const getTables = useGetTables();
  const [formerParentIds, setFormerParentIds] = useDevicePreference(
    "trash.formerParentIds",
    NO_FORMER_PARENTS,
  );

  return async (taskId) => {
    if (!freezeRow(taskId, "remove")) {
      return;
    }
    setFormerParentIds(updateFormerParentIds(getTables().tasks, formerParentIds, taskId));
    const changes = await runAction(
      (context) => restoreAndReattachTask(context, taskId, formerParentIds),
      {
        undoMessage: translate("trash.restored"),
        undoAction: (context) => deleteTasks(context, [taskId]),
      },
    );
    if (!changes) {
      unfreezeRows();
    }
  };
}
