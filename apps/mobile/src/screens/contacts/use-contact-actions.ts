import { router } from "expo-router";

import { useDialog } from "@/components/ui/use-dialog";
import {
  type ContactDraft,
  createContact,
  deleteContact,
  editContact,
} from "@/domain/contacts/actions";
import type { Contact } from "@/domain/rows";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTranslate } from "@/i18n";
import { navigateBack } from "@/lib/navigation";

type ContactActions = {
  /** `original` is the contact as it was when the form opened; without it, one is created. */
  saveContact: (draft: ContactDraft, original?: Contact) => Promise<void>;
  confirmDelete: (contact: Contact) => Promise<void>;
};

/** Each action leaves the form once its change is queued, after calling `allowLeaving`. */
export function useContactActions(allowLeaving: () => void): ContactActions {
  const translate = useTranslate();
  const dialog = useDialog();
  const runAction = useRunAction();

  async function saveContact(draft: ContactDraft, original?: Contact): Promise<void> {
    const changes = await runAction((context) =>
      original ? editContact(original, draft) : createContact(context, draft),
    );
    if (!changes) return;
    allowLeaving();
    const [change] = changes;
    if (change?.kind === "create") router.replace(`/contact/${change.rowId}`);
    else navigateBack();
  }

  async function confirmDelete({ id, name }: Contact): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: translate("contacts.deleteTitle", { name }),
      message: translate("contacts.deleteMessage"),
      confirmLabel: translate("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed || !(await runAction(() => deleteContact(id)))) return;
    allowLeaving();
    router.dismissTo("/contacts");
  }

  return { saveContact, confirmDelete };
}
