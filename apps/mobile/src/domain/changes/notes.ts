// An edit of notes names the text that it started from. If the server's text differs, the edits
// were concurrent, and the server keeps the losing one in `conflictingNotes`.
import { str as getCrc32 } from "crc-32";

import type { Row, Tables } from "@/domain/tables/rows";

import type { RowChange } from "./changes";

export const NOTES_FIELDS = {
  tasks: "notes",
  events: "notes",
  contacts: "notes",
  diaryEntries: "note",
} as const;

export type NotesTableName = keyof typeof NOTES_FIELDS;
export type NotesRow = Row<NotesTableName>;

export function hashNotes(text: string): number {
  return getCrc32(text) >>> 0;
}

export function getNotes(row: NotesRow): string {
  return "notes" in row ? row.notes : row.note;
}

function findNotes(fields: Record<string, unknown> = {}): string | undefined {
  const text = fields.notes ?? fields.note;
  return typeof text === "string" ? text : undefined;
}

export function withNotesBase(change: RowChange, baseText: string | undefined): RowChange {
  const { kind, fields } = change;
  if (kind !== "update" || baseText === undefined || findNotes(fields) === undefined) {
    return change;
  }
  const baseNotesHash = fields.baseNotesHash ?? hashNotes(baseText);
  return { ...change, fields: { ...fields, baseNotesHash } };
}

/** Sets the base of each notes edit. An input needs this, since a pull may change its row. */
export function setNotesBase(changes: RowChange[], baseText: string): RowChange[] {
  return changes.map((change) => withNotesBase(change, baseText));
}

/** Gives each notes edit without a base the text that its row has before it. */
export function addNotesBases(tables: Tables, changes: RowChange[]): RowChange[] {
  const textsByRowId = new Map<string, string | undefined>();
  return changes.map((change) => {
    const { table, rowId, fields } = change;
    const baseText = textsByRowId.get(rowId) ?? findNotes(tables[table].get(rowId));
    textsByRowId.set(rowId, findNotes(fields) ?? baseText);
    return withNotesBase(change, baseText);
  });
}
