import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/lists/ListRow";
import { useTableSelector } from "@/data/hooks/rows";
import { findActiveRow } from "@/domain/tables/rows";
import { closeEventSheet } from "@/features/navigation/event-sheet";

function openContact(id: string): void {
  closeEventSheet();
  router.navigate({ pathname: "/contact/[id]", params: { id } });
}

export function EventContactRow({ contactId }: { contactId: string | null }): ReactElement | null {
  const contact = useTableSelector(({ contacts }) => findActiveRow(contacts, contactId));
  if (!contact) {
    return null;
  }
  return (
    <ListRow
      hasChevron
      icon="person-outline"
      title={contact.name}
      onPress={() => openContact(contact.id)}
    />
  );
}
