import { buildDiaryEntry, buildTables, buildTask, buildTasks, TODAY } from "@/test/builders";

import { listDayLines } from "./day-lines";

const groceries = buildTask({ title: "Groceries" });
const [milk, bread, apples] = buildTasks(3, { parentId: groceries.id });
const [call, letter] = buildTasks(2);
const { tasks } = buildTables({ tasks: [groceries, milk, bread, apples, call, letter] });

function buildCompletion(task, time, overrides = {}) {
  const instant = `${TODAY}T${time}:00.000Z`;
  const times = { start: instant, end: instant };
  return buildDiaryEntry({ taskId: task.id, source: "auto_complete", ...times, ...overrides });
}

test("subtasks that were completed one after another share a line with their parent", () => {
  const entries = [milk, bread, apples, groceries].map((task, index) =>
    buildCompletion(task, `10:0${3 * index}`),
  );

  expect(listDayLines(entries, tasks)).toMatchObject([
    { parent: groceries, subtaskCount: 3, entries },
  ]);
});

test.each([
  ["an hour apart", [buildCompletion(milk, "10:00"), buildCompletion(bread, "11:00")]],
  ["without a parent", [buildCompletion(call, "10:00"), buildCompletion(letter, "10:00")]],
  [
    "with a note",
    [buildCompletion(milk, "10:00"), buildCompletion(bread, "10:00", { note: "Rye" })],
  ],
])("completions %s keep their own lines", (_, entries) => {
  expect(listDayLines(entries, tasks)).toEqual(entries);
});
