import type { ActionContext } from "@/domain/changes/changes";
import { listTaskRows } from "@/domain/task-list/list-rows";
import {
  applyAction,
  buildActionContext,
  buildDiaryEntry,
  buildEvent,
  buildTask,
  TODAY,
  USER_ID,
} from "@/test/builders";
import { buildListQuery } from "@/test/task-outline";

import { getDiaryDay } from "./diary/day";
import { listUpcomingReminders } from "./reminders/upcoming";
import { getDayProgress } from "./schedule/day-progress";
import { getSchedule } from "./schedule/schedule";
import { getOpenSections } from "./schedule/working-day";
import { countOpenTasks } from "./tasks/open-task-limit";
import { completeTasks } from "./tasks/progress";

const LAST_YEAR = { start: "2026-03-02T09:00:00.000Z", end: "2026-03-02T10:00:00.000Z" };

function runSelectors(context: ActionContext, date: string) {
  const { tables, user } = context;
  const { tasks, events, diaryEntries } = tables;
  getDayProgress(getOpenSections(tables, user, date), tasks, diaryEntries, USER_ID, "UTC", date);
  getSchedule(tasks, events, USER_ID, "UTC", date, 7);
  getDiaryDay(diaryEntries, date, "UTC");
  listTaskRows(tables, buildListQuery());
  countOpenTasks(tasks, USER_ID);
  listUpcomingReminders(context);
}

/** Returns an account whose selectors have run, and a mock that records later reads of old rows. */
function buildAccountWithHistory() {
  const readOldField = jest.fn(Reflect.get);
  const trackReads = <Row extends object>(row: Row) => new Proxy<Row>(row, { get: readOldField });
  const context = buildActionContext({
    tasks: [
      buildTask({ id: "open" }),
      trackReads(buildTask({ status: "done", completedAt: LAST_YEAR.end })),
    ],
    events: [trackReads(buildEvent(LAST_YEAR))],
    diaryEntries: [trackReads(buildDiaryEntry(LAST_YEAR))],
  });
  runSelectors(context, TODAY);
  readOldField.mockClear();
  return { context, readOldField };
}

test("completing a task reads no done task, past event or past diary entry", () => {
  const { context, readOldField } = buildAccountWithHistory();

  const completedContext = applyAction(context, () => completeTasks(context, ["open"]));
  runSelectors(completedContext, TODAY);

  expect(readOldField).not.toHaveBeenCalled();
});

test("showing another month reads no done task, past event or past diary entry", () => {
  const { context, readOldField } = buildAccountWithHistory();

  runSelectors(context, "2027-02-15");

  expect(readOldField).not.toHaveBeenCalled();
});
