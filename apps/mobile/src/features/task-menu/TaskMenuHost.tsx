import { type ReactElement, useEffect } from "react";

import { Sheet } from "@/components/overlays/Sheet";
import { useSheetGroup } from "@/components/overlays/use-sheet-group";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { findVisibleTask } from "@/domain/tasks/visible-tasks";
import { closeTaskMenu, useTaskMenuState } from "@/features/tasks/task-menu-request";

import { TaskMenuContent } from "./TaskMenuContent";
import { type TaskMenuPicker, TaskMenuPickers } from "./TaskMenuPickers";

/** Shows the menu that `openTaskMenu` requests, and the pickers that it leads to. */
export function TaskMenuHost(): ReactElement | null {
  const { isOpen, request } = useTaskMenuState();
  const userId = useCurrentUser().id;
  const task = useTableSelector(
    ({ tasks }) => request && findVisibleTask(tasks, userId, request.taskId),
  );
  const { hasOpened, openSheet, getSheetProps } = useSheetGroup<TaskMenuPicker>();
  const hasTask = Boolean(task);
  // Otherwise the menu would reopen when a deleted task is restored, or after the next sign-in.
  useEffect(() => (hasTask ? closeTaskMenu : undefined), [hasTask]);

  if (!request || !task) {
    return null;
  }
  return (
    <>
      <Sheet isOpen={isOpen} onClose={closeTaskMenu} label={task.title}>
        <TaskMenuContent task={task} request={request} onOpenPicker={openSheet} />
      </Sheet>
      {hasOpened && <TaskMenuPickers task={task} request={request} getSheetProps={getSheetProps} />}
    </>
  );
}
