import type { ReactElement } from "react";

import type { SheetVisibilityProps } from "@/components/overlays/Sheet";
import { useCurrentUser } from "@/data/hooks/rows";
import { needsAssignment } from "@/domain/assignment/actions";
import { isTaskOwner } from "@/domain/tasks/permissions";
import type { Teammate } from "@/domain/team/teammates";
import { useAssignmentActions } from "@/features/assignment/use-assignment-actions";
import { TaskPickerSheet } from "@/features/pickers/TaskPickerSheet";
import { useTranslate } from "@/i18n";

type AssignTaskSheetProps = SheetVisibilityProps & { teammate: Teammate };

/** Assigns one of the user's tasks, or a new one, to `teammate`. */
export function AssignTaskSheet({ teammate, ...sheetProps }: AssignTaskSheetProps): ReactElement {
  const translate = useTranslate();
  const userId = useCurrentUser().id;
  const { assignTask } = useAssignmentActions();
  return (
    <TaskPickerSheet
      {...sheetProps}
      title={translate("team.tasks.assignTitle", { name: teammate.name })}
      noneLabel={null}
      isOffered={(task) => isTaskOwner(task, userId) && needsAssignment(task, teammate.userId)}
      onSelect={(taskId) => taskId && assignTask(taskId, teammate)}
    />
  );
}
