import type { Task } from "@/domain/tables/rows";
import { parseTimeRange } from "@/lib/time";
import { buildTask } from "@/test/builders";

import {
  addCompletedOccurrence,
  findCompletedBlock,
  listRecentOccurrences,
  MAX_RECENT_OCCURRENCES,
} from "./task-history";

function completeOn(today: string, fields: Partial<Task>) {
  return addCompletedOccurrence(buildTask(fields), today, "UTC");
}

test.each(["2027-01-08", "2027-01-11"])(
  "a completion on %s counts for the weekly occurrence",
  (today) => {
    expect(completeOn(today, { recurrenceRule: "FREQ=WEEKLY", dueDate: "2027-01-09" })).toEqual([
      { date: "2027-01-09", isDone: true },
    ]);
  },
);

test("the occurrences that a late completion skips are missed", () => {
  expect(completeOn("2027-01-10", { recurrenceRule: "FREQ=DAILY", dueDate: "2027-01-09" })).toEqual(
    [
      { date: "2027-01-09", isDone: false },
      { date: "2027-01-10", isDone: true },
    ],
  );
});

test("a task that counts from completion misses no occurrence", () => {
  const fields = { recurrenceRule: "FREQ=DAILY", dueDate: "2027-01-05" };

  expect(completeOn("2027-01-10", { ...fields, repeatFrom: "completion" })).toEqual([
    { date: "2027-01-10", isDone: true },
  ]);
});

test("a task stores no more occurrences than the server accepts", () => {
  const occurrences = completeOn("2027-01-10", {
    recurrenceRule: "FREQ=DAILY",
    dueDate: "2026-01-01",
  });

  expect(occurrences).toHaveLength(MAX_RECENT_OCCURRENCES);
});

test("an overdue task lists its missed occurrences, but not the one that is still open", () => {
  const task = buildTask({ recurrenceRule: "FREQ=DAILY", dueDate: "2027-01-09" });

  expect(listRecentOccurrences(task, "2027-01-10", "UTC")).toEqual([
    { date: "2027-01-09", isDone: false },
  ]);
});

test("a completed occurrence keeps its block", () => {
  const [scheduledStart, scheduledEnd] = ["2027-01-10T10:00:00.000Z", "2027-01-10T11:00:00.000Z"];
  const recentOccurrences = completeOn("2027-01-10", {
    recurrenceRule: "FREQ=DAILY",
    scheduledStart,
    scheduledEnd,
  });

  expect(findCompletedBlock(buildTask({ recentOccurrences }), "2027-01-10", "UTC")).toEqual(
    parseTimeRange(scheduledStart, scheduledEnd),
  );
});
