import { type ReactElement, useState } from "react";
import { useForm } from "react-hook-form";

import { Button } from "@/components/ui/Button";
import { FormScreen } from "@/components/ui/FormScreen";
import { FormTextField } from "@/components/ui/FormTextField";
import { useDiscardGuard } from "@/components/ui/use-discard-guard";
import { MAX_CONTACT_DETAIL_LENGTH } from "@/domain/contacts/actions";
import { MAX_CONTACT_NAME_LENGTH } from "@/domain/contacts/contact-list";
import type { Contact } from "@/domain/rows";
import { MAX_NOTES_LENGTH } from "@/domain/tasks/edit";
import { useTranslate } from "@/i18n";

import { getContactDraft, getFormValues } from "./contact-form-values";
import { DetailFields } from "./DetailFields";
import { useContactActions } from "./use-contact-actions";

/** Edits `contact`, or creates a contact if none is given. */
export function ContactForm({ contact }: { contact?: Contact }): ReactElement {
  const translate = useTranslate();
  const [original] = useState(contact);
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useForm({ defaultValues: getFormValues(original) });
  const { allowLeaving } = useDiscardGuard(isDirty);
  const { saveContact, confirmDelete } = useContactActions(allowLeaving);
  const submitForm = handleSubmit((values) => saveContact(getContactDraft(values), original));

  return (
    <FormScreen
      title={translate(original ? "contacts.editTitle" : "contacts.newTitle")}
      actions={
        <Button
          variant="plain"
          size="small"
          label={translate("common.save")}
          disabled={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={translate("contacts.name")}
        rules={{ validate: (name) => name.trim() !== "" || translate("contacts.nameRequired") }}
        maxLength={MAX_CONTACT_NAME_LENGTH}
        autoFocus={!original}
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
      {original && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={translate("contacts.delete")}
          onPress={() => confirmDelete(original)}
        />
      )}
    </FormScreen>
  );
}
