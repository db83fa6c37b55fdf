import { buildComment, buildTables, buildTask, USER_ID } from "@/test/builders";

import { countOpenAssignments, findDeclineReason, listAssignedTasks } from "./assigned-tasks";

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

test("counts neither done nor declined tasks as open", () => {
  expect(countOpenAssignments([done, accepted, assigned, declined], assigneeId)).toBe(2);
});

test("takes the assignee's last comment as the reason for declining", () => {
  const { comments } = buildTables({
    comments: [
      buildComment({ taskId: declined.id, authorId: assigneeId, body: "Away until Monday" }),
      buildComment({ taskId: declined.id, body: "Noted", createdAt: "2027-01-12T08:00:00.000Z" }),
    ],
  });

  expect(findDeclineReason(comments, declined)).toBe("Away until Monday");
});
