import type { Task } from "@/domain/tables/rows";
import { buildActionContext, TODAY } from "@/test/builders";
import { buildBlock, TOMORROW } from "@/test/planning";
import { buildOutline } from "@/test/task-outline";

import { shiftSubtaskDates } from "./subtask-dates";

function listShiftedFields(fields: Partial<Task>) {
  const tasks = buildOutline(["Trip", "  Pack"], { Trip: { dueDate: TODAY }, Pack: fields });
  return shiftSubtaskDates(buildActionContext({ tasks }), "Trip", 1).map((change) => change.fields);
}

test("moves the due date and the block of a subtask", () => {
  expect(listShiftedFields({ dueDate: TODAY, ...buildBlock("19:00", "20:00") })).toEqual([
    { dueDate: TOMORROW, ...buildBlock("19:00", "20:00", TOMORROW) },
  ]);
});

test.each([
  ["is done", { dueDate: TODAY, status: "done" }],
  ["repeats", { dueDate: TODAY, recurrenceRule: "FREQ=DAILY" }],
] as const)("leaves a subtask that %s", (_, fields) => {
  expect(listShiftedFields(fields)).toEqual([]);
});
