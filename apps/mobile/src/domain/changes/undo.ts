import { mapValues } from "es-toolkit";

import type { Tables } from "@/domain/tables/rows";

import type { RowChange } from "./changes";
import { invertEventFields } from "./event-undo";

/** Returns the changes that undo `changes`. `tables` is the data from before they were applied. */
export function invertChanges(tables: Tables, changes: RowChange[]): RowChange[] {
  return changes.flatMap((change) => invertChange(tables, changes, change) ?? []).reverse();
}

function invertChange(
  tables: Tables,
  changes: RowChange[],
  change: RowChange,
): RowChange | undefined {
  if (change.kind === "create") {
    return { ...change, kind: "delete", fields: {} };
  }
  if (change.kind === "delete") {
    return { ...change, kind: "update", fields: { deletedAt: null } };
  }
  if (change.table === "events") {
    // The edit of a row that the action split off may have been merged into concurrent rows too.
    const create = changes.find(({ kind, rowId }) => kind === "create" && rowId === change.rowId);
    const event = tables.events.get(change.rowId) ?? create?.fields;
    return event && { ...change, fields: invertEventFields(event, change.fields) };
  }
  const row: Record<string, unknown> | undefined = tables[change.table].get(change.rowId);
  if (row === undefined) {
    return undefined;
  }
  if (change.fields.deletedAt === null && row.deletedAt !== null) {
    return { ...change, kind: "delete", fields: {} };
  }
  return { ...change, fields: mapValues(change.fields, (_, field) => row[field]) };
}
