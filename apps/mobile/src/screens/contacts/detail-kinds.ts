import type { IconName } from "@/components/primitives/Icon";
import type { ContactDetailKind } from "@/domain/contacts/contact-links";

export const DETAIL_KINDS: ContactDetailKind[] = ["phones", "emails"];

export const DETAIL_ICONS: Record<ContactDetailKind, IconName> = {
  phones: "call-outline",
  emails: "mail-outline",
};
