import type { ReactElement } from "react";

import { DecisionCard } from "@/components/feedback/DecisionCard";
import { Avatar } from "@/components/primitives/Avatar";
import type { Task } from "@/domain/tables/rows";
import { useAssignmentActions } from "@/features/assignment/use-assignment-actions";
import { useTeammateName } from "@/features/team/use-teammates";
import { useTranslate } from "@/i18n";
import { sizes } from "@/theme";

/** Displays who assigned the task, with Accept and Decline while the assignment is pending. */
export function AssignedNotice({
  task,
  onDeclined,
}: {
  task: Task;
  onDeclined: () => void;
}): ReactElement {
  const translate = useTranslate();
  const ownerName = useTeammateName(task.ownerId);
  const { acceptTask, declineTask } = useAssignmentActions();

  async function declineAndLeave(): Promise<void> {
    if (await declineTask(task.id)) {
      onDeclined();
    }
  }

  const answers = {
    primary: {
      label: translate("assignment.accept"),
      onPress: (): void => void acceptTask(task.id),
    },
    secondary: { label: translate("assignment.decline"), onPress: declineAndLeave },
  };

  return (
    <DecisionCard
      leading={<Avatar name={ownerName} size={sizes.chip} />}
      title={translate("assignment.assignedBy", { name: ownerName })}
      message={translate("assignment.assigneeHint", { name: ownerName })}
      actions={task.status === "assigned" ? answers : undefined}
    />
  );
}
