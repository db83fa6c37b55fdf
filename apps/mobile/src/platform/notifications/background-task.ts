import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

const TASK_NAME = "background-sync";
/** The shortest interval that the systems allow. They choose the actual times. */
const INTERVAL_MINUTES = 15;
/** A hidden browser tab keeps its socket, and a closed one cannot run at all. */
const HAS_BACKGROUND_TASKS = Platform.OS !== "web";

/** Must run when the entry module loads, because a background launch renders no component. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  if (!HAS_BACKGROUND_TASKS) {
    return;
  }
  defineTask(TASK_NAME, async () => {
    await runTask();
    return BackgroundTaskResult.Success;
  });
}

export async function startBackgroundTask(): Promise<void> {
  if (HAS_BACKGROUND_TASKS) {
    await registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
  }
}

export async function stopBackgroundTask(): Promise<void> {
  if (HAS_BACKGROUND_TASKS) {
    await unregisterTaskAsync(TASK_NAME);
  }
}
