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

export function findNotesHash(fields: Record<string, unknown>): number | undefined {
  const text = findNotes(fields);
  return text === undefined ? undefined : hashNotes(text);
}

/** Returns `change` itself unless it is an edit of notes that has no base yet. */
export function withNotesBase<Change extends RowChange>(
  change: Change,
  baseText: string | undefined,
): Change {
  const { kind, fields } = change;
  const isNotesEdit = kind === "update" && findNotes(fields) !== undefined;
  if (!isNotesEdit || baseText === undefined || fields.baseNotesHash !== undefined) {
    return change;
  }
  return { ...change, fields: { ...fields, baseNotesHash: hashNotes(baseText) } };
}

/** Sets the base of each notes edit. An input needs this, since a pull may change its row. */
export function setNotesBase(changes: RowChange[], baseText: string): RowChange[] {
  return changes.map((change) => withNotesBase(change, baseText));
}

/** Gives each notes edit without a base the text that its row has before it. */
export function addNotesBases<Change extends RowChange>(
  tables: Tables,
  changes: readonly Change[],
): Change[] {
  const textsByRowId = new Map<string, string | undefined>();
  return changes.map((change) => {
    const { table, rowId, fields } = change;
    const baseText = textsByRowId.get(rowId) ?? findNotes(tables[table].get(rowId));
    textsByRowId.set(rowId, findNotes(fields) ?? baseText);
    return withNotesBase(change, baseText);
  });
}
