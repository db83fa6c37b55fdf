import type { Task } from "@/domain/tables/rows";
import { getTaskRelations } from "@/domain/task-detail/relations";
import { createFormatters } from "@/i18n/formatters";
import { createTranslator } from "@/i18n/translator";
import {
  buildComment,
  buildContact,
  buildContext,
  buildEvent,
  buildFile,
  buildFileLink,
  buildTables,
  buildTask,
  buildTeamMember,
  buildUser,
  type TestData,
  TODAY,
  USER_ID,
} from "@/test/builders";
import { buildBlock, YESTERDAY } from "@/test/planning";

import { buildMetadataItems, type MetadataOptions } from "./metadata-items";

const user = buildUser();
const BLOCK = { scheduledStart: `${TODAY}T10:30:00.000Z`, scheduledEnd: `${TODAY}T12:00:00.000Z` };
const ASSIGNED_TO_USER = { ownerId: "jonas", assigneeId: USER_ID, status: "accepted" } as const;

function listTexts(fields: Partial<Task>, options: MetadataOptions = {}, data: TestData = {}) {
  const task = buildTask({ id: "task-1", ...fields });
  const tables = buildTables({
    tasks: [task, buildTask({ id: "parent", title: "Relaunch", contextId: "work" })],
    contexts: [buildContext({ id: "work", name: "Work" })],
    contacts: [buildContact({ id: "marta", name: "Marta" })],
    teamMembers: [buildTeamMember({ userId: USER_ID }), buildTeamMember({ userId: "jonas" })],
    ...data,
  });
  return buildMetadataItems({
    ...options,
    task,
    user,
    relations: getTaskRelations(tables, task, USER_ID),
    recurrenceText: null,
    today: TODAY,
    translate: createTranslator(user.locale),
    formatters: createFormatters(user),
  }).map((item) => item.label ?? item.text);
}

test.each<[string, Partial<Task>, string[]]>([
  ["no attributes", {}, []],
  ["a past due date", { dueDate: "2027-01-05" }, ["Overdue since 5 Jan"]],
  ["a past due date that is done", { dueDate: "2027-01-05", status: "done" }, ["Due 5 Jan"]],
  ["a block before its due date", { ...BLOCK, dueDate: "2027-01-29" }, ["Scheduled Today 10:30"]],
  [
    "a block after its due date",
    { ...BLOCK, dueDate: "2027-01-05" },
    ["Scheduled Today 10:30", "Overdue since 5 Jan"],
  ],
  [
    "a missed block on its due date",
    { ...buildBlock("10:30", "12:00", YESTERDAY), dueDate: YESTERDAY },
    ["Scheduled Yesterday 10:30"],
  ],
  ["a contact", { contactId: "marta", contactRole: "for_them" }, ["For Marta"]],
  ["a context and contact that no longer exist", { contextId: "gone", contactId: "gone" }, []],
  ["an assignee", { assigneeId: "jonas", status: "accepted" }, ["Jonas · accepted"]],
  ["another owner", ASSIGNED_TO_USER, ["From Jonas"]],
])("describes a task with %s", (_description, fields, expectedTexts) => {
  expect(listTexts(fields)).toEqual(expectedTexts);
});

test("a flat list names the parent instead of the context they share", () => {
  expect(listTexts({ parentId: "parent", contextId: "work" }, { showParent: true })).toEqual([
    "Subtask of Relaunch",
  ]);
});

test("a narrow column keeps only the warning", () => {
  expect(listTexts({ ...BLOCK, dueDate: "2027-01-05" }, { isCompact: true })).toEqual([
    "Overdue since 5 Jan",
  ]);
});

test("an assignee sees their personal block", () => {
  const events = [buildEvent({ taskId: "task-1" })];

  expect(listTexts(ASSIGNED_TO_USER, {}, { events })).toContain("Scheduled Today 09:00");
});

test("counts only the files and comments that still exist", () => {
  const data = {
    files: [buildFile({ id: "file-1" })],
    fileLinks: [buildFileLink({ fileId: "file-1" }), buildFileLink({ fileId: "gone" })],
    comments: [buildComment(), buildComment({ deletedAt: BLOCK.scheduledStart })],
  };

  expect(listTexts({}, {}, data)).toEqual(["1 file", "1 comment"]);
});
