import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { useDialog } from "@/components/dialogs/use-dialog";
import { useRow } from "@/data/hooks/rows";
import { deleteContact, editContact } from "@/domain/contacts/actions";
import type { Contact } from "@/domain/tables/rows";
import { useRunAction } from "@/features/actions/use-run-action";
import { MissingRowScreen } from "@/features/forms/MissingRowScreen";
import { useTranslate } from "@/i18n";
import { navigateBack } from "@/platform/navigation";

import { ContactForm } from "./ContactForm";

export function EditContactScreen({ contactId }: { contactId: string }): ReactElement {
  const translate = useTranslate();
  const dialog = useDialog();
  const runAction = useRunAction();
  const contact = useRow("contacts", contactId);
  const [original] = useState(contact);

  async function confirmDelete({ id, name }: Contact): Promise<boolean> {
    const isConfirmed = await dialog.confirm({
      title: translate("contacts.deleteTitle", { name }),
      message: translate("contacts.deleteMessage"),
      confirmLabel: translate("common.delete"),
      isDestructive: true,
    });
    return isConfirmed && (await runAction(() => deleteContact(id))) !== null;
  }

  if (!original) {
    return <MissingRowScreen />;
  }
  return (
    <ContactForm
      title={translate("contacts.editTitle")}
      initialDraft={original}
      isRowDeleted={contact?.deletedAt !== null}
      onSave={async (draft) => (await runAction(() => editContact(original, draft))) !== null}
      onDelete={() => confirmDelete(original)}
      // A deletion also closes the contact's own screen, from which this one was opened.
      onClose={(outcome) => (outcome === "deleted" ? router.dismiss(2) : navigateBack())}
    />
  );
}
