import { keyBy, mapValues, uniq } from "es-toolkit";

import { getRowKey, isRejected } from "@/data/queue/pending-change";
import type { Row, Schemas, Task } from "@/domain/tables/rows";

import type { AppliedChange, SimulatedDevice } from "./simulated-device";

type Rows = Schemas["PulledRows"];

/** Each committed change is applied, rejected, or blocked by a rejected change. */
export function expectNoLostChange(device: SimulatedDevice) {
  const { queue } = device.account.store;
  const rejectedRowKeys = new Set(queue.filter(isRejected).map(getRowKey));
  const blockedOrRejectedIds = queue
    .filter((change) => rejectedRowKeys.has(getRowKey(change)))
    .map(({ id }) => id);
  const lostIds = [...device.committedChangeIds].filter(
    (id) => !device.options.appliedChanges.has(id) && !blockedOrRejectedIds.includes(id),
  );
  expect(lostIds).toEqual([]);
}

/** A conflict may reject a change, but the app's own actions must never produce a malformed one. */
export function expectNoInvalidChange(device: SimulatedDevice) {
  const { queue } = device.account.store;
  expect(queue.filter((change) => change.rejection?.reason === "invalid")).toEqual([]);
}

export function expectSameRows(device: SimulatedDevice, serverRows: Rows) {
  expect(
    mapValues(device.tables, (rows) => keyBy<Row, string>(rows.values(), (row) => row.id)),
  ).toEqual(mapValues(serverRows, (rows) => keyBy(rows, (row) => row.id)));
}

/** Returns the `writes` whose timestamp bounds allow them to be the last one. */
function listPossibleWinners(writes: AppliedChange[]) {
  return writes.filter((write) => writes.every((other) => write.latestMs >= other.earliestMs));
}

export function expectLastWriteWins(tasks: Task[], changes: AppliedChange[], field: keyof Task) {
  const writes = changes.filter(({ table, payload }) => table === "tasks" && field in payload);
  for (const taskId of uniq(writes.map((write) => write.rowId))) {
    const winners = listPossibleWinners(writes.filter((write) => write.rowId === taskId));
    const task = tasks.find(({ id }) => id === taskId);
    expect(winners.map((write) => write.payload[field])).toContain(task?.[field]);
  }
}

export function expectDeletionsPersist(tasks: Task[], changes: AppliedChange[]) {
  const writes = changes.filter(({ op, payload }) => op === "delete" || "deletedAt" in payload);
  const unexpectedActiveTasks = tasks.filter((task) => {
    const winners = listPossibleWinners(writes.filter((write) => write.rowId === task.id));
    const mustBeDeleted = winners.length > 0 && winners.every(({ op }) => op === "delete");
    return mustBeDeleted && task.deletedAt === null;
  });
  expect(unexpectedActiveTasks).toEqual([]);
}

export function expectNoCycle(tasks: Task[]) {
  const tasksById = keyBy(tasks, (task) => task.id);
  const cyclicTasks = tasks.filter((task) => {
    let ancestor = task;
    for (let depth = 0; ancestor && depth < tasks.length; depth += 1) {
      ancestor = tasksById[ancestor.parentId];
    }
    return ancestor !== undefined;
  });
  expect(cyclicTasks).toEqual([]);
}

export function expectEachCommentOnce(comments: Rows["comments"], changes: AppliedChange[]) {
  const sentBodies = changes.flatMap(({ table, payload }) =>
    table === "comments" ? payload.body : [],
  );
  expect(comments.map(({ body }) => body).sort()).toEqual(sentBodies.sort());
}

/** No kind of message occurs more often than the changes that cause it. */
export function expectNoDuplicateMessage(messages: Rows["messages"], changes: AppliedChange[]) {
  const causesByKind = {
    comment: (payload) => "body" in payload,
    // Restoring an assigned task from Trash sends another assignment message.
    task_assigned: (payload) => payload.status === "assigned" || payload.deletedAt === null,
    task_accepted: (payload) => payload.status === "accepted",
    task_declined: (payload) => payload.status === "declined",
    task_done: (payload) => payload.status === "done",
  };
  for (const [kind, isCause] of Object.entries(causesByKind)) {
    const messageCount = messages.filter((message) => message.kind === kind).length;
    const causeCount = changes.filter(({ payload }) => isCause(payload)).length;
    expect(messageCount).toBeLessThanOrEqual(causeCount);
  }
  // The server blanks the excerpts of a task that the recipient can no longer see.
  const excerpts = messages.flatMap(({ kind, text }) => (kind === "comment" && text ? text : []));
  expect(excerpts).toEqual(uniq(excerpts));
}
