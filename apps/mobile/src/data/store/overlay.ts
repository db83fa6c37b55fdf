import { groupBy, isEqual } from "es-toolkit";

import { applyChangeToRow } from "@/domain/apply-changes";
import type { ChangeAuthor } from "@/domain/row-defaults";
import type { Row, TableName, Tables } from "@/domain/rows";

import { getRowKey, type PendingChange, type RowReference } from "./pending-change";
import type { ServerRows } from "./server-rows";

type OverlayInput = {
  serverRows: ServerRows;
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
  { serverRows, queue, author }: OverlayInput,
): Tables {
  const changesByRowKey = groupBy(queue, getRowKey);
  const changedTables: Partial<Record<TableName, Map<string, Row>>> = {};

  for (const reference of staleRows) {
    const { table, rowId } = reference;
    let row = serverRows.getRow(reference);
    for (const change of changesByRowKey[getRowKey(reference)] ?? []) {
      row = applyChangeToRow(row, change, author);
    }
    if (isEqual(row, tables[table].get(rowId))) {
      continue;
    }
    changedTables[table] ??= new Map<string, Row>(tables[table]);
    if (row) {
      changedTables[table].set(rowId, row);
    } else {
      changedTables[table].delete(rowId);
    }
  }

  const hasChanges = Object.keys(changedTables).length > 0;
  return hasChanges ? ({ ...tables, ...changedTables } as Tables) : tables;
}
