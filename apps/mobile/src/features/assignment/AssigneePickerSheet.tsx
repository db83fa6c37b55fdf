import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";
import { ListRow } from "@/components/lists/ListRow";
import { Sheet, type SheetVisibilityProps } from "@/components/overlays/Sheet";
import { Avatar } from "@/components/primitives/Avatar";
import { IconCircle } from "@/components/primitives/IconCircle";
import type { Task } from "@/domain/tables/rows";
import { getTeammateLabel, type Teammate } from "@/domain/team/teammates";
import { useDescribeWorkload } from "@/features/team/use-describe-workload";
import { useTeammates } from "@/features/team/use-teammates";
import { useTranslate } from "@/i18n";
import { sizes } from "@/theme";

import { useAssignmentActions } from "./use-assignment-actions";

type AssigneePickerSheetProps = SheetVisibilityProps & { task: Task };

/** Assigns, reassigns or unassigns `task`. */
export function AssigneePickerSheet({
  isOpen,
  onClose,
  task,
}: AssigneePickerSheetProps): ReactElement {
  const translate = useTranslate();
  const teammates = useTeammates();
  const { assignTask, unassignTask } = useAssignmentActions();
  const describeWorkload = useDescribeWorkload();

  function describeTeammate(teammate: Teammate): string {
    const workload = describeWorkload(teammate.userId);
    const needsEmail = getTeammateLabel(teammate, teammates) === teammate.email;
    return needsEmail ? `${teammate.email} · ${workload}` : workload;
  }

  function closeAndRunAction(action: () => unknown): void {
    onClose();
    action();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={translate("assignment.pickerTitle")}>
      {teammates.map((teammate, index) => (
        <ListRow
          key={teammate.userId}
          hasSeparator={index < teammates.length - 1 || task.assigneeId !== null}
          title={teammate.name}
          subtitle={describeTeammate(teammate)}
          leading={<Avatar name={teammate.name} size={sizes.chip} />}
          isSelected={teammate.userId === task.assigneeId && task.status !== "declined"}
          onPress={() => closeAndRunAction(() => assignTask(task.id, teammate))}
        />
      ))}
      {task.assigneeId !== null && (
        <ListRow
          hasSeparator={false}
          title={translate("assignment.takeBack")}
          leading={<IconCircle icon="arrow-undo-outline" size={sizes.chip} />}
          onPress={() => closeAndRunAction(() => unassignTask(task.id))}
        />
      )}
      {teammates.length === 0 && (
        <EmptyState
          icon="people-outline"
          title={translate("assignment.noTeammates")}
          action={{
            label: translate("assignment.openTeam"),
            onPress: () => closeAndRunAction(() => router.navigate("/team")),
          }}
        />
      )}
    </Sheet>
  );
}
