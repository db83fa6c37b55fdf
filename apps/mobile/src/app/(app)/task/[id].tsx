import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { TaskDetailScreen } from "@/screens/task-detail/TaskDetailScreen";

export default function TaskRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TaskDetailScreen taskId={id} />;
}
