import type { ReactElement, ReactNode } from "react";

import { LinkRow } from "@/components/lists/LinkRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { useCurrentUser, useTableSelector } from "@/data/hooks/rows";
import type { NotesTableName } from "@/domain/changes/notes";
import { listConflictedRows, NOTES_TABLE_NAMES } from "@/domain/changes/notes-conflicts";
import { getRowName } from "@/domain/tables/row-name";
import { useNotesConflictCount } from "@/features/sync/use-notes-conflict-count";
import { useTranslate } from "@/i18n";

const LINKS = {
  tasks: { path: "/task", icon: "checkmark-circle-outline" },
  events: { path: "/event", icon: "calendar-outline" },
  contacts: { path: "/contact", icon: "person-outline" },
  diaryEntries: { path: "/diary-entry", icon: "time-outline" },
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
      href={`${LINKS[table].path}/${row.id}`}
      icon={LINKS[table].icon}
      title={getRowName(row) ?? translate(`sync.tables.${table}`)}
    />
  ));
}
