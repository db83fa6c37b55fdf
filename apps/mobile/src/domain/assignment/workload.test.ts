import type { Task } from "@/domain/tables/rows";
import { buildTables, buildTask, TODAY, USER_ID } from "@/test/builders";
import { TEAMMATE_ID } from "@/test/team";

import { getWorkload } from "./assigned-tasks";

function getTeammateWorkload(...overrides: Partial<Task>[]) {
  const tasks = overrides.map((fields) =>
    buildTask({
      assigneeId: TEAMMATE_ID,
      status: "accepted",
      dueDate: TODAY,
      estimatedMinutes: 60,
      ...fields,
    }),
  );
  return getWorkload(buildTables({ tasks }).tasks, USER_ID, TEAMMATE_ID, "2027-01-17");
}

test("sums the estimates that are overdue or due this week", () => {
  expect(getTeammateWorkload({}, { dueDate: "2027-01-01" }, { dueDate: "2027-01-18" })).toEqual({
    taskCount: 3,
    minutes: 120,
  });
});

test("omits done and declined tasks, and those of other teammates", () => {
  expect(
    getTeammateWorkload({ status: "done" }, { status: "declined" }, { assigneeId: "user-3" }),
  ).toEqual({ taskCount: 0, minutes: 0 });
});

test("counts the estimate of a parent instead of its subtask's", () => {
  expect(
    getTeammateWorkload({ id: "parent", estimatedMinutes: 90 }, { parentId: "parent" }).minutes,
  ).toBe(90);
});
