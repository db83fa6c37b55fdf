import { router } from "expo-router";
import { memo, type ReactElement } from "react";

import { ListRow } from "@/components/lists/ListRow";
import { Avatar } from "@/components/primitives/Avatar";
import { useRejection } from "@/data/hooks/rows";
import type { Contact } from "@/domain/tables/rows";
import { RejectionReason } from "@/features/errors/RejectionReason";
import { RetryButton } from "@/features/errors/RetryButton";

export const ContactListItem = memo(function ContactListItem({
  contact,
}: {
  contact: Contact;
}): ReactElement {
  const { id, name, organization, phones, emails } = contact;
  const rejectedChange = useRejection("contacts", id);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={
        rejectedChange ? (
          <RejectionReason change={rejectedChange} />
        ) : (
          (organization ?? phones[0] ?? emails[0])
        )
      }
      trailing={rejectedChange && <RetryButton change={rejectedChange} />}
      onPress={() => router.navigate(`/contact/${id}`)}
    />
  );
});
