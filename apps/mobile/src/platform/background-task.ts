import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

/** A task that the system runs periodically while the app is not in the foreground. */
export type BackgroundTask = {
  /** It must be called when the entry module loads. */
  registerHandler: (handler: () => Promise<void>) => void;
  scheduleRuns: () => Promise<void>;
  cancelRuns: () => Promise<void>;
};

const TASK_NAME = "background-sync";
/** The shortest interval that the systems allow. They choose the actual times. */
const INTERVAL_MINUTES = 15;

export const backgroundTask: BackgroundTask | undefined = {
  registerHandler: (handler) =>
    defineTask(TASK_NAME, async () => {
      await handler();
      return BackgroundTaskResult.Success;
    }),
  scheduleRuns: () => registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
  cancelRuns: () => unregisterTaskAsync(TASK_NAME),
};
