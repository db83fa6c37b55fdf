import type { ComponentProps, ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { FormTextField } from "@/components/inputs/FormTextField";
import type { ContactDraft } from "@/domain/contacts/actions";
import {
  MAX_CONTACT_DETAIL_LENGTH,
  MAX_CONTACT_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from "@/domain/tables/field-limits";
import { RowFormScreen } from "@/features/forms/RowFormScreen";
import { useTranslate } from "@/i18n";
import type { AddressBookEntry } from "@/platform/address-book/types";
import { spacing } from "@/theme";

import { AddressBookButton } from "./AddressBookButton";
import { getContactDraft, getEntryValues, getFormValues } from "./contact-form-values";
import { DetailFields } from "./DetailFields";

type ContactFormProps = Pick<
  ComponentProps<typeof RowFormScreen>,
  "title" | "isRowDeleted" | "onDelete" | "onClose"
> & {
  initialDraft?: ContactDraft;
  onSave: (draft: ContactDraft) => Promise<boolean>;
};

export function ContactForm({
  initialDraft,
  onSave,
  ...screenProps
}: ContactFormProps): ReactElement {
  const translate = useTranslate();
  const form = useForm({ defaultValues: getFormValues(initialDraft) });
  const { control } = form;

  function fillForm(entry: AddressBookEntry): void {
    form.reset(getEntryValues(entry, form.getValues("notes")), { keepDefaultValues: true });
  }

  return (
    <RowFormScreen
      {...screenProps}
      form={form}
      deleteLabel={translate("contacts.delete")}
      onSave={(values) => onSave(getContactDraft(values))}
    >
      <View style={styles.fields}>
        {!initialDraft && <AddressBookButton onSelect={fillForm} />}
        <FormTextField
          control={control}
          name="name"
          label={translate("contacts.name")}
          rules={{ validate: (name) => name.trim() !== "" || translate("common.nameRequired") }}
          maxLength={MAX_CONTACT_NAME_LENGTH}
          autoFocus={!initialDraft}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="organization"
          label={translate("contacts.organization")}
          maxLength={MAX_CONTACT_DETAIL_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
        />
        <DetailFields control={control} kind="phones" />
        <DetailFields control={control} kind="emails" />
        <FormTextField
          multiline
          control={control}
          name="notes"
          label={translate("contacts.notes")}
          maxLength={MAX_NOTES_LENGTH}
        />
      </View>
    </RowFormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingHorizontal: spacing.screen },
});
