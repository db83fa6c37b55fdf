// After a server restore, a device compares its `formerTables` with the restored `serverTables`.
import { isEqual, isSubset, omit, pick, pickBy, sortBy } from "es-toolkit";

import { WRITABLE_FIELDS } from "@/api/row-defaults.generated";
import type { RowChange } from "@/domain/changes/changes";
import type { Row, Schemas, TableName, Tables, Task } from "@/domain/tables/rows";

import { sortByReferences } from "./sort-by-references";

export type Comparison = { formerTables: Tables; serverTables: Tables; userId: string };

/** Writes a row as the device last pulled it. `updatedAt` is the row's, so later edits still win. */
export type RecoveryChange = RowChange & { updatedAt: string; recovery: Schemas["Recovery"] };

type RowFields = Record<string, unknown>;
type RecoveredTableName = (typeof RECOVERED_TABLES)[number];

const RECOVERED_TABLES = [
  "users",
  "contexts",
  "contacts",
  "tasks",
  "events",
  "diaryEntries",
  "taskReminders",
  "comments",
  "files",
  "fileLinks",
] as const;
const ASSIGNEE_FIELDS = ["status", "percentDone", "completedAt"];
/** The server derives these for any other change. */
const DERIVED_FIELDS = ["createdAt", "taskTitle"] as const;

export function isOwnRow(
  { serverTables, userId }: Comparison,
  table: TableName,
  row: RowFields,
): boolean {
  // The link to a lost file is created by that file's upload.
  const ownerId =
    table === "fileLinks"
      ? serverTables.files.get(String(row.fileId))?.ownerId
      : (row.ownerId ?? row.authorId ?? row.id);
  // The server reads the events of a subscription again by itself.
  return ownerId === userId && !row.subscriptionId;
}

/** Returns a change with all writable fields for each row that differs, in an order that applies. */
export function listRecoveryChanges(comparison: Comparison): RecoveryChange[] {
  const { formerTables, serverTables } = comparison;
  const changes = RECOVERED_TABLES.flatMap((table) =>
    formerTables[table]
      .values()
      .filter((row) => !isEqual(row, serverTables[table].get(row.id)))
      .flatMap((row) => buildChange(comparison, table, row) ?? []),
  );
  // Updates come first, since they free open tasks. Among them deletions are last, since they
  // cascade to the rows that have not moved away yet.
  return sortByReferences(
    sortBy(changes, [({ kind }) => kind === "create", ({ fields }) => Boolean(fields.deletedAt)]),
  );
}

/** Removes from `change` the values that `serverRow` has, and `newerFields`, which would lose. */
export function omitStoredFields<Change extends RecoveryChange>(
  change: Change,
  serverRow: RowFields = { deletedAt: null },
  newerFields: string[] = [],
): Change {
  const fields = pickBy(
    change.fields,
    (value, name) => !hasValue(serverRow, name, value) && !newerFields.includes(name),
  );
  return { ...change, fields };
}

function hasValue(serverRow: RowFields, name: string, value: unknown): boolean {
  // A change adds to `conflictingNotes` instead of replacing them.
  return name === "conflictingNotes"
    ? isSubset((serverRow[name] ?? []) as string[], value as string[])
    : isEqual(value, serverRow[name]);
}

function buildChange(
  comparison: Comparison,
  table: RecoveredTableName,
  row: Row<RecoveredTableName>,
): RecoveryChange | undefined {
  const isLost = !comparison.serverTables[table].has(row.id);
  const isOwn = isOwnRow(comparison, table, row);
  const values = unlinkLostTask(comparison, row);
  // A file needs its content, and only a task can be restored from Trash.
  const isCreatable = isOwn && table !== "files" && (table === "tasks" || !values.deletedAt);
  if (isLost ? !isCreatable : !isOwn && table !== "tasks") {
    return undefined;
  }
  return {
    kind: isLost ? "create" : "update",
    table,
    rowId: row.id,
    fields: pick(omit(values, DERIVED_FIELDS), isOwn ? WRITABLE_FIELDS[table] : ASSIGNEE_FIELDS),
    updatedAt: row.updatedAt,
    recovery: pick(values, DERIVED_FIELDS) as Schemas["Recovery"],
  };
}

/** Clears an optional reference to a teammate's lost task, for which the server would reject `row`. */
function unlinkLostTask(comparison: Comparison, row: Row): RowFields {
  if ("timerTaskId" in row && findLostAssignedTask(comparison, row.timerTaskId)) {
    return { ...row, timerTaskId: null };
  }
  if ("taskId" in row && !("start" in row) && "reminderAt" in row) {
    return findLostAssignedTask(comparison, row.taskId) ? { ...row, taskId: null } : row;
  }
  const task = "start" in row && findLostAssignedTask(comparison, row.taskId);
  return task ? { ...row, taskId: null, taskTitle: task.title } : row;
}

function findLostAssignedTask(
  { formerTables, serverTables, userId }: Comparison,
  taskId: string | null,
): Task | undefined {
  const task = taskId === null ? undefined : formerTables.tasks.get(taskId);
  return task && task.ownerId !== userId && !serverTables.tasks.has(task.id) ? task : undefined;
}
