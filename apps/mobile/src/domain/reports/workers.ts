import { uniq } from "es-toolkit";

import { getShortName } from "@/domain/team/teammates";

import type { LoggedInterval } from "./logged-time";

/** Returns a function that names who logged one of `intervals`, by first name if that is unique. */
export function createWorkerNameGetter(
  intervals: readonly LoggedInterval[],
  userName: string,
): (interval: LoggedInterval) => string {
  const getFullName = ({ teammate }: LoggedInterval): string => teammate?.name ?? userName;
  const names = uniq([userName, ...intervals.map(getFullName)]);
  return (interval) => getShortName(getFullName(interval), names);
}

/** Returns, by task id, the names of all who logged time on a task that a teammate worked on. */
export function getWorkerNamesByTask(
  intervals: readonly LoggedInterval[],
  userName: string,
): Map<string | null, string[]> {
  const sharedIds = new Set(intervals.flatMap(({ teammate, taskId }) => (teammate ? taskId : [])));
  const taskIntervals = intervals.filter(({ taskId }) => sharedIds.has(taskId));
  const getWorkerName = createWorkerNameGetter(taskIntervals, userName);
  const namesByTask = new Map<string | null, string[]>();
  for (const interval of taskIntervals) {
    const names = namesByTask.get(interval.taskId) ?? [];
    namesByTask.set(interval.taskId, uniq([...names, getWorkerName(interval)]));
  }
  return namesByTask;
}
