import { without } from "es-toolkit";

import { moveTasks } from "@/domain/tasks/move";
import type { TreePosition } from "@/domain/tree/sort-order";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTranslate } from "@/i18n";

import type { TaskListSettings } from "./use-task-list-settings";

/** Resolves to whether the move was saved. */
export type MoveHandler = (taskIds: string[], position: TreePosition) => Promise<boolean>;

/** Returns a function that moves tasks and expands their new parent, so that they stay in view. */
export function useMoveTasks({ collapsedIds, setCollapsedIds }: TaskListSettings): MoveHandler {
  const runAction = useRunAction();
  const translate = useTranslate();

  return async (taskIds, position) => {
    const changes = await runAction((context) => moveTasks(context, taskIds, position), {
      undoMessage: translate("taskList.move.moved", { count: taskIds.length }),
    });
    if (changes && position.parentId) {
      setCollapsedIds(without(collapsedIds, position.parentId));
    }
    return changes !== null;
  };
}
