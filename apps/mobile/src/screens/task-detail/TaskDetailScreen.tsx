import type { ReactElement } from "react";

import { StackScreen } from "@/components/layout/StackScreen";
import { useRow } from "@/data/hooks/rows";
import { navigateBack } from "@/platform/navigation";

import { TaskDetail } from "./TaskDetail";
import { TaskMenu } from "./TaskMenu";

export function TaskDetailScreen({ taskId }: { taskId: string }): ReactElement {
  const task = useRow("tasks", taskId);
  return (
    <StackScreen
      documentTitle={task?.title}
      actions={<TaskMenu taskId={taskId} onClose={navigateBack} />}
    >
      <TaskDetail taskId={taskId} onClose={navigateBack} />
    </StackScreen>
  );
}
