import type { Schemas, Tables, User } from "@/domain/tables/rows";

type Payloads = {
  users: Schemas["UserPayload"];
  tasks: Schemas["TaskPayload"];
  contexts: Schemas["ContextPayload"];
  events: Schemas["EventPayload"];
  contacts: Schemas["ContactPayload"];
  diaryEntries: Schemas["DiaryEntryPayload"];
  taskReminders: Schemas["TaskReminderPayload"];
  comments: Schemas["CommentPayload"];
  messages: Schemas["MessagePayload"];
  files: Schemas["FilePayload"];
  fileLinks: Schemas["FileLinkPayload"];
  calendarSubscriptions: Schemas["CalendarSubscriptionPayload"];
};

/** The fields of each table that have no default. */
export type RequiredFields = {
  tasks: { title: string };
  contexts: { name: string };
  events: { title: string; start: string; end: string };
  contacts: { name: string };
  diaryEntries: { start: string; end: string };
  taskReminders: { taskId: string; reminderAt: string };
  comments: { taskId: string; body: string };
  fileLinks: { fileId: string; taskId: string };
};

type WritableTableName = keyof Payloads;
export type CreatableTableName = keyof RequiredFields;
export type Fields<Name extends WritableTableName> = Omit<Payloads[Name], "updatedAt">;

/** One write to one row. `fields` contains only the changed fields. */
export type RowChange = {
  kind: "create" | "update" | "delete";
  table: WritableTableName;
  rowId: string;
  fields: Record<string, unknown>;
};

export type ActionContext = {
  tables: Tables;
  user: User;
  /** The current time, corrected by the server's clock. */
  nowMs: number;
  createId: () => string;
};

/** A user action, as a pure function from `context` to the changes that it writes. */
export type Action = (context: ActionContext) => RowChange[];

export function createRow<Name extends CreatableTableName>(
  table: Name,
  rowId: string,
  fields: Fields<Name> & RequiredFields[Name],
): RowChange {
  return { kind: "create", table, rowId, fields };
}

export function updateRow<Name extends WritableTableName>(
  table: Name,
  rowId: string,
  fields: Fields<Name>,
): RowChange {
  return { kind: "update", table, rowId, fields };
}

export function deleteRow(table: CreatableTableName | "files", rowId: string): RowChange {
  return { kind: "delete", table, rowId, fields: {} };
}
