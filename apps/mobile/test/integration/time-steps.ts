// One user starts and stops timers and completes tasks on three devices. The actions take place
// minutes apart on a simulated day, while their changes carry each device's own, skewed clock.
import { uniqBy } from "es-toolkit";
import fc from "fast-check";

import type { RowChange } from "@/domain/changes/changes";
import { startTimer, stopTimer } from "@/domain/diary/timer";
import { completeTasks } from "@/domain/tasks/progress";

import { buildStepArbitrary, DEVICE_STEPS, runStep } from "./random-steps";

export const TIMED_TASK_COUNT = 8;

const ACTIONS = {
  start: startTimer,
  stop: (context) => stopTimer(context, { isConfirmed: true }),
  complete: (context, taskId) => completeTasks(context, [taskId]),
};

export const timeStepsArbitrary = fc.array(
  fc.oneof(
    buildStepArbitrary("logTime", 10, {
      action: fc.constantFrom("start", "start", "stop", "stop", "complete"),
      taskIndex: fc.nat(TIMED_TASK_COUNT - 1),
      delaySeconds: fc.integer({ min: 60, max: 1200 }),
    }),
    ...DEVICE_STEPS,
  ),
  { minLength: 50, maxLength: 70 },
);

/** Returns the changes of all actions, in the order in which the user made them. */
export async function runTimeSteps(scenario, steps, startMs: number) {
  const changes: RowChange[] = [];
  let nowMs = startMs;
  for (const step of steps) {
    if (step.type !== "logTime") {
      await runStep(scenario, step);
      continue;
    }
    nowMs += step.delaySeconds * 1000;
    await scenario.devices[step.deviceIndex].commitAction((context) => {
      const actionChanges = ACTIONS[step.action](
        { ...context, nowMs },
        scenario.taskIds[step.taskIndex],
      );
      changes.push(...actionChanges);
      return actionChanges;
    });
  }
  return changes;
}

/** Returns the runs that one online device would have logged. A running one has no `end`. */
export function listExpectedRuns(changes: RowChange[]) {
  const starts = changes.map(({ fields }) => fields).filter((fields) => fields.timerStartedAt);
  return starts.map(({ timerStartedAt: start, timerTaskId: taskId }, index) => {
    const firstStop = changes.find(
      ({ fields }) => fields.source === "manual" && fields.start === start,
    );
    const [end] = [firstStop?.fields.end, starts[index + 1]?.timerStartedAt].sort();
    return { taskId, start, end };
  });
}

/** Returns the first completion of each task, in the order of their ends. */
export function listExpectedCompletions(changes: RowChange[]) {
  const completions = changes
    .map(({ fields }) => fields)
    .filter(({ source }) => source === "auto_complete");
  return uniqBy(completions, ({ taskId }) => taskId);
}
