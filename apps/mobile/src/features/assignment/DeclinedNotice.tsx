import { type ReactElement, useState } from "react";

import { DecisionCard } from "@/components/feedback/DecisionCard";
import { Avatar } from "@/components/primitives/Avatar";
import type { Task } from "@/domain/tables/rows";
import { AssigneePickerSheet } from "@/features/assignment/AssigneePickerSheet";
import { useAssignmentActions } from "@/features/assignment/use-assignment-actions";
import { useTeammateName } from "@/features/team/use-teammates";
import { useTranslate } from "@/i18n";
import { sizes } from "@/theme";

export function DeclinedNotice({ task }: { task: Task }): ReactElement {
  const translate = useTranslate();
  const assigneeName = useTeammateName(task.assigneeId);
  const { unassignTask } = useAssignmentActions();
  const [isReassigning, setIsReassigning] = useState(false);

  return (
    <>
      <DecisionCard
        leading={<Avatar name={assigneeName} size={sizes.chip} />}
        title={translate("assignment.declinedBy", { name: assigneeName })}
        message={translate("assignment.declinedHint")}
        actions={{
          primary: {
            label: translate("assignment.reassign"),
            onPress: () => setIsReassigning(true),
          },
          secondary: {
            label: translate("assignment.takeBack"),
            onPress: () => unassignTask(task.id),
          },
        }}
      />
      <AssigneePickerSheet
        isOpen={isReassigning}
        onClose={() => setIsReassigning(false)}
        task={task}
      />
    </>
  );
}
