import { type IdentifiedRow, type RowDifference, RowMap } from "@/domain/row-map";
import { findPartitionIndex } from "@/lib/binary-search";

import { memoizeIncrementally } from "./memoize-incrementally";

export type IndexedRow = IdentifiedRow & { deletedAt?: string | null };

/** The rows whose key is `id`, in table order. */
type RowGroup<Value> = { id: string; rows: readonly Value[] };

/** Groups by key. A group's `rows` keep their identity until one of them changes. */
type RowIndex<Value> = RowMap<RowGroup<Value>>;

type KeyGetter<Value> = (row: Value) => string | null;

const MAX_UPDATE_COUNT = 500;
const NO_ROWS: readonly never[] = [];
const SUBSET_KEY = "subset";

/** Defines an index of the rows that are not soft-deleted. It omits a row whose key is null. */
export function createRowIndex<Value extends IndexedRow>(
  getKey: KeyGetter<Value>,
): (table: RowMap<Value>) => RowIndex<Value> {
  const findKey = (row: Value | undefined): string | null =>
    row && !row.deletedAt ? getKey(row) : null;
  return memoizeIncrementally<Value, RowIndex<Value>>({
    build: (table) => buildIndex(table, findKey),
    update: (index, difference, table) => updateIndex(index, difference, table, findKey),
    maxUpdateCount: MAX_UPDATE_COUNT,
  });
}

export function listIndexedRows<Value>(index: RowIndex<Value>, key: string): readonly Value[] {
  return index.get(key)?.rows ?? NO_ROWS;
}

/** Defines an index with one group: the rows that are not soft-deleted and pass `isIncluded`. */
export function createRowSubset<Value extends IndexedRow>(
  isIncluded: (row: Value) => boolean,
): (table: RowMap<Value>) => readonly Value[] {
  const getIndex = createRowIndex<Value>((row) => (isIncluded(row) ? SUBSET_KEY : null));
  return (table) => listIndexedRows(getIndex(table), SUBSET_KEY);
}

function buildIndex<Value extends IdentifiedRow>(
  table: RowMap<Value>,
  findKey: KeyGetter<Value>,
): RowIndex<Value> {
  const rowsByKey = new Map<string, Value[]>();
  table.values().forEach((row) => {
    const key = findKey(row);
    if (key === null) {
      return;
    }
    const rows = rowsByKey.get(key);
    if (rows) {
      rows.push(row);
    } else {
      rowsByKey.set(key, [row]);
    }
  });
  return RowMap.from(Array.from(rowsByKey, ([id, rows]) => ({ id, rows })));
}

function updateIndex<Value extends IdentifiedRow>(
  index: RowIndex<Value>,
  { previous, row }: RowDifference<Value>,
  table: RowMap<Value>,
  findKey: KeyGetter<Value | undefined>,
): RowIndex<Value> {
  const getSlot = ({ id }: Value): number => table.getSlot(id) ?? 0;
  const previousKey = findKey(previous);
  const key = findKey(row);
  let nextIndex = index;
  if (previous && previousKey !== null) {
    const rows = listIndexedRows(nextIndex, previousKey).slice();
    rows.splice(rows.indexOf(previous), 1);
    nextIndex = nextIndex.withRows([{ id: previousKey, rows }]);
  }
  if (row && key !== null) {
    const rows = listIndexedRows(nextIndex, key).slice();
    const rowIndex = findPartitionIndex(rows, (otherRow) => getSlot(otherRow) < getSlot(row));
    rows.splice(rowIndex, 0, row);
    nextIndex = nextIndex.withRows([{ id: key, rows }]);
  }
  return nextIndex;
}
