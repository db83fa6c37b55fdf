import { buildComment, buildTables, buildTask, USER_ID } from "@/test/builders";

import { findDeclineReason, listAssignedTasks } from "./assigned-tasks";

const assigneeId = "user-2";
const [done, accepted, assigned, declined] = (
  ["done", "accepted", "assigned", "declined"] as const
).map((status) => buildTask({ assigneeId, status }));

test("lists the tasks that need the owner's attention first", () => {
  const { tasks } = buildTables({ tasks: [done, accepted, assigned, declined] });

  expect(listAssignedTasks(tasks, USER_ID)).toEqual([declined, assigned, accepted, done]);
});

test("omits unassigned tasks, deleted ones and those assigned to the user", () => {
  const { tasks } = buildTables({
    tasks: [
      buildTask(),
      { ...assigned, deletedAt: assigned.updatedAt },
      buildTask({ ownerId: assigneeId, assigneeId: USER_ID, status: "assigned" }),
    ],
  });

  expect(listAssignedTasks(tasks, USER_ID)).toEqual([]);
});

test.each([
  ["with the decline", "2027-01-11T09:00:00.000Z", "Away until Monday"],
  ["before the decline", "2027-01-11T08:59:59.000Z", undefined],
])("the reason for a comment sent %s (%s) is %s", (_, createdAt, expectedReason) => {
  const task = { ...declined, declinedAt: "2027-01-11T09:00:00.000Z" };
  const { comments } = buildTables({
    comments: [
      buildComment({ taskId: task.id, authorId: assigneeId, body: "Away until Monday", createdAt }),
      buildComment({ taskId: task.id, body: "Noted", createdAt: "2027-01-12T08:00:00.000Z" }),
    ],
  });

  expect(findDeclineReason(comments, task)).toBe(expectedReason);
});
