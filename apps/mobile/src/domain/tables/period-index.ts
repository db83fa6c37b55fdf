import { createRowIndex, type IndexedRow } from "./row-index";
import type { RowMap } from "./row-map";

/** Two ISO 8601 instants or dates. Both ends are included. */
type Period = { start: string; end: string };

/** Sorts after every instant and date. */
export const END_OF_TIME = "9999-12-31T23:59:59.999Z";

const MULTIPLE_MONTHS_KEY = "multiple";

function getMonthKey(instant: string): string {
  return instant.slice(0, "YYYY-MM".length);
}

/**
 * Defines an index by time. The returned function lists the rows that are not soft-deleted and
 * whose period touches or overlaps `period`. It reads only the months of `period`, and the few rows
 * that span several months. A row for which `getPeriod` gives null is omitted.
 */
export function createPeriodIndex<Value extends IndexedRow>(
  getPeriod: (row: Value) => Period | null,
): (table: RowMap<Value>, period: Period) => Value[] {
  const getMonthIndex = createRowIndex<Value>((row) => {
    const period = getPeriod(row);
    if (!period) {
      return null;
    }
    const monthKey = getMonthKey(period.start);
    return period.end.startsWith(monthKey) ? monthKey : MULTIPLE_MONTHS_KEY;
  });

  return (table, { start, end }) => {
    const firstKey = getMonthKey(start);
    const lastKey = getMonthKey(end);
    const isInPeriod = (row: Value): boolean => {
      const period = getPeriod(row);
      return period !== null && period.end >= start && period.start <= end;
    };
    return getMonthIndex(table)
      .values()
      .filter(({ id }) => id === MULTIPLE_MONTHS_KEY || (id >= firstKey && id <= lastKey))
      .sort((first, second) => (first.id < second.id ? -1 : 1))
      .flatMap(({ rows }) => rows.filter(isInPeriod));
  };
}
