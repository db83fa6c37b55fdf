import type { Task } from "@/domain/tables/rows";
import {
  applyAction,
  buildActionContext,
  buildContact,
  buildTask,
  TODAY,
  USER_ID,
} from "@/test/builders";
import { buildOutline } from "@/test/task-outline";

import {
  applyDecision,
  listDecisions,
  listReviewTasks,
  type ReviewDecision,
  type ReviewList,
} from "./weekly-review";

const CONTACT = buildContact();
const PAST_DATE = "2027-01-08";
const MISSED_BLOCK = {
  scheduledStart: `${PAST_DATE}T14:00:00.000Z`,
  scheduledEnd: `${PAST_DATE}T15:30:00.000Z`,
};

function decideTask(list: ReviewList, task: Task, decision: ReviewDecision) {
  const { tables, user } = applyAction(
    buildActionContext({ tasks: [task], contacts: [CONTACT] }),
    (context) => applyDecision(context, list, [task.id], decision),
  );
  return {
    task: tables.tasks.get(task.id),
    isListed: listReviewTasks(tables, user, TODAY, list).length > 0,
  };
}

describe.each<[ReviewList, string, Partial<Task>]>([
  ["inbox", "a new task", {}],
  ["overdue", "a past due date", { dueDate: PAST_DATE }],
  ["overdue", "a missed block", MISSED_BLOCK],
  ["overdue", "a repeating task", { dueDate: PAST_DATE, recurrenceRule: "FREQ=DAILY" }],
  ["waiting", "an assigned task", { assigneeId: "user-2", status: "assigned" }],
  ["waiting", "a contact's task", { contactId: CONTACT.id, contactRole: "by_them" }],
  ["someday", "an idea", { isSomeday: true }],
])("%s with %s", (list, _, overrides) => {
  const task = buildTask(overrides);

  test.each(listDecisions(list, task, USER_ID))("only keep leaves it listed: %s", (decision) => {
    expect(decideTask(list, task, decision).isListed).toBe(decision === "keep");
  });
});

test("next week is the first day of the user's next week", () => {
  expect(decideTask("inbox", buildTask(), "nextWeek").task?.dueDate).toBe("2027-01-18");
});

test("moving a missed block keeps its time of day and a later deadline", () => {
  const task = buildTask({ ...MISSED_BLOCK, dueDate: "2027-01-29" });

  expect(decideTask("overdue", task, "today").task).toMatchObject({
    scheduledStart: `${TODAY}T14:00:00.000Z`,
    scheduledEnd: `${TODAY}T15:30:00.000Z`,
    dueDate: "2027-01-29",
  });
});

test("a decision does not change a teammate's task", () => {
  const task = buildTask({ ownerId: "user-2", assigneeId: USER_ID, dueDate: PAST_DATE });

  expect(decideTask("overdue", task, "today").task).toBe(task);
});

test.each<[string, Partial<Task>, string[]]>([
  ["open", {}, []],
  ["done", { status: "done" }, ["Project"]],
  ["waiting", { assigneeId: "user-2" }, ["Project"]],
  ["in Someday", { isSomeday: true }, ["Project"]],
])(
  "a project whose only subtask is %s is reviewed unless that is a next action",
  (_, fields, expectedIds) => {
    const { tables, user } = buildActionContext({
      tasks: buildOutline(["Project", "  Step"], { Step: fields }),
    });

    expect(listReviewTasks(tables, user, TODAY, "projects").map(({ id }) => id)).toEqual(
      expectedIds,
    );
  },
);
