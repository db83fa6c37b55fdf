import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/buttons/Chip";
import { ChipRow } from "@/components/buttons/ChipRow";
import { FormTextField } from "@/components/inputs/FormTextField";
import { ListRow } from "@/components/lists/ListRow";
import { SectionHeader } from "@/components/lists/SectionHeader";
import { IconCircle } from "@/components/primitives/IconCircle";
import { MAX_NOTES_LENGTH } from "@/domain/tables/field-limits";
import type { DiaryEntry } from "@/domain/tables/rows";
import { describeAutomaticEntry, RATINGS, SOURCE_ICONS } from "@/features/diary/entry-appearance";
import { RejectionNotice } from "@/features/errors/RejectionNotice";
import { FormNotesConflicts } from "@/features/forms/FormNotesConflicts";
import { type RowFormHandlers, RowFormScreen } from "@/features/forms/RowFormScreen";
import { useTranslate } from "@/i18n";
import { sizes, spacing } from "@/theme";

import type { EntryValues } from "./entry-values";
import { EntryTaskField } from "./EntryTaskField";
import { EntryTimeFields } from "./EntryTimeFields";

type EntryFormProps = RowFormHandlers<EntryValues> & {
  entry?: DiaryEntry;
  initialValues: EntryValues;
};

export function EntryForm({ entry, initialValues, ...handlers }: EntryFormProps): ReactElement {
  const translate = useTranslate();
  const form = useForm({ defaultValues: initialValues, mode: "onChange" });
  const { control } = form;

  return (
    <RowFormScreen
      {...handlers}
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
      <EntryTaskField control={control} entry={entry} />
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
  note: { paddingTop: spacing.lg, paddingHorizontal: spacing.screen },
});
