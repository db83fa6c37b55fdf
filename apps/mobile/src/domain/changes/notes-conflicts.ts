import { createRowSubset } from "@/domain/tables/row-index";
import type { RowMap, Tables } from "@/domain/tables/rows";

import { type RowChange, updateRow } from "./changes";
import { hashNotes, NOTES_FIELDS, type NotesRow, type NotesTableName } from "./notes";

export type NotesConflict = {
  table: NotesTableName;
  rowId: string;
  currentText: string;
  /** One of the row's `conflictingNotes`. */
  otherText: string;
};

export type NotesResolution = "keepBoth" | "useOther" | "dismiss";

export const NOTES_TABLE_NAMES = Object.keys(NOTES_FIELDS) as NotesTableName[];

const getConflictedRows = createRowSubset<NotesRow>((row) => row.conflictingNotes.length > 0);

/** Returns the rows of `table` whose conflicts `userId` can resolve. */
export function listConflictedRows(
  tables: Tables,
  table: NotesTableName,
  userId: string,
): NotesRow[] {
  const rows: RowMap<NotesRow> = tables[table];
  return getConflictedRows(rows).rows.filter(({ ownerId }) => ownerId === userId);
}

export function getResolvedText(
  { currentText, otherText }: NotesConflict,
  resolution: NotesResolution,
): string {
  const textsByResolution = {
    keepBoth: [currentText.trimEnd(), otherText].filter(Boolean).join("\n\n"),
    useOther: otherText,
    dismiss: currentText,
  };
  return textsByResolution[resolution];
}

export function resolveConflict(conflict: NotesConflict, resolution: NotesResolution): RowChange[] {
  const { table, rowId, otherText } = conflict;
  const text = getResolvedText(conflict, resolution);
  const fields = resolution === "dismiss" ? {} : { [NOTES_FIELDS[table]]: text };
  return [updateRow(table, rowId, { ...fields, dismissedNotesHash: hashNotes(otherText) })];
}

export function undoResolution(conflict: NotesConflict, resolution: NotesResolution): RowChange[] {
  const { table, rowId, currentText, otherText } = conflict;
  const fields = resolution === "dismiss" ? {} : { [NOTES_FIELDS[table]]: currentText };
  return [updateRow(table, rowId, { ...fields, conflictingNotes: [otherText] })];
}
