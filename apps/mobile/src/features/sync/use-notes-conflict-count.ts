import { sumBy } from "es-toolkit";

import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import { listConflictedRows, NOTES_TABLE_NAMES } from "@/domain/changes/notes-conflicts";

export function useNotesConflictCount(): number {
  const userId = useCurrentUser().id;
  return useTableSelector((tables) =>
    sumBy(NOTES_TABLE_NAMES, (table) => listConflictedRows(tables, table, userId).length),
  );
}
