import {
  buildContact,
  buildContext,
  buildDiaryEntry,
  buildTables,
  buildTask,
  type TestData,
  TODAY,
} from "@/test/builders";

import { getLoggedPeriod, getTaskLoggedTime } from "./logged-time";
import { filterLoggedPeriod } from "./report-filter";
import {
  flattenTotals,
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
  return { ...tables, tables, period: getLoggedPeriod(tables, TODAY, 1, "UTC") };
}

describe("getTaskTotals", () => {
  test("rolls subtasks up into their top-level task, longest first", () => {
    const { period, tasks } = buildDay();

    expect(getTaskTotals(period, tasks)).toMatchObject([
      { group: project, minutes: 180 },
      { group: null, minutes: 60 },
    ]);
  });

  test("an expanded task is followed by its subtasks' totals", () => {
    const { period, tasks } = buildDay();

    const totals = flattenTotals(getTaskTotals(period, tasks), ({ group }) => group === project);

    expect(totals).toMatchObject([
      { group: project, depth: 0 },
      { group: draft, depth: 1, minutes: 120 },
      { group: null },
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

    expect(getTaskTotals(period, tasks)).toMatchObject([{ group: "Project", minutes: 120 }]);
  });

  test("rolls up through 20,000 levels", () => {
    const { period, tasks } = buildDay({
      tasks: Array.from({ length: 20_000 }, (_, depth) =>
        buildTask({ id: `level-${depth}`, parentId: `level-${depth - 1}` }),
      ),
      diaryEntries: [buildDiaryEntry({ taskId: "level-19999" })],
    });

    const [total] = getTaskTotals(period, tasks);

    expect([total?.group.id, total?.minutes]).toEqual(["level-0", 60]);
  });
});

test("a subtask without a context counts toward its ancestor's", () => {
  const { period, contexts } = buildDay();

  expect(getContextTotals(period, contexts)).toMatchObject([
    { group: work, minutes: 180 },
    { group: null, minutes: 60 },
  ]);
});

test("a contact's time includes the subtasks of its task", () => {
  const { period } = buildDay();

  expect(getContactTotals(period)).toContainEqual(
    expect.objectContaining({ group: marta.id, minutes: 120 }),
  );
});

test("a deleted contact's time counts as without a contact", () => {
  const { period } = buildDay({
    contacts: [{ ...marta, deletedAt: marta.updatedAt }],
  });

  expect(getContactTotals(period)).toMatchObject([{ group: null, minutes: 240 }]);
});

test("sums by rating", () => {
  const { period } = buildDay({
    diaryEntries: [null, 3, 3].map((rating) => buildDiaryEntry({ rating })),
  });

  expect(getRatingTotals(period)).toMatchObject([
    { group: 3, minutes: 120 },
    { group: null, minutes: 60 },
  ]);
});

test("a task's logged time includes its subtasks but not its parent", () => {
  const { tables } = buildDay();

  expect(getTaskLoggedTime(tables, draft.id).minutes).toBe(120);
});

test("a task's logged time excludes another task whose id ends alike", () => {
  const taskIds = ["first-00", "second-00"];
  const { tables } = buildDay({
    tasks: taskIds.map((id) => buildTask({ id })),
    diaryEntries: taskIds.map((taskId) => buildDiaryEntry({ taskId })),
  });

  expect(getTaskLoggedTime(tables, "first-00").minutes).toBe(60);
});

describe("with 1 h on Work / Acme and 5 h on Work / Acme / Website", () => {
  const acme = buildContext({ parentId: work.id });
  const website = buildContext({ parentId: acme.id });
  const { period, contexts } = buildDay({
    contexts: [work, acme, website],
    diaryEntries: [
      buildDiaryEntry({ contextId: acme.id }),
      buildDiaryEntry({ contextId: website.id, end: `${TODAY}T14:00:00.000Z` }),
    ],
  });

  test("each context has a row that includes the contexts inside it", () => {
    expect(flattenTotals(getContextTotals(period, contexts), () => true)).toMatchObject([
      { group: work, depth: 0, minutes: 360 },
      { group: acme, depth: 1, minutes: 360 },
      { group: website, depth: 2, minutes: 300 },
    ]);
  });

  test("the report on Acme has 6 h", () => {
    const filter = { field: "contextId", rowId: acme.id } as const;

    expect(filterLoggedPeriod(period, contexts, filter).minutes).toBe(360);
  });
});
