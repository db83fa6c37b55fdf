import { findMainBlock } from "@/domain/schedule/items";
import type { Task } from "@/domain/tables/rows";
import { buildActionContext, buildDiaryEntry, buildTask, TODAY, USER_ID } from "@/test/builders";
import { buildBlock, getInstant } from "@/test/planning";

import { getRowBlocks } from "./block-status";
import { isTimeToConfirm, partitionOpenTasks } from "./close-day";

const TASK_ID = "task-1";
const MORNING_BLOCK = buildBlock("09:00", "10:00");

function buildDay(time: string, fields: Partial<Task>, diaryEntries = []) {
  const task = buildTask({ id: TASK_ID, ...fields });
  const nowMs = Date.parse(getInstant(time));
  const context = buildActionContext({ tasks: [task], diaryEntries, nowMs });
  return { context, task, block: findMainBlock(task, context.tables.events, USER_ID)! };
}

function buildCompletion(time: string): Partial<Task> {
  return { ...MORNING_BLOCK, status: "done", completedAt: getInstant(time) };
}

describe("time to confirm", () => {
  const afternoonEntry = buildDiaryEntry({
    taskId: TASK_ID,
    start: getInstant("14:00"),
    end: getInstant("15:00"),
  });

  test("includes the block of a task that was completed with no time", () => {
    const { context, block } = buildDay("18:00", buildCompletion("10:05"));

    expect(isTimeToConfirm(context, block)).toBe(true);
  });

  test.each([
    ["slipped", MORNING_BLOCK, []],
    ["was worked at another hour", buildCompletion("15:00"), [afternoonEntry]],
    ["began after its task was completed", buildCompletion("08:00"), []],
  ])("omits a block that %s", (_, fields, diaryEntries) => {
    const { context, block } = buildDay("18:00", fields, diaryEntries);

    expect(isTimeToConfirm(context, block)).toBe(false);
  });
});

test.each([
  ["18:00", "20:00", "21:00", "laterTasks"],
  ["21:30", "20:00", "21:00", "leftoverTasks"],
  ["15:00", "16:00", "17:00", "leftoverTasks"],
])("at %s, a task with a block from %s to %s is in %s", (time, start, end, expectedGroup) => {
  const { context, task, block } = buildDay(time, buildBlock(start, end));

  const groups = partitionOpenTasks(context, TODAY, [task], getRowBlocks(context, [block]));

  expect(groups[expectedGroup]).toEqual([task]);
});
