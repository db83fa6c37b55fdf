import { getLoggedPeriod } from "@/domain/diary/period";
import {
  buildContact,
  buildContext,
  buildDiaryEntry,
  buildTables,
  buildTask,
  type TestData,
  TODAY,
} from "@/test/builders";

import { getTaskLoggedMinutes } from "./logged-time";
import {
  flattenTaskTotals,
  getContactTotals,
  getContextTotals,
  getRatingTotals,
  getTaskTotals,
} from "./totals";

const work = buildContext();
const marta = buildContact();
const project = buildTask({ title: "Project", contextId: work.id });
const draft = buildTask({ title: "Draft", parentId: project.id, contactId: marta.id });
const outline = buildTask({ title: "Outline", parentId: draft.id });

/** By default, each of the three nested tasks has one hour, and one more hour has no task. */
function buildDay(data: TestData = {}) {
  const tables = buildTables({
    tasks: [project, draft, outline],
    contexts: [work],
    contacts: [marta],
    diaryEntries: [null, project.id, draft.id, outline.id].map((taskId) =>
      buildDiaryEntry({ taskId }),
    ),
    ...data,
  });
  return { ...tables, period: getLoggedPeriod(tables.diaryEntries, TODAY, 1, "UTC") };
}

describe("getTaskTotals", () => {
  test("rolls subtasks up into their top-level task, longest first", () => {
    const { period, tasks } = buildDay();

    expect(getTaskTotals(period, tasks)).toMatchObject([
      { title: "Project", minutes: 180 },
      { title: null, minutes: 60 },
    ]);
  });

  test("an expanded task is followed by its subtasks' totals", () => {
    const { period, tasks } = buildDay();

    expect(flattenTaskTotals(getTaskTotals(period, tasks), [project.id])).toMatchObject([
      { title: "Project", depth: 0 },
      { title: "Draft", depth: 1, minutes: 120 },
      { title: null },
    ]);
  });

  test("a deleted task's hours keep its title before and after the server unlinks them", () => {
    const { period, tasks } = buildDay({
      tasks: [{ ...project, deletedAt: project.updatedAt }],
      diaryEntries: [
        buildDiaryEntry({ taskId: project.id }),
        buildDiaryEntry({ taskTitle: "Project" }),
      ],
    });

    expect(getTaskTotals(period, tasks)).toMatchObject([
      { task: null, title: "Project", minutes: 120 },
    ]);
  });

  test("rolls up through 20,000 levels", () => {
    const { period, tasks } = buildDay({
      tasks: Array.from({ length: 20_000 }, (_, depth) =>
        buildTask({ id: `level-${depth}`, parentId: `level-${depth - 1}` }),
      ),
      diaryEntries: [buildDiaryEntry({ taskId: "level-19999" })],
    });

    const [total] = getTaskTotals(period, tasks);

    expect([total?.task?.id, total?.minutes]).toEqual(["level-0", 60]);
  });
});

test("a subtask without a context counts toward its ancestor's", () => {
  const { period, tasks, contexts } = buildDay();

  expect(getContextTotals(period, tasks, contexts)).toEqual([
    { group: work, minutes: 180 },
    { group: null, minutes: 60 },
  ]);
});

test("a contact's time includes the subtasks of its task", () => {
  const { period, tasks, contacts } = buildDay();

  expect(getContactTotals(period, tasks, contacts)).toContainEqual({ group: marta, minutes: 120 });
});

test("a deleted contact's time counts as without a contact", () => {
  const { period, tasks, contacts } = buildDay({
    contacts: [{ ...marta, deletedAt: marta.updatedAt }],
  });

  expect(getContactTotals(period, tasks, contacts)).toEqual([{ group: null, minutes: 240 }]);
});

test("sums by rating", () => {
  const { period } = buildDay({
    diaryEntries: [null, 3, 3].map((rating) => buildDiaryEntry({ rating })),
  });

  expect(getRatingTotals(period)).toEqual([
    { group: 3, minutes: 120 },
    { group: null, minutes: 60 },
  ]);
});

test("a task's logged time includes its subtasks but not its parent", () => {
  const { diaryEntries, tasks } = buildDay();

  expect(getTaskLoggedMinutes(diaryEntries, tasks, draft.id)).toBe(120);
});

test("a task's logged time excludes another task whose id ends alike", () => {
  const taskIds = ["first-00", "second-00"];
  const { diaryEntries, tasks } = buildDay({
    tasks: taskIds.map((id) => buildTask({ id })),
    diaryEntries: taskIds.map((taskId) => buildDiaryEntry({ taskId })),
  });

  expect(getTaskLoggedMinutes(diaryEntries, tasks, "first-00")).toBe(60);
});
