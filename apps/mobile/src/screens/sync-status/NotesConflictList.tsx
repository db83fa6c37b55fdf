import type { ReactElement, ReactNode } from "react";

import { LinkRow } from "@/components/lists/LinkRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import type { NotesTableName } from "@/domain/changes/notes";
import { listConflictedRows, NOTES_TABLE_NAMES } from "@/domain/changes/notes-conflicts";
import { getRowName } from "@/domain/tables/row-name";
import { useNotesConflictCount } from "@/features/sync/use-notes-conflict-count";
import { useTranslate } from "@/i18n";

import { TABLE_ICONS } from "./table-icons";

const PATHS = {
  tasks: "/task",
  events: "/event",
  contacts: "/contact",
  diaryEntries: "/diary-entry",
} as const;

export function NotesConflictList(): ReactElement | null {
  const translate = useTranslate();
  if (useNotesConflictCount() === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={translate("notesConflicts.section")} />
      {NOTES_TABLE_NAMES.map((table) => (
        <ConflictedRows key={table} table={table} />
      ))}
    </>
  );
}

function ConflictedRows({ table }: { table: NotesTableName }): ReactNode {
  const translate = useTranslate();
  const userId = useCurrentUser().id;
  const rows = useTableSelector((tables) => listConflictedRows(tables, table, userId));
  return rows.map((row) => (
    <LinkRow
      key={row.id}
      href={`${PATHS[table]}/${row.id}`}
      icon={TABLE_ICONS[table]}
      title={getRowName(row) ?? translate(`sync.tables.${table}`)}
    />
  ));
}
