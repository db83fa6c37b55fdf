// The `task` URL parameter of any screen is the id of the task in the side pane.
import { router, useGlobalSearchParams } from "expo-router";
import { create } from "zustand";

/** A copy of the parameter for list rows, which would all re-render if they read the URL. */
const useMarkedTask = create<{ taskId: string | null }>(() => ({ taskId: null }));

export function openTaskPane(taskId: string): void {
  router.setParams({ task: taskId });
}

export function closeTaskPane(): void {
  router.setParams({ task: undefined });
}

export function usePaneTaskId(): string | null {
  const { task } = useGlobalSearchParams();
  return typeof task === "string" && task !== "" ? task : null;
}

/** Marks the rows and blocks of `taskId`, and returns the function that removes the mark. */
export function markPaneTask(taskId: string): () => void {
  useMarkedTask.setState({ taskId });
  return () => useMarkedTask.setState({ taskId: null });
}

export function useIsPaneTask(taskId: string | undefined): boolean {
  return useMarkedTask((state) => state.taskId === taskId);
}
