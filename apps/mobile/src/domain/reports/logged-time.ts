// Every total, report and statement is a sum over the intervals that this module lists.
import { sumBy, uniq } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { getEntryRange, getEntryTaskTitle, listPeriodEntries } from "@/domain/diary/entries";
import { createRowIndex, listIndexedRows } from "@/domain/tables/row-index";
import { type DiaryEntry, findActiveRow, type Tables } from "@/domain/tables/rows";
import { getSourceFinder } from "@/domain/tasks/inheritance";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { listSubtree } from "@/domain/tree/tree";
import {
  type CalendarDate,
  clampRange,
  getDayRange,
  MS_PER_MINUTE,
  type TimeRange,
} from "@/lib/time";

/** The tables that determine logged time. */
export type TimeTables = Pick<Tables, "diaryEntries" | "tasks" | "contexts" | "contacts">;

/** The whole minutes of one entry that lie inside a period, and what they count toward. */
export type LoggedInterval = TimeRange &
  Pick<DiaryEntry, "isEstimated" | "taskId" | "note" | "rating" | "source"> & {
    entryId: string;
    /** At least 1. */
    minutes: number;
    /** The current title of the task, or its last one if it is deleted or inaccessible. */
    taskTitle: string | null;
    /** The entry's own active context, or else the one that its task counts under. */
    contextId: string | null;
    contactId: string | null;
  };

/** `estimatedMinutes` is the part of `minutes` that the user has not confirmed. */
export type LoggedTime = { minutes: number; estimatedMinutes: number };

export type LoggedPeriod = LoggedTime & { intervals: readonly LoggedInterval[] };

const ALL_TIME: TimeRange = { startMs: -Infinity, endMs: Infinity };

function listIntervals(
  { tasks, contexts, contacts }: TimeTables,
  entries: readonly DiaryEntry[],
  period: TimeRange,
): LoggedInterval[] {
  const findContextSource = getSourceFinder(tasks, "contextId", contexts);
  const findContactSource = getSourceFinder(tasks, "contactId", contacts);
  const intervals = entries.map((entry): LoggedInterval => {
    const { startMs, endMs } = clampRange(getEntryRange(entry), period);
    const task = entry.taskId === null ? undefined : tasks.get(entry.taskId);
    const ownContext = findActiveRow(contexts, entry.contextId);
    const ownContact = findActiveRow(contacts, entry.contactId);
    return {
      entryId: entry.id,
      startMs,
      endMs,
      minutes: (endMs - startMs) / MS_PER_MINUTE,
      isEstimated: entry.isEstimated,
      taskId: entry.taskId,
      taskTitle: getEntryTaskTitle(entry, tasks),
      contextId: ownContext?.id ?? findContextSource(task)?.contextId ?? null,
      contactId: ownContact?.id ?? findContactSource(task)?.contactId ?? null,
      note: entry.note,
      rating: entry.rating,
      source: entry.source,
    };
  });
  return intervals.filter((interval) => interval.minutes > 0);
}

export function sumIntervals(intervals: readonly LoggedInterval[]): LoggedPeriod {
  return {
    intervals,
    minutes: sumBy(intervals, (interval) => interval.minutes),
    estimatedMinutes: sumBy(intervals, ({ minutes, isEstimated }) => (isEstimated ? minutes : 0)),
  };
}

/** Returns the name of the work: its task, or else the first line of its note; null if neither. */
export function getIntervalTitle({ taskTitle, note }: LoggedInterval): string | null {
  return taskTitle ?? (note.trim().split("\n", 1)[0] || null);
}

/** Returns the time logged in the `dayCount` days from `startDate`. */
export const getLoggedPeriod = weakMapMemoize(
  (tables: TimeTables, startDate: CalendarDate, dayCount: number, timeZone: string) => {
    const entries = listPeriodEntries(tables.diaryEntries, startDate, dayCount, timeZone);
    return sumIntervals(listIntervals(tables, entries, getDayRange(startDate, timeZone, dayCount)));
  },
);

/** Task ids map to 256 buckets, because one group per task is slow to build. */
function getGroupKey(taskId: string): string {
  return taskId.slice(-2);
}

const indexEntriesByTask = createRowIndex<DiaryEntry>(({ taskId }) =>
  taskId === null ? null : getGroupKey(taskId),
);

/** Returns all the time logged for `taskId` and its subtasks. */
export const getTaskLoggedTime = weakMapMemoize(
  (tables: TimeTables, taskId: string): LoggedPeriod => {
    const taskIds = listSubtree(getTaskTree(tables.tasks), taskId).map((task) => task.id);
    const taskIdSet = new Set<string | null>(taskIds);
    const entries = uniq(taskIds.map(getGroupKey))
      .flatMap((key) => listIndexedRows(indexEntriesByTask(tables.diaryEntries), key))
      .filter((entry) => taskIdSet.has(entry.taskId));
    return sumIntervals(listIntervals(tables, entries, ALL_TIME));
  },
);
