import { sortBy } from "es-toolkit";
import { weakMapMemoize } from "reselect";

import type { DiaryEntry, RowMap } from "@/domain/tables/rows";
import {
  type CalendarDate,
  DAYS_PER_WEEK,
  getOverlapMinutes,
  listDates,
  type TimeRange,
} from "@/lib/time";

import { getEntryRange, listEntriesInRange, listPeriodEntries } from "./entries";

type DiaryDay = {
  /** In chronological order. */
  entries: DiaryEntry[];
  overlappingEntryIds: ReadonlySet<string>;
};

/** Times are shown in whole minutes, so a shorter overlap does not count. */
export function overlapsRange(entry: DiaryEntry, range: TimeRange): boolean {
  return getOverlapMinutes(getEntryRange(entry), range) >= 1;
}

/** Returns the entries with a duration that start before an earlier one has ended. */
export function findOverlappingEntryIds(
  sortedRanges: readonly (TimeRange & { entryId: string })[],
): Set<string> {
  const entryIds = new Set<string>();
  let latestEndMs = -Infinity;
  for (const { entryId, startMs, endMs } of sortedRanges) {
    if (startMs < Math.min(endMs, latestEndMs)) {
      entryIds.add(entryId);
    }
    latestEndMs = Math.max(latestEndMs, endMs);
  }
  return entryIds;
}

export const getDiaryDay = weakMapMemoize(
  (allEntries: RowMap<DiaryEntry>, date: CalendarDate, timeZone: string): DiaryDay => {
    const dayEntries = listPeriodEntries(allEntries, date, 1, timeZone);
    const entries = sortBy(dayEntries, ["start", "end", "id"]);
    const ranges = entries.map((entry) => ({ entryId: entry.id, ...getEntryRange(entry) }));
    return { entries, overlappingEntryIds: findOverlappingEntryIds(ranges) };
  },
);

/** Returns the dates of the week from `weekStart` that have an entry. */
export const getDatesWithEntries = weakMapMemoize(
  (
    entries: RowMap<DiaryEntry>,
    weekStart: CalendarDate,
    timeZone: string,
  ): ReadonlySet<CalendarDate> => {
    const hasEntry = (date: CalendarDate): boolean =>
      listPeriodEntries(entries, date, 1, timeZone).length > 0;
    return new Set(listDates(weekStart, DAYS_PER_WEEK).filter(hasEntry));
  },
);

/** Returns an entry other than `ignoredEntryId` that overlaps `range`. */
export function findOverlappingEntry(
  entries: RowMap<DiaryEntry>,
  range: TimeRange,
  ignoredEntryId?: string,
): DiaryEntry | undefined {
  return listEntriesInRange(entries, range).find(
    (entry) => entry.id !== ignoredEntryId && overlapsRange(entry, range),
  );
}
