import type { ReactElement } from "react";

import { StackScreen } from "@/components/ui/StackScreen";
import { useRow } from "@/data/store/hooks";
import { navigateBack } from "@/lib/navigation";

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
