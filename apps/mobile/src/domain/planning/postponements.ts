import { pickBy } from "es-toolkit";

import type { RowChange } from "@/domain/changes/changes";
import type { RowMap, Task } from "@/domain/tables/rows";
import type { CalendarDate } from "@/lib/time";

/** The due dates that moves to a day have set, by task id. Each is a chosen day, not a deadline. */
export type Postponements = Readonly<Partial<Record<string, CalendarDate>>>;

/** Adds the due dates that `changes` write, and drops those that are not after `today`. */
export function addPostponements(
  postponements: Postponements,
  changes: readonly RowChange[],
  today: CalendarDate,
): Postponements {
  const addedEntries = changes.flatMap(({ rowId, fields: { dueDate } }) =>
    typeof dueDate === "string" ? [[rowId, dueDate] as const] : [],
  );
  return pickBy(
    { ...postponements, ...Object.fromEntries(addedEntries) },
    (date = today) => date > today,
  );
}

/** Returns the ids of the tasks that were moved to a day after `date` and are still due then. */
export function listPostponedTaskIds(
  tasks: RowMap<Task>,
  postponements: Postponements,
  date: CalendarDate,
): string[] {
  return Object.keys(postponements).filter((taskId) => {
    const dueDate = tasks.get(taskId)?.dueDate;
    return dueDate && dueDate > date && dueDate === postponements[taskId];
  });
}
