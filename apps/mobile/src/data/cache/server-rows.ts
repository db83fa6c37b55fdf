import { mapValues, sumBy } from "es-toolkit";

import { ROW_DEFAULTS } from "@/api/row-defaults.generated";
import type { RowReference } from "@/data/queue/pending-change";
import { RowMap } from "@/domain/tables/row-map";
import type { Row, Schemas, TableName, Tables } from "@/domain/tables/rows";

export type RowsByTable = Schemas["PulledRows"];

/** Rows to write and rows to remove, as in a page of a pull. */
export type RowUpdates = { rows: RowsByTable; removedRows?: RowReference[] };

export const EMPTY_ROWS: RowsByTable = mapValues(ROW_DEFAULTS, () => []);

export const TABLE_NAMES = Object.keys(EMPTY_ROWS) as TableName[];

export function createTables(rows: RowsByTable): Tables {
  return mapValues(EMPTY_ROWS, (_, table) => RowMap.from<Row>(rows[table])) as Tables;
}

export function listRows(tables: Tables): RowsByTable {
  return mapValues(tables, (rows) => rows.values()) as RowsByTable;
}

/** `rows` may come from another release: unknown tables are ignored, and missing ones are empty. */
export function applyRowUpdates(tables: Tables, { rows, removedRows = [] }: RowUpdates): Tables {
  return mapValues(tables, (tableRows: RowMap<Row>, table) => {
    const removedIds = removedRows.filter((row) => row.table === table).map((row) => row.rowId);
    return tableRows.withRows(rows[table] ?? [], removedIds);
  }) as Tables;
}

/** Returns the updates that lead from `previousTables` to `tables`, a later version of them. */
export function getRowUpdates(tables: Tables, previousTables: Tables): Required<RowUpdates> {
  const rows = mapValues(EMPTY_ROWS, (): Row[] => []);
  const removedRows: RowReference[] = [];
  for (const table of TABLE_NAMES) {
    const tableRows: RowMap<Row> = tables[table];
    for (const { previous, row } of tableRows.listChanges(previousTables[table])) {
      if (row) {
        rows[table].push(row);
      } else if (previous) {
        removedRows.push({ table, rowId: previous.id });
      }
    }
  }
  return { rows: rows as RowsByTable, removedRows };
}

/** Returns the rows that were written or removed since `previousTables`. */
export function listChangedRows(tables: Tables, previousTables: Tables): RowReference[] {
  const { rows, removedRows } = getRowUpdates(tables, previousTables);
  const writtenRows = TABLE_NAMES.flatMap((table) =>
    rows[table].map(({ id }) => ({ table, rowId: id })),
  );
  return removedRows.concat(writtenRows);
}

export function countRowUpdates({ rows, removedRows = [] }: RowUpdates): number {
  return sumBy(TABLE_NAMES, (table) => rows[table].length) + removedRows.length;
}
