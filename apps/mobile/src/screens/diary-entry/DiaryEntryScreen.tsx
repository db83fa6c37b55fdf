import { type ReactElement, useState } from "react";

import { useRow } from "@/data/hooks/rows";
import { setNotesBase } from "@/domain/changes/notes";
import { deleteEntry, editEntry } from "@/domain/diary/entry-actions";
import type { DiaryEntry } from "@/domain/tables/rows";
import { useRunAction } from "@/features/actions/use-run-action";
import { MissingRowScreen } from "@/features/forms/MissingRowScreen";
import { useTranslate } from "@/i18n";

import { type EntryValues, getEditedFields, getEntryValues } from "./entry-values";
import { EntryForm } from "./EntryForm";

export function DiaryEntryScreen({ entryId }: { entryId: string }): ReactElement {
  const entry = useRow("diaryEntries", entryId);
  return entry ? (
    <ExistingEntryForm key={entry.conflictingNotes.length} entry={entry} />
  ) : (
    <MissingRowScreen />
  );
}

function ExistingEntryForm({ entry }: { entry: DiaryEntry }): ReactElement {
  const translate = useTranslate();
  const runAction = useRunAction();
  const [initialValues] = useState(() => getEntryValues(entry));

  async function saveEntry(values: EntryValues): Promise<boolean> {
    const fields = getEditedFields(initialValues, values);
    return (
      (await runAction(() => setNotesBase(editEntry(entry.id, fields), initialValues.note))) !==
      null
    );
  }

  async function removeEntry(): Promise<boolean> {
    const undoMessage = translate("diary.form.deleted");
    return (await runAction(() => deleteEntry(entry.id), { undoMessage })) !== null;
  }

  return (
    <EntryForm
      entry={entry}
      initialValues={initialValues}
      onSave={saveEntry}
      onDelete={removeEntry}
    />
  );
}
