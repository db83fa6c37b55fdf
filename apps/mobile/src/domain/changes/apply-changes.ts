import { groupBy, union } from "es-toolkit";

import type { Row, RowMap, TableName, Tables } from "@/domain/tables/rows";
import { formatInstant } from "@/lib/time";

import type { ActionContext, CreatableTableName, RowChange } from "./changes";
import { hashNotes } from "./notes";
import { applyExclusions, type OccurrenceExclusions } from "./occurrence-exclusions";
import { type ChangeAuthor, getRowDefaults } from "./row-defaults";

/** Returns `row` after `change`. If `row` is undefined, so is the result, except for a create. */
export function applyChangeToRow(
  row: Row | undefined,
  change: RowChange & { updatedAt: string },
  author: ChangeAuthor,
): Row | undefined {
  const { kind, table, rowId, fields, updatedAt } = change;
  if (row === undefined) {
    if (kind !== "create") {
      return undefined;
    }
    const defaults = getRowDefaults(author, updatedAt)[table as CreatableTableName];
    return { ...defaults, id: rowId, ...fields, updatedAt } as Row;
  }
  if (kind === "delete" && "deletedAt" in row) {
    return { ...row, deletedAt: row.deletedAt ?? updatedAt, updatedAt };
  }
  const { base, baseNotesHash, dismissedNotesHash, occurrenceExclusions, ...values } = fields;
  const nextRow = { ...row, ...values, updatedAt };
  if (occurrenceExclusions && "excludedOccurrenceStarts" in nextRow) {
    nextRow.excludedOccurrenceStarts = applyExclusions(
      nextRow.excludedOccurrenceStarts,
      occurrenceExclusions as OccurrenceExclusions,
    );
  }
  if ("conflictingNotes" in row && "conflictingNotes" in nextRow) {
    nextRow.conflictingNotes = union(row.conflictingNotes, nextRow.conflictingNotes).filter(
      (text) => hashNotes(text) !== dismissedNotesHash,
    );
  }
  if ("status" in values && "wasUnanswered" in row && "wasUnanswered" in nextRow) {
    // The server derives this field, but reopening reads it before the completion has synced.
    const isUnanswered = row.status === "assigned" || row.wasUnanswered;
    nextRow.wasUnanswered = isUnanswered && nextRow.status === "done" && row.ownerId === author.id;
  }
  return nextRow;
}

/** Returns the tables as they would be after `changes`. */
export function applyChanges(context: ActionContext, changes: RowChange[]): Tables {
  const updatedAt = formatInstant(context.nowMs);
  let tables = context.tables;
  for (const [table, tableChanges] of Object.entries(groupBy(changes, (change) => change.table))) {
    const rows: RowMap<Row> = tables[table as TableName];
    const changedRows = new Map<string, Row>();
    for (const change of tableChanges) {
      const previous = changedRows.get(change.rowId) ?? rows.get(change.rowId);
      const row = applyChangeToRow(previous, { ...change, updatedAt }, context.user);
      if (row) {
        changedRows.set(row.id, row);
      }
    }
    tables = { ...tables, [table]: rows.withRows(Array.from(changedRows.values())) };
  }
  return tables;
}
