import type { components } from "@/api/schema.generated";

import type { RowMap } from "./row-map";

export type { RowMap };

export type Schemas = components["schemas"];

export type TableName = keyof Schemas["PulledRows"];
export type Row<Name extends TableName = TableName> = Schemas["PulledRows"][Name][number];

/** A table and its rows keep their identity until their content changes. */
export type Tables = { readonly [Name in TableName]: RowMap<Row<Name>> };

export type User = Row<"users">;
export type Task = Row<"tasks">;
export type Context = Row<"contexts">;
export type CalendarEvent = Row<"events">;
/** A subscription, or one of the phone's calendars. */
export type OutsideCalendar = Row<"calendarSubscriptions">;
export type Contact = Row<"contacts">;
export type DiaryEntry = Row<"diaryEntries">;
export type SharedTimeEntry = Row<"sharedTimeEntries">;
export type TaskReminder = Row<"taskReminders">;
export type TaskComment = Row<"comments">;
export type Message = Row<"messages">;
export type StoredFile = Row<"files">;
export type FileVersion = Row<"fileVersions">;
export type FileLink = Row<"fileLinks">;
export type Team = Row<"teams">;
export type TeamMember = Row<"teamMembers">;

type SoftDeletable = { id: string; deletedAt: string | null };

/** Resolves a reference. An id that is null, unknown or soft-deleted gives `undefined`. */
export function findActiveRow<Value extends SoftDeletable>(
  rows: RowMap<Value>,
  rowId: string | null | undefined,
): Value | undefined {
  const row = rowId ? rows.get(rowId) : undefined;
  return row?.deletedAt === null ? row : undefined;
}

export function listActiveRows<Value extends SoftDeletable>(rows: RowMap<Value>): Value[] {
  return rows.values().filter((row) => row.deletedAt === null);
}
