import fc from "fast-check";

import type { ActionContext } from "@/domain/changes/changes";
import { getOpenSections, listOpenDayTasks } from "@/domain/schedule/working-day";
import {
  addDays,
  getDayRange,
  getInstantMs,
  getOverlapMinutes,
  MS_PER_MINUTE,
  serializeTimeRange,
} from "@/lib/time";
import { applyAction, buildActionContext, buildEvent, buildTask } from "@/test/builders";
import { ASSIGNED_TO_USER } from "@/test/planning";

import { applyDayPlan, planDay } from "./day-plan";
import { listOccupyingItems } from "./working-hours";

/** The clocks go forward on `DATE` in `TIME_ZONE`. */
const DATE = "2027-03-28";
const TIME_ZONE = "Europe/Berlin";

const times = fc
  .record({
    dayOffset: fc.constantFrom(0, 0, 0, -1),
    startMinute: fc.integer({ min: 7 * 60, max: 20 * 60 }),
    minutes: fc.integer({ min: 5, max: 180 }),
  })
  .map(({ dayOffset, startMinute, minutes }) => {
    const startMs = getInstantMs(addDays(DATE, dayOffset), startMinute, TIME_ZONE);
    return serializeTimeRange({ startMs, endMs: startMs + minutes * MS_PER_MINUTE });
  });

const taskRows = fc
  .record({
    priority: fc.integer({ min: 1, max: 4 }),
    estimatedMinutes: fc.option(fc.integer({ min: 5, max: 300 })),
    dueDate: fc.option(fc.integer({ min: -2, max: 9 }).map((offset) => addDays(DATE, offset))),
    block: fc.option(times, { freq: 2 }),
    isAssigned: fc.boolean(),
  })
  .map(({ block, isAssigned, ...fields }) => {
    if (!isAssigned) {
      const task = buildTask({
        ...fields,
        scheduledStart: block?.start ?? null,
        scheduledEnd: block?.end ?? null,
      });
      return { task, personalBlocks: [] };
    }
    const task = buildTask({ ...fields, ...ASSIGNED_TO_USER });
    return { task, personalBlocks: block ? [buildEvent({ ...block, taskId: task.id })] : [] };
  });

const contexts = fc
  .record({
    rows: fc.array(taskRows, { maxLength: 12 }),
    eventTimes: fc.array(times, { maxLength: 5 }),
    nowMinute: fc.integer({ min: 6 * 60, max: 22 * 60 }),
  })
  .map(({ rows, eventTimes, nowMinute }) =>
    buildActionContext({
      tasks: rows.map(({ task }) => task),
      events: [
        ...eventTimes.map(buildEvent),
        ...rows.flatMap(({ personalBlocks }) => personalBlocks),
      ],
      user: { timeZone: TIME_ZONE },
      nowMs: getInstantMs(DATE, nowMinute, TIME_ZONE),
    }),
  );

function checkEveryDay(checkDay: (context: ActionContext) => void) {
  fc.assert(fc.property(contexts, checkDay), { seed: 20270328, numRuns: 200 });
}

function applyPlan(context: ActionContext) {
  return applyAction(context, () => applyDayPlan(context, planDay(context, DATE)));
}

test("after a plan, no block overlaps another item in the rest of the day", () => {
  checkEveryDay((context) => {
    const restOfDay = { ...getDayRange(DATE, TIME_ZONE), startMs: context.nowMs };
    const items = listOccupyingItems(applyPlan(context), restOfDay);

    const overlappingBlocks = items.filter(
      (item) =>
        item.task && items.some((other) => other !== item && getOverlapMinutes(item, other) > 0),
    );

    expect(overlappingBlocks).toEqual([]);
  });
});

test("a plan gives no block a time in the past", () => {
  checkEveryDay((context) => {
    const newBlocks = planDay(context, DATE).blocks.filter(({ reason }) => reason !== "fitting");

    expect(newBlocks.filter(({ startMs }) => startMs < context.nowMs)).toEqual([]);
  });
});

test("a plan moves no event", () => {
  checkEveryDay((context) => {
    const listEvents = ({ tables }: ActionContext) =>
      tables.events.values().filter(({ taskId }) => taskId === null);

    expect(listEvents(applyPlan(context))).toEqual(listEvents(context));
  });
});

test("a plan names each open task of the day once", () => {
  checkEveryDay((context) => {
    const sections = getOpenSections(context.tables, context.user, DATE);
    const expectedIds = [...listOpenDayTasks(sections), ...sections.dueSoon].map(({ id }) => id);

    const { blocks, overflow } = planDay(context, DATE);

    expect([...blocks, ...overflow].map(({ task }) => task.id).sort()).toEqual(expectedIds.sort());
  });
});
