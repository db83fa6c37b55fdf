import type { ReactElement } from "react";

import type { SheetVisibilityProps } from "@/components/overlays/Sheet";
import { useRow } from "@/data/hooks/rows";
import { TaskPickerSheet } from "@/features/pickers/TaskPickerSheet";
import { useTranslate } from "@/i18n";

type ParentPickerSheetProps = SheetVisibilityProps & {
  taskIds: string[];
  onSelect: (parentId: string | null) => void;
};

/** Picks a new parent for `taskIds` from outside their subtrees. */
export function ParentPickerSheet({
  taskIds,
  ...sheetProps
}: ParentPickerSheetProps): ReactElement {
  const translate = useTranslate();
  const firstTask = useRow("tasks", taskIds[0]);
  return (
    <TaskPickerSheet
      {...sheetProps}
      isParentPicker
      title={translate("taskList.move.chooseParent")}
      noneLabel={translate("taskList.move.topLevel")}
      selectedId={taskIds.length === 1 ? firstTask?.parentId : undefined}
      excludedRootIds={taskIds}
    />
  );
}
