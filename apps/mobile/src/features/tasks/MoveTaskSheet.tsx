import type { ReactElement } from "react";

import type { SheetVisibilityProps } from "@/components/overlays/Sheet";
import type { Task } from "@/domain/tables/rows";
import { moveTasks } from "@/domain/tasks/move";
import { useRunAction } from "@/features/actions/use-run-action";
import { TaskPickerSheet } from "@/features/pickers/TaskPickerSheet";
import { useTranslate } from "@/i18n";

type MoveTaskSheetProps = SheetVisibilityProps & { task: Task };

export function MoveTaskSheet({ isOpen, onClose, task }: MoveTaskSheetProps): ReactElement {
  const translate = useTranslate();
  const runAction = useRunAction();

  function moveTask(parentId: string | null): void {
    if (parentId === task.parentId) {
      return;
    }
    void runAction((context) => moveTasks(context, [task.id], { parentId }), {
      undoMessage: translate("taskDetail.moved"),
    });
  }

  return (
    <TaskPickerSheet
      isOpen={isOpen}
      onClose={onClose}
      isParentPicker
      title={translate("pickers.parent.title")}
      selectedId={task.parentId}
      excludedRootIds={[task.id]}
      onSelect={moveTask}
    />
  );
}
