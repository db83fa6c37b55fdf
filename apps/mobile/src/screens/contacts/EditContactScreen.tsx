import type { ReactElement } from "react";

import { useTableSelector } from "@/data/store/hooks";
import { findActiveRow } from "@/domain/rows";

import { ContactForm } from "./ContactForm";
import { MissingContactScreen } from "./MissingContactScreen";

export function EditContactScreen({ contactId }: { contactId: string }): ReactElement {
  const contact = useTableSelector(({ contacts }) => findActiveRow(contacts, contactId));
  return contact ? <ContactForm contact={contact} /> : <MissingContactScreen />;
}
