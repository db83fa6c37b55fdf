import { randomUUID } from "node:crypto";

import fc from "fast-check";

import { acceptTask, assignTask, declineTask, unassignTask } from "@/domain/assignment/actions";
import type { ActionContext } from "@/domain/changes/changes";
import { addComment } from "@/domain/comments/comments";
import { startTimer, stopTimer } from "@/domain/diary/timer";
import { createTasks } from "@/domain/tasks/create";
import { editTask } from "@/domain/tasks/edit";
import { moveTasks } from "@/domain/tasks/move";
import { completeTasks, reopenTasks, setPercentDone } from "@/domain/tasks/progress";
import { findActiveTask } from "@/domain/tasks/task-tree";
import { deleteTasks, restoreTask } from "@/domain/tasks/trash";
import { MS_PER_HOUR } from "@/lib/time";

import type { SimulatedDevice } from "./simulated-device";

/** A small pool, so that devices often write the same rows. */
export const TASK_POOL_SIZE = 5;
const WITH_SUBTASKS = { includeSubtasks: true };

type Targets = { taskId: string; otherTaskId: string; teammateId: string };

// Each title and comment is unique, so that the invariants can trace it to its change.
const ACTIONS: Record<string, (context: ActionContext, targets: Targets) => any> = {
  create: (context, { taskId }) => createTasks(context, [{ title: randomUUID() }], taskId),
  rename: (context, { taskId }) => editTask(context, taskId, { title: randomUUID() }),
  editNotes: (context, { taskId }) => editTask(context, taskId, { notes: randomUUID() }),
  move: (context, { taskId, otherTaskId }) =>
    moveTasks(context, [taskId], { parentId: findOwnTaskId(context, otherTaskId) }),
  setProgress: (context, { taskId }) => setPercentDone(context, taskId, 50),
  complete: (context, { taskId }) => completeTasks(context, [taskId], WITH_SUBTASKS),
  startTimer: (context, { taskId }) =>
    startTimer(context, findActiveTask(context.tables.tasks, taskId)?.id ?? null),
  stopTimer: (context) => stopTimer(context),
  reopen: (context, { taskId }) => reopenTasks(context, [taskId]),
  delete: (context, { taskId }) => deleteTasks(context, [taskId]),
  restore: (context, { taskId }) => restoreTask(context, taskId),
  assign: (context, { taskId, teammateId }) =>
    assignTask(context, taskId, teammateId, WITH_SUBTASKS),
  takeBack: (context, { taskId }) => unassignTask(context, taskId, WITH_SUBTASKS),
  accept: (context, { taskId }) => acceptTask(context, taskId),
  decline: (context, { taskId }) => declineTask(context, taskId, randomUUID()),
  comment: (context, { taskId }) =>
    findActiveTask(context.tables.tasks, taskId) ? addComment(context, taskId, randomUUID()) : [],
};

function findOwnTaskId({ tables, user }: ActionContext, taskId: string) {
  return findActiveTask(tables.tasks, taskId)?.ownerId === user.id ? taskId : null;
}

const deviceIndex = fc.nat(2);
const taskIndex = fc.nat(TASK_POOL_SIZE - 1);
const faults = fc.array(fc.constantFrom(null, "offline", "serverError", "lostResponse", "crash"), {
  maxLength: 2,
});

export function buildStepArbitrary(type: string, weight: number, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), deviceIndex, ...fields }) };
}

export const DEVICE_STEPS = [
  buildStepArbitrary("sync", 5, { faults }),
  buildStepArbitrary("syncConcurrently", 1),
  buildStepArbitrary("saveCache", 1),
  buildStepArbitrary("restart", 1),
  buildStepArbitrary("skewClock", 1, { skewHours: fc.integer({ min: -24, max: 24 }) }),
];

export const stepsArbitrary = fc.array(
  fc.oneof(
    buildStepArbitrary("act", 12, {
      action: fc.constantFrom(...Object.keys(ACTIONS)),
      taskIndex,
      otherTaskIndex: taskIndex,
    }),
    ...DEVICE_STEPS,
  ),
  { minLength: 60, maxLength: 90 },
);

type Scenario = { devices: SimulatedDevice[]; userIds: string[]; taskIds: string[] };

export async function runStep({ devices, userIds, taskIds }: Scenario, step) {
  const device = devices[step.deviceIndex];
  switch (step.type) {
    case "act":
      return device.commitAction((context) =>
        ACTIONS[step.action](context, {
          taskId: taskIds[step.taskIndex],
          otherTaskId: taskIds[step.otherTaskIndex],
          teammateId: userIds.find((id) => id !== context.user.id),
        }),
      );
    case "sync":
      return device.runCycle(step.faults);
    case "syncConcurrently":
      return Promise.all(devices.map((eachDevice) => eachDevice.runCycle()));
    case "saveCache":
      return device.account.store.saveCache();
    case "restart":
      return device.restartApp();
    case "skewClock":
      device.clockSkewMs = step.skewHours * MS_PER_HOUR;
  }
}
