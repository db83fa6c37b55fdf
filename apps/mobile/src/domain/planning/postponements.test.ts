import { buildActionContext, buildTask, TODAY } from "@/test/builders";
import { FRIDAY, TOMORROW } from "@/test/planning";

import { addPostponements, listPostponedTaskIds } from "./postponements";

const TASK_ID = "task-1";

test("a postponement is dropped on its day", () => {
  expect(addPostponements({ [TASK_ID]: TODAY }, [], TODAY)).toEqual({});
});

test.each([
  ["before its day", TOMORROW, TODAY, [TASK_ID]],
  ["not on its day", TOMORROW, TOMORROW, []],
  ["not after its due date has changed", FRIDAY, TODAY, []],
])("a task counts as postponed %s", (_, dueDate, date, expectedIds) => {
  const { tables } = buildActionContext({ tasks: [buildTask({ id: TASK_ID, dueDate })] });

  expect(listPostponedTaskIds(tables.tasks, { [TASK_ID]: TOMORROW }, date)).toEqual(expectedIds);
});
