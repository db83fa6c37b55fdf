import type { ApiUser } from "./api-user";
import { createTeammate } from "./fixtures";
import { NOON_ZONE } from "./time-zone";

const CONTEXT_COLORS = ["green", "blue", "amber", "violet", "rose", "teal"];

/** Gives `user` a teammate and rows of every kind but files, dated today, in every color. */
export async function createSampleData(user: ApiUser) {
  const { today, getInstant } = NOON_ZONE;
  const range = { start: getInstant(10), end: getInstant(11) };
  const teammate = await createTeammate(user);

  const contextIds = await user.pushRows(
    "contexts",
    CONTEXT_COLORS.map((color) => ({ name: `Context ${color}`, color })),
  );
  const [contactId] = await user.pushRows("contacts", [
    { name: "Marta Klein", phones: ["+49 30 5550 142"], emails: ["marta@example.com"] },
  ]);
  const [taskId] = await user.pushRows("tasks", [
    { title: "Relaunch", dueDate: today, percentDone: 60, contactId, contactRole: "for_them" },
    { title: "Send the invoice", dueDate: "2026-01-05", priority: 1 },
  ]);
  await user.pushRows("tasks", [
    { title: "Estimate the budget", parentId: taskId, assigneeId: teammate.id },
    ...contextIds.map((contextId, index) => ({
      title: `Block ${index}`,
      contextId,
      sortOrder: Number.MAX_SAFE_INTEGER - index,
      scheduledStart: getInstant(10 + index),
      scheduledEnd: getInstant(11 + index),
    })),
  ]);
  await user.pushRows("comments", [{ taskId, body: "The quote is in" }]);
  const [assignedTaskId] = await teammate.pushRows("tasks", [
    { title: "Approve the photos", assigneeId: user.id },
  ]);
  const [deliveredTaskId] = await user.pushRows("tasks", [
    { title: "Draw the logo", assigneeId: teammate.id, status: "done", completedAt: range.end },
  ]);
  const [eventId] = await user.pushRows("events", [{ ...range, title: "Kick-off", contactId }]);
  const [entryId] = await user.pushRows("diaryEntries", [
    { ...range, taskId, note: "Read the brief", rating: 3 },
    { ...range, note: "Mail", rating: 1 },
    { ...range, taskId, source: "auto_complete", isEstimated: true },
  ]);
  return {
    taskId,
    assignedTaskId,
    deliveredTaskId,
    contextId: contextIds[0],
    contactId,
    eventId,
    entryId,
  };
}
