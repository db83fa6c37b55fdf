import type { ReactElement } from "react";

import { EmptyState } from "@/components/feedback/EmptyState";
import { MissingItem } from "@/components/feedback/MissingItem";
import { useCurrentUser, useRow, useTableSelector } from "@/data/hooks/rows";
import { isDeclinedByUser, isTaskOwner } from "@/domain/tasks/permissions";
import { restoreTask, TRASH_RETENTION_DAYS } from "@/domain/tasks/trash";
import { findVisibleTask } from "@/domain/tasks/visible-tasks";
import { useRunAction } from "@/features/actions/use-run-action";
import { RejectionNotice } from "@/features/errors/RejectionNotice";
import { useTranslate } from "@/i18n";

import { TaskDetailList } from "./TaskDetailList";

type TaskDetailProps = {
  taskId: string;
  /** Leaves the detail, by going back or by closing the pane that shows it. */
  onClose: () => void;
};

/** The detail of a task in any state, without a header. */
export function TaskDetail({ taskId, onClose }: TaskDetailProps): ReactElement {
  const userId = useCurrentUser().id;
  const task = useTableSelector(({ tasks }) => findVisibleTask(tasks, userId, taskId));
  if (task) {
    return <TaskDetailList key={taskId} task={task} onClose={onClose} />;
  }
  return (
    <>
      <RejectionNotice table="tasks" rowId={taskId} />
      <UnavailableTask taskId={taskId} onClose={onClose} />
    </>
  );
}

function UnavailableTask({ taskId, onClose }: TaskDetailProps): ReactElement {
  const translate = useTranslate();
  const runAction = useRunAction();
  const userId = useCurrentUser().id;
  const task = useRow("tasks", taskId);
  const closeAction = { label: translate("common.goBack"), onPress: onClose };

  if (task && isDeclinedByUser(task, userId)) {
    return (
      <EmptyState
        icon="arrow-undo-outline"
        title={translate("assignment.declinedByYou")}
        action={closeAction}
      />
    );
  }
  if (!task || !isTaskOwner(task, userId)) {
    return <MissingItem action={closeAction} />;
  }
  return (
    <EmptyState
      icon="trash-outline"
      title={translate("taskDetail.inTrash")}
      message={translate("trash.retention", { days: TRASH_RETENTION_DAYS })}
      action={{
        label: translate("trash.restore"),
        onPress: () => runAction((context) => restoreTask(context, taskId)),
      }}
    />
  );
}
