import { groupBy, partition, sortBy, sumBy, xor } from "es-toolkit";

import type { ActionContext, RowChange } from "@/domain/changes/changes";
import { findOverlappingEntryIds } from "@/domain/diary/day";
import { MAX_EXCLUDED_ENTRY_COUNT } from "@/domain/tables/field-limits";
import { MINUTES_PER_HOUR } from "@/lib/time";

import type { LoggedInterval, LoggedPeriod } from "./logged-time";
import { findFilterRow, type ReportFilter, updateFilterRow } from "./report-filter";

/** Each line is rounded up to a multiple of one of these. 1 leaves it as it is. */
export const ROUNDING_STEPS_MINUTES = [1, 6, 15, 30];

type StatementOptions = {
  /** Null for a statement of hours only. */
  hourlyRate: number | null;
  roundingMinutes?: number;
  excludedEntryIds?: readonly string[];
};

/** `amount` is in minor units, and 0 without a rate. */
type StatementLine = { interval: LoggedInterval; minutes: number; amount: number };

/** `minutes` and `amount` are the sums of `lines`, so that a reader can check them. */
export type Statement = {
  hourlyRate: number | null;
  lines: StatementLine[];
  minutes: number;
  amount: number;
  /** The confirmed time that the user left out. */
  excludedIntervals: LoggedInterval[];
  /** The entries of the `lines` that bill a minute of an earlier line again. */
  overlappingEntryIds: ReadonlySet<string>;
};

/** Returns the intervals that a statement may contain, in chronological order. */
export function listBillableIntervals({ intervals }: LoggedPeriod): LoggedInterval[] {
  const confirmedIntervals = intervals.filter((interval) => !interval.isEstimated);
  return sortBy(confirmedIntervals, ["startMs", "entryId"]);
}

export function buildStatement(
  period: LoggedPeriod,
  { hourlyRate, roundingMinutes = 1, excludedEntryIds = [] }: StatementOptions,
): Statement {
  const excludedIds = new Set(excludedEntryIds);
  const [excludedIntervals, intervals] = partition(listBillableIntervals(period), ({ entryId }) =>
    excludedIds.has(entryId),
  );
  const lines = intervals.map((interval) => {
    const minutes = Math.ceil(interval.minutes / roundingMinutes) * roundingMinutes;
    const amount = Math.round((minutes * (hourlyRate ?? 0)) / MINUTES_PER_HOUR);
    return { interval, minutes, amount };
  });
  return {
    hourlyRate,
    lines,
    minutes: sumBy(lines, (line) => line.minutes),
    amount: sumBy(lines, (line) => line.amount),
    excludedIntervals,
    overlappingEntryIds: findOverlapsByPerson(intervals),
  };
}

/** Leaves `entryId` out of the statements of `filter`, or includes it again. */
export function toggleStatementEntry(
  { tables }: ActionContext,
  filter: ReportFilter,
  entryId: string,
): RowChange[] {
  const client = findFilterRow(tables, filter);
  if (!client) {
    return [];
  }
  const entryIds = xor(client.statementExcludedEntryIds, [entryId]);
  return [
    updateFilterRow(filter, {
      statementExcludedEntryIds: entryIds.slice(-MAX_EXCLUDED_ENTRY_COUNT),
    }),
  ];
}

/** Two people can work at the same time. */
function findOverlapsByPerson(intervals: LoggedInterval[]): Set<string> {
  const groups = Object.values(groupBy(intervals, ({ teammate }) => teammate?.id ?? ""));
  return new Set(groups.flatMap((group) => Array.from(findOverlappingEntryIds(group))));
}
