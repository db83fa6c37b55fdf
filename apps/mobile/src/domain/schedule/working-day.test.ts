import type { Task } from "@/domain/tables/rows";
import {
  buildDiaryEntry,
  buildEvent,
  buildTables,
  buildTask,
  type TestData,
  TODAY,
  USER_ID,
} from "@/test/builders";
import { ASSIGNED_TO_USER, TOMORROW, YESTERDAY } from "@/test/planning";

import { getDayProgress } from "./day-progress";
import { getWorkingDaySections, listUnscheduledTasks, WORKING_DAY_SECTIONS } from "./working-day";

const DONE_TODAY = { status: "done", completedAt: `${TODAY}T09:00:00.000Z` } as const;

type SectionOptions = TestData & { date?: string; retainedTaskIds?: string[] };

function buildBlockFields(date: string, hour = 10) {
  return {
    scheduledStart: `${date}T${hour}:00:00.000Z`,
    scheduledEnd: `${date}T${hour}:45:00.000Z`,
  };
}

function buildSections({ date = TODAY, retainedTaskIds, ...data }: SectionOptions) {
  const { tasks, events } = buildTables(data);
  const retainedIds = new Set(retainedTaskIds);
  return getWorkingDaySections(tasks, events, retainedIds, USER_ID, "UTC", date, TODAY);
}

function findSection(task: Task, options: SectionOptions = {}) {
  const sections = buildSections({ ...options, tasks: [task] });
  return WORKING_DAY_SECTIONS.find((name) => sections[name].includes(task)) ?? "no section";
}

function buildProgress(data: TestData) {
  const { tasks, diaryEntries } = buildTables(data);
  return getDayProgress(buildSections(data), tasks, diaryEntries, USER_ID, "UTC", TODAY);
}

describe("sections", () => {
  test.each<[string, string, Partial<Task>]>([
    ["due yesterday", "overdue", { dueDate: YESTERDAY }],
    ["scheduled yesterday", "overdue", buildBlockFields(YESTERDAY)],
    ["due today", "due", { dueDate: TODAY }],
    ["undated", "anytime", {}],
    ["assigned to the user", "anytime", ASSIGNED_TO_USER],
    ["deferred until today", "anytime", { deferUntilDate: TODAY }],
    ["overdue and scheduled", "scheduled", { dueDate: YESTERDAY, ...buildBlockFields(TODAY) }],
    ["due tomorrow", "dueSoon", { dueDate: TOMORROW }],
    ["due in seven days", "dueSoon", { dueDate: "2027-01-19" }],
    ["due in eight days", "no section", { dueDate: "2027-01-20" }],
    ["daily and due tomorrow", "no section", { dueDate: TOMORROW, recurrenceRule: "FREQ=DAILY" }],
    ["scheduled tomorrow", "no section", buildBlockFields(TOMORROW)],
    ["deferred until tomorrow", "no section", { deferUntilDate: TOMORROW }],
    ["in Someday", "no section", { isSomeday: true }],
    ["assigned to a teammate", "no section", { assigneeId: "user-2", status: "assigned" }],
    ["declined by the user", "no section", { ...ASSIGNED_TO_USER, status: "declined" }],
    ["done", "no section", DONE_TODAY],
  ])("today, a task that is %s is in: %s", (_description, expectedSection, fields) => {
    expect(findSection(buildTask(fields))).toBe(expectedSection);
  });

  test("has no overdue tasks on another day", () => {
    expect(findSection(buildTask({ dueDate: YESTERDAY }), { date: TOMORROW })).toBe("no section");
  });

  test("counts a personal block as scheduled", () => {
    const task = buildTask(ASSIGNED_TO_USER);

    expect(findSection(task, { events: [buildEvent({ taskId: task.id })] })).toBe("scheduled");
  });

  test("keeps a retained done task in its section", () => {
    const task = buildTask({ ...DONE_TODAY, dueDate: TODAY });

    expect(findSection(task, { retainedTaskIds: [task.id] })).toBe("due");
  });

  test("omits a retained done task that a deferred parent hid while it was open", () => {
    const parent = buildTask({ isSomeday: true });
    const subtask = buildTask({ ...DONE_TODAY, parentId: parent.id });

    const { anytime } = buildSections({ tasks: [parent, subtask], retainedTaskIds: [subtask.id] });

    expect(anytime).toEqual([]);
  });

  test("orders scheduled tasks by start", () => {
    const lateTask = buildTask(buildBlockFields(TODAY, 15));
    const earlyTask = buildTask(buildBlockFields(TODAY, 10));

    const { scheduled } = buildSections({ tasks: [lateTask, earlyTask] });

    expect(scheduled).toEqual([earlyTask, lateTask]);
  });
});

describe("progress", () => {
  test("counts the day's done and open tasks", () => {
    const tasks = [
      buildTask({ ...DONE_TODAY, ...buildBlockFields(TODAY) }),
      buildTask({ dueDate: TODAY }),
    ];

    expect(buildProgress({ tasks })).toEqual({ doneCount: 1, totalCount: 2 });
  });

  test("ignores tasks that are undated or due later, done or not", () => {
    const tasks = [{}, { dueDate: TOMORROW }].flatMap((fields) => [
      buildTask(fields),
      buildTask({ ...fields, ...DONE_TODAY }),
    ]);

    expect(buildProgress({ tasks }).totalCount).toBe(0);
  });

  test("ignores a task completed on another day", () => {
    const tasks = [buildTask({ status: "done", completedAt: `${YESTERDAY}T23:59:00.000Z` })];

    expect(buildProgress({ tasks }).doneCount).toBe(0);
  });

  test("counts the completed occurrence of a repeating task", () => {
    const task = buildTask({ dueDate: TOMORROW, recurrenceRule: "FREQ=DAILY" });
    const entry = buildDiaryEntry({ taskId: task.id, source: "auto_complete" });

    expect(buildProgress({ tasks: [task], diaryEntries: [entry] }).doneCount).toBe(1);
  });
});

describe("unscheduled tasks", () => {
  function listTitles(taskRows: Task[]) {
    const { tasks, events } = buildTables({ tasks: taskRows });
    return listUnscheduledTasks(tasks, events, USER_ID, "UTC", TODAY).map((task) => task.title);
  }

  test("are ordered by due date, undated last", () => {
    const tasks = [
      buildTask({ title: "Undated" }),
      buildTask({ title: "Later", dueDate: TOMORROW }),
      buildTask({ title: "Sooner", dueDate: TODAY }),
    ];

    expect(listTitles(tasks)).toEqual(["Sooner", "Later", "Undated"]);
  });

  test("include a task only if its block was on an earlier day", () => {
    const tasks = [
      buildTask({ title: "Missed", ...buildBlockFields(YESTERDAY) }),
      buildTask({ title: "Planned", ...buildBlockFields(TODAY) }),
    ];

    expect(listTitles(tasks)).toEqual(["Missed"]);
  });
});
