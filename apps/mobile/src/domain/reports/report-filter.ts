import { sumBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import type { LoggedPeriod } from "@/domain/diary/period";
import type { RowMap, Task } from "@/domain/tables/rows";

import { createInheritedIdLookup } from "./logged-time";

/** Limits a report to one context or one contact. */
export type ReportFilter = { field: "contextId" | "contactId"; rowId: string };

/** Returns the part of `period` that counts toward the total of the row in `filter`. */
export const filterLoggedPeriod = weakMapMemoize(
  (period: LoggedPeriod, tasks: RowMap<Task>, { field, rowId }: ReportFilter): LoggedPeriod => {
    const getInheritedId = createInheritedIdLookup(tasks, field);
    const intervals = period.intervals.filter(
      ({ entry }) => getInheritedId(entry.taskId) === rowId,
    );
    return { intervals, totalMinutes: sumBy(intervals, (interval) => interval.minutes) };
  },
);
