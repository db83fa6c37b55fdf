import { router } from "expo-router";
import { type ReactElement, useRef } from "react";

import { type ContactDraft, createContact } from "@/domain/contacts/actions";
import { useRunAction } from "@/features/actions/use-run-action";
import { useTranslate } from "@/i18n";

import { ContactForm } from "./ContactForm";

export function NewContactScreen(): ReactElement {
  const translate = useTranslate();
  const runAction = useRunAction();
  const createdIdRef = useRef<string>(undefined);

  async function saveContact(draft: ContactDraft): Promise<boolean> {
    const changes = await runAction((context) => createContact(context, draft));
    createdIdRef.current = changes?.[0]?.rowId;
    return changes !== null;
  }

  return (
    <ContactForm
      title={translate("contacts.newTitle")}
      onSave={saveContact}
      onClose={() => router.replace(`/contact/${createdIdRef.current}`)}
    />
  );
}
