import { useRouter } from "expo-router";

import { isWideWindow } from "@/theme/window-size";

import { openTaskPane } from "./task-pane";

/** Returns the one function through which the app opens Task detail. */
export function useOpenTask(): (taskId: string) => void {
  const router = useRouter();
  return (taskId) => {
    if (isWideWindow()) {
      openTaskPane(taskId);
    } else {
      router.navigate({ pathname: "/task/[id]", params: { id: taskId } });
    }
  };
}
