import { type ReactElement, useState } from "react";

import { type MenuItem, MenuSheet } from "@/components/overlays/MenuSheet";
import type { SheetVisibilityProps } from "@/components/overlays/Sheet";
import type { IconName } from "@/components/primitives/Icon";
import { useRow } from "@/data/hooks/rows";
import { MOVE_STEPS, type MoveStep, resolveMoveStep } from "@/domain/task-list/drop-target";
import type { TaskListRow } from "@/domain/task-list/list-rows";
import { useTranslate } from "@/i18n";

import { ParentPickerSheet } from "./ParentPickerSheet";
import type { MoveHandler } from "./use-move-tasks";

type MoveMenuProps = SheetVisibilityProps & {
  taskId: string;
  rows: TaskListRow[];
  onMove: MoveHandler;
};

const STEP_ICONS: Record<MoveStep, IconName> = {
  up: "arrow-up",
  down: "arrow-down",
  indent: "arrow-forward",
  outdent: "arrow-back",
};

/** The tap alternative to dragging a task by its handle. */
export function MoveMenu({ taskId, rows, onMove, isOpen, onClose }: MoveMenuProps): ReactElement {
  const translate = useTranslate();
  const task = useRow("tasks", isOpen ? taskId : null);
  const [pickerTaskIds, setPickerTaskIds] = useState<string[]>([]);

  function buildItems(id: string): MenuItem[] {
    const stepItems = MOVE_STEPS.flatMap((step) => {
      const position = resolveMoveStep(rows, id, step);
      if (!position) {
        return [];
      }
      const label = translate(`taskList.move.steps.${step}`);
      return { label, icon: STEP_ICONS[step], onPress: () => onMove([id], position) };
    });
    return [
      ...stepItems,
      {
        label: translate("taskList.move.chooseParent"),
        icon: "git-branch-outline",
        onPress: () => setPickerTaskIds([id]),
      },
    ];
  }

  return (
    <>
      <MenuSheet
        isOpen={task !== undefined}
        onClose={onClose}
        title={task?.title ?? ""}
        items={task ? buildItems(task.id) : []}
      />
      <ParentPickerSheet
        isOpen={pickerTaskIds.length > 0}
        onClose={() => setPickerTaskIds([])}
        taskIds={pickerTaskIds}
        onSelect={(parentId) => onMove(pickerTaskIds, { parentId })}
      />
    </>
  );
}
