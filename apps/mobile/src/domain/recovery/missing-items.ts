import { getRowName } from "@/domain/tables/row-name";
import type { FileVersion, Row, TableName } from "@/domain/tables/rows";

import { type Comparison, isOwnRow } from "./lost-rows";

/** A row that the restored server lacks and that this device cannot send back. */
export type MissingItem = {
  table: "tasks" | "comments" | "fileVersions" | "teams" | "teamMembers";
  id: string;
  name: string;
  version?: number;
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
    ...missingVersions.map(({ id, fileId, version }): MissingItem => {
      const name = comparison.formerTables.files.get(fileId)?.name ?? "";
      return { table: "fileVersions", id, name, version };
    }),
    ...listLostRows(comparison, "teams").map(({ id, name }): MissingItem => ({
      table: "teams",
      id,
      name,
    })),
    ...listLostRows(comparison, "teamMembers").map(({ id, invitedEmail }): MissingItem => ({
      table: "teamMembers",
      id,
      name: invitedEmail,
    })),
    ...teammateItems,
  ];
}
