import { groupBy, isEqual } from "es-toolkit";

import { getRowKey, type PendingChange, type RowReference } from "@/data/queue/pending-change";
import { applyChangeToRow } from "@/domain/changes/apply-changes";
import type { ChangeAuthor } from "@/domain/changes/row-defaults";
import type { Row, RowMap, TableName, Tables } from "@/domain/tables/rows";

type OverlayInput = {
  serverTables: Tables;
  queue: readonly PendingChange[];
  author: ChangeAuthor;
};

/**
 * Recomputes each of `staleRows` as its server row with its queued changes applied. A row whose
 * content is unchanged keeps its identity, and so does a table without a changed row.
 */
export function refreshRows(
  tables: Tables,
  staleRows: readonly RowReference[],
  { serverTables, queue, author }: OverlayInput,
): Tables {
  const changesByRowKey = groupBy(queue, getRowKey);
  let nextTables = tables;
  for (const [table, references] of Object.entries(groupBy(staleRows, (row) => row.table))) {
    const rows: RowMap<Row> = tables[table as TableName];
    const changedRows: Row[] = [];
    const removedIds: string[] = [];
    for (const reference of references) {
      let row: Row | undefined = serverTables[reference.table].get(reference.rowId);
      for (const change of changesByRowKey[getRowKey(reference)] ?? []) {
        row = applyChangeToRow(
          row,
          { ...change, fields: { ...change.fields, ...change.recovery } },
          author,
        );
      }
      if (isEqual(row, rows.get(reference.rowId))) {
        continue;
      }
      if (row) {
        changedRows.push(row);
      } else {
        removedIds.push(reference.rowId);
      }
    }
    const nextRows = rows.withRows(changedRows, removedIds);
    if (nextRows !== rows) {
      nextTables = { ...nextTables, [table]: nextRows };
    }
  }
  return nextTables;
}
