// Every total, report and statement is a sum over the intervals that this module lists.
import { sumBy, uniq } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import { getEntryRange, getNoteTitle, listPeriodEntries } from "@/domain/diary/entries";
import { createPeriodIndex } from "@/domain/tables/period-index";
import { createRowIndex, listIndexedRows } from "@/domain/tables/row-index";
import {
  type DiaryEntry,
  findActiveRow,
  type SharedTimeEntry,
  type Tables,
  type Task,
} from "@/domain/tables/rows";
import { getSourceFinder } from "@/domain/tasks/inheritance";
import { getTaskTree } from "@/domain/tasks/task-tree";
import { listSubtree } from "@/domain/tree/tree";
import {
  type CalendarDate,
  clampRange,
  getDayRange,
  MS_PER_MINUTE,
  serializeTimeRange,
  type TimeRange,
} from "@/lib/time";

/** The tables that determine logged time. */
export type TimeTables = Pick<
  Tables,
  "diaryEntries" | "sharedTimeEntries" | "tasks" | "contexts" | "contacts"
>;

/** The whole minutes of one entry that lie inside a period, and what they count toward. */
export type LoggedInterval = TimeRange &
  Pick<DiaryEntry, "isEstimated" | "taskId" | "note" | "rating"> & {
    entryId: string;
    source: DiaryEntry["source"] | null;
    /** At least 1. */
    minutes: number;
    /** The current title of the task, or its last one if it is deleted or inaccessible. */
    taskTitle: string | null;
    /** The entry's own active context, or else the one that its task counts under. */
    contextId: string | null;
    contactId: string | null;
    /** The assignee who logged and shared this time; null for the user's own. */
    teammate: { id: string; name: string } | null;
    /** The owner of the task, if the user logged this time as its assignee. */
    assignerId: string | null;
  };

/** `estimatedMinutes` is the part of `minutes` that the user has not confirmed. */
export type LoggedTime = { minutes: number; estimatedMinutes: number };

export type LoggedPeriod = LoggedTime & { intervals: readonly LoggedInterval[] };

const ALL_TIME: TimeRange = { startMs: -Infinity, endMs: Infinity };

function getAssignerId(entry: DiaryEntry, task: Task | undefined): string | null {
  if (!task) {
    return entry.assignerId;
  }
  return task.ownerId === entry.ownerId ? null : task.ownerId;
}

function listIntervals(
  { tasks, contexts, contacts }: TimeTables,
  entries: readonly (DiaryEntry | SharedTimeEntry)[],
  period: TimeRange,
): LoggedInterval[] {
  const findContextSource = getSourceFinder(tasks, "contextId", contexts);
  const findContactSource = getSourceFinder(tasks, "contactId", contacts);
  const intervals = entries.map((entry): LoggedInterval => {
    const { startMs, endMs } = clampRange(getEntryRange(entry), period);
    const task = entry.taskId === null ? undefined : tasks.get(entry.taskId);
    const ownContext = findActiveRow(contexts, entry.contextId);
    const ownContact = findActiveRow(contacts, entry.contactId);
    const isShared = "personId" in entry;
    return {
      entryId: entry.id,
      startMs,
      endMs,
      minutes: (endMs - startMs) / MS_PER_MINUTE,
      isEstimated: entry.isEstimated,
      taskId: entry.taskId,
      taskTitle: task?.title ?? entry.taskTitle,
      contextId: ownContext?.id ?? findContextSource(task)?.contextId ?? null,
      contactId: ownContact?.id ?? findContactSource(task)?.contactId ?? null,
      note: isShared ? "" : entry.note,
      rating: isShared ? null : entry.rating,
      source: isShared ? null : entry.source,
      teammate: isShared ? { id: entry.personId, name: entry.personName } : null,
      assignerId: isShared ? null : getAssignerId(entry, task),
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
  return taskTitle ?? getNoteTitle(note);
}

/** Returns the time that the user logged in the `dayCount` days from `startDate`. */
export const getLoggedPeriod = weakMapMemoize(
  (tables: TimeTables, startDate: CalendarDate, dayCount: number, timeZone: string) => {
    const entries = listPeriodEntries(tables.diaryEntries, startDate, dayCount, timeZone);
    return sumIntervals(listIntervals(tables, entries, getDayRange(startDate, timeZone, dayCount)));
  },
);

const listSharedEntriesInPeriod = createPeriodIndex<SharedTimeEntry>((entry) => entry);

/** Returns the time of `getLoggedPeriod` and the time that assignees logged on the user's tasks. */
export const getReportedPeriod = weakMapMemoize(
  (tables: TimeTables, startDate: CalendarDate, dayCount: number, timeZone: string) => {
    const ownPeriod = getLoggedPeriod(tables, startDate, dayCount, timeZone);
    const range = getDayRange(startDate, timeZone, dayCount);
    const entries = listSharedEntriesInPeriod(tables.sharedTimeEntries, serializeTimeRange(range));
    return sumIntervals(ownPeriod.intervals.concat(listIntervals(tables, entries, range)));
  },
);

/** Task ids map to 256 buckets, because one group per task is slow to build. */
function getGroupKey(taskId: string): string {
  return taskId.slice(-2);
}

const indexEntriesByTask = createRowIndex<DiaryEntry>(({ taskId }) =>
  taskId === null ? null : getGroupKey(taskId),
);

const indexSharedEntriesByTask = createRowIndex<SharedTimeEntry>((entry) => entry.taskId);

/** Returns all the time that the user and assignees logged for `taskId` and its subtasks. */
export const getTaskLoggedTime = weakMapMemoize(
  (tables: TimeTables, taskId: string): LoggedPeriod => {
    const taskIds = listSubtree(getTaskTree(tables.tasks), taskId).map((task) => task.id);
    const taskIdSet = new Set<string | null>(taskIds);
    const entries = uniq(taskIds.map(getGroupKey))
      .flatMap((key) => listIndexedRows(indexEntriesByTask(tables.diaryEntries), key))
      .filter((entry) => taskIdSet.has(entry.taskId));
    const sharedIndex = indexSharedEntriesByTask(tables.sharedTimeEntries);
    const sharedEntries = taskIds.flatMap((id) => listIndexedRows(sharedIndex, id));
    return sumIntervals(listIntervals(tables, [...entries, ...sharedEntries], ALL_TIME));
  },
);
