import { isEqual } from "es-toolkit";

import { WRITABLE_FIELDS } from "@/api/row-defaults.generated";
import type { Tables } from "@/domain/tables/rows";

import type { RowChange } from "./changes";

type RowValues = { updatedAt: string; [field: string]: unknown };

/** A change with its row as the action left it. */
export type SavedChange = RowChange & { savedRow: RowValues | undefined };

/** `tables` is the data from directly after `changes` were applied. */
export function addSavedRows(tables: Tables, changes: RowChange[]): SavedChange[] {
  return changes.map((change) => ({ ...change, savedRow: findRow(tables, change) }));
}

/** Returns whether undoing `changes` would overwrite an edit that `tables` has received since. */
export function hasLaterEdit(tables: Tables, changes: SavedChange[]): boolean {
  return changes.some((change) => isEditedAgain(change, findRow(tables, change)));
}

function isEditedAgain(change: SavedChange, row: RowValues | undefined): boolean {
  const { savedRow } = change;
  if (!isActive(savedRow) || !isActive(row)) {
    return isActive(savedRow) !== isActive(row);
  }
  // The values that the server adds to a change arrive with the `updatedAt` of that change.
  return (
    row.updatedAt > savedRow.updatedAt &&
    listUndoneFields(change).some((field) => !isEqual(row[field], savedRow[field]))
  );
}

/** Undoing a create deletes its row, and with it an edit of any field. */
function listUndoneFields({ kind, table, fields }: RowChange): string[] {
  return kind === "create" ? WRITABLE_FIELDS[table] : Object.keys(fields);
}

function findRow(tables: Tables, { table, rowId }: RowChange): RowValues | undefined {
  return tables[table].get(rowId);
}

function isActive(row: RowValues | undefined): row is RowValues {
  return row !== undefined && !row.deletedAt;
}
