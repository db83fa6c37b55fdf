import { compact } from "es-toolkit";

import { getRowName } from "@/domain/tables/row-name";
import type { FileVersion, Row, TableName, Tables } from "@/domain/tables/rows";

import { type Comparison, isOwnRow } from "./lost-rows";

/** A row that the restored server lacks and that this device cannot send back. */
export type MissingItem = {
  table:
    | "tasks"
    | "comments"
    | "sharedTimeEntries"
    | "fileVersions"
    | "teams"
    | "teamMembers"
    | "calendarSubscriptions";
  id: string;
  name: string;
  fileVersion?: FileVersion;
};

export function listLostRows<Name extends TableName>(
  { formerTables, serverTables }: Comparison,
  table: Name,
): Row<Name>[] {
  return formerTables[table].values().filter(({ id }) => !serverTables[table].has(id));
}

/** `missingVersions` are the lost file versions whose content is not on this device. */
export function listMissingItems(
  comparison: Comparison,
  missingVersions: FileVersion[],
): MissingItem[] {
  const teammateItems = (["tasks", "comments"] as const).flatMap((table) =>
    listLostRows(comparison, table)
      .filter((row) => row.deletedAt === null && !isOwnRow(comparison, table, row))
      .map((row) => ({ table, id: row.id, name: getRowName(row) ?? "" })),
  );
  return [
    ...missingVersions.map((fileVersion): MissingItem => {
      const name = comparison.formerTables.files.get(fileVersion.fileId)?.name ?? "";
      return { table: "fileVersions", id: fileVersion.id, name, fileVersion };
    }),
    ...(["calendarSubscriptions", "teams"] as const).flatMap((table) =>
      listLostRows(comparison, table).map(({ id, name }) => ({ table, id, name })),
    ),
    ...listLostRows(comparison, "teamMembers").map(({ id, invitedEmail }): MissingItem => ({
      table: "teamMembers",
      id,
      name: invitedEmail,
    })),
    ...teammateItems,
    ...listLostRows(comparison, "sharedTimeEntries").map((entry): MissingItem => {
      const task = comparison.formerTables.tasks.get(entry.taskId ?? "");
      const name = compact([task?.title ?? entry.taskTitle, entry.personName]).join(" · ");
      return { table: "sharedTimeEntries", id: entry.id, name };
    }),
  ];
}

/** Returns whether another device has sent `item` back. An upload gives a version a new id. */
export function isRecovered(tables: Tables, { table, id, fileVersion }: MissingItem): boolean {
  if (!fileVersion) {
    return tables[table].has(id);
  }
  return tables.fileVersions
    .values()
    .some(
      ({ fileId, sizeBytes }) =>
        fileId === fileVersion.fileId && sizeBytes === fileVersion.sizeBytes,
    );
}
