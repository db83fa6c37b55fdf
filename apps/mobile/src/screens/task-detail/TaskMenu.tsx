import { type ReactElement, useState } from "react";

import { DatePickerSheet } from "@/components/dates/DatePickerSheet";
import { MenuButton } from "@/components/overlays/MenuButton";
import type { MenuItem } from "@/components/overlays/MenuSheet";
import { useNowMs } from "@/data/hooks/clock";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { canDecline } from "@/domain/assignment/actions";
import { canReportProgress, isTaskOwner } from "@/domain/tasks/permissions";
import { canSkipOccurrence } from "@/domain/tasks/progress";
import { findActiveTask } from "@/domain/tasks/task-tree";
import { useAssignmentActions } from "@/features/assignment/use-assignment-actions";
import { TaskTimerButton } from "@/features/diary/TaskTimerButton";
import { AttachFileButton } from "@/features/files/AttachFileButton";
import { openNewTaskEntry } from "@/features/navigation/open-entry";
import { MoveTaskSheet } from "@/features/tasks/MoveTaskSheet";
import { useTaskActions } from "@/features/tasks/use-task-actions";
import { useTranslate } from "@/i18n";

import { useDuplicateTask } from "./use-duplicate-task";
import { useShareTask } from "./use-share-task";

type TaskMenuProps = {
  taskId: string;
  /** Called when an action has removed the task from the user's lists. */
  onClose: () => void;
};

export function TaskMenu({ taskId, onClose }: TaskMenuProps): ReactElement | null {
  const translate = useTranslate();
  const user = useCurrentUser();
  const userId = user.id;
  const nowMs = useNowMs();
  const task = useTableSelector(({ tasks }) => findActiveTask(tasks, taskId));
  const { completeTasks, reopenTasks, skipOccurrence, deleteTasks } = useTaskActions();
  const { declineTask } = useAssignmentActions();
  const { startDuplication, datePickerProps } = useDuplicateTask(taskId);
  const shareTask = useShareTask(taskId);
  const [isMoving, setIsMoving] = useState(false);
  if (!task || !canReportProgress(task, userId)) {
    return null;
  }

  async function closeAfterRemoval(removal: Promise<boolean>): Promise<void> {
    if (await removal) {
      onClose();
    }
  }

  const items: MenuItem[] = [
    task.status === "done"
      ? {
          label: translate("schedule.reopen"),
          icon: "refresh-outline",
          onPress: () => reopenTasks([taskId]),
        }
      : {
          label: translate("tasks.complete"),
          icon: "checkmark-circle-outline",
          onPress: () => completeTasks([taskId]),
        },
    {
      label: translate("diary.logTime"),
      icon: "time-outline",
      onPress: () => openNewTaskEntry(taskId),
    },
    { label: translate("taskDetail.share"), icon: "share-outline", onPress: shareTask },
  ];
  if (canSkipOccurrence({ user, nowMs }, task)) {
    items.push({
      label: translate("tasks.skip"),
      icon: "play-skip-forward-outline",
      onPress: () => skipOccurrence(taskId),
    });
  }
  if (isTaskOwner(task, userId)) {
    items.push(
      {
        label: translate("taskDetail.duplicate.action"),
        icon: "copy-outline",
        onPress: startDuplication,
      },
      {
        label: translate("taskDetail.move"),
        icon: "git-branch-outline",
        onPress: () => setIsMoving(true),
      },
      {
        label: translate("taskDetail.delete"),
        icon: "trash-outline",
        isDestructive: true,
        onPress: () => closeAfterRemoval(deleteTasks([taskId])),
      },
    );
  }
  if (canDecline(task, userId)) {
    items.push({
      label: translate("assignment.decline"),
      icon: "close-circle-outline",
      isDestructive: true,
      onPress: () => closeAfterRemoval(declineTask(taskId)),
    });
  }

  return (
    <>
      <TaskTimerButton task={task} />
      {isTaskOwner(task, userId) && <AttachFileButton taskId={taskId} />}
      <MenuButton title={task.title} items={items} />
      <MoveTaskSheet isOpen={isMoving} onClose={() => setIsMoving(false)} task={task} />
      <DatePickerSheet {...datePickerProps} />
    </>
  );
}
