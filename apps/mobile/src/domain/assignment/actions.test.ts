import { applyChanges } from "@/domain/changes/apply-changes";
import type { RowChange } from "@/domain/changes/changes";
import type { Task } from "@/domain/tables/rows";
import { completeTasks, reopenTasks } from "@/domain/tasks/progress";
import { buildActionContext, buildTask, buildTeamMember, USER_ID } from "@/test/builders";

import { acceptTask, assignTask, declineTask, requestChanges, unassignTask } from "./actions";

const TEAMMATE_ID = "user-2";
const ONLY_PARENT = { includeSubtasks: false };
const WITH_SUBTASKS = { includeSubtasks: true };
const ASSIGNED_TO_USER = { ownerId: TEAMMATE_ID, assigneeId: USER_ID, status: "assigned" } as const;

/** Builds a team and the task "parent", whose subtasks are "child-0", "child-1" and so on. */
function buildTeamContext(parent: Partial<Task> = {}, ...children: Partial<Task>[]) {
  return buildActionContext({
    teamMembers: [
      buildTeamMember({ userId: USER_ID }),
      buildTeamMember({ userId: TEAMMATE_ID }),
      buildTeamMember({ userId: "invitee", status: "invited" }),
    ],
    tasks: [
      buildTask({ id: "parent", ...parent }),
      ...children.map((child, index) =>
        buildTask({ id: `child-${index}`, parentId: "parent", ...child }),
      ),
    ],
  });
}

function listRowIds(changes: RowChange[]) {
  return changes.map((change) => change.rowId);
}

test("assigns a task without its subtasks", () => {
  expect(assignTask(buildTeamContext({}, {}), "parent", TEAMMATE_ID, ONLY_PARENT)).toMatchObject([
    { rowId: "parent", fields: { assigneeId: TEAMMATE_ID, status: "assigned" } },
  ]);
});

test("assigns the subtasks that are neither done nor repeating", () => {
  const context = buildTeamContext({}, {}, { status: "done" }, { recurrenceRule: "FREQ=DAILY" });

  expect(listRowIds(assignTask(context, "parent", TEAMMATE_ID, WITH_SUBTASKS))).toEqual([
    "parent",
    "child-0",
  ]);
});

test("does not assign a repeating task", () => {
  const context = buildTeamContext({ recurrenceRule: "FREQ=DAILY" });

  expect(assignTask(context, "parent", TEAMMATE_ID, ONLY_PARENT)).toEqual([]);
});

test("does not assign a task to someone who is only invited", () => {
  expect(assignTask(buildTeamContext(), "parent", "invitee", ONLY_PARENT)).toEqual([]);
});

test("asks the teammate who declined a task again", () => {
  const context = buildTeamContext({ assigneeId: TEAMMATE_ID, status: "declined" });

  expect(assignTask(context, "parent", TEAMMATE_ID, ONLY_PARENT)).toMatchObject([
    { fields: { status: "assigned" } },
  ]);
});

test("keeps an accepted task accepted when its assignee is chosen again", () => {
  const context = buildTeamContext({ assigneeId: TEAMMATE_ID, status: "accepted" });

  expect(assignTask(context, "parent", TEAMMATE_ID, ONLY_PARENT)).toEqual([]);
});

test("takes back only the subtasks with the same assignee", () => {
  const accepted = { assigneeId: TEAMMATE_ID, status: "accepted" } as const;
  const context = buildTeamContext(accepted, accepted, { ...accepted, assigneeId: "user-3" });

  expect(listRowIds(unassignTask(context, "parent", WITH_SUBTASKS))).toEqual(["parent", "child-0"]);
});

test("accepts a parent and then its open subtasks", () => {
  const context = buildTeamContext(ASSIGNED_TO_USER, ASSIGNED_TO_USER, {
    ...ASSIGNED_TO_USER,
    status: "done",
  });

  expect(listRowIds(acceptTask(context, "parent"))).toEqual(["parent", "child-0"]);
});

test("queues the comment of a decline before the status", () => {
  const changes = declineTask(buildTeamContext(ASSIGNED_TO_USER), "parent", " Away that week ");

  expect(changes.map((change) => change.fields)).toEqual([
    { taskId: "parent", body: "Away that week" },
    { status: "declined" },
  ]);
});

test("declines without a comment when the text is blank", () => {
  expect(listRowIds(declineTask(buildTeamContext(ASSIGNED_TO_USER), "parent", " "))).toEqual([
    "parent",
  ]);
});

test.each([
  [false, ["parent", "child-1"]],
  [true, ["parent", "child-0", "child-1"]],
])("takes another teammate's subtask only with includeDelegated (%s)", (includeDelegated, ids) => {
  const context = buildTeamContext({}, { assigneeId: "user-3", status: "accepted" }, {});

  const changes = assignTask(context, "parent", TEAMMATE_ID, {
    ...WITH_SUBTASKS,
    includeDelegated,
  });

  expect(listRowIds(changes)).toEqual(ids);
});

test.each([
  [false, "accepted"],
  [true, "assigned"],
])("asking for changes with wasUnanswered %s reopens the task as %s", (wasUnanswered, status) => {
  const context = buildTeamContext({ assigneeId: TEAMMATE_ID, status: "done", wasUnanswered });

  expect(requestChanges(context, "parent", "Darker")).toMatchObject([
    { table: "tasks", fields: { status, completedAt: null } },
    { table: "comments", fields: { body: "Darker" } },
  ]);
});

test.each([
  ["its owner", { assigneeId: TEAMMATE_ID, status: "assigned" }, "assigned"],
  ["its assignee", ASSIGNED_TO_USER, "accepted"],
])("reopens an unanswered task that %s completed offline", (_author, fields, status) => {
  const context = buildTeamContext(fields);
  const tables = applyChanges(context, completeTasks(context, ["parent"]));

  expect(reopenTasks({ ...context, tables }, ["parent"])).toMatchObject([{ fields: { status } }]);
});
