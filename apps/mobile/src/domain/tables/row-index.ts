import { findPartitionIndex } from "@/lib/binary-search";

import { memoizeIncrementally } from "./memoize-incrementally";
import { type IdentifiedRow, type RowDifference, RowMap } from "./row-map";

export type IndexedRow = IdentifiedRow & { deletedAt?: string | null };

/** Rows in table order, and the row index of each. */
export type RowGroup<Value> = { rows: readonly Value[]; rowIndexes: readonly number[] };

/** Groups whose id is their key. A group keeps its identity until one of its rows changes. */
type RowIndex<Value> = RowMap<RowGroup<Value> & IdentifiedRow>;

type KeyGetter<Value> = (row: Value) => string | null;

const MAX_UPDATE_COUNT = 500;
const EMPTY_GROUP: RowGroup<never> = { rows: [], rowIndexes: [] };
const SUBSET_KEY = "subset";

/** Defines an index of the rows that are not soft-deleted. It omits a row whose key is null. */
export function createRowIndex<Value extends IndexedRow>(
  getKey: KeyGetter<Value>,
): (table: RowMap<Value>) => RowIndex<Value> {
  const findKey = (row: Value | undefined): string | null =>
    row && !row.deletedAt ? getKey(row) : null;
  return memoizeIncrementally<Value, RowIndex<Value>>({
    build: (table) => buildIndex(table, findKey),
    update: (index, difference) => updateIndex(index, difference, findKey),
    maxUpdateCount: MAX_UPDATE_COUNT,
  });
}

export function listIndexedRows<Value>(index: RowIndex<Value>, key: string): readonly Value[] {
  return (index.get(key) ?? EMPTY_GROUP).rows;
}

/** Defines an index with one group: the rows that are not soft-deleted and pass `isIncluded`. */
export function createRowSubset<Value extends IndexedRow>(
  isIncluded: (row: Value) => boolean,
): (table: RowMap<Value>) => RowGroup<Value> {
  const getIndex = createRowIndex<Value>((row) => (isIncluded(row) ? SUBSET_KEY : null));
  return (table) => getIndex(table).get(SUBSET_KEY) ?? EMPTY_GROUP;
}

function buildIndex<Value extends IdentifiedRow>(
  table: RowMap<Value>,
  findKey: KeyGetter<Value | undefined>,
): RowIndex<Value> {
  const groupsByKey = new Map<string, { id: string; rows: Value[]; rowIndexes: number[] }>();
  table.listRowsByIndex().forEach((row, rowIndex) => {
    const key = findKey(row);
    if (!row || key === null) {
      return;
    }
    const group = groupsByKey.get(key);
    if (group) {
      group.rows.push(row);
      group.rowIndexes.push(rowIndex);
    } else {
      groupsByKey.set(key, { id: key, rows: [row], rowIndexes: [rowIndex] });
    }
  });
  return RowMap.from(Array.from(groupsByKey.values()));
}

function updateIndex<Value>(
  index: RowIndex<Value>,
  { rowIndex, previous, row }: RowDifference<Value>,
  findKey: KeyGetter<Value | undefined>,
): RowIndex<Value> {
  const indexWithoutRow = spliceGroup(index, findKey(previous), rowIndex, undefined);
  return spliceGroup(indexWithoutRow, findKey(row), rowIndex, row);
}

/** Inserts `row` into the group `key`. If `row` is undefined, removes the row at `rowIndex`. */
function spliceGroup<Value>(
  index: RowIndex<Value>,
  key: string | null,
  rowIndex: number,
  row: Value | undefined,
): RowIndex<Value> {
  if (key === null) {
    return index;
  }
  const group = index.get(key) ?? EMPTY_GROUP;
  const rows: Value[] = group.rows.slice();
  const rowIndexes = group.rowIndexes.slice();
  const groupOffset = findPartitionIndex(rowIndexes, (otherIndex) => otherIndex < rowIndex);
  if (row) {
    rows.splice(groupOffset, 0, row);
    rowIndexes.splice(groupOffset, 0, rowIndex);
  } else {
    rows.splice(groupOffset, 1);
    rowIndexes.splice(groupOffset, 1);
  }
  return index.withRows([{ id: key, rows, rowIndexes }]);
}
