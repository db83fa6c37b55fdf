import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { useDialog } from "@/components/dialogs/use-dialog";
import { FormTextField } from "@/components/inputs/FormTextField";
import { ListRow } from "@/components/lists/ListRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { IconCircle } from "@/components/primitives/IconCircle";
import { getEntryMinutes, isImplausiblyLong } from "@/domain/diary/entries";
import { MAX_NOTES_LENGTH } from "@/domain/tables/field-limits";
import type { DiaryEntry } from "@/domain/tables/rows";
import { describeAutomaticEntry, RATINGS, SOURCE_ICONS } from "@/features/diary/entry-appearance";
import { RejectionNotice } from "@/features/errors/RejectionNotice";
import { FormNotesConflicts } from "@/features/forms/FormNotesConflicts";
import { type RowFormHandlers, RowFormScreen } from "@/features/forms/RowFormScreen";
import { useFormatters, useTranslate } from "@/i18n";
import { isSameRange } from "@/lib/time";
import { sizes, spacing } from "@/theme";

import { type EntryValues, getEntryFields } from "./entry-values";
import { EntryReferenceChips } from "./EntryReferenceChips";
import { EntryTaskField } from "./EntryTaskField";
import { EntryTimeFields } from "./EntryTimeFields";

type EntryFormProps = RowFormHandlers<EntryValues> & {
  entry?: DiaryEntry;
  initialValues: EntryValues;
};

export function EntryForm({
  entry,
  initialValues,
  onSave,
  onDelete,
}: EntryFormProps): ReactElement {
  const translate = useTranslate();
  const { formatDateTimeRange, formatDuration } = useFormatters();
  const dialog = useDialog();
  const form = useForm({ defaultValues: initialValues, mode: "onChange" });
  const { control } = form;

  /** Asks before new times are saved that are probably a mistake, such as the wrong end month. */
  async function confirmDuration(values: EntryValues): Promise<boolean> {
    const fields = getEntryFields(values);
    if (!isImplausiblyLong(fields) || (entry && isSameRange(values.range, initialValues.range))) {
      return true;
    }
    const duration = formatDuration(getEntryMinutes(fields));
    return dialog.confirm({
      title: translate("diary.form.confirmLong", { duration }),
      message: formatDateTimeRange(values.range),
      confirmLabel: translate("diary.logDuration", { duration }),
    });
  }

  return (
    <RowFormScreen
      onSave={async (values) => (await confirmDuration(values)) && onSave(values)}
      onDelete={onDelete}
      form={form}
      title={translate(entry ? "diary.form.editTitle" : "diary.form.newTitle")}
      deleteLabel={translate("diary.form.delete")}
      isRowDeleted={Boolean(entry?.deletedAt)}
    >
      {entry && <RejectionNotice table="diaryEntries" rowId={entry.id} />}
      {entry && entry.source !== "manual" && (
        <ListRow
          title={describeAutomaticEntry(entry, translate)}
          subtitle={translate("diary.form.automatic")}
          leading={<IconCircle icon={SOURCE_ICONS[entry.source]} size={sizes.chip} />}
        />
      )}
      <EntryTimeFields control={control} entry={entry} />
      <EntryTaskField form={form} />
      <EntryReferenceChips control={control} />
      <View style={styles.note}>
        <FormTextField
          control={control}
          name="note"
          label={translate("diary.form.note")}
          placeholder={translate("diary.form.notePlaceholder")}
          maxLength={MAX_NOTES_LENGTH}
          multiline
        />
      </View>
      {entry && <FormNotesConflicts form={form} name="note" table="diaryEntries" row={entry} />}
      <SectionHeader title={translate("diary.rating.title")} />
      <Controller
        control={control}
        name="rating"
        render={({ field }) => (
          <ChipRow isWrapping>
            {RATINGS.map(({ rating, labelKey, color }) => (
              <Chip
                key={rating}
                label={translate(labelKey)}
                {...(field.value === rating ? { icon: "checkmark" } : { dotColor: color })}
                isSelected={field.value === rating}
                onPress={() => field.onChange(field.value === rating ? null : rating)}
              />
            ))}
          </ChipRow>
        )}
      />
    </RowFormScreen>
  );
}

const styles = StyleSheet.create({
  note: { paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
});
