import { useNavigationContainerRef, useRouter } from "expo-router";
import { findFocusedRoute } from "expo-router/react-navigation";

import { navigateBack } from "@/platform/navigation";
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

/** Returns a function that goes back to `previousTaskId` if the detail of `taskId` is still open. */
export function useLeaveTask(): (taskId: string, previousTaskId: string) => void {
  const navigation = useNavigationContainerRef();
  return (taskId, previousTaskId) => {
    const route = findFocusedRoute(navigation.getRootState());
    const params: { id?: string; task?: string } = route?.params ?? {};
    if (params.task === taskId) {
      openTaskPane(previousTaskId);
    } else if (params.id === taskId) {
      navigateBack();
    }
  };
}
