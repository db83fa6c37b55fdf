import { declineTask } from "@/domain/assignment/actions";
import type { ActionContext } from "@/domain/changes/changes";
import { NO_REMINDER } from "@/domain/reminders/reminder-fields";
import { listUpcomingReminders } from "@/domain/reminders/upcoming";
import { deleteTasks } from "@/domain/tasks/trash";
import { getDayRange } from "@/lib/time";
import {
  applyAction,
  buildActionContext,
  buildEvent,
  buildTask,
  TODAY,
  USER_ID,
} from "@/test/builders";
import { TEAMMATE_ID } from "@/test/team";

import { setAssigneeReminder } from "./assignee-reminder";
import { listTimedItems } from "./items";

const NOON = `${TODAY}T12:00:00.000Z`;
const AFTERNOON = { start: `${TODAY}T15:00:00.000Z`, end: `${TODAY}T16:00:00.000Z` };
const assignedTask = buildTask({
  id: "logo",
  ownerId: TEAMMATE_ID,
  assigneeId: USER_ID,
  status: "accepted",
});
const pastBlock = buildEvent({ taskId: "logo" });
const futureBlock = buildEvent({ taskId: "logo", ...AFTERNOON, reminderMinutesBefore: 0 });
const events = [pastBlock, futureBlock];

function listBlockIds({ tables }: ActionContext) {
  return listTimedItems(tables.tasks, tables.events, USER_ID, getDayRange(TODAY, "UTC")).map(
    (item) => item.key,
  );
}

test("declining a task removes its future block before the next sync", () => {
  const context = buildActionContext({ tasks: [assignedTask], events });

  expect(listBlockIds(applyAction(context, () => declineTask(context, "logo")))).toEqual([
    pastBlock.id,
  ]);
});

test("deleting a parent removes the future block of its subtask before the next sync", () => {
  const tasks = [buildTask({ id: "project" }), buildTask({ id: "logo", parentId: "project" })];
  const context = buildActionContext({ tasks, events });

  expect(listBlockIds(applyAction(context, () => deleteTasks(context, ["project"])))).toEqual([
    pastBlock.id,
  ]);
});

test("the owner's reminder does not ring for the assignee", () => {
  const context = buildActionContext({ tasks: [{ ...assignedTask, reminderAt: NOON }] });

  expect(listUpcomingReminders(context)).toEqual([]);
});

test("the reminder of a block is about its task", () => {
  const context = buildActionContext({ tasks: [assignedTask], events });

  expect(listUpcomingReminders(context)).toMatchObject([{ category: "task", rowId: "logo" }]);
});

test.each([[[]], [events]])("an assignee's reminder at a set time is their only one", (blocks) => {
  const context = applyAction(
    buildActionContext({ tasks: [assignedTask], events: blocks }),
    (current) => setAssigneeReminder(current, "logo", { ...NO_REMINDER, reminderAt: NOON }),
  );

  expect(listUpcomingReminders(context)).toMatchObject([
    { category: "task", rowId: "logo", triggerAtMs: Date.parse(NOON) },
  ]);
});
