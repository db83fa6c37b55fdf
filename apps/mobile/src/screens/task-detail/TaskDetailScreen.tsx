import type { ReactElement } from "react";

import { StackScreen } from "@/components/ui/StackScreen";
import { navigateBack } from "@/lib/navigation";

import { TaskDetail } from "./TaskDetail";
import { TaskMenu } from "./TaskMenu";

export function TaskDetailScreen({ taskId }: { taskId: string }): ReactElement {
  return (
    <StackScreen actions={<TaskMenu taskId={taskId} onClose={navigateBack} />}>
      <TaskDetail taskId={taskId} onClose={navigateBack} />
    </StackScreen>
  );
}
