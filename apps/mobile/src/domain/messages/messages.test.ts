import type { Message } from "@/domain/tables/rows";
import { buildMessage, buildTables, buildUser } from "@/test/builders";
import { buildOutline } from "@/test/task-outline";

import {
  getMessageType,
  groupMessagesByDay,
  isChecklistProgress,
  isNotificationEnabled,
} from "./messages";

test("groups messages by the day in the reader's time zone, newest first", () => {
  const [evening, afterMidnight, morning] = [
    "2027-01-11T22:59:59.999Z",
    "2027-01-11T23:00:00.000Z",
    "2027-01-12T08:00:00.000Z",
  ].map((createdAt) => buildMessage({ createdAt }));
  const { messages } = buildTables({ messages: [afterMidnight, evening, morning] });

  expect(groupMessagesByDay(messages, "Europe/Berlin")).toEqual([
    { date: "2027-01-12", messages: [morning, afterMidnight] },
    { date: "2027-01-11", messages: [evening] },
  ]);
});

test("reads a topic from a newer server as other", () => {
  const message = buildMessage({ kind: "other", topic: "unknown_topic" as Message["topic"] });

  expect(getMessageType(message)).toBe("other");
});

test.each([
  ["notifyComments", { kind: "comment" }],
  ["notifyAssignments", { kind: "task_assigned" }],
  ["notifyAssignments", { kind: "other", topic: "task_due_changed" }],
  ["notifyTeam", { kind: "member_joined" }],
  ["notifyTeam", { kind: "other", topic: "team_invitation" }],
] as const)("%s decides whether %o is a notification", (setting, fields) => {
  const message = buildMessage(fields);

  expect(isNotificationEnabled(message, buildUser())).toBe(true);
  expect(isNotificationEnabled(message, buildUser({ [setting]: false }))).toBe(false);
});

test.each([
  ["the same assignee", "alex", true],
  ["no assignee", null, false],
])(
  "decides whether a done subtask is checklist progress when its parent has %s",
  (_, assigneeId, expected) => {
    const { tasks } = buildTables({
      tasks: buildOutline(["Groceries", "  Milk"], {
        Groceries: { assigneeId },
        Milk: { assigneeId: "alex" },
      }),
    });

    expect(isChecklistProgress(buildMessage({ kind: "task_done", refId: "Milk" }), tasks)).toBe(
      expected,
    );
  },
);
