import type { ReactElement } from "react";
import {
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
  useWatch,
} from "react-hook-form";

import type { NotesRow, NotesTableName } from "@/domain/changes/notes";
import { NotesConflicts } from "@/features/sync/NotesConflicts";

type FormNotesConflictsProps<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, string>;
  table: NotesTableName;
  row: NotesRow;
};

/**
 * A resolution is saved at once, with the input's unsaved text. The form must then load the row
 * again, so its `key` includes the number of `conflictingNotes`.
 */
export function FormNotesConflicts<Values extends FieldValues>({
  form,
  name,
  ...rowProps
}: FormNotesConflictsProps<Values>): ReactElement {
  const text: string = useWatch({ control: form.control, name });
  return (
    <NotesConflicts {...rowProps} currentText={text} onReplaceText={() => form.resetField(name)} />
  );
}
